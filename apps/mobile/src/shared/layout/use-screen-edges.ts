import { space } from '@stickleaf/tokens';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TABS_HEIGHT = 54;

interface ScreenEdges {
  top: number;
  bottom: number;
  /** From the screen's bottom to just above the floating tabs. */
  aboveTabs: number;
}

/** How far content stays from the status bar and the home bar. */
export function useScreenEdges(): ScreenEdges {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom + space.xs, 16);
  return {
    top: Math.max(insets.top, space.md),
    bottom,
    aboveTabs: bottom + TABS_HEIGHT + space.md,
  };
}
