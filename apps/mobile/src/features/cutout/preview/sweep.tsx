import { colors } from '@stickleaf/tokens';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const SWEEP_MS = 1100;

/** A line of light that passes over the photo while the model looks at it. */
export function Sweep({ height }: { height: number }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withRepeat(withTiming(1, { duration: SWEEP_MS }), -1, true)),
    [progress],
  );
  const travel = useAnimatedStyle(() => ({ transform: [{ translateY: progress.get() * height }] }));
  return (
    <View accessible role="progressbar" aria-label="Finding the subject" style={styles.shade}>
      <Animated.View style={[styles.line, travel]} />
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: 0, backgroundColor: colors.shadow },
  line: {
    height: 2,
    opacity: 0.8,
    backgroundColor: colors.dieCut,
    boxShadow: `0 0 28px 8px ${colors.dieCut}`,
  },
});
