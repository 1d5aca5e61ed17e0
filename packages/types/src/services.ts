import type { Cutout } from './cutout';
import type { Timestamp } from './day-key';
import type { Device } from './device';
import type { HolidaySource } from './holidays';
import type { JournalStore } from './journal-store';
import type { Analytics } from './statistics';

export interface Clock {
  /** In the zone that the device is in now. */
  now(): Timestamp;
}

/** What an entry hands to the app's root. */
export interface Services extends Omit<Device, 'keyValues' | 'loadSubjectModel'> {
  store: JournalStore;
  cutout: Cutout;
  holidaySource: HolidaySource;
  analytics: Analytics;
  clock: Clock;
  /** A version 7 UUID, so an id tells when it was made. */
  newId(): string;
  /** ISO 3166 alpha-2, from the device's settings. */
  deviceRegion(): string | null;
}
