export const fonts = { regular: 'Interface', strong: 'InterfaceStrong', prose: 'Prose', quran: 'Quran' } as const;

export const textVariants = {
  display: { fontFamily: fonts.strong, fontSize: 54, lineHeight: 76 },
  title: { fontFamily: fonts.strong, fontSize: 28, lineHeight: 44 },
  heading: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 32 },
  reading: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 31 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 26 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 26 },
  secondary: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 21 },
  smallest: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 18 },
  /** Vowelled text: adhkar, hadith and tafsir. */
  prose: { fontFamily: fonts.prose, fontSize: 21, lineHeight: 41 },
  /** Mushaf text outside the reader, which sets its own lines. */
  quran: { fontFamily: fonts.quran, fontSize: 22, lineHeight: 44 },
} as const;

export type TextVariant = keyof typeof textVariants;
