export const fontFamilies = {
  title: 'Fraunces_600SemiBold',
  serif: 'Fraunces_400Regular',
  body: 'DMSans_400Regular',
  strong: 'DMSans_700Bold',
  mono: 'DMMono_500Medium',
  hand: 'Caveat_700Bold',
  marker: 'PermanentMarker_400Regular',
  script: 'Pacifico_400Regular',
} as const;

export type FontFamily = (typeof fontFamilies)[keyof typeof fontFamilies];

export const textStyles = {
  display: { fontFamily: fontFamilies.title, fontSize: 42, lineHeight: 50, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.title, fontSize: 30, lineHeight: 38, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.title, fontSize: 20, lineHeight: 26 },
  serif: { fontFamily: fontFamilies.serif, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: fontFamilies.body, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fontFamilies.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamilies.strong, fontSize: 14, lineHeight: 18 },
  time: { fontFamily: fontFamilies.mono, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fontFamilies.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
} as const;

/** The fonts a text sticker can take. `size` evens out how large each face looks. */
export const noteFonts = {
  hand: { name: 'Hand', family: fontFamilies.hand, size: 1.3 },
  serif: { name: 'Serif', family: fontFamilies.title, size: 1 },
  plain: { name: 'Plain', family: fontFamilies.strong, size: 1 },
  type: { name: 'Type', family: fontFamilies.mono, size: 0.92 },
  marker: { name: 'Marker', family: fontFamilies.marker, size: 1 },
  script: { name: 'Script', family: fontFamilies.script, size: 1 },
} as const;
