import {MINUTE_MS, SECOND_MS} from './time';
import type {Match, MatchFormat} from './types';

export interface NumberRange {
  min: number;
  max: number;
}

/** IHF 2:1, 2:2, 16:5 and the three time-out option of 2:10. */
export const DEFAULT_MATCH_FORMAT: MatchFormat = {
  periodCount: 2,
  periodMs: 30 * MINUTE_MS,
  breakMs: 10 * MINUTE_MS,
  overtimeHalfMs: 5 * MINUTE_MS,
  suspensionMs: 2 * MINUTE_MS,
  teamTimeoutRule: 'threePerMatch',
};

export const PRESET_PERIOD_COUNT = 2;
export const PRESET_PERIOD_MINUTES = [30, 25, 20, 15] as const;

export const DURATION_STEP_MS = 30 * SECOND_MS;

export const FORMAT_RANGES = {
  periodCount: {min: 1, max: 4},
  periodMs: {min: MINUTE_MS, max: 60 * MINUTE_MS},
  breakMs: {min: 0, max: 30 * MINUTE_MS},
  overtimeHalfMs: {min: MINUTE_MS, max: 15 * MINUTE_MS},
  suspensionMs: {min: DURATION_STEP_MS, max: 10 * MINUTE_MS},
} satisfies Record<string, NumberRange>;

/** The count never falls below the current period and is fixed in overtime. */
export function getPeriodCountRange({
  matchFormat: {periodCount},
  period,
}: Pick<Match, 'matchFormat' | 'period'>): NumberRange {
  return period > periodCount
    ? {min: periodCount, max: periodCount}
    : {min: period, max: FORMAT_RANGES.periodCount.max};
}

export function isSameFormat(first: MatchFormat, second: MatchFormat): boolean {
  const keys = Object.keys(DEFAULT_MATCH_FORMAT) as (keyof MatchFormat)[];
  return keys.every(key => first[key] === second[key]);
}
