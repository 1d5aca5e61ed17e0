import { colors, radius } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';

export function IconBadge({ icon, size }: { icon: IconName; size: number }): ReactNode {
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <Icon name={icon} size={size / 2} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.wash,
  },
});
