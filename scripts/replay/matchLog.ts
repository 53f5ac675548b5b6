import * as v from 'valibot';

import {playerSchema} from 'data/storage/matchSchema';
import {FORMAT_RANGES, type NumberRange} from 'rules/matchFormat';
import {compareMoments} from 'rules/periods';
import {PUNISHMENT_TYPES, SIDES} from 'rules/types';

/** The third and later periods of a log are overtime halves. */
export const REGULAR_PERIOD_COUNT = 2;

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const sideSchema = v.picklist(SIDES);
const scoreSchema = v.object({home: countSchema, away: countSchema});

const eventEntries = {
  period: v.pipe(countSchema, v.minValue(1)),
  clockMs: countSchema,
  side: sideSchema,
};

const eventSchema = v.variant('type', [
  v.object({...eventEntries, type: v.picklist(['goal', 'teamTimeout'])}),
  v.object({
    ...eventEntries,
    type: v.picklist(PUNISHMENT_TYPES),
    player: playerSchema,
    withReport: v.optional(v.boolean()),
  }),
]);

const playerTotalsSchema = v.object({
  side: sideSchema,
  player: playerSchema,
  warning: countSchema,
  suspension2: countSchema,
  disqualification: countSchema,
});

const matchLogSchema = v.object({
  periodLengthsMs: v.pipe(v.array(countSchema), v.minLength(1)),
  events: v.array(eventSchema),
  shootout: v.nullable(
    v.array(v.object({side: sideSchema, scored: v.boolean()})),
  ),
  expected: v.object({
    halfTimeScore: v.nullable(scoreSchema),
    finalScore: scoreSchema,
    punishmentTotals: v.optional(v.array(playerTotalsSchema)),
  }),
});

export type MatchLog = v.InferOutput<typeof matchLogSchema>;
export type LogEvent = MatchLog['events'][number];

export type ParseResult = {log: MatchLog} | {errors: string[]};

function findLengthError(
  lengthMs: number,
  {min, max}: NumberRange,
  firstLengthMs: number | undefined,
): string | null {
  if (lengthMs < min || lengthMs > max) {
    return `${lengthMs} is outside the range ${min} to ${max}`;
  }
  return lengthMs === firstLengthMs
    ? null
    : `${lengthMs} differs from the earlier half's ${firstLengthMs}`;
}

function findPeriodErrors({periodLengthsMs}: MatchLog): string[] {
  return periodLengthsMs.flatMap((lengthMs, index) => {
    const error =
      index < REGULAR_PERIOD_COUNT
        ? findLengthError(lengthMs, FORMAT_RANGES.periodMs, periodLengthsMs[0])
        : findLengthError(
            lengthMs,
            FORMAT_RANGES.overtimeHalfMs,
            periodLengthsMs[REGULAR_PERIOD_COUNT],
          );
    return error === null ? [] : [`periodLengthsMs.${index}: ${error}`];
  });
}

function findEventErrors({events, periodLengthsMs}: MatchLog): string[] {
  return events.flatMap((event, index) => {
    const lengthMs = periodLengthsMs[event.period - 1];
    const previous = events[index - 1];
    if (lengthMs === undefined) {
      return `events.${index}.period: ${event.period} has no entry in periodLengthsMs`;
    }
    if (event.clockMs > lengthMs) {
      return `events.${index}.clockMs: ${event.clockMs} exceeds the period's length ${lengthMs}`;
    }
    if (previous && compareMoments(previous, event) > 0) {
      return `events.${index}: is earlier than events.${index - 1}`;
    }
    if (
      'player' in event &&
      event.withReport &&
      event.type !== 'disqualification'
    ) {
      return `events.${index}.withReport: requires the type "disqualification", not "${event.type}"`;
    }
    return [];
  });
}

/** Each error starts with the path of its field. */
export function parseMatchLog(text: string): ParseResult {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), matchLogSchema),
    text,
  );
  if (!result.success) {
    return {
      errors: result.issues.map(
        issue => `${v.getDotPath(issue) ?? 'file'}: ${issue.message}`,
      ),
    };
  }
  const log = result.output;
  const errors = [...findPeriodErrors(log), ...findEventErrors(log)];
  return errors.length > 0 ? {errors} : {log};
}
