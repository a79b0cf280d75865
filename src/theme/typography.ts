import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  bold: 'SpaceGrotesk_700Bold',
  medium: 'SpaceGrotesk_500Medium',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  value: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 25 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  sectionLabel: {
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
