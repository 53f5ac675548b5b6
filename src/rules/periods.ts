import {getOtherSide} from './sides';
import {MINUTE_MS} from './time';
import type {Match, MatchFormat, Moment, StartingTeam} from './types';

/** IHF 2:2. */
const BREAK_BEFORE_OVERTIME_MS = 5 * MINUTE_MS;
const OVERTIME_HALF_TIME_BREAK_MS = MINUTE_MS;

export interface OvertimePosition {
  /** 0 for the first overtime. */
  overtimeIndex: number;
  half: 1 | 2;
}

export function listPeriods(lastPeriod: number): number[] {
  return Array.from({length: lastPeriod}, (_, index) => index + 1);
}

/** Null for a regular period. */
export function getOvertimePosition(
  format: MatchFormat,
  period: number,
): OvertimePosition | null {
  const halfIndex = period - format.periodCount - 1;
  if (halfIndex < 0) {
    return null;
  }
  return {
    overtimeIndex: Math.floor(halfIndex / 2),
    half: halfIndex % 2 === 0 ? 1 : 2,
  };
}

/** True for the last regular period and for the second half of an overtime. */
export function canEndMatch(format: MatchFormat, period: number): boolean {
  return getOvertimePosition(format, period + 1)?.half === 1;
}

export function getPeriodLengthMs(format: MatchFormat, period: number): number {
  return period > format.periodCount ? format.overtimeHalfMs : format.periodMs;
}

/** The sum of the full lengths of the periods before `period`. */
export function getPeriodOffsetMs(format: MatchFormat, period: number): number {
  const regularCount = Math.min(period - 1, format.periodCount);
  const overtimeHalfCount = period - 1 - regularCount;
  return (
    regularCount * format.periodMs + overtimeHalfCount * format.overtimeHalfMs
  );
}

/** The position of `moment` on a continuous hall clock, which stops at each period's end. */
export function getScheduledTimeMs(
  format: MatchFormat,
  moment: Moment,
): number {
  return (
    getPeriodOffsetMs(format, moment.period) +
    Math.min(moment.clockMs, getPeriodLengthMs(format, moment.period))
  );
}

/** The length of the break that precedes `period`. */
export function getBreakMs(format: MatchFormat, period: number): number {
  const overtime = getOvertimePosition(format, period);
  if (overtime === null) {
    return format.breakMs;
  }
  return overtime.half === 1
    ? BREAK_BEFORE_OVERTIME_MS
    : OVERTIME_HALF_TIME_BREAK_MS;
}

export function compareMoments(first: Moment, second: Moment): number {
  return first.period - second.period || first.clockMs - second.clockMs;
}

/** Chronological order. Equal moments keep their order in `moments`. */
export function sortByMoment<Item extends Moment>(
  moments: readonly Item[],
): Item[] {
  return [...moments].sort(compareMoments);
}

export type TossResults = Pick<
  Match,
  'matchFormat' | 'startingTeam' | 'overtimeStartingSides'
>;

function alternateStartingTeam(
  firstTeam: StartingTeam,
  ordinal: number,
): StartingTeam {
  return firstTeam === 'none' || ordinal % 2 === 1
    ? firstTeam
    : getOtherSide(firstTeam);
}

/** IHF 10:1. An overtime without its own toss continues the odd/even order. */
export function getStartingSide(
  tosses: TossResults,
  period: number,
): StartingTeam {
  const overtime = getOvertimePosition(tosses.matchFormat, period);
  const overtimeToss =
    overtime && tosses.overtimeStartingSides[overtime.overtimeIndex];
  return overtime && overtimeToss
    ? alternateStartingTeam(overtimeToss, overtime.half)
    : alternateStartingTeam(tosses.startingTeam, period);
}

/** The toss that governs the current period: the match's, or its overtime's. */
export function getCurrentToss(match: Match): StartingTeam {
  const overtime = getOvertimePosition(match.matchFormat, match.period);
  return (
    (overtime && match.overtimeStartingSides[overtime.overtimeIndex]) ??
    match.startingTeam
  );
}

export function setCurrentToss(match: Match, toss: StartingTeam): Match {
  if (toss === getCurrentToss(match)) {
    return match;
  }
  const overtime = getOvertimePosition(match.matchFormat, match.period);
  if (overtime === null) {
    return {...match, startingTeam: toss};
  }
  return {
    ...match,
    overtimeStartingSides: match.overtimeStartingSides.map((side, index) =>
      index === overtime.overtimeIndex ? toss : side,
    ),
  };
}
