import { dayOfTimestamp, type Prefs, type Services } from '@stickleaf/types';

/** For a journal without prefs. One that has content has lost them, and gets the private choices. */
export async function firstPrefs({
  store,
  clock,
  deviceRegion,
  holidaySource,
}: Services): Promise<Prefs> {
  const wereLost = (await store.listDays()).length > 0 || (await store.countStickers()) > 0;
  const region = deviceRegion();
  return {
    welcomeSeen: wereLost,
    firstStickerTipDone: wereLost,
    regionCode: holidaySource.regions.some(({ code }) => code === region) ? region : null,
    analyticsEnabled: !wereLost,
    lockEnabled: wereLost,
    lastOpenedDay: dayOfTimestamp(clock.now()),
  };
}
