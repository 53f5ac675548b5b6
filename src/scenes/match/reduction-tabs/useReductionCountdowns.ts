import {useMatchSelector} from 'data/redux/hooks';
import {selectReductionsOfMatch} from 'data/redux/selectors';
import {useTimedValue} from 'data/RuntimeContext';
import {useMomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {getPlayerName} from 'i18n/matchText';
import {getCurrentMoment} from 'rules/clock';
import {getMomentAt, getPlayingTimeMs} from 'rules/playingTime';
import {BENCH_PLAYER_NUMBER} from 'rules/punishments';
import {filterUnservedReductions, getRemainingMs} from 'rules/teamReductions';
import {floorToSecond, formatCountdown, SECOND_MS} from 'rules/time';
import type {Match, Side} from 'rules/types';

const ENDING_MS = 10 * SECOND_MS;

interface ReductionCountdown {
  key: string;
  isBench: boolean;
  playerText: string;
  endText: string;
  remainingText: string;
  isEnding: boolean;
  /** Names the end time only, so that screen readers do not announce each second. */
  label: string;
}

/** Null without a running reduction, so that the panel does not render each second. */
function getCountdownTimeMs(
  match: Match,
  side: Side,
  nowMs: number,
): number | null {
  const lastEndMs = selectReductionsOfMatch(match)[side].at(-1)?.endMs ?? 0;
  const playingTimeMs = getPlayingTimeMs(match, getCurrentMoment(match, nowMs));
  return match.shootout === null && playingTimeMs < lastEndMs
    ? floorToSecond(playingTimeMs)
    : null;
}

export function useReductionCountdowns(side: Side): ReductionCountdown[] {
  const {t} = useTranslation();
  const playingTimeMs = useTimedValue((match, nowMs) =>
    getCountdownTimeMs(match, side, nowMs),
  );
  const reductions = useMatchSelector(
    match => selectReductionsOfMatch(match)[side],
  );
  const matchFormat = useMatchSelector(match => match.matchFormat);
  const periodEndClockMs = useMatchSelector(match => match.periodEndClockMs);
  const period = useMatchSelector(match => match.period);
  const {formatMoment} = useMomentFormatter(matchFormat);

  if (playingTimeMs === null) {
    return [];
  }
  return filterUnservedReductions(reductions, playingTimeMs).map(reduction => {
    const {player, startMs, endMs} = reduction;
    const isBench = player === BENCH_PLAYER_NUMBER;
    const remainingMs = getRemainingMs(reduction, playingTimeMs);
    const time = formatMoment(
      getMomentAt({matchFormat, periodEndClockMs}, endMs),
      period,
    );
    return {
      key: `${player}:${startMs}`,
      isBench,
      playerText: isBench ? t('team.bench') : `#${player}`,
      endText: t('match.reductionEnd', {time}),
      remainingText: formatCountdown(remainingMs),
      isEnding: remainingMs <= ENDING_MS,
      label: t('match.reductionLabel', {
        player: getPlayerName(t, player),
        time,
      }),
    };
  });
}
