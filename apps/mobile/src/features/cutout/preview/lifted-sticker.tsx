import { colors, duration, space } from '@stickleaf/tokens';
import type { Cut, Size } from '@stickleaf/types';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { Shown } from '../use-cutout';
import { fitting, type Viewport } from '../viewport.worklet';

interface Props {
  cut: Shown<Cut>;
  stage: Size;
  /** Where the photo lies. */
  from: Viewport;
  onShown(): void;
}

/** The sticker, which rises from its place in the photo to the middle of the stage. */
export function LiftedSticker({ cut, stage, from, onShown }: Props): ReactNode {
  const { frame, uri } = cut;
  const { scale } = fitting(frame, { ...stage, height: 0.88 * stage.height }, space.xxl);
  const startX = from.x + (frame.x + frame.width / 2) * from.scale - stage.width / 2;
  const startY = from.y + (frame.y + frame.height / 2) * from.scale - stage.height / 2;
  const startScale = from.scale / scale;

  const toGo = useSharedValue(1);
  const lift = useAnimatedStyle(() => ({
    transform: [
      { translateX: startX * toGo.get() },
      { translateY: startY * toGo.get() },
      { scale: 1 + (startScale - 1) * toGo.get() },
    ],
  }));

  function rise(): void {
    onShown();
    toGo.set(withDelay(duration.usual, withTiming(0, { duration: duration.slow })));
  }

  const image = {
    source: uri,
    cachePolicy: 'none',
    contentFit: 'contain',
    transition: duration.quick,
    accessibilityLabel: '',
    style: styles.image,
  } as const;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label="The subject, cut out with a white outline"
      style={[styles.sticker, { width: frame.width * scale, height: frame.height * scale }, lift]}
    >
      <View style={styles.shadow}>
        <Image {...image} tintColor={colors.text} />
      </View>
      <View testID="sticker-preview" style={StyleSheet.absoluteFill}>
        <Image {...image} onLoad={rise} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sticker: { position: 'absolute' },
  image: { flex: 1 },
  // Padded, since Android clips a blur to its view. iOS has no blur, and shows a crisp shadow.
  shadow: {
    position: 'absolute',
    inset: -space.lg,
    padding: space.lg,
    opacity: 0.22,
    filter: 'blur(4px)',
    transform: [{ translateY: 3 }],
  },
});
