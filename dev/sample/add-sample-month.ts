import { dayOfTimestamp, shiftDay, type DayKey, type Services } from '@stickleaf/types';
import { A_YEAR_AGO, BY_DAYS_AGO, type SampleDay } from './sample-days';
import { samplePage } from './sample-page';
import { sampleStickerId } from './sample-stickers';

async function fillIfBlank(services: Services, day: DayKey, sample: SampleDay): Promise<void> {
  if ((await services.store.readPages([day])).flat().length > 0) return;

  const stickerIds: string[] = [];
  for (const name of sample.drawings) stickerIds.push(await sampleStickerId(services, name));
  await services.store.savePage(day, samplePage(services, day, stickerIds, sample.note));
}

/** Writes to the store behind the open journal's back, so the window must reload afterwards. */
export async function addSampleMonth(services: Services): Promise<void> {
  const today = dayOfTimestamp(services.clock.now());
  for (const [daysAgo, sample] of Object.entries(BY_DAYS_AGO)) {
    await fillIfBlank(services, shiftDay(today, -Number(daysAgo)), sample);
  }
  await fillIfBlank(services, shiftDay(today, -1, 'year'), A_YEAR_AGO);
}
