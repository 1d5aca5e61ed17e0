import { LRUCache } from 'lru-cache';
import type { Artwork } from '../../../shared/stickers/artwork';

const IDLE_BYTES = 8e6;

export interface Lease {
  artwork: Promise<Artwork>;
  release(): Promise<void>;
}

export type LeaseArtwork = (key: string, load: () => Promise<Artwork>) => Lease;

/** Shares artwork between pages. What no page uses is kept a while, then its pixels are freed. */
export function createArtworkCache(): LeaseArtwork {
  const inUse = new Map<string, { artwork: Promise<Artwork>; leases: number }>();
  const idle = new LRUCache<string, Artwork>({
    maxSize: IDLE_BYTES,
    sizeCalculation: ({ bytes }) => bytes,
    dispose(artwork, _key, reason) {
      if (reason === 'evict') artwork.dispose();
    },
  });

  return (key, load) => {
    const entry = inUse.get(key) ?? {
      artwork: Promise.resolve(idle.get(key) ?? load()),
      leases: 0,
    };
    idle.delete(key);
    inUse.set(key, entry);
    entry.leases++;
    return {
      artwork: entry.artwork,
      async release() {
        const artwork = await entry.artwork.catch(() => undefined);
        if (--entry.leases > 0) return;
        inUse.delete(key);
        idle.set(key, artwork);
      },
    };
  };
}
