import { space, touchTarget } from '@stickleaf/tokens';
import { formatDay, type DayKey } from '@stickleaf/types';
import { useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Icon } from '../../shared/controls/icon';
import { Tappable } from '../../shared/controls/tappable';
import { useHolidays } from '../../shared/holidays/use-holidays';
import { useToday } from '../../shared/journal/use-journal';
import { ViewHeading } from '../../shared/layout/view-heading';
import { relativeDay } from './relative-day';

interface Props {
  day: DayKey;
  open: boolean;
  onPressDate(): void;
}

/** What is printed on a page: its weekday, its date and any holiday. */
export function PageHeading({ day, open, onPressDate }: Props): ReactNode {
  const today = useToday();
  const holiday = useHolidays(useMemo(() => [day], [day]))[day];
  return (
    <>
      <Pressable
        testID={open ? 'day-title' : undefined}
        accessible={false}
        tabIndex={-1}
        onPress={onPressDate}
      >
        <ViewHeading
          label={relativeDay(day, today)}
          title={formatDay(day, 'dddd')}
          variant="display"
        />
        <Tappable accessibilityHint="Opens a calendar" onPress={onPressDate} style={styles.date}>
          <AppText variant="serif" color="quiet" maxFontSizeMultiplier={1.4}>
            {formatDay(day, 'D MMMM YYYY')}
          </AppText>
          <Icon name="expand" size={18} color="quiet" />
        </Tappable>
      </Pressable>
      {holiday && (
        <AppText
          testID={open ? 'day-holiday' : undefined}
          variant="smallStrong"
          color="holiday"
          style={styles.holiday}
        >
          {holiday}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: {
    minHeight: touchTarget,
    marginVertical: -space.sm,
    marginLeft: space.lg,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  holiday: { marginTop: space.xs, marginHorizontal: space.lg, pointerEvents: 'none' },
});
