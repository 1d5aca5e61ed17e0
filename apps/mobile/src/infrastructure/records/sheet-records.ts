import {
  monthOf,
  shiftDay,
  unitsBetween,
  type DayKey,
  type FileStore,
  type MonthKey,
  type Sticker,
} from '@stickleaf/types';
import type { CheckedRecords } from './checked-records';
import {
  DISCARDS_KEY,
  monthOfStickerId,
  monthOfStickerKey,
  SHEET_KEY,
  stickerMonthKey,
} from './journal-layout';
import {
  discardsRecord,
  sheetRecord,
  stickerMonthRecord,
  type Change,
  type SheetSummary,
} from './record-schemas';
import { listImages, stickerFromImage } from './sticker-images';
import { leaveForLater } from './turns';

/** The sticker sheet: a record for each month, and a summary. Either is rebuilt if it is lost. */
export interface SheetRecords {
  count(): Promise<number>;
  listMonths(): Promise<MonthKey[]>;
  readMonth(month: MonthKey): Promise<Sticker[]>;
  readStickers(ids: readonly string[]): Promise<Sticker[]>;
  readDiscards(): Promise<string[]>;
  /** The change that puts a sticker at the front of its month or, given `null`, takes it out. */
  change(id: string, sticker: Sticker | null): Promise<Change>;
}

const keyHolding = (id: string): string => stickerMonthKey(monthOfStickerId(id));
const firstDayOf = (month: MonthKey): DayKey => `${month}-01` as DayKey;

function summaryWith(summary: SheetSummary | null, month: MonthKey, added: number): SheetSummary {
  const { total, oldest, newest } = summary ?? { total: 0, oldest: month, newest: month };
  return {
    total: total + added,
    oldest: month < oldest ? month : oldest,
    newest: month > newest ? month : newest,
  };
}

/** A rebuilt month may hold fewer stickers than were counted. */
const RECOUNT: Change = { [SHEET_KEY]: null };

export function createSheetRecords(records: CheckedRecords, files: FileStore): SheetRecords {
  // Kept until the sheet changes, because a month without stickers looks just like a lost one.
  let images: Map<MonthKey, string[]> | null = null;
  const imagesByMonth = async (): Promise<Map<MonthKey, string[]>> =>
    (images ??= await listImages(files));

  const readDiscards = async (): Promise<string[]> =>
    (await records.read(DISCARDS_KEY, discardsRecord)) ?? [];

  /** A deleted sticker is a discard for as long as it has an image, so none comes back. */
  async function withLostStickers(month: MonthKey, sound: Sticker[]): Promise<Sticker[]> {
    const accountedFor = new Set([...sound.map(({ id }) => id), ...(await readDiscards())]);
    const stickers = [...sound];
    for (const id of (await imagesByMonth()).get(month) ?? []) {
      const sticker = !accountedFor.has(id) && (await stickerFromImage(files, id));
      if (sticker) stickers.push(sticker);
    }
    return stickers.sort((one, other) => (one.id < other.id ? 1 : -1));
  }

  async function readMonth(month: MonthKey): Promise<Sticker[]> {
    const key = stickerMonthKey(month);
    const stored = await records.read(key, {
      ...stickerMonthRecord,
      async salvage(copies) {
        await records.commit(RECOUNT);
        return withLostStickers(month, stickerMonthRecord.salvage(copies) ?? []);
      },
    });
    if (stored) return stored;

    const summary = await records.read(SHEET_KEY, sheetRecord);
    const lost = summary && month > summary.newest ? [] : await withLostStickers(month, []);
    if (lost.length > 0) {
      const rebuilt = { ...RECOUNT, [key]: stickerMonthRecord.encode(lost) };
      await records.commit(rebuilt).catch(leaveForLater);
    }
    return lost;
  }

  /** The summary only saves reading every month, so a lost one is worked out again. */
  async function readSummary(): Promise<SheetSummary | null> {
    let summary = await records.read(SHEET_KEY, sheetRecord);
    if (summary) return summary;
    const recorded = (await records.list('stickers')).map(monthOfStickerKey);
    for (const month of new Set([...recorded, ...(await imagesByMonth()).keys()])) {
      const { length } = await readMonth(month);
      if (length > 0) summary = summaryWith(summary, month, length);
    }
    if (summary) {
      await records.commit({ [SHEET_KEY]: sheetRecord.encode(summary) }).catch(leaveForLater);
    }
    return summary;
  }

  return {
    readMonth,
    readDiscards,
    count: async () => (await readSummary())?.total ?? 0,
    async listMonths() {
      const summary = await readSummary();
      if (!summary) return [];
      const newest = firstDayOf(summary.newest);
      const length = unitsBetween(firstDayOf(summary.oldest), newest, 'month') + 1;
      return Array.from({ length }, (_, back) => monthOf(shiftDay(newest, -back, 'month')));
    },
    // A page can draw on many months, so each is parsed whole only when picking from it fails.
    async readStickers(ids) {
      const keys = [...new Set(ids.map(keyHolding))];
      const texts = await records.readStored(keys);
      const stickers: Sticker[] = [];
      for (const id of new Set(ids)) {
        const key = keyHolding(id);
        const text = texts[keys.indexOf(key)];
        if (text) records.checkMirror(key, text, stickerMonthRecord);
        const sticker =
          stickerMonthRecord.pick(text ?? '', id) ??
          (await readMonth(monthOfStickerId(id))).find((other) => other.id === id);
        if (sticker) stickers.push(sticker);
      }
      return stickers;
    },
    async change(id, sticker) {
      const month = monthOfStickerId(id);
      const before = await readMonth(month);
      const others = before.filter((other) => other.id !== id);
      const after = sticker ? [sticker, ...others] : others;
      const summary = summaryWith(await readSummary(), month, after.length - before.length);
      images = null;
      return {
        // An emptied month keeps its key, so that it isn't taken for lost.
        [stickerMonthKey(month)]: stickerMonthRecord.encode(after),
        [SHEET_KEY]: sheetRecord.encode(summary),
      };
    },
  };
}
