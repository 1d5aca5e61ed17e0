import { shiftDay, unitsBetween, type DayKey } from '@stickleaf/types';

const PAGE_ZERO: DayKey = '2000-01-01';
const SHEETS = 3;

export function pageNumberOf(day: DayKey): number {
  return unitsBetween(PAGE_ZERO, day);
}

export function dayOfPage(pageNumber: number): DayKey {
  return shiftDay(PAGE_ZERO, pageNumber);
}

/**
 * Three sheets hold the open page and its neighbours. A page keeps its sheet while it stays in
 * reach, so a turn redraws only the one that goes round to the far side.
 */
export function pageOnSheet(sheet: 0 | 1 | 2, openNumber: number): number {
  return sheet + SHEETS * Math.round((openNumber - sheet) / SHEETS);
}
