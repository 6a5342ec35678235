import type { TextStyle } from 'react-native';

const capitals: TextStyle = { fontFamily: 'BarlowCondensed_700Bold', textTransform: 'uppercase' };
const digits: TextStyle = { fontFamily: 'BarlowCondensed_700Bold', fontVariant: ['tabular-nums'] };

export const typography = {
  display: { ...capitals, fontSize: 36, lineHeight: 42 },
  title: { ...capitals, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: 'BarlowCondensed_600SemiBold', fontSize: 20, lineHeight: 24 },
  label: { ...capitals, fontSize: 13, lineHeight: 16, letterSpacing: 1.8 },
  button: { ...capitals, fontSize: 17, lineHeight: 22, letterSpacing: 1 },
  chip: { ...capitals, fontSize: 14, lineHeight: 18, letterSpacing: 0.8 },
  tag: { ...capitals, fontSize: 12, lineHeight: 16, letterSpacing: 0.7 },
  number: { ...digits, fontSize: 44, lineHeight: 46 },
  smallNumber: { ...digits, fontSize: 22, lineHeight: 26 },
  body: { fontFamily: 'Barlow_400Regular', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Barlow_600SemiBold', fontSize: 16, lineHeight: 22 },
  reader: { fontFamily: 'Barlow_400Regular', fontSize: 17, lineHeight: 27 },
  prompt: { fontFamily: 'Barlow_600SemiBold', fontSize: 19, lineHeight: 26 },
  caption: { fontFamily: 'Barlow_500Medium', fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
