import { FillType, Group, Path, Points, Skia, type SkPath } from '@shopify/react-native-skia';
import { colors } from '@stickleaf/tokens';
import type { Box, Mask, OpenPhoto, Point, Ring, Size, TouchUp } from '@stickleaf/types';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { subjectView } from '../viewport.worklet';
import { Dimmed, PhotoCanvas } from './photo-canvas';
import { BRUSH_WIDTH, readTouch } from './read-touch';
import { useDisposal } from './use-disposal';
import { usePhotoTouches } from './use-photo-touches';

interface Props {
  photo: OpenPhoto;
  stage: Size;
  /** The part of the photo to open on. */
  focus: Box;
  mask: Mask;
  tool: TouchUp['tool'];
  enabled: boolean;
  onTouch(touch: TouchUp): void;
}

function pathOf(rings: Ring[]): SkPath {
  const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd);
  for (const ring of rings) builder.addPoly(ring, true);
  const path = builder.build();
  builder.dispose();
  return path;
}

/** The subject, bright and outlined on the dimmed photo, with the brush stroke under way. */
export function TouchUpCanvas({
  photo,
  stage,
  focus,
  mask,
  tool,
  enabled,
  onTouch,
}: Props): ReactNode {
  const subject = useMemo(() => pathOf(mask.rings), [mask]);
  useDisposal(subject);

  const [opening] = useState(() => subjectView(focus, photo, stage));
  const [finishedTrail, setFinishedTrail] = useState<Point[]>();
  function finishTrail(points: Point[], scale: number): void {
    const touch = readTouch(tool, points, scale, opening.scale, photo);
    if (touch) onTouch(touch);
    setFinishedTrail(points);
  }
  const drag = tool === 'tap' ? 'pan' : 'paint';
  const touches = usePhotoTouches({ photo, stage, opening, drag, enabled, onTrail: finishTrail });
  const { trail, viewport, clearTrail } = touches;
  // A stroke stays until the mask that holds it is drawn, so that nothing flickers.
  useEffect(() => clearTrail(), [clearTrail, finishedTrail]);

  const stroke = useDerivedValue(() => [...trail.get().slice(0, 1), ...trail.get()]);
  const brushWidth = useDerivedValue(() => BRUSH_WIDTH / viewport.get().scale);
  const edgeWidth = useDerivedValue(() => 2.5 / viewport.get().scale);
  const bright = (
    <>
      <Path path={subject} />
      {tool !== 'tap' && (
        <Group>
          {tool === 'erase' && <Dimmed />}
          <Points
            points={stroke}
            mode="polygon"
            style="stroke"
            strokeWidth={brushWidth}
            strokeCap="round"
          />
        </Group>
      )}
    </>
  );
  return (
    <PhotoCanvas
      photo={photo}
      stage={stage}
      label="Your photo, with the subject outlined"
      touches={touches}
      bright={bright}
    >
      <Path
        path={subject}
        style="stroke"
        strokeWidth={edgeWidth}
        strokeJoin="round"
        color={colors.dieCut}
      />
    </PhotoCanvas>
  );
}
