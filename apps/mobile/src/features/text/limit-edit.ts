import { MAX_NOTE_GRAPHEMES } from '@stickleaf/types';
import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Enough for any emoji or syllable, but not for an endless stack of accents. */
const MOST_CODE_POINTS_IN_ONE = 16;
const LONGEST_SPELLING = 20;
const HAN_OR_KANA = /[\u3040-\u312F\u3400-\u9FFF]/;

interface LimitedEdit {
  text: string;
  /** Where the caret belongs, if part of the edit was refused. */
  caret?: number;
}

function sharedLength(first: string[], second: string[]): number {
  const differsAt = first.findIndex((grapheme, index) => grapheme !== second[index]);
  return differsAt === -1 ? first.length : differsAt;
}

/**
 * Keeps an edit within the limit by cutting what it adds, never what was already there.
 *
 * @param replacedUpTo The end of the selection that the edit replaced, if there was one.
 */
export function limitEdit(previous: string, edited: string, replacedUpTo = 0): LimitedEdit {
  const after = Array.from(splitGraphemes(edited), (grapheme) =>
    [...grapheme].slice(0, MOST_CODE_POINTS_IN_ONE).join(''),
  );
  if (after.length <= MAX_NOTE_GRAPHEMES) return { text: after.join('') };

  const unchangedStart = after
    .slice(0, sharedLength([...splitGraphemes(previous)], after))
    .join('');
  const rest = [...splitGraphemes(previous.slice(Math.max(unchangedStart.length, replacedUpTo)))];
  const tailLength = sharedLength(rest.reverse(), [...after].reverse());
  const head = after.slice(0, MAX_NOTE_GRAPHEMES - tailLength).join('');
  return { text: head + after.slice(after.length - tailLength).join(''), caret: head.length };
}

/**
 * Chinese and Japanese are spelled out at length before they shrink to a few characters. A phone
 * doesn't say when that is going on, so it is assumed of keystrokes in such a text.
 */
export function mayBeSpelling(shown: string, edited: string): boolean {
  const count = countGraphemes(edited);
  const keystroke = count - countGraphemes(shown) <= 2;
  return keystroke && count <= MAX_NOTE_GRAPHEMES + LONGEST_SPELLING && HAN_OR_KANA.test(edited);
}
