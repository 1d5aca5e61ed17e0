import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchAppState } from './watch-app-state';

export function useIsAppInFront(): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
}
