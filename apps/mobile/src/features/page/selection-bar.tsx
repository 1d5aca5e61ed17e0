import { radius, space } from '@stickleaf/tokens';
import type { Placement } from '@stickleaf/types';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Icon, type IconName } from '../../shared/controls/icon';
import { DOUBLE_TAP_MS } from '../../shared/controls/tap-shield';
import { Tappable } from '../../shared/controls/tappable';
import { useJournalState } from '../../shared/journal/use-journal';
import { Appear } from '../../shared/layout/appear';
import { surfaces } from '../../shared/layout/surfaces';
import { useServices } from '../../shared/services';
import { ITEM_COMMANDS } from './item-commands';
import { SELECTION_BAR_HEIGHT } from './page-layout';

interface ActionProps {
  icon: IconName;
  label: string;
  color?: 'destructive';
  disabled?: boolean;
  onPress(): void;
}

function Action({ icon, label, color, ...press }: ActionProps): ReactNode {
  return (
    <Tappable {...press} style={styles.action}>
      <Icon name={icon} size={20} color={color} />
      <AppText color={color} centered maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** The bar can appear under a finger, so it lets that tap, or double tap, go by. */
function useIsSettled(top: number): boolean {
  const [settledAt, setSettledAt] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledAt(top), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [top]);
  return settledAt === top;
}

interface Props {
  placement: Placement;
  top: number;
  onEditText(): void;
}

export function SelectionBar({ placement, top, onEditText }: Props): ReactNode {
  const { journal } = useServices();
  const page = useJournalState(({ pages }) => pages[placement.dayKey]) ?? [];
  const settled = useIsSettled(top);

  return (
    <Appear
      role="toolbar"
      aria-label="Selected item"
      style={[surfaces.floating, styles.bar, { top }, !settled && styles.inert]}
    >
      {placement.type === 'text' && <Action icon="edit" label="Edit text" onPress={onEditText} />}
      {ITEM_COMMANDS.map(({ applies, run, ...look }) => (
        <Action
          key={look.label}
          {...look}
          disabled={!applies(page, placement)}
          onPress={() => run(journal, page, placement)}
        />
      ))}
    </Appear>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    minHeight: SELECTION_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.soft,
  },
  inert: { pointerEvents: 'none' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    alignItems: 'center',
    gap: 3,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingHorizontal: space.xs,
  },
  label: { fontSize: 12, lineHeight: 14 },
});
