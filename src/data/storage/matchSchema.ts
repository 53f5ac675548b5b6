import * as v from 'valibot';

import {updateDerivedFields} from 'rules/match';
import {FORMAT_RANGES, type NumberRange} from 'rules/matchFormat';
import {MAX_PLAYER_NUMBER} from 'rules/punishments';
import {
  COLOR_IDS,
  PUNISHMENT_TYPES,
  SIDES,
  STARTING_TEAMS,
  TEAM_TIMEOUT_RULES,
  type Match,
  type Side,
  type Team,
} from 'rules/types';

/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

function createIntegerSchema({min, max}: NumberRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const timestampSchema = createIntegerSchema({
  min: -MAX_TIMESTAMP,
  max: MAX_TIMESTAMP,
});
const countSchema = createIntegerSchema({min: 0, max: Number.MAX_SAFE_INTEGER});
/** No maximum: a clock that was loaded at the maximum would run past it. */
const clockSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const periodSchema = v.pipe(countSchema, v.minValue(1));
const sideSchema = v.picklist(SIDES);
const startingTeamSchema = v.picklist(STARTING_TEAMS);

export const playerSchema = createIntegerSchema({
  min: 0,
  max: MAX_PLAYER_NUMBER,
});

export const matchFormatSchema = v.object({
  periodCount: createIntegerSchema(FORMAT_RANGES.periodCount),
  periodMs: createIntegerSchema(FORMAT_RANGES.periodMs),
  breakMs: createIntegerSchema(FORMAT_RANGES.breakMs),
  overtimeHalfMs: createIntegerSchema(FORMAT_RANGES.overtimeHalfMs),
  suspensionMs: createIntegerSchema(FORMAT_RANGES.suspensionMs),
  teamTimeoutRule: v.picklist(TEAM_TIMEOUT_RULES),
});

function createTeamSchema(side: Side): v.GenericSchema<Team> {
  return v.object({
    side: v.literal(side),
    colorId: v.picklist(COLOR_IDS),
    name: v.string(),
    goals: countSchema,
  });
}

const recordSchema = v.object({
  id: v.string(),
  side: sideSchema,
  period: periodSchema,
  clockMs: clockSchema,
  recordedAt: timestampSchema,
});

const punishmentSchema = v.object({
  ...recordSchema.entries,
  player: playerSchema,
  type: v.picklist(PUNISHMENT_TYPES),
  hasWrittenReport: v.boolean(),
});

const shootoutSchema = v.object({
  startingSide: sideSchema,
  throws: v.array(v.object({side: sideSchema, isGoal: v.boolean()})),
  nextSideOverride: v.nullable(sideSchema),
});

const stoppageTimerSchema = v.variant('type', [
  v.object({type: v.literal('break'), startedAt: timestampSchema}),
  v.object({
    type: v.literal('teamTimeout'),
    startedAt: timestampSchema,
    teamTimeoutId: v.string(),
  }),
]);

function isConsistent(match: Match): boolean {
  const records = [...match.goals, ...match.punishments, ...match.teamTimeouts];
  return (
    match.running === (match.runningSince !== null) &&
    (match.status === 'setup') === (match.startedAt === null) &&
    (match.status === 'live' || !match.running) &&
    match.periodEndClockMs.length === match.period - 1 &&
    records.every(({period}) => period <= match.period)
  );
}

export const matchSchema: v.GenericSchema<Match> = v.pipe(
  v.object({
    id: v.string(),
    status: v.picklist(['setup', 'live', 'finished']),
    createdAt: timestampSchema,
    startedAt: v.nullable(timestampSchema),
    matchFormat: matchFormatSchema,
    teams: v.object({
      home: createTeamSchema('home'),
      away: createTeamSchema('away'),
    }),
    areSidesSwapped: v.boolean(),
    startingTeam: startingTeamSchema,
    overtimeStartingSides: v.array(startingTeamSchema),
    ballShownUntilMs: v.nullable(countSchema),
    period: periodSchema,
    periodEndClockMs: v.array(clockSchema),
    clockMs: clockSchema,
    running: v.boolean(),
    runningSince: v.nullable(timestampSchema),
    stoppageTimer: v.nullable(stoppageTimerSchema),
    goals: v.array(recordSchema),
    punishments: v.array(punishmentSchema),
    teamTimeouts: v.array(recordSchema),
    shootout: v.nullable(shootoutSchema),
  }),
  v.check(isConsistent, 'status, running or period contradicts another field'),
  v.transform(updateDerivedFields),
);

export const currentMatchSchema: v.GenericSchema<Match> = v.pipe(
  matchSchema,
  v.check(({status}) => status !== 'finished', 'status is "finished"'),
);
