import {memo, useMemo, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {DeletableRow} from 'components/DeletableRow';
import {EmptyState} from 'components/EmptyState';
import {ShieldCheckIcon} from 'components/icons';
import {PunishmentIcon} from 'components/PunishmentIcon';
import {TeamName} from 'components/TeamName';
import {Text} from 'components/Text';
import {FIRST_FRAME_ROW_COUNT} from 'configuration/lists';
import {useMatchSelector} from 'data/redux/hooks';
import type {EventActions} from 'hooks/useEventActions';
import {useCurrentMomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {describeEvent, getPlayerName} from 'i18n/matchText';
import {sortByMoment} from 'rules/periods';
import {BENCH_PLAYER_NUMBER, countByType} from 'rules/punishments';
import {filterBySide} from 'rules/sides';
import {PUNISHMENT_TYPES, type Punishment, type Side} from 'rules/types';
import {teamColors} from 'theme/colors';
import {MAX_FIXED_LAYOUT_FONT_SCALE} from 'theme/metrics';

import {styles} from './styles';

interface Props {
  side: Side;
  actions: EventActions;
}

export const LogColumn = memo(function LogColumn({
  side,
  actions,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatTime, formatPeriod, formatMoment} = useCurrentMomentFormatter();
  const teams = useMatchSelector(match => match.teams);
  const allPunishments = useMatchSelector(match => match.punishments);
  const punishments = useMemo(
    () => sortByMoment(filterBySide(allPunishments, side)),
    [allPunishments, side],
  );
  const totals = countByType(punishments);
  const team = teams[side];
  const {fill, text} = teamColors[team.colorId];

  function renderEntry(punishment: Punishment): ReactElement {
    const {type, hasWrittenReport, player, period} = punishment;
    return (
      <DeletableRow
        testID="log-entry"
        label={describeEvent(t, teams, punishment, formatMoment(punishment))}
        onPress={() => actions.editEvent(punishment)}
        onDeleteRequest={() => actions.requestDeletion(punishment)}
        style={styles.entry}>
        <View style={styles.offender}>
          <PunishmentIcon type={type} hasWrittenReport={hasWrittenReport} />
          <Text
            variant="numeral"
            size={player === BENCH_PLAYER_NUMBER ? 15 : 22}
            isFitted>
            {getPlayerName(t, player)}
          </Text>
        </View>
        <View style={styles.moment}>
          <Text variant="strong">{formatTime(punishment)}</Text>
          <Text variant="caption" size={12}>
            {formatPeriod(period)}
          </Text>
        </View>
      </DeletableRow>
    );
  }

  return (
    <View testID={`log-column-${side}`} style={styles.column}>
      <View
        accessible
        role="heading"
        style={[styles.header, {backgroundColor: fill}]}>
        <TeamName team={team} size={15} />
        <Text
          variant="numeral"
          size={26}
          color={text}
          maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
          {team.goals}
        </Text>
      </View>
      <View style={styles.totals}>
        {PUNISHMENT_TYPES.map(type => (
          <View
            key={type}
            accessible
            aria-label={`${t(`summary.total.${type}`)}: ${totals[type]}`}
            style={styles.total}>
            <PunishmentIcon type={type} />
            <Text
              variant="strong"
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}>
              {totals[type]}
            </Text>
          </View>
        ))}
      </View>
      <FlatList
        data={punishments}
        initialNumToRender={FIRST_FRAME_ROW_COUNT}
        keyExtractor={({id}) => id}
        renderItem={({item}) => renderEntry(item)}
        ListEmptyComponent={
          <EmptyState icon={ShieldCheckIcon} title={t('log.empty')} />
        }
        contentContainerStyle={styles.entries}
      />
    </View>
  );
});
