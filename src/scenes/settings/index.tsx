import {useCallback, useState, type ReactElement} from 'react';
import {View} from 'react-native';

import {ChipGroup} from 'components/ChipGroup';
import {
  BellRingIcon,
  HandIcon,
  LanguagesIcon,
  ShieldCheckIcon,
  TimerOffIcon,
  VibrateIcon,
  VolumeIcon,
} from 'components/icons';
import {OptionList} from 'components/OptionList';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {SettingRow} from 'components/SettingRow';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {LANGUAGE_SETTINGS} from 'configuration/languages';
import {useTranslation} from 'i18n';
import {formatClock} from 'rules/time';
import type {SceneProps} from 'scenes/routes';

import {styles} from './styles';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScene({
  navigation,
}: SceneProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const {
    settings,
    secondHalfStartMs,
    changeSettings,
    getSwitchProps,
    getLanguageName,
  } = useSettingsViewModel();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const closeLanguageSheet = useCallback(
    () => setIsLanguageSheetOpen(false),
    [],
  );

  return (
    <>
      <View aria-hidden={isLanguageSheetOpen} style={styles.page}>
        <Screen testID="settings" title={t('settings.title')}>
          <ScrollArea>
            <Panel title={t('settings.feedback')}>
              <SettingRow
                icon={VolumeIcon}
                description={t('settings.soundsDescription')}
                {...getSwitchProps('sounds')}
              />
              <SettingRow icon={VibrateIcon} {...getSwitchProps('haptics')} />
              <SettingRow
                icon={BellRingIcon}
                description={t('settings.reminderDescription')}
                {...getSwitchProps('stoppedClockReminder')}
              />
            </Panel>
            <Panel title={t('settings.clock')}>
              <Text variant="strong">{t('settings.secondHalfStart')}</Text>
              <ChipGroup
                label={t('settings.secondHalfStart')}
                options={[
                  {
                    value: false,
                    label: formatClock(0),
                    testID: 'setting-clock-from-zero',
                  },
                  {
                    value: true,
                    label: formatClock(secondHalfStartMs),
                    testID: 'setting-clock-continuous',
                  },
                ]}
                selectedValue={settings.continuousClock}
                onSelect={continuousClock => changeSettings({continuousClock})}
              />
              <SettingRow
                icon={TimerOffIcon}
                description={t('settings.stopClockDescription')}
                {...getSwitchProps('stopClockForPunishments')}
              />
            </Panel>
            <Panel title={t('settings.app')}>
              <SettingRow
                testID="setting-language"
                icon={LanguagesIcon}
                title={t('settings.language')}
                description={getLanguageName(settings.language)}
                onPress={() => setIsLanguageSheetOpen(true)}
              />
              <SettingRow
                testID="setting-gestures"
                icon={HandIcon}
                title={t('gestures.title')}
                onPress={() => navigation.navigate('Gestures')}
              />
              <SettingRow
                testID="setting-about"
                icon={ShieldCheckIcon}
                title={t('about.title')}
                description={t('about.privacySummary')}
                onPress={() => navigation.navigate('About')}
              />
            </Panel>
          </ScrollArea>
        </Screen>
      </View>
      <Sheet
        isOpen={isLanguageSheetOpen}
        title={t('settings.language')}
        onClose={closeLanguageSheet}>
        <OptionList
          testIDPrefix="language-option"
          options={LANGUAGE_SETTINGS.map(value => ({
            value,
            label: getLanguageName(value),
          }))}
          selectedValue={settings.language}
          onSelect={language => {
            changeSettings({language});
            closeLanguageSheet();
          }}
        />
      </Sheet>
    </>
  );
}
