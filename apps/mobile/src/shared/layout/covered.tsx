import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Takes what lies under a sheet or dialog away from screen readers and the keyboard. */
export function Covered({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden={when} {...{ inert: when }} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
