import type { SkImage } from '@shopify/react-native-skia';
import {
  STICKER_SIDE,
  THUMBNAIL_SIDE,
  type Box,
  type Cut,
  type Extraction,
  type LoadSubjectModel,
  type Mask,
  type ModelPass,
  type OpenPhoto,
  type PhotoScaler,
  type SubjectModel,
  type WorkingCopy,
} from '@stickleaf/types';
import { drawSticker } from './drawing/draw-sticker';
import {
  agreementOf,
  hasClearBackground,
  modelInputFor,
  ringsFromAlpha,
  ringsFromModel,
} from './drawing/find-rings';
import { withDecoded, withPainter, type Painter } from './drawing/painter';
import { toCleanPng } from './drawing/pixels';
import type { SkiaApi } from './drawing/skia-api';
import { applyBrush, applyTap } from './drawing/touch-up';
import type { PhotoFolder } from './photo-folder';
import { boundsOf, intersection, isSliced, longSide, padded, wholeOf } from './shapes/boxes';
import { confidenceOf } from './shapes/model-tensors';
import { roundedRectangle } from './shapes/rings';

const LARGEST_COPY_SIDE = 2560;
/** A subject that spans less of the photo than this is cut from a larger copy. */
const SHARP_SPAN = 0.8;
const DOUBTFUL_CONFIDENCE = 0.6;
/** A second pass pays only for a doubtful subject, or one that spans less of the photo than this. */
const SMALL_SPAN = 0.4;
const SECOND_PASS_MARGIN = 0.25;
/** A second pass may mend the subject on screen, but not swap it for another. */
const LEAST_AGREEMENT = 0.65;
const WHOLE_PHOTO_CORNER = 0.07;

export interface CutoutTools {
  skia: SkiaApi;
  loadSubjectModel: LoadSubjectModel;
  photoScaler: PhotoScaler;
}

export interface PhotoSession extends OpenPhoto {
  extract(): Promise<Extraction>;
}

export async function openPhotoSession(
  { skia, loadSubjectModel, photoScaler }: CutoutTools,
  folder: PhotoFolder,
  imagePath: string,
): Promise<PhotoSession> {
  const photo = await photoScaler.workingCopy(imagePath, STICKER_SIDE);
  const whole = wholeOf(photo);

  function paint<Result>(job: (painter: Painter) => Result): Result {
    folder.assertOpen();
    return withPainter(skia, job);
  }

  // Only encoded bytes are kept between calls, so no Skia object outlives one.
  function withImage<Result>(
    copy: WorkingCopy,
    job: (image: SkImage) => Promise<Result>,
  ): Promise<Result> {
    return withDecoded(skia, copy.encoded, job);
  }

  const spanOf = (box: Box): number => longSide(box) / longSide(photo);

  /** A copy with enough pixels in this box, as far as the photo has them. */
  async function copyFor(box: Box): Promise<WorkingCopy> {
    if (spanOf(box) >= SHARP_SPAN || longSide(photo) < STICKER_SIDE) return photo;
    folder.assertOpen();
    const side = Math.ceil((STICKER_SIDE * longSide(photo)) / longSide(box));
    return photoScaler.workingCopy(imagePath, Math.min(LARGEST_COPY_SIDE, side));
  }

  async function runModel(
    model: SubjectModel,
    image: SkImage,
    frame: Box,
    mirrored = false,
  ): Promise<ModelPass> {
    const input = paint((painter) => modelInputFor(painter, image, photo, frame, mirrored));
    const probabilities = await model.run(input);
    return { frame, probabilities, confidence: confidenceOf(probabilities) };
  }

  async function draw(mask: Mask, image: SkImage, doubtful = false): Promise<Cut> {
    const { png, ...sticker } = paint((painter) => drawSticker(painter, image, photo, mask));
    const pngPath = await folder.add('sticker.png', png);
    return { ...sticker, pngPath, kind: 'cutout', mask, doubtful };
  }

  async function extractFrom(image: SkImage, frame: Box): Promise<Extraction> {
    if (hasClearBackground(image, photo, frame)) {
      const rings = paint((painter) => ringsFromAlpha(painter, image, photo, frame));
      return rings.length === 0 ? 'none' : draw({ rings, pass: null }, image);
    }
    const model = await loadSubjectModel();
    if (model === 'unsupported') return model;
    const pass = await runModel(model, image, frame);
    // Within a box, the user has said that there is a subject, so a faint one will do.
    if (pass.confidence === 0 && frame === whole) return 'none';
    const rings = paint((painter) => ringsFromModel(painter, pass));
    if (rings.length === 0) return 'none';
    return draw({ rings, pass }, image, pass.confidence < DOUBTFUL_CONFIDENCE);
  }

  /** The mask after a second, closer pass, or the same mask where that doesn't pay or goes wrong. */
  async function lookAgain(mask: Mask, bounds: Box): Promise<Mask> {
    const { pass } = mask;
    if (!pass || (spanOf(bounds) >= SMALL_SPAN && pass.confidence >= DOUBTFUL_CONFIDENCE))
      return mask;
    const model = await loadSubjectModel();
    if (model === 'unsupported') return mask;
    const crop = intersection(padded(bounds, SECOND_PASS_MARGIN * longSide(bounds)), whole);
    // Mirrored, so that its mistakes differ from the first pass's.
    const second = await withImage(photo, (image) => runModel(model, image, crop, true));
    return paint((painter) => {
      const rings = ringsFromModel(painter, pass, second);
      const sameSubject = agreementOf(painter, [mask.rings, rings], crop) > LEAST_AGREEMENT;
      return sameSubject && !isSliced(boundsOf(rings.flat()), crop, photo) ? { rings, pass } : mask;
    });
  }

  return {
    path: await folder.add('photo', photo.encoded),
    width: photo.width,
    height: photo.height,

    extract: () => withImage(photo, (image) => extractFrom(image, whole)),

    async refine(cut) {
      const bounds = boundsOf(cut.mask.rings.flat());
      const [copy, mask] = await Promise.all([copyFor(bounds), lookAgain(cut.mask, bounds)]);
      if (mask === cut.mask && copy === photo) return cut;
      return withImage(copy, (image) => draw(mask, image, cut.doubtful));
    },

    extractWithin: async (box) =>
      withImage(await copyFor(box), (image) => extractFrom(image, intersection(box, whole))),

    touchUp: (mask, touch) =>
      withPainter(skia, (painter) =>
        touch.tool === 'tap'
          ? applyTap(painter, painter.decode(photo.encoded), mask, touch)
          : applyBrush(painter, photo, mask, touch),
      ),

    cut: async (mask) =>
      withImage(await copyFor(boundsOf(mask.rings.flat())), (image) => draw(mask, image)),

    async cutWhole() {
      const corner = WHOLE_PHOTO_CORNER * Math.min(photo.width, photo.height);
      const mask = { rings: [roundedRectangle(photo, corner)], pass: null };
      const cut = await withImage(photo, (image) => draw(mask, image));
      return { ...cut, kind: 'wholePhoto' };
    },

    async toDraft({ pngPath, kind, width, height, outline }) {
      const imagePng = await folder.read(pngPath);
      const shrunk = await photoScaler.shrinkPng(imagePng, THUMBNAIL_SIDE);
      // The system's encoder adds metadata of its own.
      const thumbPng = withPainter(skia, (painter) => toCleanPng(painter, painter.decode(shrunk)));
      return { kind, width, height, outline, imagePng, thumbPng };
    },
  };
}
