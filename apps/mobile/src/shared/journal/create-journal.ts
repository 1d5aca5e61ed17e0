import {
  dayOfTimestamp,
  prefsAfterDeleteAll,
  type DayKey,
  type DayPage,
  type Prefs,
  type Services,
  type Sticker,
  type StickerDraft,
  type Timestamp,
} from '@stickleaf/types';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { deleteSticker } from './delete-sticker';
import type { Journal, JournalState, Page } from './journal';
import { acceptUnfinished, tellReadFailed, tellSaveFailed, tellSetAside } from './journal-notices';
import type { JournalParts } from './journal-parts';
import { createOptimisticSaves } from './optimistic-saves';
import { createPageEditor, type Revise } from './page-editor';
import * as edits from './page-edits';
import { createPageMemory } from './page-memory';
import { createStickerSheet } from './sticker-sheet';
import { afterEdit, afterRedo, afterUndo } from './undo-history';

type PageEdit = (page: Page, now: Timestamp) => Page;

function asStep(day: DayKey, change: PageEdit): Revise {
  return (current, now) => afterEdit(day, current, change(current.page, now));
}

function placing(dayKey: DayKey, id: string, stickerId: string): Revise {
  return asStep(dayKey, (page, createdAt) =>
    edits.withSticker(page, { id, dayKey, createdAt }, stickerId),
  );
}

export function createJournal(
  { store, clock, newId }: Pick<Services, 'store' | 'clock' | 'newId'>,
  prefs: Prefs,
): Journal {
  const state = createStore<JournalState>(() => ({
    prefs,
    today: dayOfTimestamp(clock.now()),
    pages: {},
    stickers: {},
    sheet: null,
    history: null,
  }));
  const saves: JournalParts['saves'] = createOptimisticSaves();
  const parts: JournalParts = { store, clock, state, saves, deletedStickerIds: new Set() };
  const memory = createPageMemory(parts);
  const sheet = createStickerSheet(parts);
  const editor = createPageEditor(parts, memory);
  // Apart from the prefs, so that a failed save isn't tried again every second.
  let notedDay = prefs.lastOpenedDay;
  void store.whenSetAside().then(tellSetAside);

  const revise = async (day: DayKey, step: Revise): Promise<boolean> =>
    (await editor.edit(day, step)) !== 'notSaved';
  const edit = (day: DayKey, change: PageEdit): Promise<boolean> =>
    revise(day, asStep(day, change));

  async function setPrefs(changes: Partial<Prefs>): Promise<boolean> {
    const before = state.getState().prefs;
    const after = { ...before, ...changes };
    if (shallow(before, after)) return saves.underWay('prefs') ?? true;
    const kept = saves.follow('prefs', store.savePrefs(after), () =>
      state.setState({ prefs: before }),
    );
    state.setState({ prefs: after });
    return kept;
  }

  async function saveSticker(
    id: string,
    draft: StickerDraft,
    page: DayPage,
  ): Promise<Sticker | null> {
    try {
      const saved = await store.addSticker(id, clock.now(), draft, page).catch(acceptUnfinished);
      return saved ?? (await store.readStickers([id]))[0] ?? null;
    } catch (error) {
      tellSaveFailed(error);
      return null;
    }
  }

  return {
    state,
    setPrefs,
    watchDays: memory.watch,
    readMoreOfSheet: sheet.readMore,

    async addSticker(dayKey, draft) {
      const [stickerId, id] = [newId(), newId()];
      const sticker = await editor.editOnceSaved(
        dayKey,
        placing(dayKey, id, stickerId),
        (placements) => saveSticker(stickerId, draft, { dayKey, placements }),
      );
      if (!sticker) return null;
      sheet.add(sticker);
      await setPrefs({ firstStickerTipDone: true });
      return id;
    },
    async placeSticker(day, sticker) {
      const id = newId();
      if ((await editor.edit(day, placing(day, id, sticker.id), sticker)) !== 'saved') return null;
      await setPrefs({ firstStickerTipDone: true });
      return id;
    },
    async addNote(dayKey, note) {
      const id = newId();
      const add: PageEdit = (page, createdAt) =>
        edits.withNote(page, { id, dayKey, createdAt }, note);
      return (await editor.edit(dayKey, asStep(dayKey, add))) === 'saved' ? id : null;
    },

    editNote: (day, id, note) =>
      edit(day, (page, now) => edits.withNoteEdited(page, id, note, now)),
    setPose: (day, id, pose) => edit(day, (page, now) => edits.withPose(page, id, pose, now)),
    moveLayer: (day, id, direction) =>
      edit(day, (page, now) => edits.withLayerMoved(page, id, direction, now)),
    removePlacement: (day, id) =>
      edit(day, (page) => edits.without(page, (item) => item.id === id)),
    undo: (day) => revise(day, (current) => afterUndo(day, current)),
    redo: (day) => revise(day, (current) => afterRedo(day, current)),

    async countPagesWithSticker(stickerId) {
      const days = await store.listDaysWithSticker(stickerId).catch(tellReadFailed);
      return days ? days.length : null;
    },
    deleteSticker: (id) => deleteSticker(parts, memory, sheet, editor, id),
    deleteEverything: () =>
      editor.alone(async () => {
        try {
          await store
            .deleteEverything(prefsAfterDeleteAll(state.getState().prefs))
            .catch(acceptUnfinished);
        } catch (error) {
          tellSaveFailed(error);
          return false;
        }
        const kept = prefsAfterDeleteAll(state.getState().prefs);
        state.setState({ prefs: kept, pages: memory.emptied(), stickers: {}, history: null });
        sheet.empty();
        return true;
      }),

    refreshToday() {
      const today = dayOfTimestamp(clock.now());
      if (today !== state.getState().today) state.setState({ today });
      if (today === notedDay) return;
      notedDay = today;
      void setPrefs({ lastOpenedDay: today });
    },
  };
}
