import { colors, radius, space, touchTarget } from '@stickleaf/tokens';
import { shiftDay, type DayKey } from '@stickleaf/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Icon } from '../../shared/controls/icon';
import { IconButton } from '../../shared/controls/icon-button';
import { Tappable } from '../../shared/controls/tappable';
import { useToday } from '../../shared/journal/use-journal';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import { VIEWS, type ViewId } from './views';

interface Props {
  view: ViewId;
  day: DayKey;
  onDayChange(day: DayKey): void;
}

/** The buttons at the top right of every view: Today, Search, Settings and the two arrows. */
export function ViewButtons({ view, day, onDayChange }: Props): ReactNode {
  const today = useToday();
  const { top } = useScreenEdges();
  const { span } = VIEWS[view];
  const step = (amount: number): void => onDayChange(shiftDay(day, amount, span));
  return (
    <View style={[styles.corner, { top }]}>
      <View style={styles.row}>
        {day !== today && (
          <Tappable aria-label="Today" onPress={() => onDayChange(today)} style={styles.today}>
            <View style={[styles.pill, day > today && styles.pillBackwards]}>
              <AppText variant="smallStrong" color="accent" fitted>
                Today
              </AppText>
              <Icon name={day > today ? 'arrowLeft' : 'arrowRight'} size={14} color="accent" />
            </View>
          </Tappable>
        )}
        <IconButton icon="search" label="Search" onPress={() => router.navigate('/search')} />
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      </View>
      <View style={[styles.row, styles.arrows]}>
        <IconButton round icon="previous" label={`Previous ${span}`} onPress={() => step(-1)} />
        <IconButton round icon="next" label={`Next ${span}`} onPress={() => step(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', zIndex: 1, right: space.md, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignSelf: 'flex-end' },
  arrows: { gap: space.sm, marginTop: space.xs, marginRight: space.sm },
  today: { minHeight: touchTarget, justifyContent: 'center', marginRight: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.wash,
  },
  pillBackwards: { flexDirection: 'row-reverse' },
});
