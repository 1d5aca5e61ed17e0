import emoji from '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2';
import arabic from '@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-500-normal.woff2';
import hebrew from '@fontsource/noto-sans-hebrew/files/noto-sans-hebrew-hebrew-500-normal.woff2';
import japanese from '@fontsource/noto-sans-jp/files/noto-sans-jp-japanese-500-normal.woff2';
import korean from '@fontsource/noto-sans-kr/files/noto-sans-kr-korean-500-normal.woff2';
import simplified from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-500-normal.woff2';
import moreSymbols from '@fontsource/noto-sans-symbols-2/files/noto-sans-symbols-2-symbols-400-normal.woff2';
import symbols from '@fontsource/noto-sans-symbols/files/noto-sans-symbols-symbols-500-normal.woff2';
import traditional from '@fontsource/noto-sans-tc/files/noto-sans-tc-chinese-traditional-500-normal.woff2';
import thai from '@fontsource/noto-sans-thai/files/noto-sans-thai-thai-500-normal.woff2';
import cyrillic from '@fontsource/noto-sans/files/noto-sans-cyrillic-500-normal.woff2';
import cyrillicExtended from '@fontsource/noto-sans/files/noto-sans-cyrillic-ext-500-normal.woff2';
import devanagari from '@fontsource/noto-sans/files/noto-sans-devanagari-500-normal.woff2';
import greek from '@fontsource/noto-sans/files/noto-sans-greek-500-normal.woff2';
import greekExtended from '@fontsource/noto-sans/files/noto-sans-greek-ext-500-normal.woff2';
import latin from '@fontsource/noto-sans/files/noto-sans-latin-500-normal.woff2';
import latinExtended from '@fontsource/noto-sans/files/noto-sans-latin-ext-500-normal.woff2';
import vietnamese from '@fontsource/noto-sans/files/noto-sans-vietnamese-500-normal.woff2';
import type { FallbackFont } from '@stickleaf/types';

const FONTS_BY_SCRIPT: [RegExp, Record<string, number>][] = [
  [/[\u00A0-\u036F\u1E00-\u1EFF\u2000-\u20CF]/u, { latin, latinExtended, vietnamese }],
  [/\p{Script=Cyrillic}/u, { cyrillic, cyrillicExtended }],
  [/\p{Script=Greek}/u, { greek, greekExtended }],
  [/\p{Script=Arabic}/u, { arabic }],
  [/\p{Script=Hebrew}/u, { hebrew }],
  [/\p{Script=Devanagari}/u, { devanagari }],
  [/\p{Script=Thai}/u, { thai }],
  [/\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u, { emoji }],
  [/\p{Script=Hangul}/u, { korean }],
  [/[\u2100-\u2BFF]/u, { symbols, moreSymbols }],
  [/[\u3000-\u30FF\uFF00-\uFFEF]/u, { japanese }],
  [/\p{Script=Han}/u, { simplified, traditional, japanese }],
];

/** CanvasKit can't see the system's fonts, so these stand in for a phone's. */
export function fallbackFontsFor(text: string): FallbackFont[] {
  return FONTS_BY_SCRIPT.filter(([script]) => script.test(text))
    .flatMap(([, fonts]) => Object.entries(fonts))
    .map(([family, asset]) => ({ family, asset }));
}
