import { colors, textStyles } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: keyof typeof colors;
  centered?: boolean;
  /** For one line in a box that can't grow: it follows the system's text size only as far as fits. */
  fitted?: boolean;
}

const FITTED: TextProps = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  fitted,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(fitted && FITTED)}
      {...rest}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });
