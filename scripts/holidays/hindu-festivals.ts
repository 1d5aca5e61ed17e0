import { SearchMoonPhase, SunPosition, type AstroTime } from 'astronomy-engine';
import { TABLE_YEARS } from './table-years';

/** A lunar month is named for the sidereal sign that the sun is in at its new moon. */
const SIGNS = {
  vaisakha: 0,
  shravana: 3,
  ashvin: 5,
  kartika: 6,
  magha: 9,
  phalguna: 10,
  chaitra: 11,
};

/** A festival is kept on the first day that has reached its lunar day (tithi) by this hour. */
const FESTIVALS = {
  mahaShivaratri: { month: 'magha', tithi: 29, hour: 24 },
  holi: { month: 'phalguna', tithi: 16, hour: 17 },
  ramNavami: { month: 'chaitra', tithi: 9, hour: 12 },
  mahavirJayanti: { month: 'chaitra', tithi: 13, hour: 6 },
  buddhaPurnima: { month: 'vaisakha', tithi: 15, hour: 6 },
  janmashtami: { month: 'shravana', tithi: 23, hour: 6 },
  dussehra: { month: 'ashvin', tithi: 10, hour: 14 },
  deepavali: { month: 'ashvin', tithi: 29, hour: 5 },
  diwali: { month: 'ashvin', tithi: 30, hour: 18 },
  guruNanakJayanti: { month: 'kartika', tithi: 15, hour: 7 },
} as const;

const HOUR_MS = 60 * 60 * 1000;
const INDIA_UTC_OFFSET_HOURS = 5.5;
const DEGREES_PER_TITHI = 12;

function nextPhase(degrees: number, from: AstroTime | Date): AstroTime {
  const time = SearchMoonPhase(degrees, from, 31);
  if (!time) throw new Error(`The moon never reached ${degrees}°`);
  return time;
}

function siderealSign(time: AstroTime): number {
  const lahiriAyanamsa = 23.857 + (0.01397 * time.ut) / 365.25;
  return Math.floor(((SunPosition(time).elon - lahiriAyanamsa + 360) % 360) / 30);
}

function monthStart(year: number, sign: number): AstroTime {
  let start = nextPhase(0, new Date(Date.UTC(year, 0, 1)));
  const following = (): AstroTime => nextPhase(0, start.AddDays(1));
  // Of two months in one sign the first is the leap month, which has no festivals.
  while (siderealSign(start) !== sign || siderealSign(following()) === sign) start = following();
  return start;
}

/** Its date in each year of the table. */
export function hinduFestival(festival: keyof typeof FESTIVALS, since = 0): string[] {
  const { month, tithi, hour } = FESTIVALS[festival];
  return TABLE_YEARS.filter((year) => year >= since).map((year) => {
    const begins = nextPhase((tithi - 1) * DEGREES_PER_TITHI, monthStart(year, SIGNS[month]));
    const shift = (INDIA_UTC_OFFSET_HOURS + 24 - hour) * HOUR_MS;
    return new Date(begins.date.getTime() + shift).toISOString().slice(0, 10);
  });
}
