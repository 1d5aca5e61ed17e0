import type { Size } from '@stickleaf/types';

/** The size in whole pixels whose long side is at most `maxSide`. Never larger, and never empty. */
export function shrinkToFit({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const shrink = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: shrink(width), height: shrink(height) };
}
