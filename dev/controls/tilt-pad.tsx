import { colors, floatingShadow, radius } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { handMotion, tiltTo } from './hand-motion';

const PAD = 168;
const BALL = 36;
const TRAVEL = (PAD - BALL) / 2 - 4;

function followPointer({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
  tiltTo({ x: (locationX - PAD / 2) / TRAVEL, y: (locationY - PAD / 2) / TRAVEL });
}

/** A ball in a dish: the phone tips whichever way it is dragged. */
export function TiltPad(): ReactNode {
  const { x, y } = useStore(handMotion);
  const transform = [{ translateX: x * TRAVEL }, { translateY: y * TRAVEL }];
  return (
    <View
      testID="tilt-pad"
      onStartShouldSetResponder={() => true}
      onResponderGrant={followPointer}
      onResponderMove={followPointer}
      style={styles.dish}
    >
      <View style={styles.flat} />
      <View style={[styles.ball, { transform }]} />
    </View>
  );
}

const mark = { position: 'absolute', borderRadius: radius.pill, pointerEvents: 'none' } as const;

const styles = StyleSheet.create({
  dish: {
    width: PAD,
    height: PAD,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sunk,
    cursor: 'pointer',
  },
  flat: { ...mark, width: BALL + 8, height: BALL + 8, borderWidth: 1, borderColor: colors.control },
  ball: {
    ...mark,
    width: BALL,
    height: BALL,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
});
