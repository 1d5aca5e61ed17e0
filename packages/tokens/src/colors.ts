export const colors = {
  page: '#EFE8D8',
  sunk: '#E6DDC8',
  card: '#FAF7EF',
  hairline: '#DDD4BF',
  dot: '#D3C8AF',
  text: '#22281F',
  quiet: '#565E50',
  accent: '#2A6144',
  wash: '#DDE8D9',
  holiday: '#7A5714',
  destructive: '#A5402F',
  /** Switch tracks and sheet handles. */
  control: '#C2B79B',
  dieCut: '#FFFFFF',
  shadow: 'rgba(58, 44, 18, 0.26)',
  scrim: 'rgba(34, 40, 31, 0.36)',
} as const;

/** The colours a text sticker can take. */
export const inks = [
  { name: 'Ink', hex: '#22281F' },
  { name: 'Cocoa', hex: '#6B4A32' },
  { name: 'Red', hex: '#B3362B' },
  { name: 'Orange', hex: '#B5500F' },
  { name: 'Mustard', hex: '#8A6A00' },
  { name: 'Green', hex: '#2A6144' },
  { name: 'Teal', hex: '#13717A' },
  { name: 'Blue', hex: '#2456A6' },
  { name: 'Violet', hex: '#6A45A0' },
  { name: 'Pink', hex: '#B23472' },
] as const;
