import type { DayKey, Placement } from '@stickleaf/types';
import type { JournalState, Page } from './journal';
import { pagesLookAlike, without } from './page-edits';

const MOST_UNDO_STEPS = 50;

/** `past` ends, and `future` begins, next to the page as it is now. */
export type History = JournalState['history'];

/** A page, and the history that goes with it. */
export interface Revision {
  page: Page;
  history: History;
}

const historyOf = (day: DayKey, history: History): NonNullable<History> =>
  history?.day === day ? history : { day, past: [], future: [] };

/** These three give `null` when there is nothing to do. */
export function afterEdit(day: DayKey, { page, history }: Revision, edited: Page): Revision | null {
  if (edited === page) return null;
  const past = [...historyOf(day, history).past, page].slice(-MOST_UNDO_STEPS);
  return { page: edited, history: { day, past, future: [] } };
}

export function afterUndo(day: DayKey, { page, history }: Revision): Revision | null {
  const { past, future } = historyOf(day, history);
  const earlier = past.at(-1);
  if (!earlier) return null;
  return { page: earlier, history: { day, past: past.slice(0, -1), future: [page, ...future] } };
}

export function afterRedo(day: DayKey, { page, history }: Revision): Revision | null {
  const { past, future } = historyOf(day, history);
  const [later, ...rest] = future;
  if (!later) return null;
  return { page: later, history: { day, past: [...past, page], future: rest } };
}

/** Takes items out of every step, and drops the steps that then change nothing. */
export function historyWithout(
  { page, history }: Revision,
  goes: (item: Placement) => boolean,
): History {
  if (!history) return null;
  const distinct = (nearestFirst: readonly Page[]): Page[] =>
    nearestFirst
      .map((step) => without(step, goes))
      .filter(
        (step, index, steps) => !pagesLookAlike(step, steps[index - 1] ?? without(page, goes)),
      );
  return {
    day: history.day,
    past: distinct([...history.past].reverse()).reverse(),
    future: distinct(history.future),
  };
}
