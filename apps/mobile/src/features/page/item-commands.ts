import type { Placement } from '@stickleaf/types';
import type { IconName } from '../../shared/controls/icon';
import { announce } from '../../shared/feedback/announce';
import { showToast } from '../../shared/feedback/feedback';
import { playHaptic } from '../../shared/feedback/haptics';
import type { Journal, Page } from '../../shared/journal/journal';

interface ItemCommand {
  label: string;
  icon: IconName;
  color?: 'destructive';
  applies(page: Page, item: Placement): boolean;
  run(journal: Journal, page: Page, item: Placement): void;
}

function layerCommand(label: string, icon: IconName, direction: 1 | -1): ItemCommand {
  const nextIndex = (page: Page, item: Placement): number =>
    page.findIndex(({ id }) => id === item.id) + direction;
  return {
    label,
    icon,
    applies: (page, item) => nextIndex(page, item) in page,
    run(journal, page, item) {
      const layer = nextIndex(page, item) + 1;
      playHaptic();
      showToast(layer === page.length ? 'Week cover' : `Layer ${layer} of ${page.length}`);
      void journal.moveLayer(item.dayKey, item.id, direction);
    },
  };
}

const removeCommand: ItemCommand = {
  label: 'Remove from page',
  icon: 'trash',
  color: 'destructive',
  applies: () => true,
  run(journal, _page, { dayKey, id }) {
    playHaptic();
    announce('Removed from the page');
    void journal.removePlacement(dayKey, id);
  },
};

/** What the selection bar offers. A screen reader also finds them on the item itself. */
export const ITEM_COMMANDS: readonly ItemCommand[] = [
  layerCommand('Bring forward', 'bringForward', 1),
  layerCommand('Send back', 'sendBack', -1),
  removeCommand,
];
