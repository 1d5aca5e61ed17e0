import type { Clock, Timestamp } from '@stickleaf/types';

const MINUTE_MS = 60_000;

function wallClockFormat(timeZone: string | null): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone: timeZone ?? undefined,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}

function offsetMinutes(format: Intl.DateTimeFormat, instant: number): number {
  const fields = format.format(instant).split(/\D+/).map(Number);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = fields;
  // Some engines call the hour after midnight 24.
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wall / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}

function timestampAt(instant: number, offset: number): Timestamp {
  const wall = new Date(instant + offset * MINUTE_MS).toISOString().slice(0, -1);
  const hoursAndMinutes = new Date(Math.abs(offset) * MINUTE_MS).toISOString().slice(11, 16);
  return `${wall}${offset < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Hermes keeps its first time zone until a restart, so the device's zone is named on each call. */
export function createClock(deviceTimeZone: () => string | null): Clock {
  let current: { zone: string | null; format: Intl.DateTimeFormat } | undefined;
  return {
    now() {
      const zone = deviceTimeZone();
      if (current?.zone !== zone) current = { zone, format: wallClockFormat(zone) };
      const instant = Date.now();
      return timestampAt(instant, offsetMinutes(current.format, instant));
    },
  };
}
