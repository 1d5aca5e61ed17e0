import type { DayKey, Sticker } from '@stickleaf/types';
import type { JournalState, Page } from './journal';
import { tellReadFailed } from './journal-notices';
import type { JournalParts } from './journal-parts';
import { without } from './page-edits';

/** Enough that going back a month or two reads nothing. */
const MOST_IDLE_PAGES = 100;

/** Decides which pages, and so which stickers, are in memory. */
export interface PageMemory {
  watch(days: readonly DayKey[]): () => void;
  /** Never rejects: a page that can't be read stays out of memory, and the user is told. */
  load(days: readonly DayKey[]): Promise<void>;
  /** Drops the reads under way, and gives the pages of an empty journal. */
  emptied(): JournalState['pages'];
}

const stickerIdsOn = (pages: readonly (Page | undefined)[]): string[] => [
  ...new Set(pages.flatMap((page) => page?.flatMap(({ stickerId }) => stickerId ?? []) ?? [])),
];

const byId = (stickers: readonly Sticker[]): JournalState['stickers'] =>
  Object.fromEntries(stickers.map((sticker) => [sticker.id, sticker]));

export function createPageMemory({
  store,
  state,
  saves,
  deletedStickerIds,
}: JournalParts): PageMemory {
  const watches = new Set<{ days: readonly DayKey[] }>();
  const reading = new Map<DayKey, Promise<void>>();
  let timesEmptied = 0;

  const watchedDays = (): DayKey[] => [...watches].flatMap(({ days }) => days);

  /** Lets go of the pages read longest ago that nothing needs, and of their stickers. */
  function trimmed({
    pages,
    stickers,
    history,
  }: JournalState): Pick<JournalState, 'pages' | 'stickers'> {
    const needed = new Set([...watchedDays(), history?.day]);
    const days = Object.keys(pages) as DayKey[];
    const idle = days.filter((day) => !needed.has(day) && !saves.underWay(day));
    const dropped = new Set(idle.slice(0, -MOST_IDLE_PAGES));
    if (dropped.size === 0) return { pages, stickers };

    const kept = days.filter((day) => !dropped.has(day));
    const steps = history ? [...history.past, ...history.future] : [];
    const shown = stickerIdsOn([...kept.map((day) => pages[day]), ...steps]);
    return {
      pages: Object.fromEntries(kept.map((day) => [day, pages[day]])),
      stickers: byId(shown.flatMap((id) => stickers[id] ?? [])),
    };
  }

  async function read(days: readonly DayKey[]): Promise<void> {
    const emptiedBefore = timesEmptied;
    const found = await store.readPages(days);
    const ids = stickerIdsOn(found);
    const known = state.getState().stickers;
    const unknown = ids.filter((id) => !known[id]);
    const fetched = unknown.length > 0 ? await store.readStickers(unknown) : [];
    if (timesEmptied !== emptiedBefore) return;

    const { pages, stickers } = trimmed(state.getState());
    const arrivals = days.map((day, index) => [
      day,
      pages[day] ??
        without(found[index] ?? [], ({ stickerId }) => deletedStickerIds.has(stickerId)),
    ]);
    state.setState({
      pages: { ...pages, ...Object.fromEntries(arrivals) },
      stickers: { ...byId([...fetched, ...ids.flatMap((id) => known[id] ?? [])]), ...stickers },
    });
  }

  /** A page that can't be read must not keep its neighbours shut. */
  async function readWhatOpens(days: readonly DayKey[]): Promise<void> {
    try {
      await read(days);
    } catch {
      if (days.length === 1) return tellReadFailed();
      for (const day of days) await readWhatOpens([day]);
    }
  }

  async function load(days: readonly DayKey[]): Promise<void> {
    const { pages } = state.getState();
    const unread = [...new Set(days)].filter((day) => !pages[day] && !reading.has(day));
    if (unread.length > 0) {
      const done: Promise<void> = readWhatOpens(unread).finally(() => {
        for (const day of unread) if (reading.get(day) === done) reading.delete(day);
      });
      for (const day of unread) reading.set(day, done);
    }
    await Promise.all(days.map((day) => reading.get(day)));
  }

  return {
    load,
    watch(days) {
      const watch = { days };
      watches.add(watch);
      // All of them, so that a page whose read failed gets another try.
      void load(watchedDays());
      return () => void watches.delete(watch);
    },
    emptied() {
      timesEmptied++;
      reading.clear();
      return Object.fromEntries(watchedDays().map((day) => [day, []]));
    },
  };
}
