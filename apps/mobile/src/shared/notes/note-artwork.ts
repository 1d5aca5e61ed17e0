import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkParagraph,
  type SkRect,
} from '@shopify/react-native-skia';
import { colors } from '@stickleaf/tokens';
import type { Note } from '@stickleaf/types';
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { composeArtwork, type Artwork, type Shape } from '../stickers/artwork';
import { buildParagraph, NOTE_FONT_SIZE, wrap } from './note-paragraph';
import type { Typefaces } from './note-typefaces';

const EDGE = 5.5;
/** Slanted letters lean out of the box that Skia measures. */
const OVERHANG = 4;
const BACKING_RADIUS = 16;
const EMOJI = /\p{Extended_Pictographic}|[\u{1F1E6}-\u{1F1FF}]|\u20E3/u;

/** A strip behind each line joins its words into one piece. */
function lineStrips(paragraph: SkParagraph): SkRect[] {
  const height = NOTE_FONT_SIZE * 0.7;
  return paragraph
    .getLineMetrics()
    .map(({ left, width, baseline }) => ({ x: left, y: baseline + 1 - height, width, height }));
}

/** A band between each two lines joins them too. */
function lineBridges(strips: SkRect[]): SkRect[] {
  return strips.slice(1).map((lower, index) => {
    const upper = strips[index] ?? lower;
    const { x, width } = upper.width < lower.width ? upper : lower;
    return { x, y: upper.y, width, height: lower.y + lower.height - upper.y };
  });
}

/** Colour glyphs take no stroke, so each gets a white patch for its edge. */
function emojiPatches(paragraph: SkParagraph, text: string): SkRect[] {
  return [...graphemeSegments(text)]
    .filter(({ segment }) => EMOJI.test(segment))
    .flatMap(({ index, segment }) => paragraph.getRectsForRange(index, index + segment.length))
    .map(({ x, y, width, height }) => {
      const side = width + EDGE * 1.5;
      return { x: x + (width - side) / 2, y: y + (height - side) / 2, width: side, height: side };
    });
}

function shapeOf(paragraph: SkParagraph): Shape {
  const lines = paragraph.getLineMetrics();
  const height = paragraph.getHeight() + 2 * EDGE;
  const lineTop = (index: number): number => height * (index / lines.length - 0.5);
  const rings = lines.map(({ width }, index) => {
    const [side, top, bottom] = [width / 2 + EDGE, lineTop(index), lineTop(index + 1)];
    return [-side, top, side, top, side, bottom, -side, bottom];
  });
  return { width: Math.max(0, paragraph.getLongestLine()) + 2 * (EDGE + OVERHANG), height, rings };
}

/** A note with its die-cut edge. With an `aspect` it wraps to suit a box of that shape. */
export function makeNoteArtwork(note: Note, typefaces: Typefaces, aspect?: number): Artwork {
  const white = Skia.Paint();
  white.setColor(Skia.Color(colors.dieCut));
  const stroke = white.copy();
  stroke.setStyle(PaintStyle.Stroke);
  stroke.setStrokeJoin(StrokeJoin.Round);
  stroke.setStrokeWidth(2 * EDGE);

  const ink = buildParagraph(note, typefaces);
  const edge = buildParagraph(note, typefaces, stroke);
  wrap(ink, aspect);
  edge.layout(ink.getMaxWidth());
  const strips = lineStrips(ink);
  const backing = [...strips, ...lineBridges(strips), ...emojiPatches(ink, note.text)];

  const artwork = composeArtwork(shapeOf(ink), (canvas) => {
    canvas.translate(-ink.getMaxWidth() / 2, -ink.getHeight() / 2);
    for (const rect of backing) {
      const radius = Math.min(BACKING_RADIUS, rect.height / 2);
      canvas.drawRRect(Skia.RRectXY(rect, radius, radius), white);
    }
    edge.paint(canvas, 0, 0);
    ink.paint(canvas, 0, 0);
  });
  for (const resource of [white, stroke, ink, edge]) resource.dispose();
  return artwork;
}
