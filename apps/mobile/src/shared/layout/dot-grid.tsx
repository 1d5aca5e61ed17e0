import { dotGridStep } from '@stickleaf/tokens';
import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import dots from '../../../assets/dots.png';

// A repeated background is sized differently on each system, so a few large tiles are laid instead.
const TILE = dotGridStep * 20;

export const DotGrid = memo(function DotGrid(): ReactNode {
  const { width, height } = useWindowDimensions();
  const columns = Math.ceil(width / TILE);
  return (
    <View aria-hidden style={styles.clip}>
      <View style={[styles.tiles, { width: columns * TILE + 1 }]}>
        {Array.from({ length: columns * Math.ceil(height / TILE) }, (_, index) => (
          <Image key={index} source={dots} fadeDuration={0} style={styles.tile} />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { width: TILE, height: TILE },
});
