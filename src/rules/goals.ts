import {countBySide, mapSides} from './sides';
import {SECOND_MS} from './time';
import type {Goal, Match, Score, Side} from './types';

const DUPLICATE_GOAL_WINDOW_MS = 8 * SECOND_MS;

export function getScore(match: Pick<Match, 'teams'>): Score {
  return mapSides(side => match.teams[side].goals);
}

export function isTied(score: Score): boolean {
  return score.home === score.away;
}

export function getPeriodScore(goals: readonly Goal[], period: number): Score {
  return countBySide(goals.filter(goal => goal.period === period));
}

/** The two most recently recorded goals of `side`, newest first. */
export function getLastTwoGoals(goals: readonly Goal[], side: Side): Goal[] {
  const lastGoals: Goal[] = [];
  for (let index = goals.length - 1; index >= 0; index -= 1) {
    const goal = goals[index];
    if (goal?.side === side && lastGoals.push(goal) === 2) {
      break;
    }
  }
  return lastGoals;
}

/**
 * The real time between the results of `getLastTwoGoals` if they are a
 * suspected duplicate, otherwise null. A goal that was added afterwards with
 * another match time is not suspected.
 */
export function getDuplicateIntervalMs([latest, previous]: readonly Goal[]):
  number | null {
  if (!latest || !previous || latest.period !== previous.period) {
    return null;
  }
  const intervalMs = latest.recordedAt - previous.recordedAt;
  const clockIntervalMs = latest.clockMs - previous.clockMs;
  const isDuplicate = [intervalMs, clockIntervalMs].every(
    differenceMs => Math.abs(differenceMs) <= DUPLICATE_GOAL_WINDOW_MS,
  );
  return isDuplicate ? Math.abs(intervalMs) : null;
}
