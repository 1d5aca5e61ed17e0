import type { SkCanvas, SkImage, SkPaint, SkPath } from '@shopify/react-native-skia';
import type { Box, Ring, Size } from '@stickleaf/types';
import type { Raster } from '../shapes/trace';
import {
  AlphaType,
  BlendMode,
  ColorType,
  FillType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkiaApi,
} from './skia-api';

interface Disposable {
  dispose(): void;
}

interface Ink {
  /** Strokes with round ends and joins, in place of filling. */
  strokeWidth?: number;
  erase?: boolean;
}

interface Filling {
  margin?: number;
  erase?: boolean;
}

function free(made: Disposable[]): void {
  for (const object of made.reverse()) object.dispose();
}

/** Lends a painter, then frees all that it made: a browser never collects Skia's objects. */
export function withPainter<Result>(skia: SkiaApi, job: (painter: Painter) => Result): Result {
  const made: Disposable[] = [];
  try {
    return job(new Painter(skia, made));
  } finally {
    free(made);
  }
}

/** Lends a decoded image to a job of several steps. */
export async function withDecoded<Result>(
  skia: SkiaApi,
  encoded: Uint8Array,
  job: (image: SkImage) => Promise<Result>,
): Promise<Result> {
  const made: Disposable[] = [];
  try {
    return await job(new Painter(skia, made).decode(encoded));
  } finally {
    free(made);
  }
}

export class Painter {
  constructor(
    private readonly skia: SkiaApi,
    private readonly made: Disposable[],
  ) {}

  private own<Made extends Disposable>(object: Made | null): Made {
    if (!object) throw new Error('Skia could not make an object');
    this.made.push(object);
    return object;
  }

  decode(encoded: Uint8Array): SkImage {
    // On a phone, `fromBytes` would read the whole buffer behind a view.
    const data = this.own(this.skia.Data.fromBytes(new Uint8Array(encoded)));
    return this.own(this.skia.Image.MakeImageFromEncoded(data));
  }

  fromPixels(bytes: Uint8Array, { width, height }: Size): SkImage {
    const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
    const data = this.own(this.skia.Data.fromBytes(bytes));
    return this.own(this.skia.Image.MakeImage(info, data, bytes.length / height));
  }

  /** An image of what is drawn within the raster's frame. */
  render({ width, height, frame }: Raster, draw: (canvas: SkCanvas) => void): SkImage {
    const surface = this.own(this.skia.Surface.Make(width, height));
    const canvas = surface.getCanvas();
    canvas.scale(width / frame.width, height / frame.height);
    canvas.translate(-frame.x, -frame.y);
    draw(canvas);
    return this.own(surface.makeImageSnapshot());
  }

  path(lines: Ring[], closed = true): SkPath {
    const builder = this.own(this.skia.PathBuilder.Make());
    builder.setFillType(FillType.EvenOdd);
    for (const line of lines) builder.addPoly(line, closed);
    return this.own(builder.build());
  }

  white({ strokeWidth, erase }: Ink = {}): SkPaint {
    const paint = this.own(this.skia.Paint());
    paint.setColor(Float32Array.of(1, 1, 1, 1));
    if (erase) paint.setBlendMode(BlendMode.DstOut);
    if (strokeWidth !== undefined) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(strokeWidth);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
    }
    return paint;
  }

  blur(sigmaX: number, sigmaY: number = sigmaX): SkPaint {
    const paint = this.own(this.skia.Paint());
    paint.setImageFilter(this.own(this.skia.ImageFilter.MakeBlur(sigmaX, sigmaY, TileMode.Decal)));
    return paint;
  }

  /** Draws an image over a box. A shader does it, as `drawImageRect` would skip the mipmaps. */
  stretch(canvas: SkCanvas, image: SkImage, box: Box, paint: SkPaint = this.white()): void {
    const { Clamp } = TileMode;
    const [width, height] = [image.width(), image.height()];
    paint.setShader(
      this.own(image.makeShaderOptions(Clamp, Clamp, FilterMode.Linear, MipmapMode.Nearest)),
    );
    canvas.save();
    canvas.translate(box.x, box.y);
    canvas.scale(box.width / width, box.height / height);
    canvas.drawRect({ x: 0, y: 0, width, height }, paint);
    canvas.restore();
  }

  /** Fills a shape in white, with everything within a margin of it. */
  fill(canvas: SkCanvas, rings: Ring[], { margin, erase }: Filling = {}): void {
    const path = this.path(rings);
    canvas.drawPath(path, this.white({ erase }));
    if (margin) canvas.drawPath(path, this.white({ erase, strokeWidth: 2 * margin }));
  }
}
