import {getClockMs, getClockPhase, isTimeUp} from './clock';
import {getPeriodLengthMs} from './periods';
import {getPlayingTimeMs} from './playingTime';
import type {PlayerReference} from './punishments';
import {getStoppageRemainingMs} from './stoppage';
import type {TeamReduction} from './teamReductions';
import {SECOND_MS} from './time';
import type {Match} from './types';

/** IHF 2:10: the signal at 50 s. */
const TEAM_TIMEOUT_SIGNAL_REMAINING_MS = 10 * SECOND_MS;

export type TimedAlert =
  | {type: 'periodEnd' | 'timeoutSignal' | 'timeoutEnd' | 'breakEnd'}
  | {type: 'reductionEnd'; players: PlayerReference[]};

export interface MatchSnapshot {
  match: Match;
  nowMs: number;
}

/** The alerts of the current period that lie after `fromClockMs`, up to `nowMs`. */
function getClockAlerts(
  {match, nowMs}: MatchSnapshot,
  fromClockMs: number,
  reductions: readonly TeamReduction[],
): TimedAlert[] {
  const {period} = match;
  const toClockMs = getClockMs(match, nowMs);
  const lengthMs = getPeriodLengthMs(match.matchFormat, period);
  const fromMs = getPlayingTimeMs(match, {period, clockMs: fromClockMs});
  const toMs = getPlayingTimeMs(match, {period, clockMs: toClockMs});
  const players = reductions
    .filter(({endMs}) => fromMs < endMs && endMs <= toMs)
    .map(({side, player}) => ({side, player}));

  const alerts: TimedAlert[] = [];
  if (fromClockMs < lengthMs && lengthMs <= toClockMs) {
    alerts.push({type: 'periodEnd'});
  }
  if (players.length > 0) {
    alerts.push({type: 'reductionEnd', players});
  }
  return alerts;
}

function getStoppageAlerts(
  {match, nowMs}: MatchSnapshot,
  sinceMs: number,
): TimedAlert[] {
  function hasReached(remainingMs: number): boolean {
    return (
      getStoppageRemainingMs(match, sinceMs) > remainingMs &&
      getStoppageRemainingMs(match, nowMs) <= remainingMs
    );
  }

  const isTeamTimeout = match.stoppageTimer?.type === 'teamTimeout';
  if (hasReached(0)) {
    return [{type: isTeamTimeout ? 'timeoutEnd' : 'breakEnd'}];
  }
  return isTeamTimeout && hasReached(TEAM_TIMEOUT_SIGNAL_REMAINING_MS)
    ? [{type: 'timeoutSignal'}]
    : [];
}

/**
 * The alerts that became due between two snapshots. `reductions` are those of
 * `current.match`. Only running time causes an alert, including the time that
 * an undone stop or period change gives back; an edit or adjustment does not.
 */
export function getDueAlerts(
  previous: MatchSnapshot,
  current: MatchSnapshot,
  reductions: readonly TeamReduction[],
): TimedAlert[] {
  const {match} = current;
  if (match.id !== previous.match.id) {
    return [];
  }
  // A stop can arrive after an alert became due and before its tick.
  const hasClockRun =
    match.running ||
    (previous.match.running && previous.match.period === match.period);
  if (!hasClockRun) {
    return match.stoppageTimer === previous.match.stoppageTimer
      ? getStoppageAlerts(current, previous.nowMs)
      : [];
  }
  const fromClockMs =
    previous.match.periodEndClockMs[match.period - 1] ??
    getClockMs(previous.match, previous.nowMs);
  return getClockAlerts(current, fromClockMs, reductions);
}

/** True while the clock is stopped without a time-out, break or ended period to explain it. */
export function needsStoppedClockReminder({
  match,
  nowMs,
}: MatchSnapshot): boolean {
  return (
    getClockPhase(match) === 'stopped' &&
    match.shootout === null &&
    getStoppageRemainingMs(match, nowMs) === 0 &&
    !isTimeUp(match, nowMs)
  );
}
