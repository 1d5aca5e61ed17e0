import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { colors, radius } from '@stickleaf/tokens';
import { monthOf, type DayKey, type Size } from '@stickleaf/types';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { areAllBlank } from '../../shared/calendar/calendar-day';
import { intoWeeks } from '../../shared/calendar/month-grid';
import { useCalendarDays } from '../../shared/calendar/use-calendar-days';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import { DayCard } from './day-card';
import { EmptyMonth } from './empty-month';
import { FoldingCalendar } from './folding-calendar';
import { calendarCardHeight, CARD_GAP, FOLDED_EDGE, gutterFor } from './timeline-layout';
import { timelineRows, type TimelineRow } from './timeline-rows';
import { useDateArrival } from './use-date-arrival';
import { useFinishedFold } from './use-finished-fold';
import { useListPosition } from './use-list-position';

interface Props {
  day: DayKey;
  onDayChange(day: DayKey): void;
  onOpenDay(day: DayKey): void;
}

interface SizedProps extends Props {
  size: Size;
  /** A covered screen can have no size. The list would measure its rows as 0, so it is rebuilt. */
  hidden: boolean;
}

/** The month round a day: its calendar, over a list of the days with content. */
export function Timeline(props: Props): ReactNode {
  const [size, measure] = useMeasuredSize();
  const [hidden, setHidden] = useState(false);
  function onLayout(event: LayoutChangeEvent): void {
    setHidden(event.nativeEvent.layout.height === 0);
    measure(event);
  }
  return (
    <View onLayout={onLayout} style={styles.fill}>
      {size && <SizedTimeline {...props} size={size} hidden={hidden} />}
    </View>
  );
}

function SizedTimeline({ day, size, hidden, onDayChange, onOpenDay }: SizedProps): ReactNode {
  const { aboveTabs } = useScreenEdges();
  const month = useCalendarDays('month', day);
  const weeks = useMemo(() => intoWeeks(month), [month]);
  const rows = useMemo(() => timelineRows(month), [month]);
  const gutter = gutterFor(size.width);
  const openEdge = calendarCardHeight(weeks.length) + CARD_GAP;

  // Another month, or a new first row, starts a new list at its top.
  const listKey = rows[0]?.date.day ?? monthOf(day);
  const position = useListPosition(rows, listKey, hidden);
  const { list, loaded, onLoad, scrollToRow, bringIntoSight } = position;
  useDateArrival(day, loaded && rows.length > 0, () =>
    bringIntoSight(day, size.height - aboveTabs),
  );
  const isCalendarDragged = useSharedValue(false);
  const finishingFold = useFinishedFold(position, openEdge - FOLDED_EDGE, isCalendarDragged);

  const pickDate = useCallback(
    (picked: DayKey) => {
      const index = rows.findIndex(({ date }) => date.day === picked);
      if (index < 0) return onOpenDay(picked);
      onDayChange(picked);
      scrollToRow(index);
    },
    [rows, onOpenDay, onDayChange, scrollToRow],
  );

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item, index }) => {
      // Room under the last row lets it reach the top, so the calendar folds over any list.
      const room = { minHeight: size.height - FOLDED_EDGE, paddingBottom: aboveTabs - CARD_GAP };
      return (
        <View style={index === rows.length - 1 && room}>
          <DayCard row={item} onOpen={onOpenDay} />
        </View>
      );
    },
    [rows.length, size.height, aboveTabs, onOpenDay],
  );

  return (
    <>
      <View style={[styles.overList, { left: gutter, right: gutter }]}>
        <FoldingCalendar
          weeks={weeks}
          openDay={day}
          position={position}
          isDragging={isCalendarDragged}
          onPick={pickDate}
        />
      </View>
      <FlashList
        key={hidden ? 'hidden' : listKey}
        ref={list}
        data={hidden ? null : rows}
        onLoad={onLoad}
        {...finishingFold}
        renderItem={renderRow}
        keyExtractor={keyOfRow}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingTop: openEdge, paddingHorizontal: gutter }}
        ListEmptyComponent={
          <View style={{ paddingBottom: aboveTabs }}>
            {areAllBlank(month) && (
              <EmptyMonth day={day} room={size.height - openEdge - aboveTabs} />
            )}
          </View>
        }
      />
    </>
  );
}

const keyOfRow = ({ items }: TimelineRow): string => String(items[0]?.id);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Paper behind the calendar's top corners, so that rows don't show through them.
  overList: {
    position: 'absolute',
    zIndex: 1,
    borderBottomLeftRadius: radius.round,
    borderBottomRightRadius: radius.round,
    backgroundColor: colors.page,
  },
});
