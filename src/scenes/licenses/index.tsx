import type {ReactElement} from 'react';
import {SectionList, View} from 'react-native';

import licenses from 'assets/licenses.json';
import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';

import {styles} from './styles';

const SECTIONS = Object.entries(licenses.texts).map(([license, text]) => ({
  license,
  text,
  data: licenses.packages.filter(item => item.license === license),
}));

export function LicensesScene(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen testID="licenses" title={t('about.licenses')}>
      <SectionList
        sections={SECTIONS}
        keyExtractor={({name}) => name}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({section}) => (
          <Text role="heading" variant="label" style={styles.line}>
            {section.license}
          </Text>
        )}
        renderItem={({item}) => (
          <View accessible style={styles.line}>
            <Text variant="strong" size={15}>
              {item.name}
            </Text>
            <Text variant="caption">{item.copyright}</Text>
          </View>
        )}
        renderSectionFooter={({section}) => (
          <Panel title={section.license}>
            <Text variant="caption">{section.text}</Text>
          </Panel>
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
