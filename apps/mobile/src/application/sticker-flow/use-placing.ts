import type { DayKey, EventName, Sticker, StickerDraft } from '@stickleaf/types';
import { useRef } from 'react';
import { announce } from '../../shared/feedback/announce';
import { playHaptic } from '../../shared/feedback/haptics';
import { useServices } from '../../shared/services';
import { useIsMounted } from '../../shared/use-is-mounted';

interface Placing {
  saveDraft(draft: StickerDraft): Promise<boolean>;
  placeSticker(sticker: Sticker): Promise<boolean>;
}

/** The two ways that a flow puts a sticker on the page. Only one ever lands, however many taps. */
export function usePlacing(day: DayKey, onPlaced: (placementId: string) => void): Placing {
  const { journal, analytics } = useServices();
  const taken = useRef(false);
  const isOpen = useIsMounted();

  async function land(event: EventName, save: () => Promise<string | null>): Promise<boolean> {
    if (taken.current) return false;
    taken.current = true;
    const placementId = await save();
    if (placementId === null) {
      taken.current = false;
      return false;
    }
    analytics.track(event, 1);
    playHaptic();
    announce('Sticker placed');
    // A save that outlives its flow must not close whatever the user has opened since.
    if (isOpen()) onPlaced(placementId);
    return true;
  }

  return {
    saveDraft: (draft) => land('stickerMade', () => journal.addSticker(day, draft)),
    placeSticker: (sticker) => land('stickerPlaced', () => journal.placeSticker(day, sticker)),
  };
}
