import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { Screen } from './screen';

export function MessageScreen(props: EmptyStateProps): ReactNode {
  return (
    <Screen dotted>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
