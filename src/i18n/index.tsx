import {
  createContext,
  useContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';

import {useSetting} from 'data/redux/hooks';
import {useRuntime} from 'data/RuntimeContext';

import {createTranslator, type Translator} from './translator';

export type {Translate} from './translator';

const TranslatorContext = createContext(createTranslator('en', []));

export function TranslationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {localeReader} = useRuntime().services;
  const setting = useSetting('language');
  const translator = useMemo(
    () => createTranslator(setting, localeReader.getLanguageTags()),
    [setting, localeReader],
  );
  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}

export function useTranslation(): Translator {
  return useContext(TranslatorContext);
}
