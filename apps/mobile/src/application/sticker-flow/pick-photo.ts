import type { PickedPhoto, Services } from '@stickleaf/types';
import { showProblem } from '../../shared/feedback/feedback';
import { inSystemFlow } from '../../shared/navigation/system-flows';
import { holdPhotoCopies } from '../../shared/photo-copies';

export function explainFailedPick(): null {
  showProblem(
    'The photo didn’t open',
    'It may still be in the cloud, or the phone may be full. Try again, or pick another.',
  );
  return null;
}

/** Opens the system's picker. `null` when the user backs out, or has been told that it failed. */
export function pickPhoto(services: Services): Promise<PickedPhoto | null> {
  const release = holdPhotoCopies(services);
  return inSystemFlow(() => services.photoLibrary.pick())
    .catch(explainFailedPick)
    .finally(release);
}
