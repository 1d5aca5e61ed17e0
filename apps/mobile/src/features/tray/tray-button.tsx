import { useRef, type ReactNode } from 'react';
import { Tappable, type TappableProps } from '../../shared/controls/tappable';

const TAP_SLOP = 16;

interface Props extends TappableProps {
  onPress(): void;
  onLongPress?(): void;
}

/** A button that can tell a tap from the end of a drag or of a long press. */
export function TrayButton({ onPress, onLongPress, ...rest }: Props): ReactNode {
  const press = useRef({ startY: 0, dragged: false, long: false });

  function hold(): void {
    press.current.long = true;
    onLongPress?.();
  }

  return (
    <Tappable
      {...rest}
      onPointerDown={({ nativeEvent }) => {
        press.current = { startY: nativeEvent.pageY, dragged: false, long: false };
      }}
      // The tray follows the mouse, so a drag ends over the button where it began.
      onPointerUp={({ nativeEvent }) => {
        press.current.dragged = Math.abs(nativeEvent.pageY - press.current.startY) > TAP_SLOP;
      }}
      onPress={() => {
        if (!press.current.dragged) onPress();
        press.current.dragged = false;
      }}
      onLongPress={onLongPress && hold}
      // A browser would turn the lifting finger into a click on the dialog that opened under it.
      onTouchEnd={(event) => press.current.long && event.cancelable && event.preventDefault()}
    />
  );
}
