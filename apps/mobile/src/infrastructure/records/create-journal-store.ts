import {
  UnfinishedChangeError,
  type Counters,
  type Device,
  type JournalStore,
  type OpenedJournal,
} from '@stickleaf/types';
import { createTurns, type InTurn } from '../create-turns';
import { createCheckedRecords } from './checked-records';
import { createDeleteAll } from './delete-all';
import { createFreeSpace } from './free-space';
import { checkFormat, formatChange, refillRecordStore } from './journal-format';
import { COUNTERS_KEY, holidaysKey, PREFS_KEY } from './journal-layout';
import { daysShowing, listDays, onlyRemoves, pageChange, readPages } from './page-records';
import { countersRecord, holidaysRecord, prefsRecord } from './record-schemas';
import { createSheetRecords } from './sheet-records';
import { createStickerChanges } from './sticker-changes';
import { inManyTurns, leaveForLater } from './turns';

function throwUnfinished(cause?: unknown): never {
  throw new UnfinishedChangeError('The change stands, but a write failed', { cause });
}

export function createJournalStore({
  keyValues,
  files,
}: Pick<Device, 'keyValues' | 'files'>): JournalStore {
  const nextTurn = createTurns();
  const inTurn: InTurn = (task) =>
    nextTurn(() => (deleteAll.isUnfinished() ? deleteAll.finish().then(task) : task()));

  const records = createCheckedRecords(keyValues, files, inTurn);
  const sheet = createSheetRecords(records, files);
  const space = createFreeSpace(files);
  const stickers = createStickerChanges(records, sheet, files, space);
  const deleteAll = createDeleteAll(records, keyValues, files);

  const write: InTurn = (task) =>
    inTurn(async () => {
      const result = await task();
      return records.isUnfinished() ? throwUnfinished() : result;
    });

  const readCounters = async (): Promise<Counters> =>
    (await records.read(COUNTERS_KEY, countersRecord)) ?? {};

  async function open(): Promise<OpenedJournal> {
    await Promise.all([records.loadUnfinished(), deleteAll.loadUnfinished()]);
    const format = await checkFormat(records);
    if (format === 'newer') return { status: 'newerFormat' };

    await deleteAll.finish();
    await records.finish().catch(leaveForLater);
    if (format === 'unmarked') await space.makeRoomFor(() => records.commit(formatChange));
    if (format === 'wiped') refillRecordStore(records, sheet, inTurn).catch(leaveForLater);
    if (await stickers.loadDiscards()) stickers.sweep(inTurn).catch(leaveForLater);
    return { status: 'ready', prefs: await records.read(PREFS_KEY, prefsRecord) };
  }

  return {
    open: () => nextTurn(open),
    whenSetAside: records.whenSetAside,
    savePrefs: (prefs) =>
      write(() =>
        space.makeRoomFor(() => records.commit({ [PREFS_KEY]: prefsRecord.encode(prefs) })),
      ),

    readPages: (days) =>
      inTurn(async () => (await readPages(records, days)).map(stickers.withoutDiscards)),
    savePage: (dayKey, placements) =>
      write(() => {
        const page = { dayKey, placements: stickers.withoutDiscards(placements) };
        return space.guard(
          () => records.commit(pageChange(page)),
          () => onlyRemoves(records, page),
        );
      }),
    listDays: () => inTurn(() => listDays(records)),

    listStickerMonths: () => inTurn(sheet.listMonths),
    readStickerMonth: (month) => inTurn(() => sheet.readMonth(month)),
    readStickers: (ids) => inTurn(() => sheet.readStickers(ids)),
    countStickers: () => inTurn(sheet.count),
    addSticker: (...details) => write(() => space.guard(() => stickers.add(...details))),
    async listDaysWithSticker(id) {
      const days = await inTurn(() => listDays(records));
      return (await inManyTurns(inTurn, days, (batch) => daysShowing(records, batch, id))).flat();
    },
    async deleteSticker(id) {
      await inTurn(() => stickers.discard(id));
      await stickers.sweep(inTurn).catch(throwUnfinished);
      await inTurn(records.finish).catch(throwUnfinished);
    },

    readHolidays: (countryCode, year) =>
      inTurn(() => records.read(holidaysKey(countryCode, year), holidaysRecord)),
    saveHolidays: (cache) =>
      write(() =>
        records.commit({
          [holidaysKey(cache.countryCode, cache.year)]: holidaysRecord.encode(cache),
        }),
      ),
    readCounters: () => inTurn(readCounters),
    addToCounters: (counts) =>
      write(async () => {
        const totals = await readCounters();
        for (const [name, count] of Object.entries(counts))
          totals[name] = (totals[name] ?? 0) + count;
        await records.commit({ [COUNTERS_KEY]: countersRecord.encode(totals) });
      }),

    deleteEverything: (keptPrefs) =>
      write(async () => {
        await deleteAll.commit(keptPrefs);
        space.forgetReserve();
        await deleteAll.finish().catch(throwUnfinished);
      }),
  };
}
