import type { Outline, Point, Size, StickerDraft } from './records';

/** U²-Netp, loaded. */
export interface SubjectModel {
  /** Takes 1×3×320×320 normalised RGB, and gives 320×320 probabilities. */
  run(input: Float32Array): Promise<Float32Array>;
}

/** "unsupported" where the device has no model runtime. Rejects when loading fails. */
export type LoadSubjectModel = () => Promise<SubjectModel | 'unsupported'>;

/** Boxes and points here are in the pixels of the `OpenPhoto`. */
export interface Box extends Point, Size {}

/** A closed polygon. An island runs clockwise, and a hole the other way. */
export type Ring = Point[];

/** What one run of the model made of a part of the photo. */
export interface ModelPass {
  frame: Box;
  probabilities: Float32Array;
  /** From 0, when it saw no subject, to 1. */
  confidence: number;
}

/** The subject's shape, without the white outline. */
export interface Mask {
  rings: Ring[];
  /** `null` when the edge is exact, as for a picture with a clear background. */
  pass: ModelPass | null;
  /** Each area that the user took away. Only a touch on that very area may bring it back. */
  erased?: Ring[][];
}

/** A mask drawn as a sticker, in a PNG of this size. */
export interface Cut extends Size {
  /** In `scratchFiles`. */
  pngPath: string;
  kind: StickerDraft['kind'];
  mask: Mask;
  /** The part of the photo that the PNG lies over. */
  frame: Box;
  outline: Outline;
  /** The model was unsure, so the user may want to choose the subject. */
  doubtful: boolean;
}

export type Extraction = Cut | 'none' | 'unsupported';

/** Adds or takes away the part under it. The closer the zoom, the finer the part. */
export interface TapTouch {
  tool: 'tap';
  point: Point;
  zoom: number;
}

export interface BrushTouch {
  tool: 'add' | 'erase';
  points: Point[];
  width: number;
}

export type TouchUp = TapTouch | BrushTouch;

/** A photo on its way to becoming a sticker, upright and at most 1024 px. */
export interface OpenPhoto extends Size {
  /** In `scratchFiles`. */
  path: string;
  /** A second look at an automatic cut. Gives the same cut back where that wouldn't pay. */
  refine(cut: Cut): Promise<Cut>;
  extractWithin(box: Box): Promise<Extraction>;
  touchUp(mask: Mask, touch: TouchUp): Mask;
  /** The mask must have a ring. */
  cut(mask: Mask): Promise<Cut>;
  cutWhole(): Promise<Cut>;
  /** The very PNG that the cut shows, with its thumbnail. */
  toDraft(cut: Cut): Promise<Omit<StickerDraft, 'source'>>;
}

/** `open` and `extract` reject with `PhotoError` for a photo that can't be used. */
export interface Cutout {
  /** Starts loading the model, so that the first photo doesn't wait for it. */
  warmUp(): void;
  open(imagePath: string): Promise<OpenPhoto>;
  /** Opens the photo, if it isn't open, and runs the model once. */
  extract(imagePath: string): Promise<Extraction>;
  /** Forgets the photo and deletes its files. Work on it that is still under way rejects. */
  close(imagePath: string): Promise<void>;
}
