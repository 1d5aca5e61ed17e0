import type { inks } from '@stickleaf/tokens';
import type { FontId } from '@stickleaf/types';
import type { DrawingName } from './drawings';

export interface SampleDay {
  /** Up to three. */
  drawings: DrawingName[];
  note?: [text: string, font: FontId, ink: (typeof inks)[number]['name']];
}

export const BY_DAYS_AGO: Record<number, SampleDay> = {
  0: { drawings: ['cat', 'tulips', 'cup'], note: ['slow morning with Miso', 'hand', 'Red'] },
  1: { drawings: ['sneaker', 'lemon'], note: ['FIRST 5K!', 'marker', 'Blue'] },
  2: { drawings: ['pen', 'postcard'], note: ['Wrote to Grandma', 'type', 'Cocoa'] },
  4: { drawings: ['croissant', 'cup', 'strawberry'], note: ['day off!', 'script', 'Teal'] },
  5: { drawings: ['umbrella', 'fish'], note: ['Rain, so the aquarium', 'serif', 'Ink'] },
  6: { drawings: ['plant'], note: ['A new leaf', 'plain', 'Green'] },
  7: { drawings: ['camera', 'iceCream'] },
  9: { drawings: ['cat'], note: ['asleep on the laundry again', 'hand', 'Orange'] },
  10: { drawings: ['postcard', 'sneaker', 'camera'], note: ['Up to the lake', 'serif', 'Green'] },
  11: { drawings: [], note: ['Nothing happened, and it was lovely', 'hand', 'Violet'] },
  13: { drawings: ['lemon', 'strawberry'], note: ['jam day', 'script', 'Pink'] },
  14: { drawings: ['cup'] },
  16: { drawings: ['tulips', 'croissant'], note: ['Market before work', 'plain', 'Mustard'] },
  17: { drawings: ['pen'], note: ['Three pages, no crossing out', 'type', 'Blue'] },
  20: { drawings: ['iceCream'], note: ['TWO SCOOPS', 'marker', 'Pink'] },
  21: { drawings: ['fish', 'cat'], note: ['Miso has a new hobby', 'hand', 'Teal'] },
  23: { drawings: ['umbrella'] },
  24: { drawings: ['plant', 'cup'], note: ['Repotted everything', 'serif', 'Cocoa'] },
  27: { drawings: ['sneaker'], note: ['new shoes', 'script', 'Violet'] },
  29: { drawings: ['camera', 'tulips'] },
  31: { drawings: ['croissant'], note: ['Still warm', 'plain', 'Orange'] },
  34: { drawings: ['strawberry'] },
};

export const A_YEAR_AGO: SampleDay = {
  drawings: ['plant', 'cat'],
  note: ['Miso moves in', 'hand', 'Green'],
};
