import { space } from '@stickleaf/tokens';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { TextField } from '../controls/text-field';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

/** A query that it opens with is selected, so that typing replaces it. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const input = useRef<TextInput>(null);
  const [firstValue] = useState(props.value);
  const leftOver = firstValue !== '' && props.value === firstValue;

  function selectLeftOver(): void {
    // iOS ignores selectTextOnFocus when the focus comes from autoFocus.
    if (leftOver && Platform.OS === 'ios') input.current?.setSelection(0, firstValue.length);
  }

  function clear(): void {
    props.onChangeText('');
    input.current?.focus();
  }

  return (
    <View style={styles.margins}>
      <TextField
        {...props}
        ref={input}
        icon="search"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        selectTextOnFocus={leftOver}
        onFocus={selectLeftOver}
        trailing={
          props.value !== '' && (
            <IconButton icon="close" label="Clear" onPress={clear} style={styles.clear} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: space.lg, marginVertical: space.md },
  clear: { marginRight: -space.md },
});
