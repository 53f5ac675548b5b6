import {weakMapMemoize} from '@reduxjs/toolkit';
import {I18n} from 'i18n-js';

import {
  LANGUAGES,
  type Language,
  type LanguageSetting,
} from 'configuration/languages';

import {de} from './de';
import {en, type Translations} from './en';
import {es} from './es';
import {fr} from './fr';

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPath<Translations>;

export type Translate = (
  key: TranslationKey,
  values?: Record<string, string | number>,
) => string;

export interface Translator {
  t: Translate;
  /** A BCP 47 tag for dates: the language, with the device's region if it has one. */
  locale: string;
}

export const TRANSLATIONS: Record<Language, Translations> = {en, de, fr, es};

const i18n = new I18n(TRANSLATIONS);

// One pass. The default would expand a placeholder that a team's name contains.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) =>
    String(values[name]),
  );

function getLanguageOfTag(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

export function createTranslator(
  setting: LanguageSetting,
  deviceLanguageTags: readonly string[],
): Translator {
  const language =
    setting === 'device'
      ? (deviceLanguageTags.map(getLanguageOfTag).find(Boolean) ?? 'en')
      : setting;
  // i18n-js resolves a key anew on each call, and most texts have no values.
  const getFixedText = weakMapMemoize((key: TranslationKey) =>
    i18n.t(key, {locale: language}),
  );
  return {
    t: (key, values) =>
      values ? i18n.t(key, {...values, locale: language}) : getFixedText(key),
    locale:
      deviceLanguageTags.find(tag => getLanguageOfTag(tag) === language) ??
      language,
  };
}
