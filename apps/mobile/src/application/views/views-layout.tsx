import { colors } from '@stickleaf/tokens';
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Covered } from '../../shared/layout/covered';

const screenOptions = { headerShown: false, sceneStyle: { backgroundColor: colors.page } };

/** A phone's back button leads home to Day. A browser's retraces every step. */
const backBehavior = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

function CoveredUnlessFocused({ children }: { children: ReactNode }): ReactNode {
  return <Covered when={!useIsFocused()}>{children}</Covered>;
}

/** Keeps each view mounted once opened. Views draw the tabs themselves, under their own sheets. */
export function ViewsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior={backBehavior}
      screenOptions={screenOptions}
      screenLayout={({ children }) => <CoveredUnlessFocused>{children}</CoveredUnlessFocused>}
      tabBar={() => null}
    >
      <Tabs.Screen name="day/[date]" />
    </Tabs>
  );
}
