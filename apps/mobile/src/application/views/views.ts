import type { DayKey } from '@stickleaf/types';

/** The four ways to look at the journal, and the span that each one's arrows step by. */
export const VIEWS = {
  day: { name: 'Day', span: 'day' },
  week: { name: 'Week', span: 'week' },
  month: { name: 'Month', span: 'month' },
  timeline: { name: 'Timeline', span: 'month' },
} as const;

export type ViewId = keyof typeof VIEWS;

export function viewPath(view: ViewId, day: DayKey): `/${ViewId}/${DayKey}` {
  return `/${view}/${day}`;
}
