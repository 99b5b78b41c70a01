/** Each is both the file's name, which Android uses, and its PostScript name, which iOS uses. */
export const fonts = {
  regular: 'NotoSansJP-Regular',
  bold: 'NotoSansJP-Bold',
} as const;
