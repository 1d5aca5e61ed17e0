import { colors, radius, space } from '@stickleaf/tokens';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { surfaces } from '../../shared/layout/surfaces';

export function GroupTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="accent" style={styles.title}>
      {children}
    </AppText>
  );
}

interface SliceProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's share of a group's card, so that a recycled list can draw a group as well. */
export function GroupSlice({ index, count, children }: SliceProps): ReactNode {
  const [first, last] = [index === 0, index === count - 1];
  return (
    <View style={[surfaces.card, styles.slice, first && styles.first, last && styles.last]}>
      {!first && <View style={styles.divider} />}
      {children}
    </View>
  );
}

export function SettingsGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <GroupTitle>{title}</GroupTitle>
      {Children.map(children, (row, index) => (
        <GroupSlice index={index} count={Children.count(children)}>
          {row}
        </GroupSlice>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 24, marginBottom: space.sm },
  slice: { borderTopWidth: 0, borderBottomWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.soft, borderTopRightRadius: radius.soft },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.soft,
    borderBottomRightRadius: radius.soft,
  },
  divider: { height: 1, marginLeft: 14, backgroundColor: colors.hairline },
});
