import { colors, leafCorners, space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Overlay, type OverlayProps } from './overlay';
import { surfaces } from './surfaces';
import { useScreenEdges } from './use-screen-edges';

/** A card in the middle of a dimmed screen. A tap beside it dismisses it. */
export function PopUp({ label, onDismiss, style, children }: OverlayProps): ReactNode {
  const { top, bottom } = useScreenEdges();
  return (
    <Overlay label={label} onDismiss={onDismiss} style={styles.scrim}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.centre, { paddingTop: top, paddingBottom: bottom }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={[surfaces.floating, styles.card, style]}>{children}</View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center' },
  card: { ...leafCorners, marginHorizontal: space.lg },
});
