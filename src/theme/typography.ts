import type { TextStyle } from 'react-native';

/** PostScript names. A weight is selected by family, never by `fontWeight`. */
export const fonts = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  monospace: 'JetBrainsMono-Regular',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  message: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.monospace, fontSize: 13, lineHeight: 21 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Limits titles, and text in a control whose width is fixed, such as a tab. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

/** Limits text that does not scroll, so that it leaves room for the content. */
export const PINNED_MAX_FONT_SCALE = 2;
