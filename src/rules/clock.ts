import {
  canEndMatch,
  getBreakMs,
  getPeriodLengthMs,
  getStartingSide,
} from './periods';
import {getElapsedMs, SECOND_MS} from './time';
import type {Match, Moment, Side, StartingTeam} from './types';

export type ClockPhase = 'idle' | 'running' | 'stopped';

export function getClockMs(match: Match, nowMs: number): number {
  return match.runningSince === null
    ? match.clockMs
    : match.clockMs + getElapsedMs(match.runningSince, nowMs);
}

export function getCurrentMoment(match: Match, nowMs: number): Moment {
  return {period: match.period, clockMs: getClockMs(match, nowMs)};
}

export function getClockPhase(match: Match): ClockPhase {
  if (match.status === 'setup') {
    return 'idle';
  }
  return match.running ? 'running' : 'stopped';
}

export function isTimeUp(match: Match, nowMs: number): boolean {
  return (
    getClockMs(match, nowMs) >=
    getPeriodLengthMs(match.matchFormat, match.period)
  );
}

export function isBallShown(match: Match, side: Side, nowMs: number): boolean {
  return (
    match.ballShownUntilMs !== null &&
    getClockMs(match, nowMs) < match.ballShownUntilMs &&
    getStartingSide(match, match.period) === side
  );
}

export function startClock(match: Match, nowMs: number): Match {
  if (match.running) {
    return match;
  }
  return {
    ...match,
    status: 'live',
    startedAt: match.startedAt ?? nowMs,
    running: true,
    runningSince: nowMs,
    stoppageTimer: null,
  };
}

export function stopClock(match: Match, nowMs: number): Match {
  if (!match.running) {
    return match;
  }
  return {
    ...match,
    clockMs: getClockMs(match, nowMs),
    running: false,
    runningSince: null,
  };
}

/** Sets a stopped clock to `second`, keeps its sub-second remainder and clamps at 0. */
export function setClockSecond(match: Match, second: number): Match {
  const clockMs = Math.max(0, second * SECOND_MS + (match.clockMs % SECOND_MS));
  return getClockPhase(match) === 'stopped' && clockMs !== match.clockMs
    ? {...match, clockMs}
    : match;
}

export interface PeriodChange {
  nowMs: number;
  /** Applies only if the next period begins an overtime. */
  overtimeToss?: StartingTeam;
}

export function advancePeriod(
  match: Match,
  {nowMs, overtimeToss}: PeriodChange,
): Match {
  const {matchFormat, overtimeStartingSides} = match;
  const period = match.period + 1;
  const hasBreak =
    match.status === 'live' && getBreakMs(matchFormat, period) > 0;
  return {
    ...stopClock(match, nowMs),
    period,
    clockMs: 0,
    periodEndClockMs: [...match.periodEndClockMs, getClockMs(match, nowMs)],
    overtimeStartingSides: canEndMatch(matchFormat, match.period)
      ? [
          ...overtimeStartingSides,
          overtimeToss ?? getStartingSide(match, period),
        ]
      : overtimeStartingSides,
    stoppageTimer: hasBreak ? {type: 'break', startedAt: nowMs} : null,
  };
}
