import type { DayKey, Sticker } from '@stickleaf/types';
import type { JournalState, Page } from '../../shared/journal/journal';

const MAX_IN_PILE = 60;

/** One placement of a photo sticker. */
export interface PileItem {
  id: string;
  day: DayKey;
  sticker: Sticker;
}

export interface MonthStickers {
  /** Newest first. */
  items: PileItem[];
  /** Counts those held back too. */
  total: number;
}

/** `null` until every page has been read, so that the pile falls only once. */
export function monthStickers(
  pages: readonly (Page | undefined)[],
  stickers: JournalState['stickers'],
): MonthStickers | null {
  if (pages.includes(undefined)) return null;
  const all = pages
    .flatMap((page) => page ?? [])
    .flatMap(({ id, dayKey, stickerId, createdAt }) => {
      const sticker = stickerId && stickers[stickerId];
      return sticker ? [{ id, day: dayKey, sticker, addedAt: Date.parse(createdAt) }] : [];
    })
    .sort((one, other) => other.addedAt - one.addedAt);
  return { items: all.slice(0, MAX_IN_PILE), total: all.length };
}

/** "2027 · 22 stickers", or "2027 · 60 of 90". A narrow screen gets a shorter word. */
export function monthLabel(year: string, month: MonthStickers | null, narrow: boolean): string {
  if (!month?.total) return year;
  const { items, total } = month;
  if (items.length < total) return `${year} · ${items.length} of ${total}`;
  return `${year} · ${total} ${narrow ? 'photo' : 'sticker'}${total === 1 ? '' : 's'}`;
}
