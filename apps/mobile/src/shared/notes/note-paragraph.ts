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

/** The width at which the text wraps into a block of about this width-to-height ratio. */
export function wrapWidthFor(paragraph: SkParagraph, aspect: number): number {
  const area = paragraph.getMaxIntrinsicWidth() * LINE_HEIGHT;
  const longestWord = Math.ceil(paragraph.getMinIntrinsicWidth()) + 1;
  return Math.min(WIDEST_LINE, Math.max(longestWord, Math.sqrt(area * aspect) * RAGGED_LINE_SLACK));
}
