import { radius, touchTarget } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { surfaces } from '../layout/surfaces';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Sets the icon on a round card. */
  round?: boolean;
}

export function IconButton({ icon, label, round, style, ...rest }: Props): ReactNode {
  return (
    <Tappable aria-label={label} {...rest} style={[styles.button, round && surfaces.card, style]}>
      <Icon name={icon} size={round ? 20 : 22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
