import { space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  label: string;
  /** One row that scrolls sideways, for when the keyboard leaves little room. */
  oneRow: boolean;
  gap: number;
  children: ReactNode;
}

export function ChoiceGroup({ label, oneRow, gap, children }: Props): ReactNode {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, { gap }, !oneRow && styles.wrap]}
    >
      {children}
    </View>
  );
  if (!oneRow) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.lg },
  wrap: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0 },
});
