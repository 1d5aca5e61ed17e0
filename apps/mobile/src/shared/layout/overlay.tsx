import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useBackButton } from '../navigation/use-back-button';
import { Appear } from './appear';
import { useBorrowedFocus } from './use-borrowed-focus';

export interface OverlayProps {
  label: string;
  /** Android's back button, the Escape key, and a screen reader's escape gesture. */
  onDismiss(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer over its parent, kept above the keyboard. Wrap what it hides in `Covered`. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactNode {
  useBackButton(onDismiss);
  const content = useBorrowedFocus();
  return (
    <Appear
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, style]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View ref={content} tabIndex={-1} style={styles.content}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Appear>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
