/** What the preview says when it has no cutout to show. */
export const SETBACKS = {
  none: {
    title: 'No subject found',
    message: 'Choose one yourself, or keep the whole photo.',
  },
  unsupported: {
    title: 'No cutouts on this phone',
    message: 'The whole photo still makes a sticker.',
  },
  failed: {
    title: 'The cutout didn’t work',
    message: 'Keep the whole photo, or try again.',
  },
  unreadable: {
    title: 'This photo can’t be read',
    message: 'The file is damaged, or in a format that this phone can’t open. Try another.',
  },
  tooLarge: {
    title: 'This photo is too large',
    message: 'A photo can have up to 250 megapixels and 100 MB. Try a smaller one.',
  },
  unopened: {
    title: 'This photo didn’t open',
    message: 'The phone may be full. Free some space, then try again.',
  },
} as const;

export type Setback = keyof typeof SETBACKS;
