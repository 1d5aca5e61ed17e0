import { dayOfTimestamp, shiftDay, type Holiday } from '@stickleaf/types';
import type Holidays from 'date-holidays';
import { CORRECTIONS, type Correction } from './corrections';
import { ENGLISH_NAMES } from './english-names';
import { sightingDelay } from './moon-sighting';
import { daysInLieu, daysOf, tidied, type Occurrence } from './occurrences';
import { TABLE_YEARS } from './table-years';

function occurrencesIn(calendar: Holidays): Occurrence[] {
  return TABLE_YEARS.flatMap((year) => {
    const local = calendar.getHolidays(year);
    const languages = [...calendar.getLanguages()];
    const english = calendar.getHolidays(year, 'en');
    // Asking for a language makes it the calendar's first for good.
    calendar.setLanguages(languages);
    return english.map((holiday) => {
      const twin = local.find(({ date, rule }) => date === holiday.date && rule === holiday.rule);
      const localName = (twin ?? holiday).name;
      // An English-speaking region keeps its own spelling.
      const name = languages[0]?.startsWith('en') ? localName : holiday.name;
      return { ...holiday, name: ENGLISH_NAMES[name] ?? name, localName };
    });
  });
}

function addedOccurrences(Calendar: typeof Holidays, { add = [] }: Correction): Occurrence[] {
  return add.flatMap(([rules, name, localName = name]) => {
    const calendar = new Calendar();
    calendar.setTimezone('UTC');
    for (const rule of [rules].flat()) {
      if (!calendar.setHoliday(rule, name)) throw new Error(`Cannot read the rule "${rule}"`);
    }
    return occurrencesIn(calendar).map((occurrence) => ({ ...occurrence, localName }));
  });
}

/** One region's corrected holidays over all the table's years, in date order. */
export function regionHolidays(Calendar: typeof Holidays, code: string): Holiday[] {
  const correction = CORRECTIONS[code] ?? {};
  const { drop = [], lookout, earnsDayInLieu = () => false } = correction;
  const given = occurrencesIn(new Calendar(code, { types: ['public'], timezone: 'UTC' }));
  const stale = drop.find((dropped) => !given.some(({ name }) => name === dropped));
  if (stale) throw new Error(`${code} no longer has "${stale}" to drop`);

  const kept = given.filter(({ name }) => !drop.some((dropped) => name.startsWith(dropped)));
  const days = [...kept, ...addedOccurrences(Calendar, correction)].flatMap((occurrence) => {
    const first = dayOfTimestamp(occurrence.date);
    const delay = lookout ? sightingDelay(occurrence.rule, first, lookout) : 0;
    return daysOf(occurrence).map((day) => ({ ...day, date: shiftDay(day.date, delay) }));
  });
  return tidied([...days, ...daysInLieu(tidied(days), earnsDayInLieu)]).filter(({ date }) =>
    TABLE_YEARS.includes(parseInt(date)),
  );
}
