import { unitsBetween, type CalendarUnit, type DayKey } from '@stickleaf/types';

const NEARBY: Partial<Record<number, string>> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Each unit takes over once there are this many of it. */
const LARGER_UNITS: [CalendarUnit, number][] = [
  ['year', 1],
  ['month', 2],
  ['week', 2],
];

/** "Yesterday", "3 days ago", "In 2 months". */
export function relativeDay(day: DayKey, today: DayKey): string {
  const countOf = (unit: CalendarUnit): number => Math.abs(unitsBetween(today, day, unit));
  const unit = LARGER_UNITS.find(([each, least]) => countOf(each) >= least)?.[0] ?? 'day';
  const count = countOf(unit);
  const span = `${count} ${unit}${count === 1 ? '' : 's'}`;
  return NEARBY[unitsBetween(today, day)] ?? (day < today ? `${span} ago` : `In ${span}`);
}
