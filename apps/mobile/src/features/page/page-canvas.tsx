import { Canvas, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import { duration } from '@stickleaf/tokens';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, withTiming, type DerivedValue } from 'react-native-reanimated';
import { drawItems } from './draw-items.worklet';
import { movedBy } from './touch/poses.worklet';
import type { Stage } from './touch/stage';
import { useDisposeReplaced } from './use-dispose-replaced';
import type { Scene } from './use-scene';

/** How far, in points, a held item's second shadow falls. The item stays true to the fingers. */
const LIFT = { x: 3, y: 7 };

interface Props extends Pick<Scene, 'drawn' | 'held'> {
  stage: Stage;
  /** Gives each layer a canvas, so that a drag repaints only the held item. For crowded pages. */
  split: boolean;
}

/** The items below and above the held one are recorded once, so a frame records only one item. */
export const PageCanvas = memo(function PageCanvas({
  drawn,
  held,
  stage,
  split,
}: Props): ReactNode {
  const heldId = useDerivedValue(() => held.get()?.id ?? null);
  const heldIndex = useDerivedValue(() => drawn.get().findIndex(({ id }) => id === heldId.get()));
  const lift = useDerivedValue(() =>
    withTiming(heldId.get() ? 1 : 0, { duration: duration.quick }),
  );

  const below = useDerivedValue(() => {
    const items = drawn.get().slice(0, Math.max(0, heldIndex.get()));
    return drawItems(Skia.PictureRecorder(), items, stage);
  });
  const above = useDerivedValue(() =>
    drawItems(Skia.PictureRecorder(), drawn.get().slice(heldIndex.get() + 1), stage),
  );
  const moving = useDerivedValue(() => {
    const item = drawn.get()[heldIndex.get()];
    if (!item) return drawItems(Skia.PictureRecorder(), [], stage);
    const { pose } = held.get() ?? item;
    const fall = { x: LIFT.x * lift.get(), y: LIFT.y * lift.get() };
    const shadow = { ...item, picture: item.shadow, pose: movedBy(pose, fall, stage) };
    return drawItems(Skia.PictureRecorder(), [shadow, { ...item, pose }], stage);
  });

  useDisposeReplaced(below);
  useDisposeReplaced(moving);
  useDisposeReplaced(above);

  const canvases: Record<string, DerivedValue<SkPicture>[]> = split
    ? { below: [below], moving: [moving], top: [above] }
    : { top: [below, moving, above] };
  return Object.entries(canvases).map(([name, pictures]) => (
    <View key={name} aria-hidden style={styles.layer}>
      <Canvas colorSpace="srgb" style={{ width: stage.width, height: stage.height }}>
        {pictures.map((picture, index) => (
          <Picture key={index} picture={picture} />
        ))}
      </Canvas>
    </View>
  ));
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
