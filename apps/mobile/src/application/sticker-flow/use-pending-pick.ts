import type { PickedPhoto } from '@stickleaf/types';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../shared/services';
import { discardPhotoCopies } from '../../shared/photo-copies';
import { explainFailedPick } from './pick-photo';

/** At launch, clears what the last run left behind, and resumes a pick that Android interrupted. */
export function usePendingPick(onPhoto: (photo: PickedPhoto) => void): void {
  const services = useServices();
  const deliver = useEffectEvent(onPhoto);
  useEffect(() => {
    // The picker copies the photo only when its result is read, so clearing must come first.
    void discardPhotoCopies(services)
      .then(() => services.photoLibrary.takePendingPick())
      .catch(explainFailedPick)
      .then((photo) => photo && deliver(photo));
  }, [services]);
}
