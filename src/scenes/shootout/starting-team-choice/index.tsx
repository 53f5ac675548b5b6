import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppDispatch} from 'data/redux/hooks';
import {beginShootout} from 'data/redux/thunks/shootout';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {SIDES, type Match} from 'rules/types';
import {colors} from 'theme/colors';

import {TeamBanner} from '../team-banner';
import {styles} from './styles';

export function StartingTeamChoice({match}: {match: Match}): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  return (
    <ScrollArea>
      <View style={styles.question}>
        <Text role="heading" variant="title" isCentered>
          {t('shootout.whoStarts')}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {t('shootout.tossRule')}
        </Text>
      </View>
      {SIDES.map(side => (
        <Touchable
          key={side}
          testID={`shootout-start-${side}`}
          label={`${t('shootout.throwsFirst')}: ${getTeamName(t, match.teams[side])}`}
          onPress={() => dispatch(beginShootout(side))}
          isSingleShot
          style={styles.teamChoice}>
          <TeamBanner
            team={match.teams[side]}
            headline={t('shootout.throwsFirst')}
          />
        </Touchable>
      ))}
    </ScrollArea>
  );
}
