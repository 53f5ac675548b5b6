import {MINUTE_MS, SECOND_MS} from './time';
import type {Match} from './types';

const MAX_STEP_COUNT = 200;
const CLOCK_STEP_LIFETIME_MS = MINUTE_MS;
/** Adjustments this close together are one turn of the time wheel. */
const ADJUSTMENT_MERGE_WINDOW_MS = SECOND_MS;

/** The part of the match that each type of step reverses. */
const STEP_SCOPES = {
  goal: 'records',
  punishment: 'records',
  teamTimeout: 'records',
  shootout: 'records',
  shootoutThrow: 'records',
  deletion: 'records',
  edit: 'records',
  start: 'clock',
  stop: 'clock',
  adjustment: 'clock',
  nextPeriod: 'clock',
  reset: 'match',
} as const;

export type UndoStepType = keyof typeof STEP_SCOPES;

export interface UndoStep {
  type: UndoStepType;
  performedAt: number;
  before: Match;
  after: Match;
}

export function isClockStep(step: UndoStep): boolean {
  return STEP_SCOPES[step.type] === 'clock';
}

function isWithin(step: UndoStep, nowMs: number, windowMs: number): boolean {
  return step.performedAt <= nowMs && nowMs < step.performedAt + windowMs;
}

export function pushStep(
  steps: readonly UndoStep[],
  step: UndoStep,
): UndoStep[] {
  const lastStep = steps.at(-1);
  const continuesTurn =
    step.type === 'adjustment' &&
    lastStep?.type === 'adjustment' &&
    isWithin(lastStep, step.performedAt, ADJUSTMENT_MERGE_WINDOW_MS);
  return continuesTurn
    ? [...steps.slice(0, -1), {...step, before: lastStep.before}]
    : [...steps, step].slice(-MAX_STEP_COUNT);
}

export function isExpired(step: UndoStep, nowMs: number): boolean {
  return isClockStep(step) && !isWithin(step, nowMs, CLOCK_STEP_LIFETIME_MS);
}

/** A clock step builds on the earlier ones, so those expire with it. */
export function removeExpiredSteps(
  steps: readonly UndoStep[],
  nowMs: number,
): UndoStep[] {
  const lastExpiredIndex = steps
    .map(step => isExpired(step, nowMs))
    .lastIndexOf(true);
  return steps.filter(
    (step, index) => index > lastExpiredIndex || !isClockStep(step),
  );
}

export function restoreClock(match: Match, source: Match): Match {
  return {
    ...match,
    status: source.status,
    startedAt: source.startedAt,
    period: source.period,
    periodEndClockMs: source.periodEndClockMs,
    // A toss that was corrected since `source` stays corrected.
    overtimeStartingSides: source.overtimeStartingSides.map(
      (toss, index) => match.overtimeStartingSides[index] ?? toss,
    ),
    clockMs: source.clockMs,
    running: source.running,
    runningSince: source.runningSince,
    stoppageTimer: source.stoppageTimer,
  };
}

function restoreRecords(match: Match, from: Match, to: Match): Match {
  // The countdown follows its record unless play has resumed since `from`.
  const isSameStoppage =
    !match.running &&
    match.period === from.period &&
    match.stoppageTimer === from.stoppageTimer;
  return {
    ...match,
    goals: to.goals,
    punishments: to.punishments,
    teamTimeouts: to.teamTimeouts,
    shootout: to.shootout,
    stoppageTimer: isSameStoppage ? to.stoppageTimer : match.stoppageTimer,
  };
}

/** Applies the change from `step.after` to `step.before`, within the step's scope. */
export function undoStep(match: Match, step: UndoStep): Match {
  switch (STEP_SCOPES[step.type]) {
    case 'records':
      return restoreRecords(match, step.after, step.before);
    case 'clock':
      return restoreClock(match, step.before);
    case 'match':
      return step.before;
  }
}

export function redoStep(match: Match, step: UndoStep): Match {
  return undoStep(match, {...step, before: step.after, after: step.before});
}
