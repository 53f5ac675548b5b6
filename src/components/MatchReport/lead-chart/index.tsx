import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';

import {TeamSwatch} from 'components/TeamSwatch';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatMinutes, getTeamName} from 'i18n/matchText';
import {getLargestLeads} from 'rules/largestLeads';
import {getPeriodOffsetMs, listPeriods} from 'rules/periods';
import {mapSides} from 'rules/sides';
import {getLeadSeries} from 'rules/summary';
import {SIDES, type Match, type Side} from 'rules/types';
import {colors, teamColors} from 'theme/colors';

import {styles} from './styles';

const BAR_COUNT = 60;
/** In the units of the view box, which is stretched to the panel's width. */
const BAR_PITCH = 6;
const BAR_WIDTH = 4;
const WIDTH = BAR_COUNT * BAR_PITCH;
const HEIGHT = 72;
/** Keeps a lead of one goal from filling the chart. */
const MIN_SCALE_GOALS = 2;

/** The home team's lead points up and the away team's down. */
export function LeadChart({match}: {match: Match}): ReactElement {
  const {t} = useTranslation();
  const {durationMs, leads} = getLeadSeries(match, BAR_COUNT);
  const largestLeads = getLargestLeads(match.goals);
  const extents = mapSides(side =>
    Math.max(largestLeads[side], MIN_SCALE_GOALS),
  );
  const goalHeight = HEIGHT / (extents.home + extents.away);
  const baselineY = extents.home * goalHeight;

  function getBarPath(side: Side): string {
    const bars = leads.map((lead, index) =>
      (side === 'home' ? lead > 0 : lead < 0)
        ? `M${index * BAR_PITCH + 1} ${baselineY}v${-lead * goalHeight}h${BAR_WIDTH}V${baselineY}Z`
        : '',
    );
    return bars.join('');
  }

  return (
    <>
      <View testID="lead-chart" aria-hidden>
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none">
          {listPeriods(match.period - 1).map(period => {
            const x =
              (WIDTH * getPeriodOffsetMs(match.matchFormat, period + 1)) /
              durationMs;
            return (
              <Line
                key={period}
                x1={x}
                x2={x}
                y1={0}
                y2={HEIGHT}
                stroke={colors.borderStrong}
                strokeDasharray="3 3"
              />
            );
          })}
          <Line
            x1={0}
            x2={WIDTH}
            y1={baselineY}
            y2={baselineY}
            stroke={colors.borderStrong}
          />
          {SIDES.map(side => {
            const {colorId} = match.teams[side];
            const {fill} = teamColors[colorId];
            return (
              <Path
                key={side}
                d={getBarPath(side)}
                fill={fill}
                stroke={colorId === 'black' ? colors.textSecondary : 'none'}
              />
            );
          })}
        </Svg>
        <View style={styles.axis}>
          {[0, durationMs / 2, durationMs].map(timeMs => (
            <Text key={timeMs} variant="caption" size={12}>
              {`${formatMinutes(timeMs)}′`}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.legend}>
        {SIDES.map(side => (
          <View key={side} style={styles.legendEntry}>
            <TeamSwatch colorId={match.teams[side].colorId} size={12} />
            <Text variant="caption" isFitted>
              {t('summary.largestLead', {
                team: getTeamName(t, match.teams[side]),
                lead: largestLeads[side],
              })}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
