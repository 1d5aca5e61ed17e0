import { AppText } from '@stickleaf/mobile/src/shared/controls/app-text';
import { Button } from '@stickleaf/mobile/src/shared/controls/button';
import { surfaces } from '@stickleaf/mobile/src/shared/layout/surfaces';
import { leafCorners, space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shake } from './hand-motion';
import { TiltPad } from './tilt-pad';

interface Props {
  adding: boolean;
  onAddSample(): void;
}

/** What a desk lacks: a phone to tilt and shake, and a month of pages to look back on. */
export function DevControls({ adding, onAddSample }: Props): ReactNode {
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
        onPress={onAddSample}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...leafCorners, width: 244, gap: space.md, padding: space.lg },
});
