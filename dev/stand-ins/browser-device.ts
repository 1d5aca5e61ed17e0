import type { Device } from '@stickleaf/types';
import { browserLock } from './browser-lock';
import { browserMotion } from './browser-motion';
import { browserPhotoLibrary } from './browser-photo-library';
import { browserPhotoScaler } from './browser-photo-scaler';
import { fallbackFontsFor } from './fallback-fonts';
import { createIndexedDbFiles } from './indexed-db-files';
import { indexedDbKeyValues } from './indexed-db-key-values';
import { loadWasmSubjectModel } from './wasm-subject-model';

export const browserDevice: Device = {
  keyValues: indexedDbKeyValues,
  files: createIndexedDbFiles('files'),
  scratchFiles: createIndexedDbFiles('scratch'),
  photoLibrary: browserPhotoLibrary,
  photoScaler: browserPhotoScaler,
  loadSubjectModel: loadWasmSubjectModel,
  motion: browserMotion,
  lock: browserLock,
  fallbackFontsFor,
};
