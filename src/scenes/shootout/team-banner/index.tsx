import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import type {Team} from 'rules/types';
import {teamColors} from 'theme/colors';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

interface Props {
  team: Team;
  headline: string;
  testID?: string;
}

export function TeamBanner({team, headline, testID}: Props): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useScreenMetrics();
  const {fill, text} = teamColors[team.colorId];
  return (
    <View
      testID={testID}
      accessible
      style={[styles.banner, {backgroundColor: fill}]}>
      <Text variant="label" size={14} color={text} isFitted>
        {headline}
      </Text>
      <Text
        variant="numeral"
        size={isCompact ? 32 : 52}
        color={text}
        allowFontScaling={false}
        isFitted>
        {getTeamName(t, team)}
      </Text>
    </View>
  );
}
