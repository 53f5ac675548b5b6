import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Ball} from 'components/Ball';
import {FileTextIcon} from 'components/icons';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {SettingRow} from 'components/SettingRow';
import {Text} from 'components/Text';
import {APP_NAME, APP_VERSION} from 'configuration/app';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {colors} from 'theme/colors';

import {styles} from './styles';

export function AboutScene({navigation}: SceneProps<'About'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen testID="about" title={t('about.title')}>
      <ScrollArea>
        <View style={styles.identity}>
          <Ball size={64} />
          <Text variant="title" isCentered>
            {APP_NAME}
          </Text>
          <Text variant="caption">
            {t('about.version', {version: APP_VERSION})}
          </Text>
        </View>
        <Panel title={t('about.privacyTitle')}>
          <Text color={colors.textSecondary}>{t('about.privacy')}</Text>
        </Panel>
        <Panel title={t('format.rules')}>
          <Text color={colors.textSecondary}>{t('about.rules')}</Text>
        </Panel>
        <Panel>
          <SettingRow
            testID="licenses-button"
            icon={FileTextIcon}
            title={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Panel>
      </ScrollArea>
    </Screen>
  );
}
