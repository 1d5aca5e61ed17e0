import { Rect } from '@shopify/react-native-skia';
import { colors, space, touchTarget } from '@stickleaf/tokens';
import type { Box, OpenPhoto, Point, Size } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { AppText } from '../../../shared/controls/app-text';
import { announce } from '../../../shared/feedback/announce';
import { showToast } from '../../../shared/feedback/feedback';
import { SETBACKS } from '../setbacks';
import { StepFrame } from '../step-frame';
import { useJob } from '../use-job';
import { boxOfDrag, wholeView } from '../viewport.worklet';
import { PhotoCanvas } from './photo-canvas';
import type { RepairProps } from './repair-props';
import { usePhotoTouches } from './use-photo-touches';

/** In points. Anything smaller was a tap or a slip. */
const LEAST_BOX_SIDE = 12;
const LOOKING = 'Cutting it out…';

export function ChooseSubject({ photo, onDone, onCancel }: RepairProps): ReactNode {
  const [looking, startLooking] = useJob(SETBACKS.failed.title);

  function lookWithin(box: Box): void {
    startLooking(async (isWanted) => {
      announce(LOOKING);
      const found = await photo.extractWithin(box);
      if (!isWanted()) return;
      if (typeof found === 'string') showToast('Nothing stands out there. Try another box.');
      else await onDone(found);
    });
  }

  return (
    <StepFrame
      title="Choose subject"
      hint="Drag a box around it."
      onCancel={onCancel}
      renderStage={(stage) => (
        <BoxCanvas photo={photo} stage={stage} enabled={!looking} onBox={lookWithin} />
      )}
    >
      <View role="status" style={styles.status}>
        {looking && <ActivityIndicator aria-hidden color={colors.accent} />}
        {looking && <AppText color="quiet">{LOOKING}</AppText>}
      </View>
    </StepFrame>
  );
}

interface BoxCanvasProps {
  photo: OpenPhoto;
  stage: Size;
  enabled: boolean;
  onBox(box: Box): void;
}

function BoxCanvas({ photo, stage, enabled, onBox }: BoxCanvasProps): ReactNode {
  function finishBox(points: Point[], scale: number): void {
    const drawn = boxOfDrag(points, photo);
    if (Math.min(drawn.width, drawn.height) * scale >= LEAST_BOX_SIDE) onBox(drawn);
    else showToast('Drag from one corner of the subject to the other.');
  }

  const touches = usePhotoTouches({
    photo,
    stage,
    opening: wholeView(photo, stage),
    drag: 'box',
    enabled,
    onTrail: finishBox,
  });
  const { trail, viewport } = touches;
  const whole = { x: 0, y: 0, width: photo.width, height: photo.height };
  const box = useDerivedValue(() =>
    trail.get().length > 1 ? boxOfDrag(trail.get(), whole) : whole,
  );
  const opacity = useDerivedValue(() => (trail.get().length > 1 ? 1 : 0));
  const strokeWidth = useDerivedValue(() => 3 / viewport.get().scale);
  return (
    <PhotoCanvas
      photo={photo}
      stage={stage}
      label="Your photo"
      touches={touches}
      bright={<Rect rect={box} />}
    >
      <Rect
        rect={box}
        style="stroke"
        strokeWidth={strokeWidth}
        strokeJoin="round"
        color={colors.dieCut}
        opacity={opacity}
      />
    </PhotoCanvas>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
