import { space } from '@stickleaf/tokens';
import { calendarHeight, LEAST_CARD_WIDTH } from '../../shared/calendar/calendar-metrics';
import { clamp } from '../../shared/stickers/plane.worklet';

export const CARD_GAP = space.md;
export const CALENDAR_PADDING = 6;

/** The calendar's card, with its padding and border. */
export function calendarCardHeight(weeks: number): number {
  return calendarHeight(weeks) + 2 * (CALENDAR_PADDING + 1);
}

/** Where the rows come out from under the folded calendar. */
export const FOLDED_EDGE = calendarCardHeight(1) + CARD_GAP;

/** The margin beside the cards gives way on a narrow screen, so that dates stay easy to tap. */
export function gutterFor(screenWidth: number): number {
  return clamp((screenWidth - LEAST_CARD_WIDTH) / 2, 0, space.lg);
}
