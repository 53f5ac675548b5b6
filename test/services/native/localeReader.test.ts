import {getLocales, uses24HourClock} from 'react-native-localize';
import {createLocaleReader} from 'services/native/localeReader';

jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(),
  uses24HourClock: jest.fn(),
}));

test('returns the language tags in order of preference', () => {
  jest.mocked(getLocales).mockReturnValue([
    {languageTag: 'fr-CH', languageCode: 'fr', countryCode: 'CH', isRTL: false},
    {languageTag: 'de-DE', languageCode: 'de', countryCode: 'DE', isRTL: false},
  ]);

  expect(createLocaleReader().getLanguageTags()).toEqual(['fr-CH', 'de-DE']);
});

test.each([true, false])('returns uses24HourClock=%s', expected => {
  jest.mocked(uses24HourClock).mockReturnValue(expected);

  expect(createLocaleReader().uses24HourClock()).toBe(expected);
});
