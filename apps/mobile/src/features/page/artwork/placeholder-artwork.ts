import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { colors, radius } from '@stickleaf/tokens';
import type { Size } from '@stickleaf/types';
import { composeArtwork, type Artwork } from '../../../shared/stickers/artwork';
import { centredRect } from '../../../shared/stickers/raster';

const EDGE = 5;
const HILLS = 'M-30 18L-10 -12L4 8L13 -3L30 18Z';
const USUAL_SIZE = { width: 140, height: 140 };

function drawPlaceholder(canvas: SkCanvas, { width, height }: Size): void {
  const paint = Skia.Paint();
  const drawCard = (color: string, inset: number): void => {
    const rect = centredRect({ width: width - 2 * inset, height: height - 2 * inset });
    paint.setColor(Skia.Color(color));
    canvas.drawRRect(Skia.RRectXY(rect, radius.soft - inset, radius.soft - inset), paint);
  };
  drawCard(colors.dieCut, 0);
  drawCard(colors.sunk, EDGE);
  const hills = Skia.Path.MakeFromSVGString(HILLS);
  paint.setColor(Skia.Color(colors.control));
  if (hills) canvas.drawPath(hills, paint);
  hills?.dispose();
  paint.dispose();
}

/** Takes the place of an item that can't be drawn, so that it can still be moved or removed. */
export function placeholderArtwork({ width, height }: Size = USUAL_SIZE): Artwork {
  const [x, y] = [width / 2, height / 2];
  const shape = { width, height, rings: [[-x, -y, x, -y, x, y, -x, y]] };
  return composeArtwork(shape, (canvas) => drawPlaceholder(canvas, shape));
}
