import { MAX_NOTE_GRAPHEMES } from '@stickleaf/types';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface LimitedEdit {
  text: string;
  /** Where the caret belongs, if part of the edit was refused. */
  caret?: number;
}

function sharedLength(first: string[], second: string[]): number {
  const differsAt = first.findIndex((grapheme, index) => grapheme !== second[index]);
  return differsAt === -1 ? first.length : differsAt;
}

/** Keeps an edit within the limit by cutting what it adds, never what was already there. */
export function limitEdit(previous: string, edited: string): LimitedEdit {
  const after = [...splitGraphemes(edited)];
  if (after.length <= MAX_NOTE_GRAPHEMES) return { text: edited };

  const before = [...splitGraphemes(previous)];
  const fromEditOn = before.slice(sharedLength(before, after));
  const tailLength = sharedLength(fromEditOn.reverse(), [...after].reverse());
  const head = after.slice(0, MAX_NOTE_GRAPHEMES - tailLength).join('');
  return { text: head + after.slice(after.length - tailLength).join(''), caret: head.length };
}
