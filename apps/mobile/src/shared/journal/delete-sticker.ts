import type { DayKey, Placement } from '@stickleaf/types';
import type { JournalState } from './journal';
import { acceptUnfinished, tellSaveFailed } from './journal-notices';
import type { JournalParts } from './journal-parts';
import type { PageEditor } from './page-editor';
import { without } from './page-edits';
import type { PageMemory } from './page-memory';
import type { StickerSheet } from './sticker-sheet';
import { historyWithout } from './undo-history';

function withoutSticker(
  { pages, history }: JournalState,
  stickerId: string,
): Pick<JournalState, 'pages' | 'history'> {
  const showsIt = (item: Placement): boolean => item.stickerId === stickerId;
  const entries = Object.entries(pages).map(([day, page = []]) => [day, without(page, showsIt)]);
  return {
    pages: Object.fromEntries(entries),
    history: history && historyWithout({ page: pages[history.day] ?? [], history }, showsIt),
  };
}

/** Takes a sticker off the sheet, the pages and the undo history at once, then deletes it. */
async function deleteOptimistically(
  { store, state, saves, deletedStickerIds }: JournalParts,
  memory: PageMemory,
  sheet: StickerSheet,
  stickerId: string,
): Promise<boolean> {
  if (deletedStickerIds.has(stickerId)) return true;
  const before = state.getState();
  const after = withoutSticker(before, stickerId);
  const settledDays = (Object.keys(before.pages) as DayKey[]).filter((day) => !saves.underWay(day));
  deletedStickerIds.add(stickerId);
  state.setState(after);
  const putBackOnSheet = sheet.remove(stickerId);

  try {
    await store.deleteSticker(stickerId).catch(acceptUnfinished);
    return true;
  } catch (error) {
    deletedStickerIds.delete(stickerId);
    putBackOnSheet();
    // A page that has been read or edited meanwhile is read again.
    const { pages, history } = state.getState();
    const untouched = settledDays.filter((day) => pages[day] === after.pages[day]);
    const keepsHistory = history && history === after.history && untouched.includes(history.day);
    state.setState({
      pages: Object.fromEntries(untouched.map((day) => [day, before.pages[day]])),
      stickers: { ...before.stickers, ...state.getState().stickers },
      history: keepsHistory ? before.history : null,
    });
    tellSaveFailed(error);
    await memory.load(Object.keys(pages) as DayKey[]);
    return false;
  }
}

/**
 * An edit saves its page as shown, without the sticker. So edits are held back until the delete
 * is sure to stand, or has been taken back, but not while the store searches every page.
 */
export async function deleteSticker(
  parts: JournalParts,
  memory: PageMemory,
  sheet: StickerSheet,
  editor: PageEditor,
  stickerId: string,
): Promise<boolean> {
  const { deleted } = await editor.alone(async () => {
    const deleted = deleteOptimistically(parts, memory, sheet, stickerId);
    // The store answers in order, so this comes after the write that decides the delete.
    const left = await parts.store.readStickers([stickerId]).catch(() => null);
    if (left?.length !== 0) await deleted;
    return { deleted };
  });
  return deleted;
}
