/** Each name is both the file name, which Android uses, and the PostScript name, which iOS uses. */
export const fontFamilies = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;

/** `maxScale` caps the system's text size setting; text that is already large grows least. */
export const textSizes = {
  display: { fontSize: 38, lineHeight: 46, maxScale: 1.15 },
  title: { fontSize: 28, lineHeight: 34, maxScale: 1.2 },
  heading: { fontSize: 20, lineHeight: 26, maxScale: 1.4 },
  body: { fontSize: 16, lineHeight: 22, maxScale: 1.6 },
  label: { fontSize: 14, lineHeight: 20, maxScale: 1.6 },
  caption: { fontSize: 13, lineHeight: 17, maxScale: 1.6 },
  micro: { fontSize: 12, lineHeight: 16, maxScale: 1.3 },
} as const;

export type FontWeight = keyof typeof fontFamilies;
export type TextSize = keyof typeof textSizes;
