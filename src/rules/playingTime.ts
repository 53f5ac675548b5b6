import {getPeriodLengthMs, listPeriods} from './periods';
import {floorToSecond} from './time';
import type {Match, Moment} from './types';

export type PlayedPeriods = Pick<Match, 'matchFormat' | 'periodEndClockMs'>;

/** Whole seconds, so that countdowns change together with the match clock. */
function getPlayedLengthMs(periods: PlayedPeriods, period: number): number {
  const endClockMs = periods.periodEndClockMs[period - 1] ?? Infinity;
  return floorToSecond(
    Math.min(endClockMs, getPeriodLengthMs(periods.matchFormat, period)),
  );
}

/** A clock that runs past the end of its period adds no playing time. */
export function getPlayingTimeMs(
  periods: PlayedPeriods,
  {period, clockMs}: Moment,
): number {
  return listPeriods(period - 1).reduce(
    (totalMs, earlierPeriod) =>
      totalMs + getPlayedLengthMs(periods, earlierPeriod),
    Math.min(clockMs, getPlayedLengthMs(periods, period)),
  );
}

/** The inverse of `getPlayingTimeMs`. A boundary belongs to the period that ends there. */
export function getMomentAt(
  periods: PlayedPeriods,
  playingTimeMs: number,
): Moment {
  let period = 1;
  let clockMs = playingTimeMs;
  while (clockMs > getPlayedLengthMs(periods, period)) {
    clockMs -= getPlayedLengthMs(periods, period);
    period += 1;
  }
  return {period, clockMs};
}
