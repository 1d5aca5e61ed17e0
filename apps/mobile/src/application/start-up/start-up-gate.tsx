import type { Services } from '@stickleaf/types';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { MessageScreen } from '../../shared/layout/message-screen';
import { ServicesContext, type AppServices } from '../../shared/services';
import { countUncaughtErrors } from './counting';
import { startUp } from './start-up';

interface Props {
  services: Services;
  children: ReactNode;
}

type Outcome = AppServices | 'starting' | 'newerFormat' | 'failed';

/** Holds the splash until the journal is open, or says why it can't be. */
export function StartUpGate({ services, children }: Props): ReactNode {
  const [outcome, setOutcome] = useState<Outcome>('starting');
  const starting = outcome === 'starting';

  useEffect(() => {
    if (starting) startUp(services).then(setOutcome, () => setOutcome('failed'));
    else hideSplash();
  }, [services, starting]);

  useEffect(() => {
    if (typeof outcome === 'object') return countUncaughtErrors(outcome.analytics);
  }, [outcome]);

  switch (outcome) {
    case 'starting':
      return null;
    case 'newerFormat':
      return (
        <MessageScreen
          icon="info"
          title="Update Stickleaf"
          message="This journal was written by a newer version. It is untouched, and opens once the app is up to date."
        />
      );
    case 'failed':
      return (
        <MessageScreen
          icon="problem"
          title="The journal didn’t open"
          message="Nothing was removed. If the phone is full, free some space first."
          action={{ label: 'Try again', onPress: () => setOutcome('starting') }}
        />
      );
    default:
      return <ServicesContext value={outcome}>{children}</ServicesContext>;
  }
}
