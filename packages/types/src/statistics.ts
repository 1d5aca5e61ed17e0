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

/** Closed as well: any code can give an error any name. */
const ERROR_NAMES = [
  'Error',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TypeError',
  'URIError',
  'PhotoError',
  'StorageFullError',
] as const;
export type ErrorName = (typeof ERROR_NAMES)[number] | 'OtherError';

export function errorNameOf(thrown: unknown): ErrorName {
  const name = thrown instanceof Error && thrown.name;
  return ERROR_NAMES.find((known) => known === name) ?? 'OtherError';
}

export type Counters = Record<string, number>;

export interface Analytics {
  track(name: EventName, count: number): void;
  /**
   * Takes the error's name and nothing else: its message could quote the journal. Resolves once the
   * count is kept or given up, so that a crash can wait for it.
   */
  trackError(errorName: ErrorName): Promise<void>;
}
