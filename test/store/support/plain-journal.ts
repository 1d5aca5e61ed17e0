import type { DayKey, Placement, Sticker } from '@stickleaf/types';
import type { Action } from './actions';

/** A sticker is known by its width, and a note by its text. */
interface Item {
  serial: number;
  what: number | string;
  x: number;
  scale: number;
  z: number;
}

/** The journal's rules over plain values, with no storage, for the real one to agree with. */
export interface PlainJournal {
  pages: Partial<Record<DayKey, Item[]>>;
  sheet: number[];
  region: string | null;
  undo: { day: DayKey; steps: Item[][]; at: number } | null;
}

export const EMPTY_JOURNAL: PlainJournal = { pages: {}, sheet: [], region: 'NZ', undo: null };

export const nth = <T>(items: readonly T[], index: number) => items[index % items.length];

const lookOf = (page: Item[]) => JSON.stringify(page.map(({ z, ...visible }) => visible));

function edited(journal: PlainJournal, page: Item[], action: Action, width: number): Item[] {
  const chosen = nth(page, action.index);
  const text = action.text.trim();
  const z = Math.max(0, ...page.map((item) => item.z)) + 1;
  const add = (what?: Item['what']) =>
    what ? [...page, { serial: width, what, x: 0.5, scale: 1, z }] : page;
  const change = (changes: Partial<Item>) =>
    page.map((item) => (item === chosen ? { ...item, ...changes } : item));

  switch (action.kind) {
    case 'addSticker':
      journal.sheet.unshift(width);
      return add(width);
    case 'placeSticker':
      return add(nth(journal.sheet, action.index));
    case 'addNote':
      return add(text);
    case 'editNote':
      return text && typeof chosen?.what === 'string' ? change({ what: text }) : page;
    case 'setPose':
      return change({
        x: Math.min(1, Math.max(0, action.amount)),
        scale: Math.min(4, Math.max(0.2, action.amount)),
      });
    case 'moveLayer': {
      const other = chosen && page[page.indexOf(chosen) + action.direction];
      if (!other) return page;
      return change({ z: other.z })
        .map((item) => (item === other ? { ...item, z: chosen.z } : item))
        .sort((lower, upper) => lower.z - upper.z);
    }
    default:
      return page.filter((item) => item !== chosen);
  }
}

function deleteSticker(journal: PlainJournal, width: number) {
  const strip = (page: Item[] = []) => page.filter(({ what }) => what !== width);
  journal.sheet = journal.sheet.filter((other) => other !== width);
  for (const day of Object.keys(journal.pages) as DayKey[])
    journal.pages[day] = strip(journal.pages[day]);
  const { undo } = journal;
  if (!undo) return;
  const steps = undo.steps.map(strip);
  const towardsNow = (index: number) => steps[index + Math.sign(undo.at - index)]!;
  undo.steps = steps.filter(
    (step, index) => index === undo.at || lookOf(step) !== lookOf(towardsNow(index)),
  );
  undo.at = undo.steps.indexOf(steps[undo.at]!);
}

/** `width` differs for each action, and names the item or sticker that it makes. */
export function afterAction(before: PlainJournal, action: Action, width: number): PlainJournal {
  const journal: PlainJournal = JSON.parse(JSON.stringify(before));
  const { kind, day } = action;
  const page = journal.pages[day] ?? [];
  const undo = journal.undo?.day === day ? journal.undo : { day, steps: [page], at: 0 };

  if (kind === 'deleteEverything') return { ...EMPTY_JOURNAL, region: journal.region };
  if (kind === 'setRegion') return { ...journal, region: action.region };
  if (kind === 'deleteSticker') {
    if (journal.sheet.length > 0) deleteSticker(journal, nth(journal.sheet, action.index)!);
  } else if (kind === 'undo' || kind === 'redo') {
    const at = undo.at + (kind === 'undo' ? -1 : 1);
    if (undo.steps[at]) [undo.at, journal.pages[day]] = [at, undo.steps[at]];
  } else {
    const next = edited(journal, page, action, width);
    if (JSON.stringify(next) === JSON.stringify(page)) return journal;
    const steps = [...undo.steps.slice(0, undo.at + 1), next].slice(-51);
    journal.undo = { day, steps, at: steps.length - 1 };
    journal.pages[day] = next;
  }
  return journal;
}

/** What can be compared: the pages with content, newest first, the sheet and the region. */
export function outlineOfPlain({ pages, sheet, region }: PlainJournal) {
  const days = (Object.keys(pages) as DayKey[]).sort().reverse();
  const items = days.flatMap((day) => pages[day]!.map(({ serial, ...item }) => ({ day, ...item })));
  return { items, sheet, region };
}

export function outlineOfReal(
  pages: readonly (readonly Placement[])[],
  sheet: readonly Sticker[],
  region: string | null,
) {
  const items = pages.flat().map(({ dayKey, text, stickerId, x, scale, z }) => {
    const what = text ?? sheet.find(({ id }) => id === stickerId)?.width;
    return { day: dayKey, what, x, scale, z };
  });
  return { items, sheet: sheet.map(({ width }) => width), region };
}
