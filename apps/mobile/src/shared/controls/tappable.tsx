import type { KeyboardEvent, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { shieldSpotOf } from './tap-shield';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Delete or Backspace, while it has the keyboard's focus. */
  onDeleteKey?(): void;
  /** Its press can put something else under the finger. */
  changesScreen?: boolean;
}

/** The base of everything that can be tapped: it shows a press, and fades when disabled. */
export function Tappable({
  role = 'button',
  style,
  onDeleteKey,
  changesScreen,
  onPress,
  ...rest
}: TappableProps): ReactNode {
  function press(event: GestureResponderEvent): void {
    if (changesScreen) shieldSpotOf(event);
    onPress?.(event);
  }

  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key === 'Delete' || event.key === 'Backspace') onDeleteKey?.();
    // By itself, a browser lets Space press only buttons.
    if (event.key === ' ' && role !== 'button') {
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    }
  }

  return (
    <Pressable
      role={role}
      {...rest}
      {...{ onKeyDown }}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.35 },
});
