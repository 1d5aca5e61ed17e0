import type { DeviceLock } from '@stickleaf/types';
import { inSystemFlow } from '../navigation/system-flows';

export type OwnerCheck = 'passed' | 'failed' | 'noPasscode';

/** Runs the phone's own check. A check that breaks counts as failed. */
export async function checkOwner(lock: DeviceLock, reason: string): Promise<OwnerCheck> {
  try {
    if (!(await lock.isSetUp())) return 'noPasscode';
    return (await inSystemFlow(() => lock.authenticate(reason))) ? 'passed' : 'failed';
  } catch {
    return 'failed';
  }
}
