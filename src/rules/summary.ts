import {getPeriodScore, getScore} from './goals';
import {
  getPeriodOffsetMs,
  getScheduledTimeMs,
  listPeriods,
  sortByMoment,
} from './periods';
import {countByType, type PunishmentCounts} from './punishments';
import {getShootoutScore} from './shootout';
import {countBySide, filterBySide, mapSides} from './sides';
import type {BySide, Match, Punishment, Score} from './types';

export interface MatchSummary {
  /** Goals in playing time, without the shoot-out. */
  score: Score;
  periodScores: Score[];
  halfTimeScore: Score | null;
  shootoutScore: Score | null;
  /** `score` plus `shootoutScore`, as on the official sheet. */
  officialScore: Score;
  punishmentTotals: BySide<PunishmentCounts>;
  teamTimeoutCounts: BySide<number>;
  writtenReports: Punishment[];
}

export interface LeadSeries {
  durationMs: number;
  /** Home goals minus away goals at the end of each of the equal intervals. */
  leads: number[];
}

/** Null unless the format has two halves and the first has ended. */
export function getHalfTimeScore(match: Match): Score | null {
  return match.matchFormat.periodCount === 2 && match.period > 1
    ? getPeriodScore(match.goals, 1)
    : null;
}

export function getMatchSummary(match: Match): MatchSummary {
  const score = getScore(match);
  const shootoutScore = match.shootout && getShootoutScore(match.shootout);
  return {
    score,
    periodScores: listPeriods(match.period).map(period =>
      getPeriodScore(match.goals, period),
    ),
    halfTimeScore: getHalfTimeScore(match),
    shootoutScore,
    officialScore: mapSides(side => score[side] + (shootoutScore?.[side] ?? 0)),
    punishmentTotals: mapSides(side =>
      countByType(filterBySide(match.punishments, side)),
    ),
    teamTimeoutCounts: countBySide(match.teamTimeouts),
    writtenReports: sortByMoment(
      match.punishments.filter(({hasWrittenReport}) => hasWrittenReport),
    ),
  };
}

export function getLeadSeries(match: Match, intervalCount: number): LeadSeries {
  const durationMs = getPeriodOffsetMs(match.matchFormat, match.period + 1);
  const goalTimes = match.goals.map(goal => ({
    side: goal.side,
    timeMs: getScheduledTimeMs(match.matchFormat, goal),
  }));
  const leads = Array.from({length: intervalCount}, (_, index) => {
    const endMs = (durationMs * (index + 1)) / intervalCount;
    const score = countBySide(goalTimes.filter(({timeMs}) => timeMs <= endMs));
    return score.home - score.away;
  });
  return {durationMs, leads};
}
