import {getLocales, uses24HourClock} from 'react-native-localize';
import type {LocaleReader} from 'services/types';

export function createLocaleReader(): LocaleReader {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    uses24HourClock,
  };
}
