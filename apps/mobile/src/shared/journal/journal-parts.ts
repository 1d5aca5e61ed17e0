import type { DayKey, Services } from '@stickleaf/types';
import type { StoreApi } from 'zustand';
import type { JournalState } from './journal';
import type { OptimisticSaves } from './optimistic-saves';

/** What the pieces of one journal share. */
export interface JournalParts extends Pick<Services, 'store' | 'clock'> {
  state: StoreApi<JournalState>;
  saves: OptimisticSaves<DayKey | 'prefs'>;
  /** Stickers deleted since launch, which a late read or a failed save must not bring back. */
  deletedStickerIds: Set<string | null>;
}
