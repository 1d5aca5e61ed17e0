import { colors, floatingShadow, radius, space, touchTarget } from '@stickleaf/tokens';
import type { DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Icon } from '../../shared/controls/icon';
import { Tappable } from '../../shared/controls/tappable';
import { FUTURE_DAY_NOTE } from '../../shared/journal/journal-notices';
import { useToday } from '../../shared/journal/use-journal';
import { surfaces } from '../../shared/layout/surfaces';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import { FirstStickerTip } from './first-sticker-tip';
import { TOOLS_HEIGHT } from './page-layout';
import { UndoButtons } from './undo-buttons';

interface Props {
  day: DayKey;
  onAddSticker(): void;
  onAddText(): void;
}

/** The row above the tabs: Undo, Aa and +. A future page has a note there instead. */
export function PageTools({ day, onAddSticker, onAddText }: Props): ReactNode {
  const { aboveTabs: bottom } = useScreenEdges();
  if (day > useToday()) {
    return (
      <View style={[styles.row, styles.notYet, { bottom }]}>
        <Icon name="future" size={18} color="quiet" />
        <AppText color="quiet" style={styles.shrinks}>
          {FUTURE_DAY_NOTE}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <FirstStickerTip day={day} bottom={bottom + TOOLS_HEIGHT + space.md} />
      <View style={[styles.row, { bottom }]}>
        <UndoButtons day={day} />
        <Tappable
          aria-label="Add text"
          changesScreen
          onPress={onAddText}
          style={[surfaces.floating, styles.round, styles.addText]}
        >
          <AppText variant="heading" allowFontScaling={false} style={styles.letters}>
            Aa
          </AppText>
        </Tappable>
        <Tappable
          aria-label="Add sticker"
          changesScreen
          onPress={onAddSticker}
          style={[styles.round, styles.add]}
        >
          <Icon name="add" size={28} color="card" />
        </Tappable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    minHeight: TOOLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  notYet: { justifyContent: 'center', gap: space.sm, pointerEvents: 'none' },
  shrinks: { flexShrink: 1 },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  addText: { width: touchTarget + 2, height: touchTarget + 2, marginLeft: 'auto' },
  letters: { fontSize: 18 },
  add: {
    width: TOOLS_HEIGHT,
    height: TOOLS_HEIGHT,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
});
