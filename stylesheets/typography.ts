import type {TextStyle} from 'react-native';

// Android selects a bundled font by file name, so each weight is its own family.
export const fonts = {
  regular: 'Figtree-Regular',
  italic: 'Figtree-Italic',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
} as const;

export type Font = keyof typeof fonts;

export const typography = {
  display: {fontFamily: fonts.extraBold, fontSize: 40, lineHeight: 46},
  title: {fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 33},
  headline: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
  section: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  value: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22},
  name: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  small: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  label: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
