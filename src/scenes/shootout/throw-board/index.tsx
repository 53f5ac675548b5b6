import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CheckIcon, XIcon} from 'components/icons';
import {Panel} from 'components/Panel';
import {ScoreTile} from 'components/ScoreTile';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {formatScore, getTeamName} from 'i18n/matchText';
import {getScore} from 'rules/goals';
import {
  getNextThrowSide,
  getShootoutRound,
  getShootoutScore,
  getShootoutWinner,
  THROWS_PER_ROUND,
} from 'rules/shootout';
import {filterBySide} from 'rules/sides';
import {
  SIDES,
  type Match,
  type Shootout,
  type ShootoutThrow,
  type Side,
} from 'rules/types';
import {colors} from 'theme/colors';
import {sizes} from 'theme/metrics';
import {useScreenMetrics} from 'theme/useScreenMetrics';

import {styles} from './styles';

interface MarkProps {
  number: number;
  result: ShootoutThrow | undefined;
  isNext: boolean;
}

function ThrowMark({number, result, isNext}: MarkProps): ReactElement {
  if (result === undefined) {
    return (
      <View style={[styles.mark, styles.openMark, isNext && styles.nextMark]}>
        <Text
          variant="strong"
          color={isNext ? colors.text : colors.textSecondary}
          allowFontScaling={false}>
          {number}
        </Text>
      </View>
    );
  }
  return (
    <View
      style={[styles.mark, result.isGoal ? styles.goalMark : styles.missMark]}>
      {result.isGoal ? (
        <CheckIcon size={sizes.icon} color={colors.textOnLight} />
      ) : (
        <XIcon size={sizes.icon} color={colors.text} />
      )}
    </View>
  );
}

interface Props {
  match: Match;
  shootout: Shootout;
}

/** The shoot-out's score and each throw of the current round. */
export function ThrowBoard({match, shootout}: Props): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useScreenMetrics();
  const round = getShootoutRound(shootout);
  const score = getShootoutScore(shootout);
  const nextSide = getShootoutWinner(shootout)
    ? null
    : getNextThrowSide(shootout);
  const hadOvertime = match.period > match.matchFormat.periodCount;

  function renderTeamRow(side: Side): ReactElement {
    const throws = filterBySide(shootout.throws, side).slice(
      (round - 1) * THROWS_PER_ROUND,
    );
    const results = throws.map(({isGoal}) =>
      t(isGoal ? 'event.goal' : 'shootout.missed'),
    );
    return (
      <View
        key={side}
        accessible
        aria-label={[
          `${getTeamName(t, match.teams[side])} ${score[side]}`,
          ...results,
        ].join(', ')}
        style={styles.teamRow}>
        <ScoreTile
          team={match.teams[side]}
          score={score[side]}
          scoreTestID={`shootout-score-${side}`}
          width={isCompact ? 72 : 84}
          nameSize={isCompact ? 11 : 12}
          scoreSize={isCompact ? 24 : 44}
        />
        {Array.from({length: THROWS_PER_ROUND}, (_, index) => (
          <ThrowMark
            key={index}
            number={index + 1}
            result={throws[index]}
            isNext={side === nextSide && index === throws.length}
          />
        ))}
      </View>
    );
  }

  return (
    <Panel>
      <View style={styles.captions}>
        <Text testID="shootout-round" variant="label">
          {t('shootout.round', {round})}
        </Text>
        <Text variant="label">
          {t(
            hadOvertime
              ? 'shootout.afterOvertime'
              : 'shootout.afterRegularTime',
            {
              score: formatScore(getScore(match)),
            },
          )}
        </Text>
      </View>
      {SIDES.map(renderTeamRow)}
    </Panel>
  );
}
