export const TEXT_STYLES = {
  display: { fontFamily: 'Inter-SemiBold', fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  greeting: { fontFamily: 'Inter-SemiBold', fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: 'Inter-SemiBold', fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: 'Inter-SemiBold', fontSize: 18, lineHeight: 24 },
  body: { fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: 'Inter-SemiBold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  small: { fontFamily: 'Inter-Regular', fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
