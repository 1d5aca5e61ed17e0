import { colors, floatingShadow } from '@stickleaf/tokens';
import { StyleSheet } from 'react-native';

const card = { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline };

export const surfaces = StyleSheet.create({
  card,
  floating: { ...card, boxShadow: floatingShadow },
});
