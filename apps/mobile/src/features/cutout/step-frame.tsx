import { space } from '@stickleaf/tokens';
import type { Size } from '@stickleaf/types';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { IconButton } from '../../shared/controls/icon-button';
import { announce } from '../../shared/feedback/announce';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { useBackButton } from '../../shared/navigation/use-back-button';

interface Props {
  title: string;
  hint?: string;
  /** At the top right. */
  corner?: ReactNode;
  renderStage(size: Size): ReactNode;
  /** Every way out: the button, Android's back, the Escape key and VoiceOver's escape gesture. */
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
  useBackButton(onCancel);
  useEffect(() => announce(hint ? `${title}. ${hint}` : title), [title, hint]);
  return (
    <View onAccessibilityEscape={onCancel} collapsable={false} style={styles.frame}>
      <View style={styles.bar}>
        <IconButton icon="close" label="Cancel" onPress={onCancel} style={styles.cancel} />
        {corner}
      </View>
      <ScrollView
        role="status"
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.words}
        contentContainerStyle={styles.wordsContent}
      >
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        <AppText color="quiet" maxFontSizeMultiplier={1.5}>
          {hint}
        </AppText>
      </ScrollView>
      <View onLayout={onLayout} style={styles.stage}>
        {stage && renderStage(stage)}
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  cancel: { marginRight: 'auto' },
  // Room for a line of hint, so that the stage doesn't jump when one appears.
  words: { flexGrow: 0, minHeight: 64 },
  wordsContent: { paddingTop: space.xs, paddingHorizontal: space.lg },
  // With large text the words scroll, so that the stage and the controls stay on screen.
  stage: { flex: 1, minHeight: 112, marginVertical: space.md },
  controls: { gap: space.md, paddingHorizontal: space.lg },
});
