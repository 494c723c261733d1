import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android synthesizes `fontWeight` on a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  figure: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

/** For an amount that is too long for its tile in display type. */
export const LONG_AMOUNT_FONT_SIZE = 24;

/** The limit for text in a row of fixed columns, such as the tabs and the days of a week. */
export const COLUMN_MAX_FONT_SCALE = 1.3;

/** The limit at which "Intramuscular" still fits a field on a 320-point screen. */
export const LONG_WORD_MAX_FONT_SCALE = 2;

/** Large type grows less than body text, as in both systems, so that its words fit a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  figure: 1.5,
  heading: 1.8,
};

export type TextVariant = keyof typeof TYPOGRAPHY;
export type FontWeight = keyof typeof FONT_FAMILIES;
