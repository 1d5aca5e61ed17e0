import type { LoadSubjectModel } from './cutout';
import type { PhotoLibrary, PhotoScaler } from './photos';
import type { FileStore, KeyValueStore } from './storage';

/** The pull on a loose object, in g: x to the screen's right, y down it, z into it. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface Motion {
  /** Never calls back where there is no sensor. Returns the function that stops the sensor. */
  subscribe(listener: (reading: Acceleration) => void): () => void;
}

/** The phone's own face, fingerprint or passcode check. */
export interface DeviceLock {
  /** False when the phone has no passcode, so that no check could ever pass. */
  isSetUp(): Promise<boolean>;
  authenticate(reason: string): Promise<boolean>;
  hideFromAppSwitcher(hidden: boolean): Promise<void>;
}

export interface FallbackFont {
  family: string;
  /** The bundler's handle for the font file. */
  asset: number;
}

/** What differs between a phone and a browser. Each entry builds its own. */
export interface Device {
  keyValues: KeyValueStore;
  /** Kept until the app is removed, and never backed up. */
  files: FileStore;
  /** For files that last no longer than one photo's flow. */
  scratchFiles: FileStore;
  photoLibrary: PhotoLibrary;
  photoScaler: PhotoScaler;
  loadSubjectModel: LoadSubjectModel;
  motion: Motion;
  lock: DeviceLock;
  /** The fonts that Skia needs for this text beyond ours. None on a phone, which has its own. */
  fallbackFontsFor(text: string): FallbackFont[];
}
