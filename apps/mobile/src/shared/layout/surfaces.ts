import { colors, floatingShadow } from '@stickleaf/tokens';
import { Platform, StyleSheet } from 'react-native';

const card = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline };

export const surfaces = StyleSheet.create({
  card,
  floating: { ...card, boxShadow: floatingShadow },
  // A browser scrolls a `hidden` box to show whatever takes the focus inside it.
  clipped: { overflow: (Platform.OS === 'web' ? 'clip' : 'hidden') as 'hidden' },
});
