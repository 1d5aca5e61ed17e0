import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import leaf from '../../../assets/stickers/leaf.png';

/** The app's own leaf, as on its icon. */
export function LeafMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Image source={leaf} alt="" cachePolicy="memory" style={{ width: size, height: size }} />
    </View>
  );
}
