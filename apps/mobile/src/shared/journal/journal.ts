import type { DayKey, Note, Placement, Pose, Prefs, Sticker, StickerDraft } from '@stickleaf/types';
import type { StoreApi } from 'zustand';

/** A day's placements, bottom first. An edit replaces only the objects that it changes. */
export type Page = readonly Placement[];

export interface JournalState {
  prefs: Prefs;
  today: DayKey;
  /** The days in memory. A page appears here only once its stickers are in `stickers`. */
  pages: Partial<Record<DayKey, Page>>;
  stickers: Partial<Record<string, Sticker>>;
  /** The part of the sticker sheet read so far, newest first; `null` until it is asked for. */
  sheet: { stickers: readonly Sticker[]; total: number } | null;
  /** What can be undone and redone, on the page edited last. */
  history: { day: DayKey; past: readonly Page[]; future: readonly Page[] } | null;
}

/**
 * The journal as screens see it. An edit shows at once. If it is refused or can't be saved, it is
 * taken back, the user is told, and the promise gives `false` or `null`: none of these reject.
 */
export interface Journal {
  state: StoreApi<JournalState>;
  /** Reads these days and keeps them in memory until the returned function is called. */
  watchDays(days: readonly DayKey[]): () => void;
  /** Reads the next stretch of the sticker sheet. */
  readMoreOfSheet(): Promise<void>;

  /** Saves a sticker to the sheet and places it. These three give the new placement's id. */
  addSticker(day: DayKey, draft: StickerDraft): Promise<string | null>;
  placeSticker(day: DayKey, sticker: Sticker): Promise<string | null>;
  addNote(day: DayKey, note: Note): Promise<string | null>;

  editNote(day: DayKey, id: string, note: Note): Promise<boolean>;
  setPose(day: DayKey, id: string, pose: Pose): Promise<boolean>;
  /** 1 brings forward, -1 sends back. */
  moveLayer(day: DayKey, id: string, direction: 1 | -1): Promise<boolean>;
  removePlacement(day: DayKey, id: string): Promise<boolean>;
  undo(day: DayKey): Promise<boolean>;
  redo(day: DayKey): Promise<boolean>;

  countPagesWithSticker(stickerId: string): Promise<number | null>;
  deleteSticker(stickerId: string): Promise<boolean>;
  deleteEverything(): Promise<boolean>;

  setPrefs(changes: Partial<Prefs>): Promise<boolean>;
  /** Moves `today` on if midnight has passed. */
  refreshToday(): void;
}
