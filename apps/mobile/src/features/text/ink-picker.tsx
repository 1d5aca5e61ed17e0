import { colors, inks, radius, touchTarget } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../shared/controls/tappable';
import { ChoiceGroup } from './choice-group';

interface Props {
  chosen: string;
  oneRow: boolean;
  onChoose(colorHex: string): void;
}

export function InkPicker({ chosen, oneRow, onChoose }: Props): ReactNode {
  return (
    <ChoiceGroup label="Colour" oneRow={oneRow} gap={0}>
      {inks.map(({ name, hex }) => (
        <Tappable
          key={hex}
          role="radio"
          aria-label={name}
          aria-checked={hex === chosen}
          onPress={() => onChoose(hex)}
          style={[styles.target, !oneRow && styles.fifth]}
        >
          <View style={[styles.ring, hex === chosen && styles.chosen]}>
            <View style={[styles.swatch, { backgroundColor: hex }]} />
          </View>
        </Tappable>
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  target: { width: 46, height: touchTarget, alignItems: 'center', justifyContent: 'center' },
  fifth: { flexBasis: '18%', flexGrow: 1 },
  ring: { borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  chosen: { borderColor: colors.text },
  swatch: {
    width: 36,
    height: 36,
    borderWidth: 3,
    borderColor: colors.dieCut,
    borderRadius: radius.pill,
  },
});
