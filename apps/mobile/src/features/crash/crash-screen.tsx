import { errorNameOf } from '@stickleaf/types';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { MessageScreen } from '../../shared/layout/message-screen';
import { useServices } from '../../shared/services';

// This builds the screens anew. The boundary's own `retry` would first redraw the one that threw.
const backToToday = (): void => router.replace('/');

/** Takes the place of a screen that threw. It shows no error text, which could quote the journal. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { analytics } = useServices();

  useEffect(() => {
    void analytics.trackError(errorNameOf(error));
  }, [analytics, error]);

  return (
    <MessageScreen
      icon="problem"
      title="Something went wrong"
      message="Everything you saved is still in your journal."
      action={{ label: 'Back to today', onPress: backToToday }}
    />
  );
}
