import { colors, floatingShadow, space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const FRAMED_FROM_WIDTH = 700;

interface Props {
  /** Shown beside the frame, when there is one. */
  aside: ReactNode;
  /** Takes no touches, keys or focus. */
  inert: boolean;
  children: ReactNode;
}

/** A phone-sized frame on a wide window. On a narrow one the app fills the window. */
export function PhoneFrame({ aside, inert, children }: Props): ReactNode {
  const framed = useWindowDimensions().width >= FRAMED_FROM_WIDTH;
  return (
    <View style={[styles.fill, framed && styles.desk]}>
      <View
        role="main"
        {...{ inert }}
        style={[framed ? styles.phone : styles.fill, inert && styles.dimmed]}
      >
        {children}
      </View>
      {framed && aside}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dimmed: { opacity: 0.5 },
  desk: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.md,
    backgroundColor: colors.dot,
  },
  phone: {
    width: 390,
    height: 844,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: 32,
    boxShadow: floatingShadow,
  },
});
