import {
  daysOfWeek,
  formatDay,
  monthOf,
  shiftDay,
  weekNumberOf,
  type DayKey,
} from '@stickleaf/types';

/** The heading of the week round a day: "2027 · Week 26" over "28 Jun – 4 Jul". */
export function weekHeading(day: DayKey): { label: string; title: string } {
  const [monday = day] = daysOfWeek(day);
  const sunday = shiftDay(monday, 6);
  // A week that spans New Year is numbered in the year of its Thursday.
  const year = formatDay(shiftDay(monday, 3), 'YYYY');
  const start = formatDay(monday, monthOf(monday) === monthOf(sunday) ? 'D' : 'D MMM');
  return {
    label: `${year} · Week ${weekNumberOf(day)}`,
    title: `${start} – ${formatDay(sunday, 'D MMM')}`,
  };
}
