import type { DayKey, Timestamp } from './day-key';

export const FONT_IDS = ['hand', 'serif', 'plain', 'type', 'marker', 'script'] as const;
export type FontId = (typeof FONT_IDS)[number];

export const MIN_SCALE = 0.2;
export const MAX_SCALE = 4;
export const MAX_NOTE_GRAPHEMES = 60;
export const MAX_ITEMS_PER_PAGE = 500;
/** The longest that a sticker's image and its thumbnail can be, in pixels. */
export const STICKER_SIDE = 1024;
export const THUMBNAIL_SIDE = 256;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/**
 * A sticker's shape, white edge included: closed rings of `[x0, y0, x1, y1, …]` in whole pixels
 * of its image, filled even-odd.
 */
export type Outline = number[][];

export type PhotoSource = 'camera' | 'library';

export interface Sticker extends Size {
  id: string;
  /** Relative to the file store's root, which can move. */
  imagePath: string;
  thumbPath: string;
  source: PhotoSource;
  kind: 'cutout' | 'wholePhoto';
  outline: Outline;
  createdAt: Timestamp;
}

/** A finished sticker that has not been saved yet. */
export interface StickerDraft extends Omit<
  Sticker,
  'id' | 'imagePath' | 'thumbPath' | 'createdAt'
> {
  imagePng: Uint8Array;
  thumbPng: Uint8Array;
}

/** `x` and `y` are the centre, from 0 to 1 of the page. `rotation` is in radians, clockwise. */
export interface Pose extends Point {
  scale: number;
  rotation: number;
}

/** What a text sticker says, and how it looks. */
export interface Note {
  text: string;
  fontId: FontId;
  colorHex: string;
}

interface PlacementBase extends Pose {
  id: string;
  dayKey: DayKey;
  z: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ImagePlacement extends PlacementBase, Record<keyof Note, null> {
  type: 'image';
  stickerId: string;
}

export interface TextPlacement extends PlacementBase, Note {
  type: 'text';
  stickerId: null;
}

export type Placement = ImagePlacement | TextPlacement;

export interface Prefs {
  welcomeSeen: boolean;
  firstStickerTipDone: boolean;
  /** `null` shows no holidays. */
  regionCode: string | null;
  analyticsEnabled: boolean;
  lockEnabled: boolean;
  /** The date on which the app was last in front. */
  lastOpenedDay: DayKey;
}

/** The user's choices stay. The tip comes back, since no sticker is left. */
export function prefsAfterDeleteAll(prefs: Prefs): Prefs {
  return { ...prefs, firstStickerTipDone: false };
}
