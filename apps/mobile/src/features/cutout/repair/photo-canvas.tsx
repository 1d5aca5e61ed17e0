import {
  Canvas,
  ColorMatrix,
  Group,
  ImageShader,
  Rect,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { OpenPhoto, Size } from '@stickleaf/types';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { showProblem } from '../../../shared/feedback/feedback';
import { useServices } from '../../../shared/services';
import { SETBACKS } from '../setbacks';
import { windowOf } from '../viewport.worklet';
import { useDisposal } from './use-disposal';
import type { PhotoTouches } from './use-photo-touches';

// prettier-ignore
const DIMMING = [
  0.30, 0.09, 0.01, 0, 0.07,
  0.03, 0.36, 0.01, 0, 0.08,
  0.03, 0.09, 0.28, 0, 0.06,
  0,    0,    0,    1, 0,
];

/** Dims the shape that it is put in. */
export function Dimmed(): ReactNode {
  return <ColorMatrix matrix={DIMMING} />;
}

interface Props {
  photo: OpenPhoto;
  stage: Size;
  label: string;
  touches: PhotoTouches;
  /** Shapes that are painted with the photo, at its full brightness. */
  bright: ReactNode;
  /** Drawn over the photo. Like the bright shapes, they are in the photo's pixels. */
  children: ReactNode;
}

function usePhotoImage({ path }: OpenPhoto): SkImage | null {
  const { scratchFiles } = useServices();
  const [image, setImage] = useState<SkImage | null>(null);
  useEffect(() => {
    let wanted = true;
    scratchFiles
      .readBytes(path)
      .then((bytes) => {
        if (wanted && bytes) setImage(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)));
      })
      .catch(() => showProblem(SETBACKS.unopened.title, SETBACKS.unopened.message));
    return () => {
      wanted = false;
    };
  }, [path, scratchFiles]);
  useDisposal(image);
  return image;
}

/** The dimmed photo, to zoom and draw on. */
export function PhotoCanvas({ photo, stage, label, touches, bright, children }: Props): ReactNode {
  const { gesture, viewport, onWheel } = touches;
  const image = usePhotoImage(photo);
  const transform = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="photo-canvas"
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        {...{ onWheel }}
        style={StyleSheet.absoluteFill}
      >
        <Canvas style={stage}>
          {image && (
            <Group clip={windowOf(stage)}>
              <Group transform={transform}>
                <Group clip={{ x: 0, y: 0, width: photo.width, height: photo.height }}>
                  <ImageShader image={image} tx="clamp" ty="clamp" />
                  <Rect x={0} y={0} width={photo.width} height={photo.height}>
                    <Dimmed />
                  </Rect>
                  {bright}
                </Group>
                {children}
              </Group>
            </Group>
          )}
        </Canvas>
      </View>
    </GestureDetector>
  );
}
