import type { DayKey } from '@stickleaf/types';
import type { Diary } from '../browser/support/diary';
import { plantSeed } from './plant-seed';
import { Seed, timeOn, type SeedItem } from './seed';
import { draftOf, DRAWINGS } from './sticker-drafts';

const TODAY = '2027-07-17';

export const LONGEST_NOTE = 'We walked the whole coast path and ate chips in the wet wind';

/** Each page's items, bottom first: a time, and a drawing's name or a note. */
const PAGES: Record<DayKey, string[]> = {
  '2027-06-28': ['12:20 tulips'],
  '2027-06-30': [`21:30 ${LONGEST_NOTE}`],
  '2027-07-03': ['19:40 cat'],
  '2027-07-04': ['18:02 cat', '09:14 slow Sunday', '10:02 coffee'],
  '2027-07-07': ['07:45 bicycle', '08:30 first ride to work'],
  '2027-07-08': ['12:20 tulips', '21:05 cat'],
  '2027-07-13': ['14:10 leaf'],
  '2027-07-17': ['08:05 coffee'],
};

/** Opens the app on 17 July 2027, with a few weeks of pages and any others that a test needs. */
export async function openJuly(
  diary: Diary,
  route: string,
  morePages: Record<DayKey, SeedItem[]> = {},
): Promise<void> {
  const seed = await Seed.begin(TODAY);
  const stickerIds = new Map<string, string>();
  for (const drawing of DRAWINGS) {
    stickerIds.set(drawing, await seed.addSticker(await draftOf(drawing), timeOn(TODAY, '08:00')));
  }
  const itemOn = (day: DayKey, line: string): SeedItem => {
    const [createdAt, text] = [timeOn(day, line.slice(0, 5)), line.slice(6)];
    const stickerId = stickerIds.get(text);
    return stickerId ? { createdAt, stickerId } : { createdAt, text };
  };
  for (const day of Object.keys({ ...PAGES, ...morePages }) as DayKey[]) {
    await seed.addPage(day, morePages[day] ?? PAGES[day]!.map((line) => itemOn(day, line)));
  }

  await plantSeed(diary.page, seed);
  await diary.setTime(timeOn(TODAY, '15:00'));
  await diary.page.goto(route);
}
