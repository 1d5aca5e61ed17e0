import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Root } from './root';
import { createServices } from './src/application/create-services';
import { createPhoneFiles } from './src/infrastructure/phone/phone-files';
import { phoneKeyValues } from './src/infrastructure/phone/phone-key-values';
import { phoneLock } from './src/infrastructure/phone/phone-lock';
import { phoneMotion } from './src/infrastructure/phone/phone-motion';
import { phonePhotoLibrary } from './src/infrastructure/phone/phone-photo-library';
import { phonePhotoScaler } from './src/infrastructure/phone/phone-photo-scaler';
import { loadPhoneSubjectModel } from './src/infrastructure/phone/phone-subject-model';

// The start-up gate hides the splash once the journal is open.
void preventAutoHideAsync();

const services = createServices({
  keyValues: phoneKeyValues,
  files: createPhoneFiles('document', 'stickleaf'),
  scratchFiles: createPhoneFiles('cache', 'scratch'),
  photoLibrary: phonePhotoLibrary,
  photoScaler: phonePhotoScaler,
  loadSubjectModel: loadPhoneSubjectModel,
  motion: phoneMotion,
  lock: phoneLock,
  fallbackFontsFor: () => [],
});

registerRootComponent(() => createElement(Root, { services }));
