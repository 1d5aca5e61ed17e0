import type { DayKey } from '@stickleaf/types';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';
import { useBackButton } from '../../shared/navigation/use-back-button';
import { viewPath, type ViewId } from './views';

/** The view from which the open day was chosen. */
const useOrigin = create<ViewId | null>(() => null);

/** Day is home: from there, back leaves the app. */
export function switchToView(view: ViewId, day: DayKey): void {
  if (view === 'day') useOrigin.setState(null);
  router.navigate(viewPath(view, day));
}

/** Makes Android's back button lead home from a view that looks back. */
export function useBackToHome(view: ViewId, day: DayKey): void {
  useFocusEffect(useCallback(() => useOrigin.setState(view), [view]));
  useBackButton(() => switchToView('day', day), useIsFocused());
}

/** Makes Android's back button return from a day to the view that it was chosen in. */
export function useBackToOrigin(day: DayKey): void {
  const origin = useOrigin();
  const focused = useIsFocused();
  useBackButton(() => origin && switchToView(origin, day), focused && origin !== null);
}
