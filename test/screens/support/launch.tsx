import { render } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Linking as NativeLinking } from 'react-native';
import { Root } from '../../../apps/mobile/root';
import { createServices } from '../../../apps/mobile/src/application/create-services';
import { feedbackState } from '../../../apps/mobile/src/shared/feedback/feedback';
import { createFixedCutout } from '../../stand-ins/fixed-cutout';
import { createMemoryFiles } from '../../stand-ins/memory-files';
import { createMemoryKeyValues } from '../../stand-ins/memory-key-values';
import { settle } from './user';

/** The services of a phone whose owner has been through Welcome. */
export async function createPhone({ cutout = 'subject', lockEnabled = false } = {}) {
  const scratchFiles = createMemoryFiles();
  const services = createServices({
    keyValues: createMemoryKeyValues(),
    files: createMemoryFiles(),
    scratchFiles,
    photoLibrary: {
      pick: jest.fn(async () => ({ uri: 'file:///photo.jpg', source: 'library' })),
      takePendingPick: jest.fn(async () => null),
      discardCopies: jest.fn(async () => {}),
    },
    motion: { subscribe: () => () => {} },
    lock: {
      isSetUp: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
      hideFromAppSwitcher: jest.fn(async () => {}),
    },
    fallbackFontsFor: () => [],
  });
  await services.store.open();
  await services.store.savePrefs({
    welcomeSeen: true,
    firstStickerTipDone: false,
    regionCode: 'US',
    analyticsEnabled: true,
    lockEnabled,
    lastOpenedDay: '2027-07-04',
  });
  return { ...services, cutout: createFixedCutout(scratchFiles, cutout) };
}

/** Starts the app as a link to this route would. */
export async function launch(phone, route = '/') {
  const link = `stickleaf:/${route}`;
  jest.spyOn(Linking, 'getLinkingURL').mockReturnValue(link);
  NativeLinking.getInitialURL.mockResolvedValue(link);
  feedbackState.setState(feedbackState.getInitialState());
  render(<Root services={phone} />);
  await settle();
}
