import {getBreakMs} from './periods';
import {getElapsedMs, MINUTE_MS} from './time';
import type {Match, Side} from './types';

/** IHF 2:10. */
const TEAM_TIMEOUT_MS = MINUTE_MS;

/** The length of the current time-out or break, or 0 without one. */
export function getStoppageLengthMs(match: Match): number {
  switch (match.stoppageTimer?.type) {
    case 'teamTimeout':
      return TEAM_TIMEOUT_MS;
    case 'break':
      return getBreakMs(match.matchFormat, match.period);
    default:
      return 0;
  }
}

export function getStoppageRemainingMs(match: Match, nowMs: number): number {
  if (match.stoppageTimer === null) {
    return 0;
  }
  const elapsedMs = getElapsedMs(match.stoppageTimer.startedAt, nowMs);
  return Math.max(0, getStoppageLengthMs(match) - elapsedMs);
}

/** The team whose time-out is being counted down, or null. */
export function getTimeoutSide({
  stoppageTimer,
  teamTimeouts,
}: Match): Side | null {
  if (stoppageTimer?.type !== 'teamTimeout') {
    return null;
  }
  const {teamTimeoutId} = stoppageTimer;
  return teamTimeouts.find(({id}) => id === teamTimeoutId)?.side ?? null;
}
