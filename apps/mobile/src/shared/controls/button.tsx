import { colors, radius, space, touchTarget } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Tappable, type TappableProps } from './tappable';

const LABEL_COLORS = {
  accent: 'card',
  destructive: 'card',
  plain: 'text',
  link: 'accent',
  quiet: 'quiet',
} as const;

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  tone?: keyof typeof LABEL_COLORS;
  /** The small round-ended shape, for a top bar. */
  pill?: boolean;
}

export function Button({ label, tone = 'accent', pill, style, ...rest }: Props): ReactNode {
  return (
    <Tappable
      changesScreen
      {...rest}
      style={[styles.button, styles[tone], pill && styles.pill, style]}
    >
      <AppText variant={tone === 'quiet' ? 'body' : 'strong'} color={LABEL_COLORS[tone]} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

const bare = { minHeight: touchTarget, paddingHorizontal: space.sm };

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.soft,
  },
  pill: { minHeight: touchTarget, borderRadius: radius.pill },
  accent: { backgroundColor: colors.accent },
  destructive: { backgroundColor: colors.destructive },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  link: bare,
  quiet: bare,
});
