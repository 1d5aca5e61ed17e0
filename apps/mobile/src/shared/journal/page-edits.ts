import {
  MAX_SCALE,
  MIN_SCALE,
  type DayKey,
  type Note,
  type Placement,
  type Pose,
  type Timestamp,
} from '@stickleaf/types';
import { clamp } from '../stickers/plane.worklet';
import { isBlank } from '../notes/is-blank';
import type { Page } from './journal';

// An edit that changes nothing gives back the page it was handed.

interface NewItem {
  id: string;
  dayKey: DayKey;
  createdAt: Timestamp;
}

const CENTRED: Pose = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
const VISIBLE_FIELDS = ['id', 'x', 'y', 'scale', 'rotation', 'text', 'fontId', 'colorHex'] as const;

const looksAlike = (one: Placement, other: Placement | undefined): boolean =>
  VISIBLE_FIELDS.every((field) => one[field] === other?.[field]);

export function pagesLookAlike(one: Page, other: Page): boolean {
  return one.length === other.length && one.every((item, index) => looksAlike(item, other[index]));
}

function onTopOf(page: Page, item: NewItem): NewItem & Pose & Pick<Placement, 'z' | 'updatedAt'> {
  return { ...item, ...CENTRED, z: (page.at(-1)?.z ?? 0) + 1, updatedAt: item.createdAt };
}

function trimmed({ text, fontId, colorHex }: Note): Note | null {
  return isBlank(text) ? null : { text: text.trim(), fontId, colorHex };
}

function update(
  page: Page,
  id: string,
  now: Timestamp,
  change: (item: Placement) => Placement,
): Page {
  const before = page.find((item) => item.id === id);
  const after = before && change(before);
  if (!after || looksAlike(after, before)) return page;
  return page.map((item) => (item === before ? { ...after, updatedAt: now } : item));
}

export function withSticker(page: Page, item: NewItem, stickerId: string): Page {
  const content = { stickerId, text: null, fontId: null, colorHex: null };
  return [...page, { ...onTopOf(page, item), type: 'image', ...content }];
}

export function withNote(page: Page, item: NewItem, note: Note): Page {
  const content = trimmed(note);
  if (!content) return page;
  return [...page, { ...onTopOf(page, item), type: 'text', stickerId: null, ...content }];
}

/** An emptied text keeps its old words, and still takes the new font and colour. */
export function withNoteEdited(page: Page, id: string, note: Note, now: Timestamp): Page {
  const { fontId, colorHex } = note;
  return update(page, id, now, (item) =>
    item.type === 'text' ? { ...item, fontId, colorHex, ...trimmed(note) } : item,
  );
}

/** The centre stays on the page, so the item can always be reached again. */
export function withPose(page: Page, id: string, pose: Pose, now: Timestamp): Page {
  const { x, y, scale, rotation } = pose;
  if (![x, y, scale, rotation].every(Number.isFinite)) return page;
  return update(page, id, now, (item) => ({
    ...item,
    x: clamp(x, 0, 1),
    y: clamp(y, 0, 1),
    scale: clamp(scale, MIN_SCALE, MAX_SCALE),
    rotation,
  }));
}

export function withLayerMoved(page: Page, id: string, direction: 1 | -1, now: Timestamp): Page {
  const index = page.findIndex((item) => item.id === id);
  const [moved, neighbour] = [page[index], page[index + direction]];
  if (!moved || !neighbour) return page;
  return page.map((item) => {
    if (item !== moved && item !== neighbour) return item;
    return { ...(item === moved ? neighbour : moved), z: item.z, updatedAt: now };
  });
}

export function without(page: Page, goes: (item: Placement) => boolean): Page {
  return page.some(goes) ? page.filter((item) => !goes(item)) : page;
}
