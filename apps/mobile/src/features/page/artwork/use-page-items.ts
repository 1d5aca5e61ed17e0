import { errorNameOf, THUMBNAIL_SIDE, type DayKey, type Placement } from '@stickleaf/types';
import { useEffect, useState } from 'react';
import type { Page } from '../../../shared/journal/journal';
import { makeNoteArtwork } from '../../../shared/notes/note-artwork';
import { loadTypefaces } from '../../../shared/notes/note-typefaces';
import { useServices, type AppServices } from '../../../shared/services';
import type { Artwork } from '../../../shared/stickers/artwork';
import { createArtworkCache, type Lease } from './artwork-cache';
import { planImageSides } from './image-budget';
import { loadPhotoArtwork } from './photo-artwork';
import { placeholderArtwork } from './placeholder-artwork';

/** The UI thread may draw from replaced artwork for a few frames more. */
const RELEASE_AFTER_MS = 250;
/** Someone leafing through pages never waits for a full image to decode. */
const SHARPEN_AFTER_MS = 300;

export interface PageItem {
  placement: Placement;
  artwork: Artwork;
}

interface LoadedPage {
  day: DayKey;
  items: PageItem[];
  release(): void;
}

const NO_ITEMS: PageItem[] = [];
const lease = createArtworkCache();

function leaseFor(placement: Placement, sides: Map<string, number>, services: AppServices): Lease {
  const { files, journal, fallbackFontsFor, analytics } = services;
  const countAndReplace = (error: unknown): Artwork => {
    void analytics.trackError(errorNameOf(error));
    return placeholderArtwork();
  };
  if (placement.type === 'text') {
    const { text, fontId, colorHex } = placement;
    return lease(`${fontId} ${colorHex} ${text}`, () =>
      loadTypefaces(fontId, fallbackFontsFor(text))
        .then((typefaces) => makeNoteArtwork(placement, typefaces))
        .catch(countAndReplace),
    );
  }
  const { stickerId } = placement;
  const side = sides.get(stickerId) ?? THUMBNAIL_SIDE;
  return lease(`${stickerId} ${side}`, () =>
    loadPhotoArtwork(files, journal.state.getState().stickers[stickerId], side).catch(
      countAndReplace,
    ),
  );
}

async function loadPage(
  day: DayKey,
  page: Page,
  pixelsAtScaleOne: number,
  services: AppServices,
): Promise<LoadedPage> {
  const sides = planImageSides(page, pixelsAtScaleOne);
  const leases = page.map((placement) => ({ placement, ...leaseFor(placement, sides, services) }));
  const items = await Promise.all(
    leases.map(async ({ placement, artwork }) => ({ placement, artwork: await artwork })),
  );
  return { day, items, release: () => leases.forEach((each) => void each.release()) };
}

/**
 * A page's placements, each with its artwork, once all of it is ready to draw.
 *
 * @param pixelsAtScaleOne How long a sticker is on screen; 0 for a page that is off screen.
 */
export function usePageItems(
  day: DayKey,
  page: Page | undefined,
  pixelsAtScaleOne: number,
): PageItem[] {
  const services = useServices();
  const [loaded, setLoaded] = useState<LoadedPage>();
  const [sharpness, setSharpness] = useState({ day, pixels: 0 });
  const pixels = sharpness.day === day ? Math.min(sharpness.pixels, pixelsAtScaleOne) : 0;

  useEffect(() => {
    const sharpen = (): void => setSharpness({ day, pixels: pixelsAtScaleOne });
    const timer = setTimeout(sharpen, SHARPEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [day, pixelsAtScaleOne]);

  useEffect(() => {
    if (!page) return;
    let wanted = true;
    void loadPage(day, page, pixels, services).then((next) =>
      wanted ? setLoaded(next) : next.release(),
    );
    return () => {
      wanted = false;
    };
  }, [day, page, pixels, services]);

  useEffect(() => () => void (loaded && setTimeout(loaded.release, RELEASE_AFTER_MS)), [loaded]);

  return loaded?.day === day ? loaded.items : NO_ITEMS;
}
