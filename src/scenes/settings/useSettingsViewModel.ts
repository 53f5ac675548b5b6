import {LANGUAGE_NAMES, type LanguageSetting} from 'configuration/languages';
import {
  useAppDispatch,
  useAppSelector,
  useMatchSelector,
} from 'data/redux/hooks';
import {selectSettings} from 'data/redux/selectors';
import {settingsChanged} from 'data/redux/slices/settings';
import type {Settings} from 'data/storage/settingsSchema';
import {useTranslation} from 'i18n';

type SwitchName =
  'sounds' | 'haptics' | 'stoppedClockReminder' | 'stopClockForPunishments';

interface SwitchProps {
  testID: string;
  title: string;
  isOn: boolean;
  onPress(): void;
}

interface SettingsViewModel {
  settings: Settings;
  /** The start of the second period on a continuous clock. */
  secondHalfStartMs: number;
  changeSettings(changes: Partial<Settings>): void;
  getSwitchProps(name: SwitchName): SwitchProps;
  getLanguageName(language: LanguageSetting): string;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const settings = useAppSelector(selectSettings);

  function changeSettings(changes: Partial<Settings>): void {
    dispatch(settingsChanged(changes));
  }

  return {
    settings,
    secondHalfStartMs: useMatchSelector(match => match.matchFormat.periodMs),
    changeSettings,
    getSwitchProps: name => ({
      testID: `setting-${name}`,
      title: t(`settings.${name}`),
      isOn: settings[name],
      onPress: () => changeSettings({[name]: !settings[name]}),
    }),
    getLanguageName: language =>
      language === 'device'
        ? t('settings.deviceLanguage')
        : LANGUAGE_NAMES[language],
  };
}
