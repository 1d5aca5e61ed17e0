import { space, touchTarget } from '@stickleaf/tokens';
import { formatDay, shiftDay, type DayKey } from '@stickleaf/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app-text';
import { Button } from '../controls/button';
import { Icon } from '../controls/icon';
import { IconButton } from '../controls/icon-button';
import { Tappable } from '../controls/tappable';
import { announce } from '../feedback/announce';
import { PopUp } from '../layout/pop-up';
import { calendarHeight, LEAST_CARD_WIDTH } from './calendar-metrics';
import { MonthCalendar } from './month-calendar';
import { MonthChooser } from './month-chooser';
import { intoWeeks, MOST_WEEKS_IN_MONTH } from './month-grid';
import { useCalendarDays } from './use-calendar-days';

interface Props {
  /** The day that is open. */
  day: DayKey;
  onPick(day: DayKey): void;
  onDismiss(): void;
}

const titleOf = (day: DayKey): string => formatDay(day, 'MMMM YYYY');

/** A calendar for jumping to any day. */
export function DateJump({ day, onPick, onDismiss }: Props): ReactNode {
  const [shown, setShown] = useState(day);
  const [choosingMonth, setChoosingMonth] = useState(false);
  const month = useCalendarDays('month', shown);
  const title = titleOf(shown);
  const step = (months: number): void => show(shiftDay(shown, months, 'month'));

  function show(dayInMonth: DayKey): void {
    setShown(dayInMonth);
    announce(titleOf(dayInMonth));
  }

  function pickMonth(dayInMonth: DayKey): void {
    show(dayInMonth);
    setChoosingMonth(false);
  }

  return (
    <PopUp label="Go to a day" onDismiss={onDismiss} style={styles.card}>
      <View style={styles.header}>
        <Tappable
          aria-label={`${title}, choose month and year`}
          aria-expanded={choosingMonth}
          onPress={() => setChoosingMonth(!choosingMonth)}
          style={styles.title}
        >
          <AppText variant="heading" fitted style={styles.titleText}>
            {title}
          </AppText>
          <View style={choosingMonth && styles.turnedOver}>
            <Icon name="expand" size={18} color="accent" />
          </View>
        </Tappable>
        {!choosingMonth && (
          <>
            <IconButton icon="previous" label="Previous month" onPress={() => step(-1)} />
            <IconButton icon="next" label="Next month" onPress={() => step(1)} />
          </>
        )}
      </View>
      <View style={styles.body}>
        {choosingMonth ? (
          <MonthChooser day={shown} onYearChange={show} onMonthPick={pickMonth} />
        ) : (
          <MonthCalendar weeks={intoWeeks(month)} openDay={day} onPick={onPick} />
        )}
      </View>
      <Button label="Cancel" tone="link" onPress={onDismiss} style={styles.cancel} />
    </PopUp>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '90%',
    minWidth: LEAST_CARD_WIDTH,
    maxWidth: 400,
    marginHorizontal: 0,
    paddingVertical: space.sm,
  },
  header: { flexDirection: 'row', paddingLeft: 16, paddingRight: space.xs },
  title: {
    flex: 1,
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  titleText: { flexShrink: 1 },
  turnedOver: { transform: [{ rotate: '180deg' }] },
  // As tall as the longest month, so that the arrows stay under the finger.
  body: { height: calendarHeight(MOST_WEEKS_IN_MONTH) },
  cancel: { alignSelf: 'flex-end', marginRight: space.md },
});
