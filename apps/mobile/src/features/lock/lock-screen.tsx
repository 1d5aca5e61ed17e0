import { space } from '@stickleaf/tokens';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Button } from '../../shared/controls/button';
import { LeafMark } from '../../shared/controls/leaf-mark';
import { Screen } from '../../shared/layout/screen';
import { useBackButton } from '../../shared/navigation/use-back-button';

interface Props {
  /** Otherwise it is only a cover, which lifts by itself. */
  locked: boolean;
  onUnlock(): void;
}

export function LockScreen({ locked, onUnlock }: Props): ReactNode {
  // Back would otherwise close an editor that waits underneath.
  useBackButton(() => BackHandler.exitApp(), locked);

  useEffect(() => {
    if (!locked) return;
    Keyboard.dismiss();
    // A link can open a screen underneath whose field takes the focus.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [locked]);

  return (
    <Screen dotted testID="lock-screen" style={StyleSheet.absoluteFill}>
      <View style={styles.centre}>
        <LeafMark size={128} />
        {locked && (
          <AppText role="heading" variant="title" centered>
            Your journal is{'\u00A0'}locked
          </AppText>
        )}
      </View>
      {locked && <Button label="Unlock" onPress={onUnlock} style={styles.unlock} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
  },
  unlock: { marginHorizontal: space.lg },
});
