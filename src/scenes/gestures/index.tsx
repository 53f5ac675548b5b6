import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Panel} from 'components/Panel';
import {Screen} from 'components/Screen';
import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';

import {GestureIllustration} from './GestureIllustration';
import {styles} from './styles';

const SECTIONS = [
  {
    titleKey: 'gestures.scoreSection',
    gestures: [
      {name: 'tapTeam', target: 'team', motion: 'tap'},
      {name: 'swipeDown', target: 'team', motion: 'down'},
      {name: 'swipeUp', target: 'team', motion: 'up'},
      {name: 'holdTeam', target: 'team', motion: 'hold'},
      {name: 'swipeLeft', target: 'screen', motion: 'left'},
    ],
  },
  {
    titleKey: 'settings.clock',
    gestures: [
      {name: 'tapClock', target: 'clock', motion: 'tap'},
      {name: 'turnWheel', target: 'wheel', motion: 'vertical'},
      {name: 'holdClock', target: 'clock', motion: 'hold'},
    ],
  },
] as const;

export function GesturesScene(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen testID="gestures" title={t('gestures.title')}>
      <ScrollArea>
        {SECTIONS.map(({titleKey, gestures}) => (
          <Panel key={titleKey} title={t(titleKey)}>
            {gestures.map(({name, target, motion}) => (
              <View key={name} accessible style={styles.row}>
                <GestureIllustration target={target} motion={motion} />
                <View style={styles.texts}>
                  <Text variant="strong">{t(`gestures.${name}.gesture`)}</Text>
                  <Text variant="caption" size={14}>
                    {t(`gestures.${name}.effect`)}
                  </Text>
                </View>
              </View>
            ))}
          </Panel>
        ))}
        <Text variant="caption" isCentered>
          {t('gestures.footer')}
        </Text>
      </ScrollArea>
    </Screen>
  );
}
