import { useEffect } from 'react';
import { useIsAppInFront } from '../shared/navigation/use-is-app-in-front';
import { useServices } from '../shared/services';

// Polled rather than timed for midnight, because the clock and the zone can change at any moment.
const CHECK_EVERY_MS = 1000;

export function useMidnightWatch(): void {
  const { journal } = useServices();
  const inFront = useIsAppInFront();
  useEffect(() => {
    if (!inFront) return;
    journal.refreshToday();
    const timer = setInterval(journal.refreshToday, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [journal, inFront]);
}
