import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {Text} from 'components/Text';
import {useMatchSelector} from 'data/redux/hooks';
import {useCurrentMomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {getTeamName} from 'i18n/matchText';
import {getDuplicateIntervalMs, getLastTwoGoals} from 'rules/goals';
import type {Side} from 'rules/types';
import {colors} from 'theme/colors';

import {styles} from './styles';

interface Props {
  side: Side;
  isCompact: boolean;
}

export const GoalTimes = memo(function GoalTimes({
  side,
  isCompact,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatMoment} = useCurrentMomentFormatter();
  const goals = useMatchSelector(
    match => getLastTwoGoals(match.goals, side),
    shallowEqual,
  );
  const period = useMatchSelector(match => match.period);
  const teamName = useMatchSelector(match => getTeamName(t, match.teams[side]));

  const times = goals.map(goal => formatMoment(goal, period));
  const [latestTime, previousTime] = times;
  const duplicateColor =
    getDuplicateIntervalMs(goals) === null ? undefined : colors.caution;
  const hasEarlierPeriod = goals.some(goal => goal.period !== period);
  const sizeFactor = (isCompact ? 0.85 : 1) * (hasEarlierPeriod ? 0.85 : 1);

  return (
    <View
      testID={`goal-times-${side}`}
      accessible
      aria-label={t('match.lastGoals', {
        team: teamName,
        times: times.join(', ') || t('match.noGoals'),
      })}
      style={styles.area}>
      {latestTime === undefined ? (
        <Text variant="caption" size={14} isFitted>
          {t('match.noGoals')}
        </Text>
      ) : (
        <View style={styles.times}>
          <Text
            variant="numeral"
            size={24 * sizeFactor}
            color={duplicateColor}
            isFitted>
            {latestTime}
          </Text>
          {previousTime !== undefined && (
            <Text
              size={18 * sizeFactor}
              color={duplicateColor ?? colors.textSecondary}
              isFitted>
              {previousTime}
            </Text>
          )}
        </View>
      )}
    </View>
  );
});
