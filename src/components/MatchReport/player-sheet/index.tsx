import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Panel} from 'components/Panel';
import {PunishmentIcon} from 'components/PunishmentIcon';
import {ScrollArea} from 'components/ScrollArea';
import {TeamSwatch} from 'components/TeamSwatch';
import {Text} from 'components/Text';
import {useMomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {getEventName, getPlayerName, getTeamName} from 'i18n/matchText';
import {sortByMoment} from 'rules/periods';
import {
  filterByType,
  getPunishedPlayers,
  type PunishedPlayer,
} from 'rules/punishments';
import {filterBySide} from 'rules/sides';
import {PUNISHMENT_TYPES, SIDES, type Match, type Side} from 'rules/types';
import {colors} from 'theme/colors';

import {styles} from './styles';

/** One row per punished number and one column per punishment type, as on the score sheet. */
export function PlayerSheet({match}: {match: Match}): ReactElement {
  const {t} = useTranslation();
  const {formatMoment} = useMomentFormatter(match.matchFormat);

  function renderPlayer({
    side,
    player,
    punishments,
  }: PunishedPlayer): ReactElement {
    const playerName = getPlayerName(t, player);
    const descriptions = punishments.map(
      item => `${getEventName(t, item)} ${formatMoment(item)}`,
    );
    return (
      <View
        key={player}
        testID={`summary-player-${side}-${player}`}
        accessible
        aria-label={[playerName, ...descriptions].join(', ')}
        style={[styles.row, styles.dividedRow]}>
        <Text variant="numeral" size={17} isFitted style={styles.numberCell}>
          {playerName}
        </Text>
        {PUNISHMENT_TYPES.map(type => (
          <View key={type} style={styles.cell}>
            {filterByType(punishments, type).map(punishment => (
              <View key={punishment.id} style={styles.time}>
                <Text size={14} isFitted>
                  {formatMoment(punishment)}
                </Text>
                {punishment.hasWrittenReport && (
                  <Text
                    variant="caption"
                    size={12}
                    color={colors.report}
                    isFitted>
                    {t('event.blueCard')}
                  </Text>
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    );
  }

  function renderTeam(side: Side): ReactElement {
    const players = getPunishedPlayers(match.punishments, side);
    const timeouts = sortByMoment(filterBySide(match.teamTimeouts, side));
    return (
      <Panel key={side} testID={`summary-players-${side}`}>
        <View style={styles.teamHeading}>
          <TeamSwatch colorId={match.teams[side].colorId} />
          <Text role="heading" variant="heading" isFitted>
            {getTeamName(t, match.teams[side])}
          </Text>
        </View>
        {players.length === 0 ? (
          <Text variant="caption" size={14}>
            {t('summary.noPunishments')}
          </Text>
        ) : (
          <View aria-hidden style={styles.row}>
            <Text variant="label" isFitted style={styles.numberCell}>
              {t('summary.numberColumn')}
            </Text>
            {PUNISHMENT_TYPES.map(type => (
              <View key={type} style={styles.cell}>
                <PunishmentIcon type={type} />
              </View>
            ))}
          </View>
        )}
        {players.map(renderPlayer)}
        <View accessible style={styles.dividedRow}>
          <Text variant="label">{t('summary.teamTimeouts')}</Text>
          <Text size={14}>
            {timeouts.map(timeout => formatMoment(timeout)).join('  ·  ') ||
              t('summary.noTimeouts')}
          </Text>
        </View>
      </Panel>
    );
  }

  return <ScrollArea>{SIDES.map(renderTeam)}</ScrollArea>;
}
