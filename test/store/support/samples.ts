import type { DayKey, Note, Placement, Prefs, StickerDraft } from '@stickleaf/types';
import { v7 as uuid } from 'uuid';

export const NOW = '2026-05-27T09:14:00.000+12:00';
export const TODAY: DayKey = '2026-05-27';
export const DAYS: DayKey[] = [TODAY, '2026-05-26', '2026-04-02'];

export const PREFS: Prefs = {
  welcomeSeen: true,
  firstStickerTipDone: false,
  regionCode: 'NZ',
  analyticsEnabled: true,
  lockEnabled: false,
  lastOpenedDay: TODAY,
};

let idsMade = 0;

export function idAt(time: string): string {
  return uuid({ msecs: Date.parse(time), seq: ++idsMade, random: new Uint8Array(16) });
}

/** A test tells its stickers apart by their width. */
export function draft(width = 100): StickerDraft {
  return {
    width,
    height: 80,
    source: 'library',
    kind: 'cutout',
    outline: [[0, 0, width, 0, width, 80, 0, 80]],
    imagePng: new TextEncoder().encode(`image ${width} wide`),
    thumbPng: new TextEncoder().encode(`thumbnail ${width} wide`),
  };
}

export const note = (text: string): Note => ({ text, fontId: 'hand', colorHex: '#22281F' });

export function placement(dayKey: DayKey, z: number, stickerId?: string): Placement {
  const pose = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
  const placed = { id: idAt(NOW), dayKey, ...pose, z, createdAt: NOW, updatedAt: NOW };
  return stickerId
    ? { ...placed, type: 'image', stickerId, text: null, fontId: null, colorHex: null }
    : { ...placed, type: 'text', stickerId: null, ...note(`Note ${z}`) };
}
