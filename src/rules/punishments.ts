import {sortByMoment} from './periods';
import {filterBySide} from './sides';
import type {Punishment, PunishmentType, Side} from './types';

export const BENCH_PLAYER_NUMBER = 0;
export const MAX_PLAYER_NUMBER = 99;

export type PunishmentCounts = Record<PunishmentType, number>;

/** Per player. Exceeding a limit is indicated and never blocked. */
export const PUNISHMENT_LIMITS: PunishmentCounts = {
  warning: 1,
  suspension2: 3,
  disqualification: 1,
};

export interface PlayerReference {
  side: Side;
  player: number;
}

export interface PunishedPlayer extends PlayerReference {
  /** In chronological order. */
  punishments: Punishment[];
}

export function filterByType(
  punishments: readonly Punishment[],
  type: PunishmentType,
): Punishment[] {
  return punishments.filter(punishment => punishment.type === type);
}

export function countByType(
  punishments: readonly Punishment[],
): PunishmentCounts {
  return {
    warning: filterByType(punishments, 'warning').length,
    suspension2: filterByType(punishments, 'suspension2').length,
    disqualification: filterByType(punishments, 'disqualification').length,
  };
}

export function getPlayerCounts(
  punishments: readonly Punishment[],
  {side, player}: PlayerReference,
): PunishmentCounts {
  return countByType(
    punishments.filter(item => item.side === side && item.player === player),
  );
}

export function isOverLimit(
  counts: PunishmentCounts,
  type: PunishmentType,
): boolean {
  return counts[type] > PUNISHMENT_LIMITS[type];
}

/** IHF 16:6d: a third suspension disqualifies, with or without a recorded red card. */
export function isDisqualified(counts: PunishmentCounts): boolean {
  return (
    counts.disqualification > 0 ||
    counts.suspension2 >= PUNISHMENT_LIMITS.suspension2
  );
}

/** In ascending order of player number. */
export function getPunishedPlayers(
  punishments: readonly Punishment[],
  side: Side,
): PunishedPlayer[] {
  const teamPunishments = sortByMoment(filterBySide(punishments, side));
  const players = new Set(teamPunishments.map(({player}) => player));
  return Array.from(players)
    .sort((first, second) => first - second)
    .map(player => ({
      side,
      player,
      punishments: teamPunishments.filter(item => item.player === player),
    }));
}
