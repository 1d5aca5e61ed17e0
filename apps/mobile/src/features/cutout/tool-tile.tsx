import { colors, radius, space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Icon, type IconName } from '../../shared/controls/icon';
import { Tappable, type TappableProps } from '../../shared/controls/tappable';
import { surfaces } from '../../shared/layout/surfaces';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  highlighted?: boolean;
}

export function ToolTile({ icon, label, highlighted, ...rest }: Props): ReactNode {
  const color = highlighted ? 'accent' : 'text';
  return (
    <Tappable {...rest} style={[surfaces.card, styles.tile, highlighted && styles.highlighted]}>
      <Icon name={icon} color={color} />
      <AppText variant="small" color={color} centered maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function ToolRow(props: ViewProps): ReactNode {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: 2,
    borderRadius: radius.soft,
  },
  highlighted: { backgroundColor: colors.wash, borderColor: colors.accent },
});
