import { colors, radius, space, touchTarget } from '@stickleaf/tokens';
import type { DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Tappable } from '../../shared/controls/tappable';
import { surfaces } from '../../shared/layout/surfaces';
import { TABS_HEIGHT, useScreenEdges } from '../../shared/layout/use-screen-edges';
import { switchToView } from './view-navigation';
import { VIEWS, type ViewId } from './views';

const VIEW_IDS = Object.keys(VIEWS) as ViewId[];

/** The floating segmented control. It carries the date from one view to the next. */
export function ViewTabs({ view, day }: { view: ViewId; day: DayKey }): ReactNode {
  const { bottom } = useScreenEdges();
  return (
    <View role="tablist" style={[surfaces.floating, styles.bar, { bottom }]}>
      {VIEW_IDS.map((id) => (
        <Tappable
          key={id}
          role="tab"
          aria-selected={id === view}
          onPress={() => switchToView(id, day)}
          style={[styles.tab, id === view && styles.selected]}
        >
          <AppText
            variant={id === view ? 'smallStrong' : 'small'}
            color={id === view ? 'accent' : 'quiet'}
            fitted
            style={styles.name}
          >
            {VIEWS[id].name}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: TABS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  tab: {
    flex: 1,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.wash },
  name: { fontSize: 14 },
});
