import { PhotoError, type Cut, type FileStore, type OpenPhoto } from '@stickleaf/types';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../shared/services';
import type { Setback } from './setbacks';

/** With the address that an image view needs. */
export type Shown<Picture> = Picture & { uri: string };

/** A cut that the user made. */
interface Repair extends Shown<Cut> {
  touchedUp: boolean;
}

export interface CutoutState {
  photo: Shown<OpenPhoto> | null;
  cut: Shown<Cut> | null;
  /** Why there is no cut. With neither, the work is still under way. */
  setback: Setback | null;
  /** Latest first. They lie over the automatic cut, so a late pass can't replace one. */
  repairs: Repair[];
  addRepair(cut: Cut, touchedUp: boolean): Promise<void>;
  undoRepair(): void;
  /** Stops a late pass from changing what is on screen. */
  keepCut(): void;
}

async function uriOf(files: FileStore, path: string): Promise<string> {
  const uri = await files.uri(path);
  if (uri === null) throw new Error('A scratch file is gone');
  return uri;
}

/** Cuts a photo out: the first pass as soon as it is ready, then the refined one. */
export function useCutout(imagePath: string): CutoutState {
  const { cutout, scratchFiles, analytics } = useServices();
  const [photo, setPhoto] = useState<Shown<OpenPhoto> | null>(null);
  const [automatic, setAutomatic] = useState<Shown<Cut> | null>(null);
  const [repairs, setRepairs] = useState<Repair[]>([]);
  const [setback, setSetback] = useState<Setback | null>(null);
  const kept = useRef(false);

  useEffect(() => {
    let wanted = true;
    let failure: Setback = 'unopened';

    async function offer(next: Cut): Promise<void> {
      const uri = await uriOf(scratchFiles, next.pngPath);
      const mayReplace = !kept.current;
      if (wanted) setAutomatic((last) => (mayReplace || !last ? { ...next, uri } : last));
    }

    async function work(): Promise<void> {
      const opened = await cutout.open(imagePath);
      const uri = await uriOf(scratchFiles, opened.path);
      if (!wanted) return;
      setPhoto({ ...opened, uri });
      failure = 'failed';
      const first = await cutout.extract(imagePath);
      if (!wanted) return;
      if (first === 'none') analytics.track('noSubjectFound', 1);
      if (typeof first === 'string') return setSetback(first);
      await offer(first);
      await offer(await opened.refine(first));
    }

    work().catch((error: unknown) => {
      if (wanted) setSetback(error instanceof PhotoError ? error.reason : failure);
    });
    return () => {
      wanted = false;
      // Whatever can't be deleted now goes with the flow's other copies.
      cutout.close(imagePath).catch(() => undefined);
    };
  }, [analytics, cutout, imagePath, scratchFiles]);

  const cut = repairs[0] ?? automatic;
  return {
    photo,
    cut,
    // A first pass stands even if the second fails.
    setback: cut ? null : setback,
    repairs,
    async addRepair(next, touchedUp) {
      const uri = await uriOf(scratchFiles, next.pngPath);
      setRepairs((earlier) => [{ ...next, uri, touchedUp }, ...earlier]);
    },
    undoRepair: () => setRepairs(repairs.slice(1)),
    keepCut() {
      kept.current = true;
    },
  };
}
