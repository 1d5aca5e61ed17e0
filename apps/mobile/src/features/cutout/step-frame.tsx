import { space } from '@stickleaf/tokens';
import type { Size } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { IconButton } from '../../shared/controls/icon-button';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';

interface Props {
  title: string;
  hint?: string;
  /** At the top right. */
  corner?: ReactNode;
  renderStage(size: Size): ReactNode;
  onCancel(): void;
  /** The controls under the stage. */
  children?: ReactNode;
}

/** The layout that the preview, Choose subject and Touch up share. */
export function StepFrame({
  title,
  hint,
  corner,
  renderStage,
  onCancel,
  children,
}: Props): ReactNode {
  const [stage, onLayout] = useMeasuredSize();
  return (
    <>
      <View style={styles.bar}>
        <IconButton icon="close" label="Cancel" onPress={onCancel} style={styles.cancel} />
        {corner}
      </View>
      <View aria-live="polite" style={styles.words}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        <AppText color="quiet" maxFontSizeMultiplier={1.5}>
          {hint}
        </AppText>
      </View>
      <View onLayout={onLayout} style={styles.stage}>
        {stage && renderStage(stage)}
      </View>
      <View style={styles.controls}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  cancel: { marginRight: 'auto' },
  // Room for a line of hint, so that the stage doesn't jump when one appears.
  words: { minHeight: 64, paddingTop: space.xs, paddingHorizontal: space.lg },
  stage: { flex: 1, marginVertical: space.md },
  controls: { gap: space.md, paddingHorizontal: space.lg },
});
