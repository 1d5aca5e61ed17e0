import { colors } from '@stickleaf/tokens';
import type { Sticker } from '@stickleaf/types';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { MissingImage } from './missing-image';
import { useFileUri } from './use-file-uri';

/** Up to this many screen pixels, the 256 px thumbnail looks as sharp as the full image. */
const THUMBNAIL_REACH = 400;

interface Props {
  sticker: Sticker;
  /** The length of its long side, in points. */
  side: number;
}

/** A photo sticker as a plain view, for lists, cells and the pile. */
export function StickerImage({ sticker, side }: Props): ReactNode {
  const small = PixelRatio.getPixelSizeForLayoutSize(side) <= THUMBNAIL_REACH;
  const { thumbPath, imagePath } = sticker;
  const uri = useFileUri(small ? thumbPath : imagePath, small ? imagePath : thumbPath);
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  const scale = side / Math.max(sticker.width, sticker.height);
  const size = { width: sticker.width * scale, height: sticker.height * scale };

  if (uri === undefined) return <View style={size} />;
  if (uri === null || uri === brokenUri) return <MissingImage size={size} />;
  // expo-image would otherwise keep its own copy of the sticker on disk.
  const image = { source: uri, recyclingKey: uri, cachePolicy: 'memory' } as const;
  return (
    <View aria-hidden style={[styles.inert, size]}>
      <Image {...image} tintColor={colors.text} style={styles.shadow} />
      <Image {...image} onError={() => setBrokenUri(uri)} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  shadow: { position: 'absolute', top: 1, bottom: -2, left: -0.5, right: -0.5, opacity: 0.13 },
});
