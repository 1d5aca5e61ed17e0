import { touchTarget } from '@stickleaf/tokens';
import { formatDay, type DayKey } from '@stickleaf/types';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { StickerImage } from '../../shared/stickers/sticker-image';
import type { BodyPose } from './physics/world';
import type { PilePiece } from './plan-pile';

interface Props {
  piece: PilePiece;
  index: number;
  poses: SharedValue<BodyPose[]>;
  pressed: boolean;
  /** The buttons overlap, so a touch on this one may be meant for a neighbour. */
  pieceUnder(event: GestureResponderEvent): PilePiece | undefined;
  onPressedChange(piece: PilePiece | null): void;
  onOpenDay(day: DayKey): void;
}

/** A button the size of the capsule, with the picture turned and shifted to lie over it. */
export const PileSticker = memo(function PileSticker(props: Props): ReactNode {
  const { piece, index, poses, pressed, pieceUnder, onPressedChange, onOpenDay } = props;
  const { sticker, capsule, scale, start, day } = piece;
  const posed = useAnimatedStyle(() => {
    const { x, y, angle } = poses.get()[index] ?? start;
    return {
      transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle.toFixed(4)}rad` }],
    };
  });

  const width = Math.max(touchTarget, 2 * (start.half + start.radius));
  const height = Math.max(touchTarget, 2 * (start.flank + start.radius));
  const overCapsule = [
    { rotate: `${(-capsule.angle).toFixed(4)}rad` },
    { translateX: (sticker.width / 2 - capsule.x) * scale },
    { translateY: (sticker.height / 2 - capsule.y) * scale },
  ];
  return (
    <Animated.View style={[styles.body, { left: -width / 2, top: -height / 2 }, posed]}>
      <Pressable
        testID="pile-sticker"
        role="button"
        aria-label={`Sticker from ${formatDay(day, 'dddd D MMMM')}`}
        onPressIn={(event) => onPressedChange(pieceUnder(event) ?? piece)}
        onPressOut={() => onPressedChange(null)}
        onPress={(event) => onOpenDay(pieceUnder(event)?.day ?? day)}
        style={[styles.button, { width, height }, pressed && styles.lifted]}
      >
        <View style={[styles.picture, { transform: overCapsule }]}>
          <StickerImage sticker={sticker} side={Math.max(sticker.width, sticker.height) * scale} />
        </View>
      </Pressable>
    </Animated.View>
  );
});

/** Without it a browser paints every sticker again on each frame. Phones ignore it. */
const ownLayer = { willChange: 'transform' };

const styles = StyleSheet.create({
  body: { position: 'absolute', ...ownLayer },
  button: { alignItems: 'center', justifyContent: 'center' },
  lifted: { transform: [{ scale: 1.1 }] },
  picture: { position: 'absolute', pointerEvents: 'none' },
});
