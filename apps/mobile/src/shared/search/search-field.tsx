import { space } from '@stickleaf/tokens';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { TextField } from '../controls/text-field';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const input = useRef<TextInput>(null);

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
