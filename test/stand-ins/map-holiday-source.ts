import type { Holiday, HolidaySource } from '@stickleaf/types';

export interface MapHolidaySource extends HolidaySource {
  version: string;
  /** While set, every lookup rejects. */
  failing: boolean;
  /** The key of each lookup, in order. */
  asked: string[];
}

const INDEPENDENCE_DAY = {
  'US-2025': [{ date: '2025-07-04', localName: 'Independence Day', name: 'Independence Day' }],
} satisfies Record<string, Holiday[]>;

/** Holidays from a map with keys such as `US-2025`. */
export function createMapHolidaySource(
  years: Record<string, Holiday[]> = INDEPENDENCE_DAY,
): MapHolidaySource {
  const source: MapHolidaySource = {
    version: '1',
    regions: [
      { code: 'DE', name: 'Germany' },
      { code: 'US', name: 'United States' },
    ],
    failing: false,
    asked: [],
    async getYear(countryCode, year) {
      const key = `${countryCode}-${year}`;
      source.asked.push(key);
      if (source.failing) throw new Error('The holiday source is out of reach');
      return years[key] ?? [];
    },
  };
  return source;
}
