import {
  FONT_IDS,
  MAX_SCALE,
  MIN_SCALE,
  type Counters,
  type DayKey,
  type HolidayCache,
  type MonthKey,
  type Placement,
  type Prefs,
  type Sticker,
} from '@stickleaf/types';
import * as v from 'valibot';
import { fieldsCodec, listCodec, valueCodec } from './record-codec';

const between = (least: number, most: number) =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));
const matching = <T extends string>(pattern: RegExp) =>
  v.custom<T>((value) => typeof value === 'string' && pattern.test(value));

const text = v.pipe(v.string(), v.nonEmpty());
const integer = v.pipe(v.number(), v.integer());
const finite = v.pipe(v.number(), v.finite());
const pixels = v.pipe(integer, v.minValue(1));
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const dayKey = matching<DayKey>(/^\d{4}-\d\d-\d\d$/);
const monthKey = matching<MonthKey>(/^\d{4}-\d\d$/);
const stickerId = matching(/^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/);

export const isStickerId = (id: string): boolean => v.is(stickerId, id);

const placed = {
  id: text,
  dayKey,
  x: between(0, 1),
  y: between(0, 1),
  scale: between(MIN_SCALE, MAX_SCALE),
  rotation: finite,
  z: integer,
  createdAt: timestamp,
  updatedAt: timestamp,
};

export const pageRecord = listCodec<Placement>(
  v.variant('type', [
    v.object({
      ...placed,
      type: v.literal('image'),
      stickerId,
      text: v.null(),
      fontId: v.null(),
      colorHex: v.null(),
    }),
    v.object({
      ...placed,
      type: v.literal('text'),
      stickerId: v.null(),
      text,
      fontId: v.picklist(FONT_IDS),
      colorHex: v.pipe(v.string(), v.hexColor()),
    }),
  ]),
);

export const stickerMonthRecord = listCodec<Sticker>(
  v.object({
    id: stickerId,
    imagePath: text,
    thumbPath: text,
    width: pixels,
    height: pixels,
    source: v.picklist(['camera', 'library']),
    kind: v.picklist(['cutout', 'wholePhoto']),
    createdAt: timestamp,
    // One check for a whole ring: a month's outlines hold many thousands of numbers.
    outline: v.array(
      v.custom<number[]>((ring) => Array.isArray(ring) && ring.every(Number.isFinite)),
    ),
  }),
);

export interface SheetSummary {
  total: number;
  oldest: MonthKey;
  newest: MonthKey;
}

export const sheetRecord = valueCodec<SheetSummary>(
  v.object({ total: integer, oldest: monthKey, newest: monthKey }),
);

/** Stickers that are not on the sheet, but whose files or placements may still be there. */
export const discardsRecord = valueCodec<string[]>(v.array(stickerId));

export const prefsRecord = fieldsCodec<Prefs>(
  v.object({
    welcomeSeen: v.boolean(),
    firstStickerTipDone: v.boolean(),
    regionCode: v.nullable(text),
    analyticsEnabled: v.boolean(),
    lockEnabled: v.boolean(),
    lastOpenedDay: dayKey,
  }),
  // Damage must not unlock the journal, or turn statistics back on.
  {
    welcomeSeen: true,
    firstStickerTipDone: true,
    regionCode: null,
    analyticsEnabled: false,
    lockEnabled: true,
    lastOpenedDay: '1970-01-01',
  },
);

export const holidaysRecord = valueCodec<HolidayCache>(
  v.object({
    countryCode: text,
    year: integer,
    fetchedAt: timestamp,
    sourceVersion: v.string(),
    items: v.array(v.object({ date: dayKey, localName: v.string(), name: v.string() })),
  }),
);

export const countersRecord = valueCodec<Counters>(v.record(v.string(), finite));

export const formatRecord = valueCodec<number>(integer);

/** The new text of each key that a change touches. `null` removes the key. */
export type Change = Record<string, string | null>;

export const changeRecord = valueCodec<Change>(v.record(v.string(), v.nullable(v.string())));
