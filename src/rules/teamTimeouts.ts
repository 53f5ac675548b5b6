import {saveEvent} from './events';
import {getPeriodOffsetMs, getScheduledTimeMs} from './periods';
import {filterBySide} from './sides';
import {MINUTE_MS} from './time';
import type {
  Match,
  MatchFormat,
  Moment,
  Side,
  TeamTimeout,
  TeamTimeoutRule,
} from './types';

/** IHF 2:10 and Clarification 3, for the rule `threePerMatch`. */
const MAX_PER_MATCH = 3;
const MAX_PER_PERIOD = 2;
const MAX_IN_FINAL_MINUTES = 1;
const FINAL_MINUTES_MS = 5 * MINUTE_MS;

/** The number of time-outs that a team has at the start of the match. */
export const TEAM_TIMEOUT_ALLOWANCES: Record<TeamTimeoutRule, number> = {
  threePerMatch: MAX_PER_MATCH,
  onePerHalf: 1,
  none: 0,
};

export type TeamTimeoutLimit =
  | 'noneInFormat'
  | 'noneInOvertime'
  | 'onePerHalf'
  | 'threePerMatch'
  | 'twoPerHalf'
  | 'oneInFinalMinutes';

type TimeoutSource = Pick<Match, 'matchFormat' | 'teamTimeouts'>;

interface LimitBalance {
  limit: TeamTimeoutLimit;
  remainingCount: number;
}

function isInFinalMinutes(format: MatchFormat, moment: Moment): boolean {
  const regularTimeMs = getPeriodOffsetMs(format, format.periodCount + 1);
  return getScheduledTimeMs(format, moment) >= regularTimeMs - FINAL_MINUTES_MS;
}

/** Each limit that applies to `side` at `moment`, with the count that it still allows. */
function getLimitBalances(
  {matchFormat, teamTimeouts}: TimeoutSource,
  side: Side,
  moment: Moment,
): LimitBalance[] {
  if (matchFormat.teamTimeoutRule === 'none') {
    return [{limit: 'noneInFormat', remainingCount: 0}];
  }
  if (moment.period > matchFormat.periodCount) {
    return [{limit: 'noneInOvertime', remainingCount: 0}];
  }
  const taken = filterBySide(teamTimeouts, side);
  const takenInPeriod = taken.filter(({period}) => period === moment.period);
  if (matchFormat.teamTimeoutRule === 'onePerHalf') {
    return [{limit: 'onePerHalf', remainingCount: 1 - takenInPeriod.length}];
  }
  const balances: LimitBalance[] = [
    {limit: 'threePerMatch', remainingCount: MAX_PER_MATCH - taken.length},
    {
      limit: 'twoPerHalf',
      remainingCount: MAX_PER_PERIOD - takenInPeriod.length,
    },
  ];
  if (isInFinalMinutes(matchFormat, moment)) {
    const takenLate = taken.filter(item => isInFinalMinutes(matchFormat, item));
    balances.push({
      limit: 'oneInFinalMinutes',
      remainingCount: MAX_IN_FINAL_MINUTES - takenLate.length,
    });
  }
  return balances;
}

/** The limit that one more time-out of `side` at `moment` would exceed, or null. */
export function getExceededLimit(
  source: TimeoutSource,
  side: Side,
  moment: Moment,
): TeamTimeoutLimit | null {
  const exhausted = getLimitBalances(source, side, moment).find(
    ({remainingCount}) => remainingCount <= 0,
  );
  return exhausted?.limit ?? null;
}

/** Includes those that `twoPerHalf` defers to a later period. */
export function countRemainingTimeouts(
  source: TimeoutSource,
  side: Side,
  moment: Moment,
): number {
  const hasLaterPeriod = moment.period < source.matchFormat.periodCount;
  const remainingCounts = getLimitBalances(source, side, moment)
    .filter(({limit}) => !(limit === 'twoPerHalf' && hasLaterPeriod))
    .map(({remainingCount}) => remainingCount);
  return Math.max(0, Math.min(...remainingCounts));
}

/** Records `teamTimeout` and starts its countdown. The clock must be stopped. */
export function startTeamTimeout(
  match: Match,
  teamTimeout: TeamTimeout,
): Match {
  return {
    ...saveEvent(match, {...teamTimeout, type: 'teamTimeout'}),
    stoppageTimer: {
      type: 'teamTimeout',
      startedAt: teamTimeout.recordedAt,
      teamTimeoutId: teamTimeout.id,
    },
  };
}
