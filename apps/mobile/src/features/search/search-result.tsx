import { leafCorners, space } from '@stickleaf/tokens';
import { formatDay } from '@stickleaf/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Icon } from '../../shared/controls/icon';
import { Tappable } from '../../shared/controls/tappable';
import { surfaces } from '../../shared/layout/surfaces';
import { returnToDay } from '../../shared/navigation/return-to-day';
import { NoteText } from '../../shared/notes/note-text';
import type { SearchEntry } from './search-entries';

export const SearchResult = memo(function SearchResult({
  entry,
}: {
  entry: SearchEntry;
}): ReactNode {
  const { day, holiday, note } = entry;
  const date = formatDay(day, 'ddd D MMMM YYYY');
  return (
    <Tappable
      testID="search-result"
      aria-label={[date, holiday, note?.text].filter(Boolean).join(', ')}
      onPress={() => returnToDay(day)}
      style={[surfaces.card, styles.card]}
    >
      <View style={styles.lines}>
        <AppText variant="label" color="quiet">
          {date}
        </AppText>
        {holiday !== '' && (
          <AppText variant={note ? 'smallStrong' : 'strong'} color="holiday">
            {holiday}
          </AppText>
        )}
        {note && <NoteText note={note} size={18} />}
      </View>
      <Icon name="next" size={20} color="quiet" />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    ...leafCorners,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.md,
    paddingLeft: 16,
  },
  lines: { flex: 1, gap: space.xs },
});
