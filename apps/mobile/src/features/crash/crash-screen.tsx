import { errorNameOf } from '@stickleaf/types';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { MessageScreen } from '../../shared/layout/message-screen';
import { useServices } from '../../shared/services';

/** Takes the place of a screen that threw. It shows no error text, which could quote the journal. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { analytics } = useServices();

  useEffect(() => {
    void analytics.trackError(errorNameOf(error));
  }, [analytics, error]);

  function backToToday(): void {
    router.replace('/');
    void retry();
  }

  return (
    <MessageScreen
      icon="problem"
      title="Something went wrong"
      message="Everything you saved is still in your journal."
      action={{ label: 'Back to today', onPress: backToToday }}
    />
  );
}
