import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useBackButton } from '../navigation/use-back-button';
import { Appear } from './appear';

export interface OverlayProps {
  label: string;
  /** Android's back button, and a screen reader's escape gesture. */
  onDismiss(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal layer over its parent, kept above the keyboard. Wrap what it hides in `Covered`. */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactNode {
  useBackButton(onDismiss);
  return (
    <Appear
      role="dialog"
      aria-label={label}
      aria-modal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, style]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </Appear>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
