import type { PhotoSource, Size } from './records';

/** A photo as the camera or the picker hands it over. */
export interface PickedPhoto {
  uri: string;
  source: PhotoSource;
}

/** Upright sRGB, in a format that Skia decodes, with the photo's alpha if it had any. */
export interface WorkingCopy extends Size {
  encoded: Uint8Array;
}

export class PhotoError extends Error {
  override name = 'PhotoError';

  constructor(readonly reason: 'unreadable' | 'tooLarge') {
    super(reason);
  }
}

export interface PhotoScaler {
  /** Decodes any photo the system can, never enlarging it. Rejects with `PhotoError`. */
  workingCopy(imagePath: string, maxSide: number): Promise<WorkingCopy>;
  /** Scales a PNG down to this long side, keeping its alpha. */
  shrinkPng(png: Uint8Array, maxSide: number): Promise<Uint8Array>;
}

export interface PhotoLibrary {
  /** Opens the system's picker. `null` when the user backs out. */
  pick(): Promise<PickedPhoto | null>;
  /** A pick that Android finished after it had destroyed the app's screen. */
  takePendingPick(): Promise<PickedPhoto | null>;
  /** Deletes every copy of a photo that the picker, the camera or the scaler left behind. */
  discardCopies(): Promise<void>;
  /** Leads to where the user can allow the camera. */
  openCameraSettings(): Promise<void>;
}
