/** A closed set, so that nothing the user wrote can become a counter's name. */
export const EVENT_NAMES = [
  'appOpened',
  'stickerMade',
  'stickerPlaced',
  'stickerDeleted',
  'noSubjectFound',
  'noteAdded',
  'weekOpened',
  'monthOpened',
  'timelineOpened',
  'searchOpened',
] as const;
export type EventName = (typeof EVENT_NAMES)[number];

export type Counters = Record<string, number>;

export interface Analytics {
  track(name: EventName, count: number): void;
  /** Takes the error's name and nothing else: its message could quote the journal. */
  trackError(errorName: string): void;
}
