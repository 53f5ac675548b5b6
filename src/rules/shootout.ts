import {getPlayingTimeMs} from './playingTime';
import {
  BENCH_PLAYER_NUMBER,
  countByType,
  getPunishedPlayers,
  isDisqualified,
} from './punishments';
import {countBySide, getOtherSide} from './sides';
import {filterUnservedReductions, getTeamReductions} from './teamReductions';
import {
  SIDES,
  type Match,
  type Score,
  type Shootout,
  type ShootoutThrow,
  type Side,
} from './types';

/** IHF 2:2 Comment. */
export const THROWS_PER_ROUND = 5;

export function getShootoutScore({throws}: Shootout): Score {
  return countBySide(throws.filter(({isGoal}) => isGoal));
}

/**
 * A team wins once the other cannot catch up with the throws that it has left:
 * up to five in the first round, and up to an equal number afterwards.
 */
export function getShootoutWinner(shootout: Shootout): Side | null {
  const score = getShootoutScore(shootout);
  const throwCounts = countBySide(shootout.throws);
  const throwLimit = Math.max(
    THROWS_PER_ROUND,
    throwCounts.home,
    throwCounts.away,
  );
  const winner = SIDES.find(side => {
    const otherSide = getOtherSide(side);
    return score[side] > score[otherSide] + throwLimit - throwCounts[otherSide];
  });
  return winner ?? null;
}

/** The round in progress, or the deciding round, counted from 1. */
export function getShootoutRound(shootout: Shootout): number {
  const {home, away} = countBySide(shootout.throws);
  return getShootoutWinner(shootout) === null
    ? Math.floor(Math.min(home, away) / THROWS_PER_ROUND) + 1
    : Math.ceil(Math.max(home, away) / THROWS_PER_ROUND);
}

/** Teams alternate, and the starting team changes with each round. */
export function getNextThrowSide(shootout: Shootout): Side {
  if (shootout.nextSideOverride !== null) {
    return shootout.nextSideOverride;
  }
  const {home, away} = countBySide(shootout.throws);
  if (home !== away) {
    return home < away ? 'home' : 'away';
  }
  return getShootoutRound(shootout) % 2 === 1
    ? shootout.startingSide
    : getOtherSide(shootout.startingSide);
}

/** The numbers of `side` that are disqualified or still suspended. */
export function getIneligiblePlayers(match: Match, side: Side): number[] {
  const unservedReductions = filterUnservedReductions(
    getTeamReductions(match, side),
    getPlayingTimeMs(match, match),
  );
  return getPunishedPlayers(match.punishments, side)
    .filter(
      ({player, punishments}) =>
        isDisqualified(countByType(punishments)) ||
        unservedReductions.some(reduction => reduction.player === player),
    )
    .map(({player}) => player)
    .filter(player => player !== BENCH_PLAYER_NUMBER);
}

export function startShootout(match: Match, startingSide: Side): Match {
  return {
    ...match,
    shootout: {startingSide, throws: [], nextSideOverride: null},
    stoppageTimer: null,
  };
}

function updateShootout(
  match: Match,
  getUpdate: (shootout: Shootout) => Partial<Shootout>,
): Match {
  const {shootout} = match;
  return shootout === null
    ? match
    : {...match, shootout: {...shootout, ...getUpdate(shootout)}};
}

export function addThrow(match: Match, shootoutThrow: ShootoutThrow): Match {
  return updateShootout(match, ({throws}) => ({
    throws: [...throws, shootoutThrow],
    nextSideOverride: null,
  }));
}

export function overrideNextSide(match: Match, side: Side): Match {
  return updateShootout(match, () => ({nextSideOverride: side}));
}

/** Without any throw, this withdraws the shoot-out and its starting team. */
export function removeLastThrow(match: Match): Match {
  if (match.shootout?.throws.length === 0) {
    return {...match, shootout: null};
  }
  return updateShootout(match, ({throws}) => ({
    throws: throws.slice(0, -1),
    nextSideOverride: null,
  }));
}
