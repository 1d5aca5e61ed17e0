import type { ReactNode } from 'react';
import { Button } from '../../shared/controls/button';
import { Screen } from '../../shared/layout/screen';
import { useServices } from '../../shared/services';

export function WelcomeScreen(): ReactNode {
  const { journal } = useServices();
  return (
    <Screen dotted>
      <Button label="Start" onPress={() => void journal.setPrefs({ welcomeSeen: true })} />
    </Screen>
  );
}
