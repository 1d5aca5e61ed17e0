import { AppText } from '@stickleaf/mobile/src/shared/controls/app-text';
import { Button } from '@stickleaf/mobile/src/shared/controls/button';
import { showProblem } from '@stickleaf/mobile/src/shared/feedback/feedback';
import { surfaces } from '@stickleaf/mobile/src/shared/layout/surfaces';
import { useOneAtATime } from '@stickleaf/mobile/src/shared/use-one-at-a-time';
import { leafCorners, space } from '@stickleaf/tokens';
import type { Services } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { addSampleMonth } from '../sample/add-sample-month';
import { shake } from './hand-motion';
import { TiltPad } from './tilt-pad';

/** What a desk lacks: a phone to tilt and shake, and a month of pages to look back on. */
export function DevControls({ services }: { services: Services }): ReactNode {
  const [runAlone, adding] = useOneAtATime();
  const addSample = (): Promise<void> =>
    addSampleMonth(services).then(
      () => location.reload(),
      (error: unknown) => showProblem('The sample month is unfinished', String(error)),
    );
  return (
    <View role="complementary" aria-label="Dev controls" style={[surfaces.card, styles.card]}>
      <AppText variant="label" color="accent">
        Dev controls
      </AppText>
      <TiltPad />
      <AppText variant="small" color="quiet">
        In Month, drag the ball or press the arrow keys to tilt, and S to shake.
      </AppText>
      <Button tone="plain" label="Shake" onPress={shake} />
      <Button
        label={adding ? 'Cutting stickers…' : 'Add a sample month'}
        disabled={adding}
        onPress={() => void runAlone(addSample)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...leafCorners, width: 244, gap: space.md, padding: space.lg },
});
