import {
  dayOfTimestamp,
  MAX_ITEMS_PER_PAGE,
  type DayKey,
  type Placement,
  type Sticker,
  type Timestamp,
} from '@stickleaf/types';
import { tellFutureDay, tellPageFull } from './journal-notices';
import type { JournalParts } from './journal-parts';
import { without } from './page-edits';
import type { PageMemory } from './page-memory';
import { historyWithout, type Revision } from './undo-history';

/** Works out what follows a revision: `null` if nothing would change. */
export type Revise = (current: Revision, now: Timestamp) => Revision | null;

type Outcome = 'saved' | 'unchanged' | 'notSaved';

/** The one way in which a page changes. */
export interface PageEditor {
  /** Shows the change, then saves it. `sticker` is one that it puts on the page. */
  edit(day: DayKey, revise: Revise, sticker?: Sticker): Promise<Outcome>;
  /** For a new sticker, which can't be drawn until `save` has written its files. */
  editOnceSaved(
    day: DayKey,
    revise: Revise,
    save: (placements: readonly Placement[]) => Promise<Sticker | null>,
  ): Promise<Sticker | null>;
  /** Holds back every edit until the task has ended. */
  alone<T>(task: () => Promise<T>): Promise<T>;
}

export function createPageEditor(parts: JournalParts, memory: PageMemory): PageEditor {
  const { store, clock, state, saves, deletedStickerIds } = parts;
  const isDeleted = ({ stickerId }: Placement): boolean => deletedStickerIds.has(stickerId);
  let busy: Promise<unknown> | null = null;

  const alone: PageEditor['alone'] = async (task) => {
    while (busy) await busy;
    return (busy = task().finally(() => (busy = null)));
  };

  function plan(day: DayKey, revise: Revise): { before: Revision; after: Revision } | Outcome {
    const { pages, history } = state.getState();
    const [page, now] = [pages[day], clock.now()];
    // Its read failed, and a save would write over whatever it holds.
    if (!page) return 'notSaved';
    if (day > dayOfTimestamp(now)) {
      tellFutureDay();
      return 'notSaved';
    }
    const before = { page, history: history?.day === day ? history : null };
    const after = revise(before, now);
    if (!after) return 'unchanged';
    if (after.page.length > Math.max(MAX_ITEMS_PER_PAGE, page.length)) {
      tellPageFull();
      return 'notSaved';
    }
    return after.page.some(isDeleted) ? 'notSaved' : { before, after };
  }

  function show(day: DayKey, { page, history }: Revision, sticker?: Sticker): void {
    state.setState(({ pages, stickers }) => ({
      pages: { ...pages, [day]: page },
      stickers:
        sticker && !stickers[sticker.id] ? { ...stickers, [sticker.id]: sticker } : stickers,
      history,
    }));
  }

  function takeBack(day: DayKey, before: Revision): void {
    const { history } = state.getState();
    show(day, {
      page: without(before.page, isDeleted),
      history: history?.day === day ? historyWithout(before, isDeleted) : history,
    });
  }

  async function editInMemory(day: DayKey, revise: Revise, sticker?: Sticker): Promise<Outcome> {
    const planned = plan(day, revise);
    if (typeof planned === 'string') return planned;
    const write = store.savePage(day, planned.after.page);
    const kept = saves.follow(day, write, () => takeBack(day, planned.before));
    show(day, planned.after, sticker);
    return (await kept) ? 'saved' : 'notSaved';
  }

  return {
    alone,
    async edit(day, revise, sticker) {
      if (!busy && state.getState().pages[day]) return editInMemory(day, revise, sticker);
      return alone(async () => {
        await memory.load([day]);
        return editInMemory(day, revise, sticker);
      });
    },
    editOnceSaved: (day, revise, save) =>
      alone(async () => {
        await saves.underWay(day);
        await memory.load([day]);
        const planned = plan(day, revise);
        if (typeof planned === 'string') return null;
        const release = memory.watch([day]);
        const sticker = await save(planned.after.page).finally(release);
        if (sticker) show(day, planned.after, sticker);
        return sticker;
      }),
  };
}
