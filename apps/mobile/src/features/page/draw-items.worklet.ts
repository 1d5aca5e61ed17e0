'worklet';

import type { SkPicture, SkPictureRecorder } from '@shopify/react-native-skia';
import type { Stage } from './touch/stage';
import type { DrawnItem } from './use-scene';

/** Records the items in their poses, bottom first, and disposes the recorder. */
export function drawItems(
  recorder: SkPictureRecorder,
  items: readonly DrawnItem[],
  stage: Stage,
): SkPicture {
  const canvas = recorder.beginRecording({ x: 0, y: 0, width: stage.width, height: stage.height });
  for (const { pose, picture } of items) {
    const scale = pose.scale * stage.pointsPerUnit;
    canvas.save();
    canvas.translate(pose.x * stage.width, pose.y * stage.height);
    canvas.rotate((pose.rotation * 180) / Math.PI, 0, 0);
    canvas.scale(scale, scale);
    canvas.drawPicture(picture);
    canvas.restore();
  }
  const recorded = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return recorded;
}
