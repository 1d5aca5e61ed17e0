import type {
  DayPage,
  FileStore,
  Placement,
  Sticker,
  StickerDraft,
  Timestamp,
} from '@stickleaf/types';
import type { InTurn } from '../create-turns';
import type { CheckedRecords } from './checked-records';
import type { FreeSpace } from './free-space';
import { DISCARDS_KEY, imagePathsOf } from './journal-layout';
import { listDays, pageChange, readPages } from './page-records';
import { discardsRecord, type Change } from './record-schemas';
import type { SheetRecords } from './sheet-records';
import { inManyTurns } from './turns';

/**
 * Adding and deleting a sticker, which span files and many keys. While a sticker is half made or
 * half deleted it is listed as a discard, and a sweep clears away what is left of it.
 */
export interface StickerChanges {
  add(id: string, createdAt: Timestamp, draft: StickerDraft, page?: DayPage): Promise<Sticker>;
  /** Takes the sticker off the sheet, which is the moment that it counts as deleted. */
  discard(id: string): Promise<void>;
  /** Whether an earlier run left anything to sweep. */
  loadDiscards(): Promise<boolean>;
  /** Hides the placements that a sweep has yet to reach. */
  withoutDiscards(page: readonly Placement[]): Placement[];
  /** Takes its own turns. */
  sweep(inTurn: InTurn): Promise<void>;
}

const discardsChange = (ids: string[]): Change => ({
  [DISCARDS_KEY]: ids.length > 0 ? discardsRecord.encode(ids) : null,
});

export function createStickerChanges(
  records: CheckedRecords,
  sheet: SheetRecords,
  files: FileStore,
  space: FreeSpace,
): StickerChanges {
  const discarded = new Set<string | null>();

  const withoutDiscards = (page: readonly Placement[]): Placement[] =>
    page.filter(({ stickerId }) => !discarded.has(stickerId));

  const commitRemoval = (change: Change): Promise<void> =>
    space.makeRoomFor(() => records.commit(change));

  async function removeImages(): Promise<string[]> {
    const ids = await sheet.readDiscards();
    for (const path of ids.flatMap((id) => Object.values(imagePathsOf(id)))) {
      await files.remove(path);
    }
    return ids;
  }

  return {
    withoutDiscards,
    async add(id, createdAt, { imagePng, thumbPng, width, height, source, kind, outline }, page) {
      const sticker = { id, ...imagePathsOf(id), width, height, source, kind, createdAt, outline };
      const discards = (await sheet.readDiscards()).filter((other) => other !== id);
      const change = {
        ...(await sheet.change(id, sticker)),
        ...(page && pageChange(page)),
        ...discardsChange(discards),
      };
      await records.commit(discardsChange([...discards, id]));
      await files.write(sticker.imagePath, imagePng);
      await files.write(sticker.thumbPath, thumbPng);
      await records.commit(change);
      return sticker;
    },
    async discard(id) {
      await commitRemoval({
        ...discardsChange([...(await sheet.readDiscards()), id]),
        ...(await sheet.change(id, null)),
      });
      discarded.add(id);
    },
    async loadDiscards() {
      const ids = await sheet.readDiscards();
      for (const id of ids) discarded.add(id);
      return ids.length > 0;
    },
    async sweep(inTurn) {
      const [swept, days] = await inTurn(
        async () => [await removeImages(), await listDays(records)] as const,
      );
      await inManyTurns(inTurn, days, async (batch) => {
        const pages = await readPages(records, batch);
        for (const [index, dayKey] of batch.entries()) {
          const page = pages[index] ?? [];
          const placements = withoutDiscards(page);
          if (placements.length === page.length) continue;
          await commitRemoval(pageChange({ dayKey, placements }));
        }
      });
      await inTurn(async () => {
        const left = (await sheet.readDiscards()).filter((id) => !swept.includes(id));
        await commitRemoval(discardsChange(left));
      });
    },
  };
}
