import type { DayKey, Timestamp } from './day-key';

export interface Holiday {
  date: DayKey;
  localName: string;
  name: string;
}

export interface HolidayCache {
  countryCode: string;
  year: number;
  fetchedAt: Timestamp;
  /** The `HolidaySource.version` that filled it. */
  sourceVersion: string;
  items: Holiday[];
}

export interface Region {
  /** ISO 3166 alpha-2. */
  code: string;
  name: string;
}

export interface HolidaySource {
  /** Changes whenever the data does, so that a newer table replaces the cache. */
  readonly version: string;
  readonly regions: readonly Region[];
  /** Empty for a region or year that the source doesn't cover. */
  getYear(countryCode: string, year: number): Promise<Holiday[]>;
}
