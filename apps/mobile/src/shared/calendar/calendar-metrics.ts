import { radius, touchTarget } from '@stickleaf/tokens';
import { DAYS_IN_WEEK } from './month-grid';

export const WEEKDAYS_HEIGHT = 28;
export const WEEK_HEIGHT = touchTarget;

/** A card this wide gives each day a whole touch target, and still fits a 320 pt screen. */
export const LEAST_CARD_WIDTH = DAYS_IN_WEEK * touchTarget + 2;

export function calendarHeight(weeks: number): number {
  return WEEKDAYS_HEIGHT + weeks * WEEK_HEIGHT;
}

/** The cards' leaf shape, at the size of one date. */
export const smallLeafCorners = {
  borderTopLeftRadius: radius.tight,
  borderTopRightRadius: radius.soft,
  borderBottomRightRadius: radius.tight,
  borderBottomLeftRadius: radius.soft,
} as const;
