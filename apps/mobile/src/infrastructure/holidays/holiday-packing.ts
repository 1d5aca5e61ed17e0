import { shiftDay, unitsBetween, type DayKey, type Holiday } from '@stickleaf/types';

// A region is one string, so that loading the table parses no holidays. It has a line for each
// holiday: `name|localName|gaps`. The local name is left empty where it is the same, and the gaps
// are the days from each date to the next, in base 36.
const ORIGIN: DayKey = '2000-01-01';
const RADIX = 36;

/** Takes one region's holidays of every year, in date order. */
export function packHolidays(holidays: readonly Holiday[]): string {
  const datesByNames = new Map<string, DayKey[]>();
  for (const { date, name, localName } of holidays) {
    const names = `${name}|${localName === name ? '' : localName}`;
    datesByNames.set(names, [...(datesByNames.get(names) ?? []), date]);
  }
  return Array.from(datesByNames, ([names, dates]) => {
    const gaps = dates.map((date, index) => unitsBetween(dates[index - 1] ?? ORIGIN, date));
    return `${names}|${gaps.map((gap) => gap.toString(RADIX)).join(',')}`;
  }).join('\n');
}

/** In date order. */
export function unpackYear(packed: string, year: number): Holiday[] {
  const start = unitsBetween(ORIGIN, `${year}-01-01`);
  const end = unitsBetween(ORIGIN, `${year + 1}-01-01`);
  const holidays: Holiday[] = [];
  for (const line of packed.split('\n')) {
    const [name = '', localName, gaps = ''] = line.split('|');
    let offset = 0;
    for (const gap of gaps.split(',')) {
      offset += parseInt(gap, RADIX);
      if (offset >= start && offset < end) {
        holidays.push({ date: shiftDay(ORIGIN, offset), localName: localName || name, name });
      }
    }
  }
  return holidays.sort((a, b) => a.date.localeCompare(b.date));
}
