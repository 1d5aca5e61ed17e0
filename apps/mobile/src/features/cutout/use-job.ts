import { showProblem } from '../../shared/feedback/feedback';
import { useIsMounted } from '../../shared/use-is-mounted';
import { useOneAtATime } from '../../shared/use-one-at-a-time';
import { SETBACKS } from './setbacks';

type Job = (isWanted: () => boolean) => Promise<unknown>;

/** Runs one job at a time, and tells the user if it fails while its screen is still open. */
export function useJob(failureTitle: string): [busy: boolean, start: (job: Job) => void] {
  const [runAlone, busy] = useOneAtATime();
  const isMounted = useIsMounted();

  function start(job: Job): void {
    runAlone(() => job(isMounted)).catch(() => {
      if (isMounted()) showProblem(failureTitle, SETBACKS.unopened.message);
    });
  }
  return [busy, start];
}
