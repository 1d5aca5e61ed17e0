import { radius } from '@stickleaf/tokens';
import type { DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../shared/controls/icon-button';
import { announce } from '../../shared/feedback/announce';
import { useJournalState } from '../../shared/journal/use-journal';
import { surfaces } from '../../shared/layout/surfaces';
import { useServices } from '../../shared/services';

/** Hidden on a blank page that has no history. */
export function UndoButtons({ day }: { day: DayKey }): ReactNode {
  const { journal } = useServices();
  const history = useJournalState((state) => (state.history?.day === day ? state.history : null));
  const blank = useJournalState(({ pages }) => !pages[day]?.length);
  const canUndo = Boolean(history?.past.length);
  const canRedo = Boolean(history?.future.length);
  if (blank && !canUndo && !canRedo) return null;
  return (
    <View style={[surfaces.floating, styles.pair]}>
      <IconButton
        icon="undo"
        label="Undo"
        disabled={!canUndo}
        onPress={async () => (await journal.undo(day)) && announce('Undone')}
      />
      <IconButton
        icon="redo"
        label="Redo"
        disabled={!canRedo}
        onPress={async () => (await journal.redo(day)) && announce('Redone')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', borderRadius: radius.pill } });
