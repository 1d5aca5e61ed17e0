import {
  monthOf,
  shiftDay,
  unitsBetween,
  type DayKey,
  type MonthKey,
  type Sticker,
} from '@stickleaf/types';
import type { CheckedRecords } from './checked-records';
import { monthOfStickerId, SHEET_KEY, stickerMonthKey } from './journal-layout';
import { sheetRecord, stickerMonthRecord, type Change, type SheetSummary } from './record-schemas';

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

/** The summary only saves reading every month, so a lost one is worked out again. */
async function readSummary(records: CheckedRecords): Promise<SheetSummary | null> {
  const stored = await records.read(SHEET_KEY, sheetRecord);
  if (stored) return stored;
  const months = await records.readMany(await records.list('stickers'), stickerMonthRecord);
  return months
    .flatMap((stickers) => stickers ?? [])
    .reduce<SheetSummary | null>((sum, { id }) => summaryWith(sum, monthOfStickerId(id), 1), null);
}

export async function countStickers(records: CheckedRecords): Promise<number> {
  return (await readSummary(records))?.total ?? 0;
}

export async function listStickerMonths(records: CheckedRecords): Promise<MonthKey[]> {
  const summary = await readSummary(records);
  if (!summary) return [];
  const newest = firstDayOf(summary.newest);
  const length = unitsBetween(firstDayOf(summary.oldest), newest, 'month') + 1;
  return Array.from({ length }, (_, back) => monthOf(shiftDay(newest, -back, 'month')));
}

export async function readStickerMonth(
  records: CheckedRecords,
  month: MonthKey,
): Promise<Sticker[]> {
  return (await records.read(stickerMonthKey(month), stickerMonthRecord)) ?? [];
}

/** A page can draw on many months, so each is parsed whole only when picking from it fails. */
export async function readStickers(
  records: CheckedRecords,
  ids: readonly string[],
): Promise<Sticker[]> {
  const keys = [...new Set(ids.map(keyHolding))];
  const texts = await records.readStored(keys).catch(() => []);
  const stickers: Sticker[] = [];
  for (const id of new Set(ids)) {
    const sticker =
      stickerMonthRecord.pick(texts[keys.indexOf(keyHolding(id))] ?? '', id) ??
      (await readStickerMonth(records, monthOfStickerId(id))).find((other) => other.id === id);
    if (sticker) stickers.push(sticker);
  }
  return stickers;
}

/** The change that puts a sticker at the front of its month or, given `null`, takes it out. */
export async function sheetChange(
  records: CheckedRecords,
  id: string,
  sticker: Sticker | null,
): Promise<Change> {
  const month = monthOfStickerId(id);
  const before = await readStickerMonth(records, month);
  const others = before.filter((other) => other.id !== id);
  const after = sticker ? [sticker, ...others] : others;
  const summary = summaryWith(await readSummary(records), month, after.length - before.length);
  return {
    [stickerMonthKey(month)]: after.length > 0 ? stickerMonthRecord.encode(after) : null,
    [SHEET_KEY]: sheetRecord.encode(summary),
  };
}
