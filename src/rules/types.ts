export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];
export type BySide<Value> = Record<Side, Value>;
export type Score = BySide<number>;

export const STARTING_TEAMS = [...SIDES, 'none'] as const;
export type StartingTeam = (typeof STARTING_TEAMS)[number];

export const COLOR_IDS = [
  'white',
  'black',
  'red',
  'orange',
  'yellow',
  'green',
  'sky',
  'blue',
  'purple',
  'pink',
] as const;
export type ColorId = (typeof COLOR_IDS)[number];

export const PUNISHMENT_TYPES = [
  'warning',
  'suspension2',
  'disqualification',
] as const;
export type PunishmentType = (typeof PUNISHMENT_TYPES)[number];

export const TEAM_TIMEOUT_RULES = [
  'threePerMatch',
  'onePerHalf',
  'none',
] as const;
export type TeamTimeoutRule = (typeof TEAM_TIMEOUT_RULES)[number];

export interface MatchFormat {
  periodCount: number;
  periodMs: number;
  breakMs: number;
  overtimeHalfMs: number;
  suspensionMs: number;
  teamTimeoutRule: TeamTimeoutRule;
}

export interface Team {
  side: Side;
  colorId: ColorId;
  /** Empty when the referee entered none. */
  name: string;
  goals: number;
}

/** A position on the match clock. */
export interface Moment {
  period: number;
  clockMs: number;
}

export interface MatchRecord extends Moment {
  id: string;
  side: Side;
  recordedAt: number;
}

export type Goal = MatchRecord;
export type TeamTimeout = MatchRecord;

export interface Punishment extends MatchRecord {
  player: number;
  type: PunishmentType;
  hasWrittenReport: boolean;
}

/** Any record of the timeline, discriminated by `type`. */
export type MatchEvent =
  (Goal & {type: 'goal'}) | (TeamTimeout & {type: 'teamTimeout'}) | Punishment;
export type MatchEventType = MatchEvent['type'];

export interface ShootoutThrow {
  side: Side;
  isGoal: boolean;
}

export interface Shootout {
  startingSide: Side;
  throws: ShootoutThrow[];
  /** Replaces the regular order for the next throw only. */
  nextSideOverride: Side | null;
}

/** A real-time countdown that exists only while the match clock is stopped. */
export type StoppageTimer =
  | {type: 'break'; startedAt: number}
  | {type: 'teamTimeout'; startedAt: number; teamTimeoutId: string};

export interface Match {
  id: string;
  status: 'setup' | 'live' | 'finished';
  createdAt: number;
  startedAt: number | null;
  matchFormat: MatchFormat;
  teams: BySide<Team>;
  areSidesSwapped: boolean;
  startingTeam: StartingTeam;
  /** The toss of each overtime that has begun. */
  overtimeStartingSides: StartingTeam[];
  ballShownUntilMs: number | null;
  period: number;
  /** The clock value at which each earlier period ended. */
  periodEndClockMs: number[];
  clockMs: number;
  running: boolean;
  runningSince: number | null;
  stoppageTimer: StoppageTimer | null;
  /** Each record array is in recording order. */
  goals: Goal[];
  punishments: Punishment[];
  teamTimeouts: TeamTimeout[];
  shootout: Shootout | null;
}
