import { colors, radius, space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { useJournalState } from '../../shared/journal/use-journal';

/** The grip, the title and the count. All of it drags the tray, however far the grid has scrolled. */
export function TrayHeader(): ReactNode {
  const total = useJournalState((state) => state.sheet?.total ?? 0);
  return (
    <View style={styles.header}>
      <View style={styles.grip} />
      <View style={styles.row}>
        <AppText role="heading" variant="heading" fitted style={styles.title}>
          Stickers
        </AppText>
        {total > 0 && (
          <AppText testID="tray-count" variant="label" color="accent">
            {total}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingVertical: 11, paddingHorizontal: space.lg },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.control,
  },
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  title: { fontSize: 24, lineHeight: 32 },
});
