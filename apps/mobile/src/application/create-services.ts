import { Skia } from '@shopify/react-native-skia';
import type { Device, Services } from '@stickleaf/types';
import { getRandomValues } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { v7 as uuid } from 'uuid';
import { createClock } from '../infrastructure/clock/create-clock';
import { createCutout } from '../infrastructure/cutout/create-cutout';
import { bundledHolidaySource } from '../infrastructure/holidays/bundled-holiday-source';
import { createJournalStore } from '../infrastructure/records/create-journal-store';
import { createLocalAnalytics } from '../infrastructure/statistics/create-local-analytics';

/** Builds the app's services on whatever device an entry hands in. */
export function createServices({ keyValues, loadSubjectModel, ...device }: Device): Services {
  const { files, scratchFiles, photoScaler } = device;
  const store = createJournalStore({ keyValues, files });
  return {
    ...device,
    store,
    cutout: createCutout({ skia: Skia, loadSubjectModel, photoScaler, scratchFiles }),
    holidaySource: bundledHolidaySource,
    analytics: createLocalAnalytics(store),
    clock: createClock(() => getCalendars()[0].timeZone),
    newId: () => uuid({ random: getRandomValues(new Uint8Array(16)) }),
    deviceRegion: () => getLocales()[0].regionCode,
  };
}
