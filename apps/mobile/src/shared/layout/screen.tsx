import { colors } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DotGrid } from './dot-grid';
import { useScreenEdges } from './use-screen-edges';

/** Paper that fills the screen, with its content clear of the system's bars. */
export function Screen({
  dotted,
  style,
  children,
  ...rest
}: ViewProps & { dotted?: boolean }): ReactNode {
  const { top, bottom } = useScreenEdges();
  return (
    <View {...rest} style={[styles.paper, { paddingTop: top, paddingBottom: bottom }, style]}>
      {dotted && <DotGrid />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: colors.page },
});
