import { colors, noteFonts, radius, space, touchTarget } from '@stickleaf/tokens';
import { FONT_IDS, type FontId } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Tappable } from '../../shared/controls/tappable';
import { surfaces } from '../../shared/layout/surfaces';

interface Props {
  chosen: FontId;
  /** Squeezes all six into one row. */
  oneRow: boolean;
  onChoose(fontId: FontId): void;
}

export function FontPicker({ chosen, oneRow, onChoose }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Font" style={oneRow ? styles.row : styles.grid}>
      {FONT_IDS.map((id) => {
        const { name, family, size } = noteFonts[id];
        const fontSize = oneRow ? 12 * Math.max(1, size) : 16 * size;
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={id === chosen}
            onPress={() => onChoose(id)}
            style={[
              surfaces.card,
              styles.chip,
              !oneRow && styles.third,
              id === chosen && styles.chosen,
            ]}
          >
            <AppText fitted centered style={{ fontFamily: family, fontSize, lineHeight: 30 }}>
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, paddingHorizontal: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingHorizontal: space.lg },
  chip: {
    flexBasis: 0,
    flexGrow: 1,
    height: touchTarget,
    justifyContent: 'center',
    borderRadius: radius.soft,
  },
  third: { flexBasis: '30%' },
  chosen: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.wash },
});
