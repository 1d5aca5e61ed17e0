import { touchTarget } from '@stickleaf/tokens';
import type { Point } from '@stickleaf/types';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 350;

const useSpot = create<Point | null>(() => null);

export function shieldSpotOf(press: GestureResponderEvent | undefined): void {
  const { pageX: x, pageY: y } = press?.nativeEvent ?? {};
  // A press by key or screen reader has no spot.
  if (x && y) useSpot.setState({ x, y });
}

/** Takes the second tap of a double tap, which would land on the screen that the first one opened. */
export function TapShield(): ReactNode {
  const spot = useSpot();
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useSpot.setState(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && <View collapsable={false} style={[styles.shield, { left: spot.x, top: spot.y }]} />
  );
}

const styles = StyleSheet.create({
  shield: {
    // In a browser the app may sit in a frame, while the spot is measured from the window.
    position: (Platform.OS === 'web' ? 'fixed' : 'absolute') as 'absolute',
    width: touchTarget,
    height: touchTarget,
    margin: -touchTarget / 2,
  },
});
