import type { DayKey, Holiday, Note } from '@stickleaf/types';
import { holidayLine } from '../../shared/holidays/create-holiday-calendar';
import type { Page } from '../../shared/journal/journal';
import { foldText, hasEveryWord } from '../../shared/search/text-matching';

/** One letter can match years of notes, so more are found only as the list scrolls. */
export const MATCHES_PER_STRETCH = 50;

/** One thing that can be found: a note, or the holiday of a day with content. */
export interface SearchEntry {
  id: string;
  day: DayKey;
  /** Empty on an ordinary day. */
  holiday: string;
  note: Note | null;
  foldedText: string;
}

/** A day's notes, newest first, and then its holiday. */
export function entriesOfDay(day: DayKey, page: Page, holidays: readonly Holiday[]): SearchEntry[] {
  const holiday = holidayLine(holidays);
  const entries = page
    .filter((placement) => placement.type === 'text')
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map(({ id, text, fontId, colorHex }): SearchEntry => {
      return { id, day, holiday, note: { text, fontId, colorHex }, foldedText: foldText(text) };
    });

  if (holiday && page.length > 0) {
    const names = holidays.map(({ name, localName }) => `${name} ${localName}`).join(' ');
    entries.push({ id: day, day, holiday, note: null, foldedText: foldText(names) });
  }
  return entries;
}

/** The first matches, up to `limit`. A day found by a note isn't listed again for its holiday. */
export function findMatches(
  entries: readonly SearchEntry[],
  words: readonly string[],
  limit: number,
): SearchEntry[] {
  const matches: SearchEntry[] = [];
  if (words.length === 0) return matches;
  for (const entry of entries) {
    if (!hasEveryWord(entry.foldedText, words)) continue;
    if (entry.note || matches.at(-1)?.day !== entry.day) matches.push(entry);
    if (matches.length === limit) break;
  }
  return matches;
}
