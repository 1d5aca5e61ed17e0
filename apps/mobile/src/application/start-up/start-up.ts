import { dayOfTimestamp, type Prefs, type Services } from '@stickleaf/types';
import { loadAsync } from 'expo-font';
import { fontAssets } from '../../shared/font-assets';
import { createJournal } from '../../shared/journal/create-journal';
import type { AppServices } from '../../shared/services';

function firstPrefs({ clock, deviceRegion, holidaySource }: Services): Prefs {
  const region = deviceRegion();
  return {
    welcomeSeen: false,
    firstStickerTipDone: false,
    regionCode: holidaySource.regions.some(({ code }) => code === region) ? region : null,
    analyticsEnabled: true,
    lockEnabled: false,
    lastOpenedDay: dayOfTimestamp(clock.now()),
  };
}

export async function startUp(services: Services): Promise<AppServices | 'newerFormat'> {
  const [opened] = await Promise.all([services.store.open(), loadAsync(fontAssets)]);
  if (opened.status === 'newerFormat') return opened.status;

  const prefs = opened.prefs ?? firstPrefs(services);
  const journal = createJournal(services, prefs);
  return { ...services, journal };
}
