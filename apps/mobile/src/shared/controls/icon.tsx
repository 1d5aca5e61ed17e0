import { colors } from '@stickleaf/tokens';
import { SymbolView } from 'expo-symbols';
import type { ReactNode } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { ICON_SYMBOLS } from './icon-symbols';

export type IconName = keyof typeof ICON_SYMBOLS;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof typeof colors;
}

export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const [ios, material] = ICON_SYMBOLS[name];
  const { fontScale } = useWindowDimensions();
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios, android: material, web: material }}
        // Android draws the symbol as text, which would grow out of its box with the text size.
        size={Platform.OS === 'android' ? size / fontScale : size}
        style={{ width: size, height: size }}
        tintColor={colors[color]}
      />
    </View>
  );
}
