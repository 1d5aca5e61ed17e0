import type { HolidaySource } from '@stickleaf/types';
import { unpackYear } from './holiday-packing';
import table from './holiday-table.generated.json';

/** Reads the table that `npm run generate:holidays` writes. It makes no network call. */
export const bundledHolidaySource: HolidaySource = {
  version: table.version,
  regions: table.regions,
  async getYear(countryCode, year) {
    const region = table.regions.find(({ code }) => code === countryCode);
    return region ? unpackYear(region.holidays, year) : [];
  },
};
