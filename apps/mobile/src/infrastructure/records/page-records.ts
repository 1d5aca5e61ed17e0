import type { DayKey, DayPage, Placement } from '@stickleaf/types';
import type { CheckedRecords } from './checked-records';
import { dayOfPageKey, pageKey } from './journal-layout';
import { pageRecord, type Change } from './record-schemas';

export async function readPages(
  records: CheckedRecords,
  days: readonly DayKey[],
): Promise<Placement[][]> {
  const pages = await records.readMany(days.map(pageKey), pageRecord);
  return pages.map((page) => (page ?? []).sort((lower, upper) => lower.z - upper.z));
}

export async function listDays(records: CheckedRecords): Promise<DayKey[]> {
  return (await records.list('pages')).map(dayOfPageKey).sort().reverse();
}

/** An empty page has no key, so the keys are the days with content. */
export function pageChange({ dayKey, placements }: DayPage): Change {
  return { [pageKey(dayKey)]: placements.length > 0 ? pageRecord.encode(placements) : null };
}

export async function onlyRemoves(records: CheckedRecords, page: DayPage): Promise<boolean> {
  const [saved = []] = await readPages(records, [page.dayKey]);
  const savedIds = new Set(saved.map(({ id }) => id));
  return (
    page.placements.length < saved.length && page.placements.every(({ id }) => savedIds.has(id))
  );
}

/** Parses only the pages that name the sticker, or that are missing or cut short. */
export async function daysShowing(
  records: CheckedRecords,
  days: readonly DayKey[],
  stickerId: string,
): Promise<DayKey[]> {
  const texts = await records.readStored(days.map(pageKey));
  const likely = days.filter(
    (_, at) => !texts[at]?.endsWith('\n]') || texts[at].includes(stickerId),
  );
  const pages = await readPages(records, likely);
  return likely.filter((_, at) => pages[at]?.some((placed) => placed.stickerId === stickerId));
}
