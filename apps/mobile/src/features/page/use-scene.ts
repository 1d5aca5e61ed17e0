import type { DayKey, Point } from '@stickleaf/types';
import { useLayoutEffect, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { usePages } from '../../shared/journal/use-journal';
import type { Artwork } from '../../shared/stickers/artwork';
import { PHOTO_UNITS } from './artwork/photo-artwork';
import { usePageItems, type PageItem } from './artwork/use-page-items';
import { dayOfPage } from './page-numbers';
import type { PosedShape, Stage } from './touch/stage';

export type DrawnItem = PosedShape & Pick<Artwork, 'picture' | 'shadow'>;

/** The item under the fingers, and the finger that holds its handle if one does. */
type HeldItem = PosedShape & { handle: Point | undefined };

/** One page's contents, for React and for the UI thread. */
export interface Scene {
  pageNumber: number;
  day: DayKey;
  items: PageItem[];
  /** The UI thread's copy of the items. A gesture updates it before the journal hears of it. */
  drawn: SharedValue<DrawnItem[]>;
  held: SharedValue<HeldItem | null>;
}

export function toDrawnItem({ placement, artwork }: PageItem): DrawnItem {
  const { shape, picture, shadow } = artwork;
  const { id, x, y, scale, rotation } = placement;
  return { id, pose: { x, y, scale, rotation }, shape, picture, shadow };
}

/** @param refusedDrops Counts moves that were not saved: each puts the saved poses back. */
export function useScene(
  pageNumber: number,
  openNumber: number,
  stage: Stage,
  refusedDrops: number,
): Scene {
  const day = useMemo(() => dayOfPage(pageNumber), [pageNumber]);
  const [page] = usePages(useMemo(() => [day], [day]));
  const pixelsAtScaleOne = PHOTO_UNITS * stage.pointsPerUnit * PixelRatio.get();
  const items = usePageItems(day, page, pageNumber === openNumber ? pixelsAtScaleOne : 0);
  const drawn = useSharedValue<DrawnItem[]>([]);
  const held = useSharedValue<HeldItem | null>(null);
  useLayoutEffect(() => drawn.set(items.map(toDrawnItem)), [drawn, items, refusedDrops]);
  return useMemo(
    () => ({ pageNumber, day, items, drawn, held }),
    [pageNumber, day, items, drawn, held],
  );
}
