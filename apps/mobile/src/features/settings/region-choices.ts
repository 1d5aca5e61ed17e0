import type { Region } from '@stickleaf/types';
import { foldText, hasEveryWord, wordsOf } from '../../shared/search/text-matching';

export const NO_REGION = { code: null, name: 'None' };

type RegionChoice = Region | typeof NO_REGION;

/** What people type when it isn't part of the listed name. */
const OTHER_NAMES: Partial<Record<string, string>> = {
  AE: 'UAE',
  CD: 'DRC Democratic Republic of the Congo',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Wales Scotland Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA of America',
};

/** None, the current region, then the rest, as far as they match by name or code. */
export function regionChoices(
  regions: readonly Region[],
  current: string | null,
  query: string,
): RegionChoice[] {
  const words = wordsOf(query);
  return [
    NO_REGION,
    ...regions.filter(({ code }) => code === current),
    ...regions.filter(({ code }) => code !== current),
  ].filter(({ code, name }) => {
    const names = [name, name.replace('St.', 'Saint'), code, code && OTHER_NAMES[code]].join(' ');
    return hasEveryWord(foldText(names), words);
  });
}
