import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {Card} from 'components/PunishmentIcon';
import {Text} from 'components/Text';
import {TileButton} from 'components/TileButton';
import {
  useAppDispatch,
  useAppSelector,
  useMatchSelector,
} from 'data/redux/hooks';
import {selectIsTouchLocked} from 'data/redux/selectors';
import {recordTeamTimeout} from 'data/redux/thunks/records';
import {useTimedValue} from 'data/RuntimeContext';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {getCurrentMoment} from 'rules/clock';
import {
  countRemainingTimeouts,
  TEAM_TIMEOUT_ALLOWANCES,
} from 'rules/teamTimeouts';
import type {Side} from 'rules/types';
import {colors} from 'theme/colors';

import type {MatchCommands} from '../useMatchViewModel';
import {styles} from './styles';

interface Props {
  side: Side;
  commands: MatchCommands;
}

export const TeamControls = memo(function TeamControls({
  side,
  commands,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const isTouchLocked = useAppSelector(selectIsTouchLocked);
  const team = useMatchSelector(match => getTeamName(t, match.teams[side]));
  const allowance = useMatchSelector(
    match => TEAM_TIMEOUT_ALLOWANCES[match.matchFormat.teamTimeoutRule],
  );
  const remainingCount = useTimedValue((match, nowMs) =>
    countRemainingTimeouts(match, side, getCurrentMoment(match, nowMs)),
  );

  return (
    <View style={styles.controls}>
      <TileButton
        testID={`open-registration-button-${side}`}
        label={t('match.punishLabel', {team})}
        caption={t('match.punish')}
        disabled={isTouchLocked}
        onPress={() => commands.openRegistration(side)}
        isSingleShot>
        <Card color={colors.redCard} backColor={colors.yellowCard} />
      </TileButton>
      <TileButton
        testID={`team-timeout-button-${side}`}
        label={t('match.timeoutLabel', {team, remaining: remainingCount})}
        caption={t('match.timeout')}
        disabled={isTouchLocked}
        onPress={() => dispatch(recordTeamTimeout(side))}
        isSingleShot>
        <View style={styles.timeoutSymbol}>
          <Text variant="numeral" size={18} allowFontScaling={false}>
            {t('match.timeoutSymbol')}
          </Text>
          {Array.from({length: allowance}, (_, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                index < remainingCount && styles.availableDot,
              ]}
            />
          ))}
        </View>
      </TileButton>
    </View>
  );
});
