import type { Journal, Page } from '@stickleaf/mobile/src/shared/journal/journal';
import type { Sticker } from '@stickleaf/types';
import fc from 'fast-check';
import type { App } from './launch';
import { nth } from './plain-journal';
import { DAYS, draft, note, TODAY } from './samples';

const WEIGHTS = {
  addSticker: 4,
  placeSticker: 4,
  addNote: 4,
  editNote: 2,
  setPose: 3,
  moveLayer: 3,
  removePlacement: 2,
  undo: 6,
  redo: 3,
  deleteSticker: 2,
  setRegion: 1,
  deleteEverything: 1,
};

const kinds = Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind));

/** Something a user does. Each kind reads only the details that it needs. */
export const anyAction = fc.record({
  kind: fc.noBias(fc.constantFrom<keyof typeof WEIGHTS>(...kinds)),
  day: fc.constantFrom(TODAY, TODAY, TODAY, ...DAYS),
  index: fc.nat(5),
  text: fc.constantFrom('tea', '  rain ', '', ' ', '한 👨‍👩‍👧', 'a "quote",\nand a line'),
  amount: fc.constantFrom(0.5, 0.25, 1, -3, 9),
  direction: fc.constantFrom<1 | -1>(1, -1),
  region: fc.constantFrom('US', 'NZ', null),
});

export type Action = typeof anyAction extends fc.Arbitrary<infer Value> ? Value : never;

/** Picks its item from this page and sheet. Gives whether the journal reported it as done. */
export async function performOn(
  journal: Journal,
  page: Page,
  sheet: readonly Sticker[],
  action: Action,
  width: number,
): Promise<boolean> {
  const { kind, day, index, text, amount } = action;
  const [itemId, sticker] = [nth(page, index)?.id ?? 'none', nth(sheet, index)];

  switch (kind) {
    case 'addSticker':
      return (await journal.addSticker(day, draft(width))) !== null;
    case 'placeSticker':
      return !sticker || (await journal.placeSticker(day, sticker)) !== null;
    case 'addNote':
      return (await journal.addNote(day, note(text))) !== null || text.trim() === '';
    case 'editNote':
      return journal.editNote(day, itemId, note(text));
    case 'setPose':
      return journal.setPose(day, itemId, { x: amount, y: 0.5, scale: amount, rotation: 0 });
    case 'moveLayer':
      return journal.moveLayer(day, itemId, action.direction);
    case 'removePlacement':
      return journal.removePlacement(day, itemId);
    case 'undo':
    case 'redo':
      return journal[kind](day);
    case 'deleteSticker':
      return !sticker || journal.deleteSticker(sticker.id);
    case 'setRegion':
      return journal.setPrefs({ regionCode: action.region });
    case 'deleteEverything':
      return journal.deleteEverything();
  }
}

export async function perform(app: App, action: Action, width: number): Promise<boolean> {
  // Looked up in the store, so that the journal also meets pages that it doesn't have in memory.
  const [page = []] = await app.store.readPages([action.day]).catch(() => []);
  const opensTray = action.kind === 'placeSticker' || action.kind === 'deleteSticker';
  return performOn(app.journal, page, opensTray ? await app.sheet() : [], action, width);
}
