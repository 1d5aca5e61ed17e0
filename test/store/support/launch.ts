import { setImmediate } from 'node:timers/promises';
import { createJournalStore } from '@stickleaf/mobile/src/infrastructure/records/create-journal-store';
import { feedbackState } from '@stickleaf/mobile/src/shared/feedback/feedback';
import { createJournal } from '@stickleaf/mobile/src/shared/journal/create-journal';
import type { DayKey } from '@stickleaf/types';
import { FaultyStorage } from '../../stand-ins/faulty-storage';
import { DAYS, draft, idAt, note, NOW, PREFS } from './samples';

// Some tests relaunch thousands of times, which a busy machine makes slow.
jest.setTimeout(180_000);

/** The stand-ins never wait, so whatever runs in the background has ended after this. */
export const settle = () => setImmediate();

/** The titles of the problems shown since the last call. */
export function takeProblems() {
  const titles = feedbackState.getState().dialogs.map(({ title }) => title);
  feedbackState.setState({ dialogs: [], toast: null });
  return titles;
}

beforeEach(() => void takeProblems());

export async function launch(storage = new FaultyStorage()) {
  const store = createJournalStore(storage);
  const opened = await store.open();
  if (opened.status !== 'ready') throw new Error(`The journal opened as ${opened.status}`);
  const clock = { time: NOW, now: () => clock.time };
  const journal = createJournal(
    { store, clock, newId: () => idAt(clock.time) },
    opened.prefs ?? PREFS,
  );
  const shown = journal.state.getState;
  return {
    storage,
    store,
    journal,
    clock,
    shown,
    storedPrefs: opened.prefs,
    relaunch: () => launch(storage.copy()),
    /** Opens a day, as a screen would. */
    async page(day: DayKey) {
      journal.watchDays([day]);
      await settle();
      return shown().pages[day]!;
    },
    async sheet() {
      await journal.readMoreOfSheet();
      return shown().sheet!.stickers;
    },
  };
}

export type App = Awaited<ReturnType<typeof launch>>;

/** Three pages with a note each. Sticker 101 is on all three, and 102 on today's. */
export async function launchWithContent() {
  const app = await launch();
  await app.journal.addSticker(DAYS[0]!, draft(101));
  const [first] = await app.sheet();
  await app.journal.addSticker(DAYS[0]!, draft(102));
  for (const day of DAYS.slice(1)) await app.journal.placeSticker(day, first!);
  for (const day of DAYS) await app.journal.addNote(day, note(`Secret of ${day}`));
  await app.store.addToCounters({ appOpened: 1 });
  await app.store.saveHolidays({
    countryCode: 'NZ',
    year: 2026,
    fetchedAt: NOW,
    sourceVersion: '1',
    items: [],
  });
  return app.relaunch();
}

/** Everything that a launch on a copy of this storage finds. */
export async function journalIn(storage: FaultyStorage) {
  const { store, storedPrefs, storage: own } = await launch(storage.copy());
  const days = await store.listDays();
  const pages = (await store.readPages(days)).filter((page) => page.length > 0);
  const months = await Promise.all((await store.listStickerMonths()).map(store.readStickerMonth));
  const sheet = await Promise.all(
    months.flat().map(async (sticker) => ({
      ...sticker,
      image: await own.disk.readText(sticker.imagePath),
      thumbnail: await own.disk.readText(sticker.thumbPath),
    })),
  );
  return { prefs: storedPrefs, pages, sheet, total: await store.countStickers() };
}

export function withRecordsWiped(storage: FaultyStorage) {
  const wiped = storage.copy();
  wiped.records.clear();
  return wiped;
}

export const mirrorOf = (key: string) => `journal/records/${key}.json`;

export async function damageBothCopies(
  storage: FaultyStorage,
  key: string,
  damage: (text: string) => string,
) {
  const damaged = damage(storage.records.get(key)!);
  storage.records.set(key, damaged);
  await storage.disk.write(mirrorOf(key), damaged);
  return damaged;
}

/** Keys that differ from their mirror, and files that belong to no key or sticker. */
export async function leftovers(storage: FaultyStorage) {
  const strays = new Set(storage.paths().filter((path) => path !== 'journal/reserve'));
  const found = [];
  for (const [key, text] of storage.records) {
    const mirror = mirrorOf(key);
    if (key === 'discards' || text !== (await storage.disk.readText(mirror))) found.push(key);
    for (const path of [mirror, ...(text.match(/journal\/images\/[^"]+/g) ?? [])])
      strays.delete(path);
  }
  return [...found, ...strays];
}
