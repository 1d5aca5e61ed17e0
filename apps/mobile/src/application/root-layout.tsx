import { colors } from '@stickleaf/tokens';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { LockGate } from '../features/lock/lock-gate';
import { WelcomeScreen } from '../features/welcome/welcome-screen';
import { FeedbackHost } from '../shared/feedback/feedback-host';
import { useJournalState } from '../shared/journal/use-journal';
import { useMidnightWatch } from './use-midnight-watch';

const screenOptions = { headerShown: false, contentStyle: { backgroundColor: colors.page } };

export function RootLayout(): ReactNode {
  const welcomeSeen = useJournalState((state) => state.prefs.welcomeSeen);
  useMidnightWatch();
  return (
    <LockGate>
      <FeedbackHost>
        {welcomeSeen ? <Stack screenOptions={screenOptions} /> : <WelcomeScreen />}
      </FeedbackHost>
    </LockGate>
  );
}
