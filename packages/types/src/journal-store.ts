import type { DayKey, MonthKey, Timestamp } from './day-key';
import type { HolidayCache } from './holidays';
import type { Placement, Prefs, Sticker, StickerDraft } from './records';
import type { Counters } from './statistics';

export type OpenedJournal =
  /** `prefs` is `null` on a fresh install. */
  { status: 'ready'; prefs: Prefs | null } | { status: 'newerFormat' };

/** Saving stops while the phone has under 50 MB free. */
export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

/** A write failed after its change was safe. The change stands, and is finished later. */
export class UnfinishedChangeError extends Error {
  override name = 'UnfinishedChangeError';
}

export interface DayPage {
  dayKey: DayKey;
  placements: readonly Placement[];
}

/**
 * Everything that is kept. Writes land in the order they were asked for, and reject on failure.
 * A rejected change was not made, unless the error is an `UnfinishedChangeError`.
 */
export interface JournalStore {
  /** Recovers lost records and finishes interrupted changes. Call it first. */
  open(): Promise<OpenedJournal>;
  /** Resolves the first time that something can't be recovered and is set aside. */
  whenSetAside(): Promise<void>;
  savePrefs(prefs: Prefs): Promise<void>;

  /** One list for each day asked for, in z-order. */
  readPages(days: readonly DayKey[]): Promise<Placement[][]>;
  savePage(day: DayKey, placements: readonly Placement[]): Promise<void>;
  /** Every day with content, newest first. Its cost grows with the journal. */
  listDays(): Promise<DayKey[]>;

  /** Every month from the newest sticker's back to the oldest's. Some may be empty. */
  listStickerMonths(): Promise<MonthKey[]>;
  /** Newest first. */
  readStickerMonth(month: MonthKey): Promise<Sticker[]>;
  /** Leaves out ids that have no record. */
  readStickers(ids: readonly string[]): Promise<Sticker[]>;
  countStickers(): Promise<number>;
  /** Writes the image files, then the record, together with the page that shows it. */
  addSticker(
    id: string,
    createdAt: Timestamp,
    draft: StickerDraft,
    page?: DayPage,
  ): Promise<Sticker>;
  listDaysWithSticker(id: string): Promise<DayKey[]>;
  /** Also removes every placement of it. */
  deleteSticker(id: string): Promise<void>;

  readHolidays(countryCode: string, year: number): Promise<HolidayCache | null>;
  saveHolidays(cache: HolidayCache): Promise<void>;
  /** Adds to the stored counts. */
  addToCounters(counts: Counters): Promise<void>;
  readCounters(): Promise<Counters>;

  /** Removes every file and record in one step, and leaves these prefs. */
  deleteEverything(keptPrefs: Prefs): Promise<void>;
}
