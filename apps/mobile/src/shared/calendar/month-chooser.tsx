import { FlashList } from '@shopify/flash-list';
import { colors, space, touchTarget } from '@stickleaf/tokens';
import { formatDay, shiftDay, type DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app-text';
import { Tappable, type TappableProps } from '../controls/tappable';
import { smallLeafCorners } from './calendar-metrics';

const YEARS = Array.from({ length: 201 }, (_, index) => 1900 + index);
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
/** A diary looks back, so the list opens with more of the past than of the future. */
const EARLIER_YEARS_SHOWN = 4;

interface Props {
  day: DayKey;
  onYearChange(day: DayKey): void;
  onMonthPick(day: DayKey): void;
}

/** A list of years beside the twelve months. It fills its parent. */
export function MonthChooser({ day, onYearChange, onMonthPick }: Props): ReactNode {
  const year = Number(formatDay(day, 'YYYY'));
  const month = Number(formatDay(day, 'M'));
  return (
    <View style={styles.chooser}>
      <View role="radiogroup" aria-label="Year" style={styles.years}>
        <FlashList
          data={YEARS}
          initialScrollIndex={Math.max(0, YEARS.indexOf(year) - EARLIER_YEARS_SHOWN)}
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          keyExtractor={String}
          renderItem={({ item }) => (
            <Choice
              text={String(item)}
              chosen={item === year}
              onPress={() => onYearChange(shiftDay(day, item - year, 'year'))}
            />
          )}
        />
      </View>
      <View role="radiogroup" aria-label="Month" style={styles.months}>
        {MONTHS.map((each) => shiftDay(day, each - month, 'month')).map((dayInMonth, index) => (
          <Choice
            key={index}
            aria-label={formatDay(dayInMonth, 'MMMM')}
            text={formatDay(dayInMonth, 'MMM')}
            chosen={dayInMonth === day}
            onPress={() => onMonthPick(dayInMonth)}
            style={styles.month}
          />
        ))}
      </View>
    </View>
  );
}

function Choice({
  text,
  chosen,
  style,
  ...rest
}: TappableProps & { text: string; chosen: boolean }): ReactNode {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      {...rest}
      style={[styles.choice, chosen && styles.chosen, style]}
    >
      <AppText variant={chosen ? 'strong' : 'body'} color={chosen ? 'accent' : 'text'} fitted>
        {text}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chooser: { flex: 1, flexDirection: 'row', gap: space.sm, padding: space.sm, paddingBottom: 0 },
  years: { width: 80, paddingRight: space.sm, borderRightWidth: 1, borderColor: colors.hairline },
  months: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'space-around' },
  month: { width: '33.3%', height: 56 },
  choice: {
    ...smallLeafCorners,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  chosen: { backgroundColor: colors.wash },
});
