import { useEffect } from 'react';

/** A canvas renders after its parent, so it may draw a replaced object for a few frames more. */
const GRACE_MS = 2000;

/** Frees a Skia object once it is replaced or its component is gone. */
export function useDisposal(object: { dispose(): void } | null): void {
  useEffect(() => () => void setTimeout(() => object?.dispose(), GRACE_MS), [object]);
}
