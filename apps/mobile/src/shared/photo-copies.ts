import type { Services } from '@stickleaf/types';

type Holders = Pick<Services, 'photoLibrary' | 'scratchFiles'>;

let holds = 0;

async function emptyScratch({ scratchFiles }: Holders): Promise<void> {
  const names = await scratchFiles.list('');
  await Promise.all(names.map((name) => scratchFiles.remove(name)));
}

/** Whatever can't be deleted now is tried again after the next flow, and at the next launch. */
export async function discardPhotoCopies(services: Holders): Promise<void> {
  await Promise.allSettled([services.photoLibrary.discardCopies(), emptyScratch(services)]);
}

/**
 * Keeps the copies of photos until the returned function is called. They go when the last hold
 * ends, so a slow pick that outlives its flow is deleted too, but never from under the next flow.
 */
export function holdPhotoCopies(services: Holders): () => void {
  holds++;
  return () => {
    if (--holds === 0) void discardPhotoCopies(services);
  };
}
