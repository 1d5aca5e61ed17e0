import type { Services } from '@stickleaf/types';
import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StartUpGate } from './src/application/start-up/start-up-gate';

const routes = require.context('./app');

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <StartUpGate services={services}>
          <ExpoRoot context={routes} />
        </StartUpGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
