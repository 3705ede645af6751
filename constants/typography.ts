import type { TextStyle } from 'react-native';

export const FONTS = {
  title: 'Poppins_600SemiBold',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semiBold: 'Outfit_600SemiBold',
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.title, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: FONTS.title, fontSize: 17, lineHeight: 24 },
  subheading: { fontFamily: FONTS.title, fontSize: 15, lineHeight: 22 },
  display: { fontFamily: FONTS.semiBold, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: FONTS.semiBold, fontSize: 19, lineHeight: 26 },
  rowTitle: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
/** Type that is already large, and pills, grow less, so that an amount or a status fits a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  figure: 1.7,
  heading: 1.7,
  pill: 1.6,
};
/** For fixed bars, which would otherwise leave no room for content. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** Above this scale, columns are stacked. */
export const MAX_COLUMN_FONT_SCALE = 1.2;
