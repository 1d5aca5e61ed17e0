import { space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../shared/layout/empty-state';

interface Props {
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children: ReactNode;
}

/** Stands where the viewfinder would, and says why there is none. */
export function CameraNotice({ title, message, children }: Props): ReactNode {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState icon="camera" title={title} message={message} />
      </ScrollView>
      <View style={styles.buttons}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  buttons: { gap: space.sm, paddingTop: space.sm, paddingHorizontal: space.lg },
});
