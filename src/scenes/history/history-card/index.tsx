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
import type {Match} from 'rules/types';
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
        <Text
          variant="strong"
          isFitted
          numberOfLines={countNameLines(home)}
          style={styles.name}>
          {getTeamName(t, home)}
        </Text>
        <ScoreTile team={home} score={home.goals} width={60} scoreSize={31} />
        <ScoreTile team={away} score={away.goals} width={60} scoreSize={31} />
        <Text
          variant="strong"
          isFitted
          numberOfLines={countNameLines(away)}
          style={[styles.name, styles.awayName]}>
          {getTeamName(t, away)}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="caption">{`${timeText} · ${formatPlayingTime(match.matchFormat)}`}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
    </DeletableRow>
  );
});
