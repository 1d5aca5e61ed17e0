import type { Sticker } from '@stickleaf/types';
import { askToConfirm } from '../../shared/feedback/feedback';
import { playHaptic } from '../../shared/feedback/haptics';
import { clearImageCaches } from '../../shared/image-caches';
import { useServices } from '../../shared/services';
import { useOneAtATime } from '../../shared/use-one-at-a-time';
import { deletionQuestion } from './deletion-question';

/** Asks, then deletes a sticker from the sheet and from every page. */
export function useDeleteSticker(): (sticker: Sticker) => void {
  const { journal, analytics } = useServices();
  const [runAlone] = useOneAtATime();

  async function confirm({ id }: Sticker): Promise<boolean> {
    const pages = await journal.countPagesWithSticker(id);
    return pages !== null && askToConfirm(deletionQuestion(pages));
  }

  return async (sticker) => {
    if (!(await runAlone(() => confirm(sticker)))) return;
    if (!(await journal.deleteSticker(sticker.id))) return;
    playHaptic('firm');
    analytics.track('stickerDeleted', 1);
    await clearImageCaches();
  };
}
