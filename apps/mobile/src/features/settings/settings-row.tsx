import { space } from '@stickleaf/tokens';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Icon, type IconName } from '../../shared/controls/icon';
import { Tappable, type TappableProps } from '../../shared/controls/tappable';

export interface RowText {
  icon?: IconName;
  label: string;
  hint?: string;
  value?: string;
}

interface Props extends RowText, Pick<TappableProps, 'onPress' | 'role' | 'aria-checked'> {
  color?: 'text' | 'accent' | 'destructive';
  trailing?: ReactNode;
}

/** Without `onPress` it is only a note. */
export function SettingsRow({
  icon,
  label,
  hint,
  value,
  color,
  trailing,
  ...tap
}: Props): ReactNode {
  const Frame = tap.onPress ? Tappable : View;
  return (
    <Frame {...tap} style={styles.row}>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText color={color}>{label}</AppText>
          {value && <AppText color="quiet">{value}</AppText>}
        </View>
        {hint && (
          <AppText variant="small" color="quiet">
            {hint}
          </AppText>
        )}
      </View>
      {trailing}
    </Frame>
  );
}

export function LinkRow({ href, ...text }: RowText & { href: Href }): ReactNode {
  return (
    <SettingsRow
      {...text}
      onPress={() => router.navigate(href)}
      trailing={<Icon name="next" size={20} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 58,
    paddingVertical: space.sm,
    paddingHorizontal: 14,
  },
  text: { flex: 1 },
  // A value that doesn't fit beside its label drops under it.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
