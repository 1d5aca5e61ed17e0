import type { DayKey, MonthKey, Sticker, Timestamp } from '@stickleaf/types';

/** Raise it with any change that an older app would misread. docs/storage.md describes it. */
export const FORMAT = 1;

export const FORMAT_KEY = 'format';
export const PREFS_KEY = 'prefs';
export const SHEET_KEY = 'sheet';
export const DISCARDS_KEY = 'discards';
export const COUNTERS_KEY = 'counters';

/** The kinds of record with many keys, each of the form `group/name`. */
export type KeyGroup = 'pages' | 'stickers' | 'holidays';

export const pageKey = (day: DayKey): string => `pages/${day}`;
export const dayOfPageKey = (key: string): DayKey => key.slice('pages/'.length) as DayKey;
export const stickerMonthKey = (month: MonthKey): string => `stickers/${month}`;
export const monthOfStickerKey = (key: string): MonthKey =>
  key.slice('stickers/'.length) as MonthKey;
export const holidaysKey = (countryCode: string, year: number): string =>
  `holidays/${countryCode}-${year}`;

export const JOURNAL_FOLDER = 'journal';
export const DELETED_FOLDER = 'deleted';
export const RESERVE_NAME = 'reserve';
export const PENDING_FILE = `${JOURNAL_FOLDER}/pending.json`;
export const SET_ASIDE_FOLDER = `${JOURNAL_FOLDER}/set-aside`;

export const imagesFolder = (root = JOURNAL_FOLDER): string => `${root}/images`;
export const mirrorFolder = (group: KeyGroup, root = JOURNAL_FOLDER): string =>
  `${root}/records/${group}`;
export const mirrorPath = (key: string, root = JOURNAL_FOLDER): string =>
  `${root}/records/${key}.json`;

export function imagePathsOf(stickerId: string): Pick<Sticker, 'imagePath' | 'thumbPath'> {
  const stem = `${imagesFolder()}/${stickerId}`;
  return { imagePath: `${stem}.png`, thumbPath: `${stem}.thumb.png` };
}

/** A version 7 UUID begins with the time it was made, so an id names the month that holds it. */
export const timeOfStickerId = (id: string): Timestamp =>
  new Date(parseInt(id.slice(0, 8) + id.slice(9, 13), 16)).toISOString();
export const monthOfStickerId = (id: string): MonthKey =>
  timeOfStickerId(id).slice(0, 7) as MonthKey;
