/** PostScript names, which are also the file names. Never combine with `fontWeight`. */
export const fonts = {
  bold: 'Nunito-Bold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;
