import { colors, inks, radius, space, touchTarget } from '@stickleaf/tokens';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tappable } from '../../shared/controls/tappable';

const MARGIN = space.md;

interface Props {
  chosen: string;
  width: number;
  /** One row that scrolls sideways, in place of two. */
  oneRow: boolean;
  onChoose(colorHex: string): void;
}

/** A row ends on half a swatch, which shows that there are more. */
function slotWidth(width: number, oneRow: boolean): number {
  if (!oneRow) return Math.floor((width - 2 * MARGIN) / (inks.length / 2));
  const room = width - MARGIN;
  return room / (Math.floor(room / touchTarget - 0.5) + 0.5);
}

export function InkPicker({ chosen, width, oneRow, onChoose }: Props): ReactNode {
  const strip = useRef<ScrollView>(null);
  const slot = slotWidth(width, oneRow);
  const chosenAt = MARGIN + slot * (inks.findIndex(({ hex }) => hex === chosen) + 0.5);
  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() =>
        strip.current?.scrollTo({ x: chosenAt - width / 2, animated: false })
      }
      style={styles.strip}
    >
      <View
        role="radiogroup"
        aria-label="Colour"
        style={[styles.inks, !oneRow && { width, flexWrap: 'wrap' }]}
      >
        {inks.map(({ name, hex }) => (
          <Tappable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={hex === chosen}
            onPress={() => onChoose(hex)}
            style={[styles.target, { width: slot }]}
          >
            <View style={[styles.ring, hex === chosen && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: hex }]} />
            </View>
          </Tappable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  inks: { flexDirection: 'row', paddingHorizontal: MARGIN },
  target: { height: touchTarget, alignItems: 'center', justifyContent: 'center' },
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
