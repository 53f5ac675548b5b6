import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import {Banner} from 'components/Banner';
import {Panel} from 'components/Panel';
import {PunishmentIcon} from 'components/PunishmentIcon';
import {ScrollArea} from 'components/ScrollArea';
import {Text} from 'components/Text';
import {useMomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {formatScore, getOffenderName, getPeriodName} from 'i18n/matchText';
import {mapSides} from 'rules/sides';
import type {MatchSummary} from 'rules/summary';
import {PUNISHMENT_TYPES, type BySide, type Match} from 'rules/types';
import {colors} from 'theme/colors';

import {LeadChart} from '../lead-chart';
import {styles} from './styles';

interface RowProps {
  label: string;
  values: BySide<number>;
  icon?: ReactNode;
  isEmphasized?: boolean;
  testID: string;
}

function ComparisonRow({
  label,
  values,
  icon,
  isEmphasized = false,
  testID,
}: RowProps): ReactElement {
  return (
    <View
      testID={testID}
      accessible
      aria-label={`${label} ${formatScore(values)}`}
      style={styles.row}>
      <Text variant="numeral" size={17} style={styles.value}>
        {values.home}
      </Text>
      <View style={styles.label}>
        {icon}
        <Text
          size={15}
          color={isEmphasized ? colors.text : colors.textSecondary}
          isCentered
          isFitted>
          {label}
        </Text>
      </View>
      <Text
        variant="numeral"
        size={17}
        style={[styles.value, styles.awayValue]}>
        {values.away}
      </Text>
    </View>
  );
}

interface Props {
  match: Match;
  summary: MatchSummary;
}

export function Overview({match, summary}: Props): ReactElement {
  const {t} = useTranslation();
  const {formatMoment} = useMomentFormatter(match.matchFormat);
  const {periodScores, halfTimeScore, shootoutScore, punishmentTotals} =
    summary;

  return (
    <ScrollArea>
      <Panel>
        {periodScores.map((score, index) => (
          <ComparisonRow
            key={index}
            testID={`summary-period-${index + 1}`}
            label={
              index === 0 && halfTimeScore
                ? t('summary.firstHalfAndHalfTime')
                : getPeriodName(t, match.matchFormat, index + 1)
            }
            values={score}
          />
        ))}
        {shootoutScore && (
          <>
            <ComparisonRow
              testID="summary-shootout"
              label={t('shootout.title')}
              values={shootoutScore}
            />
            <ComparisonRow
              testID="summary-official-result"
              label={t('summary.officialResult')}
              values={summary.officialScore}
              isEmphasized
            />
          </>
        )}
        <View style={styles.divider} />
        {PUNISHMENT_TYPES.map(type => (
          <ComparisonRow
            key={type}
            testID={`summary-total-${type}`}
            label={t(`summary.total.${type}`)}
            values={mapSides(side => punishmentTotals[side][type])}
            icon={<PunishmentIcon type={type} />}
          />
        ))}
        <ComparisonRow
          testID="summary-total-teamTimeout"
          label={t('summary.teamTimeouts')}
          values={summary.teamTimeoutCounts}
        />
      </Panel>
      {summary.writtenReports.map(punishment => (
        <Banner
          key={punishment.id}
          testID="written-report"
          tone="report"
          text={t('summary.writtenReport', {
            player: getOffenderName(t, match.teams, punishment),
            time: formatMoment(punishment),
          })}
        />
      ))}
      <Panel title={t('summary.lead')}>
        <LeadChart match={match} />
      </Panel>
    </ScrollArea>
  );
}
