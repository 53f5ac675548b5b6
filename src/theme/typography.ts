import {StyleSheet} from 'react-native';

import {colors} from './colors';
import {fonts} from './fonts';

export const textVariants = StyleSheet.create({
  title: {fontFamily: fonts.black, fontSize: 23},
  heading: {fontFamily: fonts.extraBold, fontSize: 19},
  strong: {fontFamily: fonts.extraBold, fontSize: 16},
  body: {fontFamily: fonts.bold, fontSize: 16},
  caption: {fontFamily: fonts.bold, fontSize: 13, color: colors.textSecondary},
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
    color: colors.textSecondary,
  },
  numeral: {fontFamily: fonts.black, fontSize: 22},
});

export type TextVariant = keyof typeof textVariants;

/** Advance widths of Nunito Black, in em. */
const DIGIT_WIDTH = 0.6;
const COLON_WIDTH = 0.3;

/** The largest font size at which `text`, of digits and colons, fits `width`. */
export function getFittingFontSize(text: string, width: number): number {
  const colonCount = text.split(':').length - 1;
  const digitCount = text.length - colonCount;
  return Math.floor(
    width / (digitCount * DIGIT_WIDTH + colonCount * COLON_WIDTH),
  );
}
