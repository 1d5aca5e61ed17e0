import { duration } from '@stickleaf/tokens';
import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** A view that fades in when it mounts. */
export function Appear({ style, ...rest }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: duration.quick })), [opacity]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View {...rest} style={[style, fade]} />;
}
