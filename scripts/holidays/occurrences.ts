import { formatDay, shiftDay, unitsBetween, type DayKey, type Holiday } from '@stickleaf/types';
import type { HolidaysTypes } from 'date-holidays';

/** A holiday as date-holidays gives it in UTC, with its local name added. */
export type Occurrence = Omit<HolidaysTypes.Holiday, 'type'> & { localName: string };

const DAY_MS = 24 * 60 * 60 * 1000;
const OBSERVED = ' (observed)';

/** "Feast of the Sacrifice (Eid al-Adha)" would not fit under a date. */
function shortName(name: string): string {
  return name.replace(/^.+ \((Eid al-\w+|Mawlid)\)$/, '$1').replace(/['′ʿ]/g, '’');
}

function observed({ date, name, localName }: Holiday): Holiday {
  return { date, name: name + OBSERVED, localName: localName + OBSERVED };
}

/** A holiday that runs from dusk to dusk counts on the days whose noon it has passed. */
function lengthInDays(first: DayKey, end: Date): number {
  return Math.max(1, Math.ceil((end.getTime() - Date.parse(first)) / DAY_MS - 0.5));
}

/** For rules such as "12-26 if sunday then next monday", which give only the day off. */
function ownDate(rule: string, dayOff: DayKey): DayKey {
  const monthAndDay = /^(?:substitutes )?(\d\d-\d\d) (?:and )?if /.exec(rule)?.[1];
  if (!monthAndDay) return dayOff;
  const sameYear = `${dayOff.slice(0, 4)}-${monthAndDay}` as DayKey;
  return shiftDay(sameYear, Math.round(unitsBetween(sameYear, dayOff) / 365), 'year');
}

/** One entry for each day of the holiday, and one for its own date where the day off has moved. */
export function daysOf({ date, end, rule, substitute, ...names }: Occurrence): Holiday[] {
  // The library ends a substitute's name with a bracket of its own.
  const bracketed = substitute || names.name.endsWith('(substitutes)');
  const bare = (text: string): string => (bracketed ? text.replace(/ \([^()]+\)$/, '') : text);
  const name = shortName(bare(names.name));
  const localName = names.localName === names.name ? name : bare(names.localName);
  const first = date.slice(0, 10) as DayKey;
  const own = ownDate(rule, first);
  const on = (day: DayKey): Holiday => ({ date: day, name, localName });

  if (own !== first) return [on(own), observed(on(first))];
  if (substitute) return [observed(on(first))];
  return Array.from({ length: lengthInDays(first, end) }, (_, nth) => on(shiftDay(first, nth)));
}

const isWeekend = (day: DayKey): boolean => ['Sat', 'Sun'].includes(formatDay(day, 'ddd'));

/** The next free weekday for each chosen holiday that falls on a weekend. Takes them in date order. */
export function daysInLieu(
  holidays: readonly Holiday[],
  earnsOne: (holiday: Holiday) => boolean,
): Holiday[] {
  const taken = new Set(holidays.map(({ date }) => date));
  return holidays
    .filter((holiday) => isWeekend(holiday.date) && earnsOne(holiday))
    .map((holiday) => {
      let date = holiday.date;
      while (isWeekend(date) || taken.has(date)) date = shiftDay(date, 1);
      taken.add(date);
      return observed({ ...holiday, date });
    });
}

/** In date order, with no holiday named twice on one day. */
export function tidied(holidays: readonly Holiday[]): Holiday[] {
  const days = new Map(holidays.map((day) => [day.date + day.name, day]));
  for (const key of days.keys()) days.delete(key + OBSERVED);
  return [...days.values()].sort((a, b) => a.date.localeCompare(b.date));
}
