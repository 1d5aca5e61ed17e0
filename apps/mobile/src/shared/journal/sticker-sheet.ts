import type { MonthKey, Sticker } from '@stickleaf/types';
import { tellReadFailed } from './journal-notices';
import type { JournalParts } from './journal-parts';

/** A screenful or two of the tray. Months are read whole, so a stretch is often longer. */
const LEAST_PER_STRETCH = 30;

/** Keeps `sheet` in the journal's state. */
export interface StickerSheet {
  readMore(): Promise<void>;
  add(sticker: Sticker): void;
  /** Gives the function that puts it back. */
  remove(stickerId: string): () => void;
  empty(): void;
}

interface Progress {
  stickers: readonly Sticker[];
  unreadMonths: MonthKey[] | null;
}

export function createStickerSheet({
  store,
  state,
  deletedStickerIds,
}: JournalParts): StickerSheet {
  let progress: Progress = { stickers: [], unreadMonths: null };
  let reading: Promise<void> | null = null;

  function change(stickers: readonly Sticker[], added: number): void {
    progress.stickers = stickers;
    const { sheet } = state.getState();
    if (sheet)
      state.setState({
        sheet: { stickers, total: Math.max(stickers.length, sheet.total + added) },
      });
  }

  async function readStretch(own: Progress): Promise<void> {
    const months = [...(own.unreadMonths ?? (await store.listStickerMonths()))];
    let stretch: Sticker[] = [];
    while (stretch.length < LEAST_PER_STRETCH) {
      const month = months.shift();
      if (!month) break;
      stretch = stretch.concat(await store.readStickerMonth(month));
    }
    const total = await store.countStickers();
    if (own !== progress) return;

    const known = new Set(own.stickers.map(({ id }) => id));
    const fresh = stretch.filter(({ id }) => !known.has(id) && !deletedStickerIds.has(id));
    const stickers = [...own.stickers, ...fresh];
    progress = { stickers, unreadMonths: months };
    state.setState({ sheet: { stickers, total: months.length > 0 ? total : stickers.length } });
  }

  return {
    async readMore() {
      if (progress.unreadMonths?.length === 0) return;
      reading ??= readStretch(progress)
        .catch(tellReadFailed)
        .finally(() => (reading = null));
      await reading;
    },
    add(sticker) {
      change([sticker, ...progress.stickers.filter(({ id }) => id !== sticker.id)], 1);
    },
    remove(stickerId) {
      const removed = progress.stickers.filter(({ id }) => id === stickerId);
      change(
        progress.stickers.filter(({ id }) => id !== stickerId),
        -1,
      );
      return () => {
        const { stickers } = progress;
        // Ids sort by the time they were made.
        const index = stickers.filter(({ id }) => id > stickerId).length;
        change([...stickers.slice(0, index), ...removed, ...stickers.slice(index)], 1);
      };
    },
    empty() {
      for (const { id } of progress.stickers) deletedStickerIds.add(id);
      progress = { stickers: [], unreadMonths: [] };
      state.setState({ sheet: { stickers: [], total: 0 } });
    },
  };
}
