import type { InTurn } from '../create-turns';
import type { CheckedRecords } from './checked-records';
import { COUNTERS_KEY, FORMAT, FORMAT_KEY, monthOfStickerKey, SHEET_KEY } from './journal-layout';
import type { Codec } from './record-codec';
import {
  countersRecord,
  formatRecord,
  holidaysRecord,
  pageRecord,
  sheetRecord,
  type Change,
} from './record-schemas';
import type { SheetRecords } from './sheet-records';
import { inManyTurns } from './turns';

/** `wiped`: the mirror knows the format and the record store doesn't, so the store was emptied. */
type FormatFinding = 'current' | 'newer' | 'wiped' | 'unmarked';

export const formatChange: Change = { [FORMAT_KEY]: formatRecord.encode(FORMAT) };

/** Mends nothing, because a journal from a newer app must be left as it is. */
export async function checkFormat(records: CheckedRecords): Promise<FormatFinding> {
  const [[storedText], mirrorText] = await Promise.all([
    records.readStored([FORMAT_KEY]),
    records.readMirror(FORMAT_KEY),
  ]);
  const stored = formatRecord.decode(storedText) ?? 0;
  const mirrored = formatRecord.decode(mirrorText) ?? 0;
  if (Math.max(stored, mirrored) > FORMAT) return 'newer';
  if (mirrored !== FORMAT) return 'unmarked';
  // A record store that doesn't answer is not known to be empty.
  return stored === FORMAT || storedText === undefined ? 'current' : 'wiped';
}

/**
 * Reads every record once, which copies it back from its mirror. The format goes last, so that a
 * refill that was cut short starts again at the next launch.
 */
export async function refillRecordStore(
  records: CheckedRecords,
  sheet: SheetRecords,
  inTurn: InTurn,
): Promise<void> {
  for (const key of await inTurn(() => records.list('stickers'))) {
    await inTurn(() => sheet.readMonth(monthOfStickerKey(key)));
  }
  const kinds = await inTurn(async (): Promise<[string[], Codec<unknown>][]> => [
    [[SHEET_KEY], sheetRecord],
    [[COUNTERS_KEY], countersRecord],
    [await records.list('pages'), pageRecord],
    [await records.list('holidays'), holidaysRecord],
  ]);
  for (const [keys, codec] of kinds) {
    await inManyTurns(inTurn, keys, async (batch) => {
      await records.readMany(batch, codec);
    });
  }
  await inTurn(() => records.commit(formatChange));
}
