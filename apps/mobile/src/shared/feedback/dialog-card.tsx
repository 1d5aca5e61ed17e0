import { space } from '@stickleaf/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app-text';
import { Button } from '../controls/button';
import { TextField } from '../controls/text-field';
import { PopUp } from '../layout/pop-up';
import type { Dialog } from './feedback';

export function DialogCard({ dialog }: { dialog: Dialog }): ReactNode {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', typedWord, answer } = dialog;
  const [typed, setTyped] = useState('');
  const allowed = !typedWord || typed.trim().toUpperCase() === typedWord.toUpperCase();
  const dismiss = (): void => answer(false);

  return (
    <PopUp label={title} onDismiss={dismiss} style={styles.card}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="quiet">{message}</AppText>
      {typedWord && (
        <>
          <AppText variant="smallStrong">Type {typedWord} to confirm</AppText>
          <TextField
            label={`Type ${typedWord} to confirm`}
            autoCapitalize="characters"
            autoCorrect={false}
            autoFocus
            value={typed}
            onChangeText={setTyped}
          />
        </>
      )}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel ? cancelLabel : 'OK'}
          tone={confirmLabel ? 'plain' : 'accent'}
          onPress={dismiss}
          style={styles.button}
        />
        {confirmLabel && (
          <Button
            label={confirmLabel}
            tone={dialog.destructive ? 'destructive' : 'accent'}
            disabled={!allowed}
            onPress={() => answer(true)}
            style={styles.button}
          />
        )}
      </View>
    </PopUp>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1, minWidth: 110 },
});
