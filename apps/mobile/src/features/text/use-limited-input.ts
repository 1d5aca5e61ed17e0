import { useEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { limitEdit, mayBeSpelling } from './limit-edit';

type LimitedInput = Pick<
  TextInputProps,
  'value' | 'selection' | 'onChangeText' | 'onSelectionChange'
> & {
  ref: RefObject<TextInput | null>;
};

/** Props that hold a text input to the limit. `maxLength` would split emoji and half-typed words. */
export function useLimitedInput(text: string, onText: (text: string) => void): LimitedInput {
  const ref = useRef<TextInput>(null);
  const inComposition = useRef(false);
  const selectedUpTo = useRef(0);
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  // The field may run over while a word is composed. The note itself never does.
  const [composed, setComposed] = useState<string>();

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = ref.current as unknown as EventTarget;
    element.addEventListener('compositionstart', () => (inComposition.current = true));
    element.addEventListener('compositionend', () => {
      inComposition.current = false;
      setComposed(undefined);
    });
  }, []);

  return {
    ref,
    value: composed ?? text,
    selection,
    onChangeText(edited) {
      const composing =
        Platform.OS === 'web' ? inComposition.current : mayBeSpelling(composed ?? text, edited);
      const { text: allowed, caret } = limitEdit(text, edited, selectedUpTo.current);
      selectedUpTo.current = 0;
      setComposed(composing ? edited : undefined);
      setSelection(composing || caret === undefined ? undefined : { start: caret, end: caret });
      onText(allowed);
    },
    onSelectionChange({ nativeEvent }) {
      const { start, end } = nativeEvent.selection;
      selectedUpTo.current = start < end ? end : 0;
      setSelection(undefined);
    },
  };
}
