import { shiftDay, type DayKey } from '@stickleaf/types';
import { AngleFromSun, Body, Equator, Horizon, Observer, SearchRiseSet } from 'astronomy-engine';

/** Where a region looks for the new crescent, and the least angles at which it counts as seen. */
export interface Lookout {
  latitude: number;
  longitude: number;
  altitude: number;
  elongation: number;
  since?: DayKey;
}

const ISLAMIC_RULE = /^(\d+) (Muharram|Safar|Rabi|Jumada|Rajab|Shaban|Ramadan|Shawwal|Dhu)/;

function crescentShows(evening: DayKey, lookout: Lookout): boolean {
  const place = new Observer(lookout.latitude, lookout.longitude, 0);
  const sunset = SearchRiseSet(Body.Sun, place, -1, new Date(evening), 1);
  if (!sunset) throw new Error(`The sun never set on ${evening}`);
  const { ra, dec } = Equator(Body.Moon, sunset, place, true, true);
  return (
    Horizon(sunset, place, ra, dec).altitude >= lookout.altitude &&
    AngleFromSun(Body.Moon, sunset) >= lookout.elongation
  );
}

/** date-holidays follows Saudi Arabia's calendar. Further east the month often starts a day later. */
export function sightingDelay(rule: string, saudiDate: DayKey, lookout: Lookout): number {
  const dayOfMonth = ISLAMIC_RULE.exec(rule)?.[1];
  if (!dayOfMonth || saudiDate < (lookout.since ?? '')) return 0;
  return crescentShows(shiftDay(saudiDate, -Number(dayOfMonth)), lookout) ? 0 : 1;
}
