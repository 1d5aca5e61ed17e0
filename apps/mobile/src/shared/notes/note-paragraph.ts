import {
  Skia,
  TextAlign,
  TextDirection,
  type SkPaint,
  type SkParagraph,
} from '@shopify/react-native-skia';
import { noteFonts } from '@stickleaf/tokens';
import type { Note } from '@stickleaf/types';
import type { Typefaces } from './note-typefaces';

/** In artwork units, at scale 1. */
export const NOTE_FONT_SIZE = 26;
const LINE_HEIGHT = 36;
const WIDEST_LINE = 300;
/** Words rarely fill their lines, so a block needs more room than its text alone. */
const RAGGED_LINE_SLACK = 1.15;
const BALANCE_PRECISION = 8;

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08FF]/u;

export function buildParagraph(note: Note, typefaces: Typefaces, paint?: SkPaint): SkParagraph {
  const fontSize = NOTE_FONT_SIZE * noteFonts[note.fontId].size;
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: TextAlign.Center,
      textDirection: STARTS_RIGHT_TO_LEFT.test(note.text) ? TextDirection.RTL : TextDirection.LTR,
      replaceTabCharacters: true,
    },
    typefaces.provider,
  );
  const style = {
    color: Skia.Color(note.colorHex),
    fontFamilies: typefaces.families,
    fontSize,
    heightMultiplier: LINE_HEIGHT / fontSize,
    halfLeading: true,
  };
  const paragraph = builder.pushStyle(style, paint).addText(note.text).build();
  // Despite its type, a phone's builder has no `dispose`.
  builder.dispose?.();
  paragraph.layout(WIDEST_LINE);
  return paragraph;
}

/** Narrows the paragraph as far as it goes without another line, so that no word stands alone. */
function balanceLines(paragraph: SkParagraph, longestWord: number): void {
  const height = paragraph.getHeight();
  let [tooNarrow, fits] = [longestWord, paragraph.getMaxWidth()];
  while (fits - tooNarrow > BALANCE_PRECISION) {
    const width = (tooNarrow + fits) / 2;
    paragraph.layout(width);
    if (paragraph.getHeight() > height) tooNarrow = width;
    else fits = width;
  }
  paragraph.layout(fits);
}

/** Wraps the text into even lines: with an `aspect`, into a block of about that width to height. */
export function wrap(paragraph: SkParagraph, aspect?: number): void {
  const longestWord = Math.ceil(paragraph.getMinIntrinsicWidth()) + 1;
  if (aspect) {
    const area = paragraph.getMaxIntrinsicWidth() * LINE_HEIGHT;
    const suited = Math.sqrt(area * aspect) * RAGGED_LINE_SLACK;
    paragraph.layout(Math.min(WIDEST_LINE, Math.max(longestWord, suited)));
  }
  if (paragraph.getLineMetrics().length > 1) balanceLines(paragraph, longestWord);
}
