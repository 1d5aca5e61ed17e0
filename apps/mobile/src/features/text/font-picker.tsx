import { colors, noteFonts, radius, space, touchTarget } from '@stickleaf/tokens';
import { FONT_IDS, type FontId } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Tappable } from '../../shared/controls/tappable';
import { surfaces } from '../../shared/layout/surfaces';
import { ChoiceGroup } from './choice-group';

interface Props {
  chosen: FontId;
  oneRow: boolean;
  onChoose(fontId: FontId): void;
}

export function FontPicker({ chosen, oneRow, onChoose }: Props): ReactNode {
  return (
    <ChoiceGroup label="Font" oneRow={oneRow} gap={space.sm}>
      {FONT_IDS.map((id) => {
        const { name, family, size } = noteFonts[id];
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
            <AppText fitted style={[styles.name, { fontFamily: family, fontSize: 16 * size }]}>
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: 76, height: touchTarget, justifyContent: 'center', borderRadius: radius.soft },
  third: { flexBasis: '30%', flexGrow: 1 },
  chosen: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.wash },
  name: { lineHeight: 30, textAlign: 'center' },
});
