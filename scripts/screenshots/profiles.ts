export interface Profile {
  width: number;
  height: number;
  insets: {top: number; bottom: number};
  locale?: string;
  hasLargeText?: boolean;
}

const SMALL = {width: 320, height: 568, insets: {top: 20, bottom: 0}};
const REGULAR = {width: 390, height: 844, insets: {top: 47, bottom: 34}};

export const PROFILES: Record<string, Profile> = {
  small: SMALL,
  regular: REGULAR,
  large: {width: 430, height: 932, insets: {top: 59, bottom: 34}},
  tablet: {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
  german: {...SMALL, locale: 'de-DE'},
  french: {...REGULAR, locale: 'fr-FR'},
  spanish: {...REGULAR, locale: 'es-ES'},
  'large-text': {...REGULAR, hasLargeText: true},
  'german-large-text': {...SMALL, locale: 'de-DE', hasLargeText: true},
};
