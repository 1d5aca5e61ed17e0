import { showProblem } from '../feedback/feedback';
import { useJournalState } from '../journal/use-journal';
import { useServices } from '../services';
import { useOneAtATime } from '../use-one-at-a-time';
import { checkOwner } from './check-owner';

interface LockSwitch {
  enabled: boolean;
  /** Checks the owner first, and changes nothing if that fails. */
  setEnabled(next: boolean): Promise<void>;
}

export function useLockSwitch(): LockSwitch {
  const { journal, lock } = useServices();
  const enabled = useJournalState((state) => state.prefs.lockEnabled);
  const [runAlone] = useOneAtATime();

  async function checkAndSet(next: boolean): Promise<void> {
    const check = await checkOwner(lock, next ? 'Turn on the lock' : 'Turn off the lock');
    if (check === 'noPasscode' && next) {
      showProblem(
        'Set a passcode first',
        'The lock uses this phone’s own face, fingerprint or passcode. Add one in the phone’s settings, then try again.',
      );
    } else if (check !== 'failed') {
      await journal.setPrefs({ lockEnabled: next });
    }
  }

  return { enabled, setEnabled: (next) => runAlone(() => checkAndSet(next)) };
}
