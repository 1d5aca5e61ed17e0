import { randomUUID } from 'node:crypto';
import { createJournalStore } from '@stickleaf/mobile/src/infrastructure/records/create-journal-store';
import { inks } from '@stickleaf/tokens';
import type { DayKey, Note, Placement, Pose, StickerDraft, Timestamp } from '@stickleaf/types';
import { createMemoryFiles } from '../stand-ins/memory-files';
import { createMemoryKeyValues } from '../stand-ins/memory-key-values';

/** A sticker's id or a note. What is left out gets a plain default. */
export type SeedItem = Partial<Pose & { createdAt: Timestamp }> &
  ({ stickerId: string } | (Partial<Note> & { text: string }));

export const timeOn = (day: DayKey, time = '12:00'): Timestamp => `${day}T${time}:00.000-04:00`;

function placementOf(item: SeedItem, dayKey: DayKey, z: number): Placement {
  const { createdAt = timeOn(dayKey) } = item;
  const pose = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };
  const placed = { id: randomUUID(), dayKey, z, ...pose, createdAt, updatedAt: createdAt };
  return 'text' in item
    ? { ...placed, type: 'text', stickerId: null, fontId: 'hand', colorHex: inks[0].hex, ...item }
    : { ...placed, type: 'image', text: null, fontId: null, colorHex: null, ...item };
}

/** A journal that the app's own store writes in memory, so that it is always in the real format. */
export class Seed {
  readonly keyValues = createMemoryKeyValues();
  readonly files = createMemoryFiles();
  readonly store = createJournalStore(this);

  /** An empty journal in the US region, past Welcome and the first tip. */
  static async begin(lastOpenedDay: DayKey): Promise<Seed> {
    const seed = new Seed();
    await seed.store.open();
    await seed.store.savePrefs({
      welcomeSeen: true,
      firstStickerTipDone: true,
      regionCode: 'US',
      analyticsEnabled: true,
      lockEnabled: false,
      lastOpenedDay,
    });
    return seed;
  }

  /** Gives the sticker's id: a version 7 UUID, which begins with the time. */
  async addSticker(draft: StickerDraft, createdAt: Timestamp): Promise<string> {
    const time = Date.parse(createdAt).toString(16).padStart(12, '0');
    const id = `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
    await this.store.addSticker(id, createdAt, draft);
    return id;
  }

  /** Takes the items bottom first. */
  async addPage(day: DayKey, items: readonly SeedItem[]): Promise<void> {
    await this.store.savePage(
      day,
      items.map((item, index) => placementOf(item, day, index + 1)),
    );
  }
}
