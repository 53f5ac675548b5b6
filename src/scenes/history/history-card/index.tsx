import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';

import {DeletableRow} from 'components/DeletableRow';
import {IconButton} from 'components/IconButton';
import {TrashIcon, TriangleAlertIcon} from 'components/icons';
import {ScoreTile} from 'components/ScoreTile';
import {countNameLines} from 'components/TeamName';
import {Text} from 'components/Text';
import type {HistoryEntry} from 'data/storage/matchHistory';
import {useTranslation, type Translate} from 'i18n';
import {formatPlayingTime, formatScore, getTeamName} from 'i18n/matchText';
import {getScore} from 'rules/goals';
import {getShootoutScore} from 'rules/shootout';
import {getHalfTimeScore} from 'rules/summary';
import type {Match, Team} from 'rules/types';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';

import {styles} from './styles';

function getResultDetail(t: Translate, match: Match): string {
  if (match.shootout) {
    return t('history.afterShootout', {
      score: formatScore(getShootoutScore(match.shootout)),
    });
  }
  if (match.period > match.matchFormat.periodCount) {
    return t('history.afterOvertime');
  }
  const halfTimeScore = getHalfTimeScore(match);
  return halfTimeScore
    ? t('history.halfTime', {score: formatScore(halfTimeScore)})
    : '';
}

const TWO_LINE_NAME_SIZE = 12;

function CardTeamName({team}: {team: Team}): ReactElement {
  const {t} = useTranslation();
  const lineCount = countNameLines(team);
  return (
    <Text
      variant="strong"
      size={lineCount > 1 ? TWO_LINE_NAME_SIZE : undefined}
      isFitted
      numberOfLines={lineCount}
      style={[styles.name, team.side === 'away' && styles.awayName]}>
      {getTeamName(t, team)}
    </Text>
  );
}

interface Props {
  entry: HistoryEntry;
  timeText: string;
  onDeleteRequest(key: string): void;
}

export const HistoryCard = memo(function HistoryCard({
  entry: {key, match},
  timeText,
  onDeleteRequest,
}: Props): ReactElement {
  const navigation = useNavigation();
  const {t} = useTranslation();

  if (match === null) {
    return (
      <View testID="unreadable-history-entry" style={[styles.card, styles.row]}>
        <TriangleAlertIcon size={sizes.icon} color={colors.caution} />
        <View accessible style={styles.name}>
          <Text variant="strong">{t('history.unreadable')}</Text>
          <Text variant="caption">{timeText}</Text>
        </View>
        <IconButton
          testID="delete-unreadable-button"
          icon={TrashIcon}
          label={t('common.delete')}
          onPress={() => onDeleteRequest(key)}
        />
      </View>
    );
  }

  const {home, away} = match.teams;
  const detail = getResultDetail(t, match);
  const result = `${getTeamName(t, home)} ${formatScore(getScore(match))} ${getTeamName(t, away)}`;
  return (
    <DeletableRow
      testID="history-entry"
      label={[result, timeText, detail].join(', ')}
      onPress={() => navigation.navigate('PastMatch', {historyKey: key, match})}
      onDeleteRequest={() => onDeleteRequest(key)}
      style={styles.card}>
      <View style={styles.row}>
        <CardTeamName team={home} />
        <ScoreTile team={home} score={home.goals} width={60} scoreSize={31} />
        <ScoreTile team={away} score={away.goals} width={60} scoreSize={31} />
        <CardTeamName team={away} />
      </View>
      <View style={styles.details}>
        <Text variant="caption">{`${timeText} · ${formatPlayingTime(match.matchFormat)}`}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </DeletableRow>
  );
});
