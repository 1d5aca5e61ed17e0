import { colors, radius } from '@stickleaf/tokens';
import type { Size } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../controls/icon';

export function MissingImage({ size }: { size: Size }): ReactNode {
  return (
    <View testID="missing-image" style={[styles.blank, size]}>
      <Icon name="photo" color="quiet" />
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.soft,
    borderWidth: 3,
    borderColor: colors.dieCut,
    backgroundColor: colors.sunk,
  },
});
