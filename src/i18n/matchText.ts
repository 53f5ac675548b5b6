import {isPunishment} from 'rules/events';
import {getOvertimePosition} from 'rules/periods';
import {BENCH_PLAYER_NUMBER, type PlayerReference} from 'rules/punishments';
import {formatCountdown, MINUTE_MS} from 'rules/time';
import type {
  BySide,
  MatchEvent,
  MatchFormat,
  Score,
  StartingTeam,
  Team,
} from 'rules/types';

import type {Translate} from './translator';

export function getTeamName(
  t: Translate,
  team: Pick<Team, 'side' | 'name'>,
): string {
  return team.name || t(`team.${team.side}`);
}

export function getStartingTeamName(
  t: Translate,
  teams: BySide<Team>,
  startingTeam: StartingTeam,
): string {
  return startingTeam === 'none'
    ? t('team.none')
    : getTeamName(t, teams[startingTeam]);
}

/** "7" or "Bench". */
export function getPlayerName(t: Translate, player: number): string {
  return player === BENCH_PLAYER_NUMBER ? t('team.bench') : String(player);
}

/** "Away 7" or "Away Bench". */
export function getOffenderName(
  t: Translate,
  teams: BySide<Team>,
  {side, player}: PlayerReference,
): string {
  return `${getTeamName(t, teams[side])} ${getPlayerName(t, player)}`;
}

export function getEventName(t: Translate, event: MatchEvent): string {
  return isPunishment(event) && event.hasWrittenReport
    ? t('event.blueCard')
    : t(`event.${event.type}`);
}

export function getEventSubject(
  t: Translate,
  teams: BySide<Team>,
  event: MatchEvent,
): string {
  return isPunishment(event)
    ? getOffenderName(t, teams, event)
    : getTeamName(t, teams[event.side]);
}

/** "Warning, Away 7, P1 03:12". */
export function describeEvent(
  t: Translate,
  teams: BySide<Team>,
  event: MatchEvent,
  momentText: string,
): string {
  return [
    getEventName(t, event),
    getEventSubject(t, teams, event),
    momentText,
  ].join(', ');
}

/** Home first, as on the score sheet. */
export function formatScore({home, away}: Score): string {
  return `${home} : ${away}`;
}

/** "30" or "12:30". */
export function formatMinutes(durationMs: number): string {
  return durationMs % MINUTE_MS === 0
    ? String(durationMs / MINUTE_MS)
    : formatCountdown(durationMs);
}

/** "2 × 30". */
export function formatPlayingTime({
  periodCount,
  periodMs,
}: Pick<MatchFormat, 'periodCount' | 'periodMs'>): string {
  return `${periodCount} × ${formatMinutes(periodMs)}`;
}

export function getPeriodName(
  t: Translate,
  format: MatchFormat,
  period: number,
): string {
  const overtime = getOvertimePosition(format, period);
  if (overtime !== null) {
    return t('period.overtimeHalf', {
      overtime: overtime.overtimeIndex + 1,
      half: t(overtime.half === 1 ? 'period.firstHalf' : 'period.secondHalf'),
    });
  }
  if (format.periodCount === 2) {
    return t(period === 1 ? 'period.firstHalf' : 'period.secondHalf');
  }
  return t('period.numbered', {period});
}
