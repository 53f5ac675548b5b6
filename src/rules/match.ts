import {stopClock} from './clock';
import {getPeriodCountRange, isSameFormat} from './matchFormat';
import {getStartingSide} from './periods';
import {countBySide, mapSides} from './sides';
import {clampNumber, SECOND_MS} from './time';
import {
  SIDES,
  type BySide,
  type ColorId,
  type Match,
  type MatchFormat,
  type Side,
} from './types';

export const MAX_TEAM_NAME_LENGTH = 20;
const BALL_MARKER_MS = 10 * SECOND_MS;

export function createMatch(
  fields: Pick<Match, 'id' | 'createdAt' | 'matchFormat'>,
): Match {
  return {
    ...fields,
    status: 'setup',
    startedAt: null,
    teams: {
      home: {side: 'home', colorId: 'white', name: '', goals: 0},
      away: {side: 'away', colorId: 'blue', name: '', goals: 0},
    },
    areSidesSwapped: false,
    startingTeam: 'none',
    overtimeStartingSides: [],
    ballShownUntilMs: null,
    period: 1,
    periodEndClockMs: [],
    clockMs: 0,
    running: false,
    runningSince: null,
    stoppageTimer: null,
    goals: [],
    punishments: [],
    teamTimeouts: [],
    shootout: null,
  };
}

/** Recomputes `Team.goals` and `ballShownUntilMs`, which are stored but derived. */
export function updateDerivedFields(match: Match): Match {
  const score = countBySide(match.goals);
  const hasStartingSide = getStartingSide(match, match.period) !== 'none';
  return {
    ...match,
    teams: mapSides(side => {
      const team = match.teams[side];
      return team.goals === score[side] ? team : {...team, goals: score[side]};
    }),
    ballShownUntilMs: hasStartingSide ? BALL_MARKER_MS : null,
  };
}

export function finishMatch(match: Match, nowMs: number): Match {
  return {...stopClock(match, nowMs), status: 'finished', stoppageTimer: null};
}

/** Ignores a `colorId` that either team has. */
export function setTeamColor(
  match: Match,
  {side, colorId}: {side: Side; colorId: ColorId},
): Match {
  if (SIDES.some(teamSide => match.teams[teamSide].colorId === colorId)) {
    return match;
  }
  return {
    ...match,
    teams: {...match.teams, [side]: {...match.teams[side], colorId}},
  };
}

export function swapSides(match: Match): Match {
  return {...match, areSidesSwapped: !match.areSidesSwapped};
}

/** Counts code points, so that a character outside the BMP counts once. */
export function isTeamNameValid(name: string): boolean {
  return Array.from(name.normalize()).length <= MAX_TEAM_NAME_LENGTH;
}

export interface MatchDetails {
  matchFormat: MatchFormat;
  teamNames: BySide<string>;
}

export function setMatchDetails(
  match: Match,
  {matchFormat, teamNames}: MatchDetails,
): Match {
  const {min, max} = getPeriodCountRange(match);
  const periodCount = clampNumber(matchFormat.periodCount, min, max);
  const nextFormat = {...matchFormat, periodCount};
  const names = mapSides(side => teamNames[side].trim());
  if (
    isSameFormat(nextFormat, match.matchFormat) &&
    SIDES.every(side => names[side] === match.teams[side].name)
  ) {
    return match;
  }
  return {
    ...match,
    matchFormat: nextFormat,
    teams: mapSides(side => ({...match.teams[side], name: names[side]})),
  };
}
