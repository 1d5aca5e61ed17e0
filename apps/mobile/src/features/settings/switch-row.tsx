import { colors, duration, radius } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { SettingsRow, type RowText } from './settings-row';

const TRACK = { width: 46, height: 28, padding: 3 };
const TRAVEL = TRACK.width - TRACK.height;
const TIMING = { duration: duration.quick };

interface Props extends RowText {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch. It moves only once `on` does, so a refused change shows none. */
export function SwitchRow({ on, onChange, ...text }: Props): ReactNode {
  const tint = useAnimatedStyle(() => ({
    backgroundColor: withTiming(on ? colors.accent : colors.control, TIMING),
  }));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, TIMING) }],
  }));
  return (
    <SettingsRow
      {...text}
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      trailing={
        <Animated.View style={[styles.track, tint]}>
          <Animated.View style={[styles.thumb, slide]} />
        </Animated.View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { ...TRACK, borderRadius: radius.pill },
  thumb: {
    flex: 1,
    width: TRACK.height - 2 * TRACK.padding,
    borderRadius: radius.pill,
    backgroundColor: colors.dieCut,
  },
});
