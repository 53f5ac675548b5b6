import {getFinishedMatchKey} from 'data/storage/matchHistory';
import {CURRENT_MATCH_KEY, encodeValue} from 'data/storage/storageFormat';
import {createMatch, updateDerivedFields} from 'rules/match';
import {DEFAULT_MATCH_FORMAT} from 'rules/matchFormat';
import {getPeriodLengthMs, listPeriods} from 'rules/periods';
import {getMomentAt, getPlayingTimeMs} from 'rules/playingTime';
import {MINUTE_MS, SECOND_MS} from 'rules/time';
import type {
  ColorId,
  Match,
  MatchRecord,
  Punishment,
  PunishmentType,
  Shootout,
  Side,
} from 'rules/types';

const HOUR_MS = 60 * MINUTE_MS;

export function parseClock(clockText: string): number {
  const [minutes = 0, seconds = 0] = clockText.split(':').map(Number);
  return minutes * MINUTE_MS + seconds * SECOND_MS;
}

export function createSampleRecord(
  side: Side,
  period: number,
  clockMs: number,
): MatchRecord {
  return {
    id: crypto.randomUUID(),
    side,
    period,
    clockMs,
    recordedAt: period * HOUR_MS + clockMs,
  };
}

export function createSamplePunishment(
  side: Side,
  player: number,
  type: PunishmentType,
  period: number,
  clockText: string,
): Punishment {
  return {
    ...createSampleRecord(side, period, parseClock(clockText)),
    player,
    type,
    hasWrittenReport: false,
  };
}

/** One digit per throw, 1 for a goal. Home starts and the teams alternate. */
export function createSampleShootout(results: string): Shootout {
  return {
    startingSide: 'home',
    nextSideOverride: null,
    throws: [...results].map((digit, index) => ({
      side: index % 2 === 0 ? 'home' : 'away',
      isGoal: digit === '1',
    })),
  };
}

export interface SampleOptions extends Partial<Omit<Match, 'teams' | 'goals'>> {
  names?: [home: string, away: string];
  colorIds?: [home: ColorId, away: ColorId];
  /** One letter per goal, `h` or `a`, spread evenly over the time played. */
  scorers?: string;
}

/** A stopped live match, unless `fields` say otherwise. */
export function createSampleMatch({
  names = ['', ''],
  colorIds = ['red', 'white'],
  scorers = '',
  ...fields
}: SampleOptions): Match {
  const {matchFormat = DEFAULT_MATCH_FORMAT, period = 1, clockMs = 0} = fields;
  const periodEndClockMs = listPeriods(period - 1).map(item =>
    getPeriodLengthMs(matchFormat, item),
  );
  const totalMs = getPlayingTimeMs(
    {matchFormat, periodEndClockMs},
    {period, clockMs},
  );
  const goals = [...scorers].map((letter, index) => {
    const moment = getMomentAt(
      {matchFormat, periodEndClockMs},
      Math.floor((totalMs * (index + 0.6)) / scorers.length),
    );
    return createSampleRecord(
      letter === 'h' ? 'home' : 'away',
      moment.period,
      moment.clockMs,
    );
  });

  return updateDerivedFields({
    ...createMatch({id: crypto.randomUUID(), createdAt: 0, matchFormat}),
    status: 'live',
    startedAt: 1,
    startingTeam: 'home',
    periodEndClockMs,
    teams: {
      home: {side: 'home', name: names[0], colorId: colorIds[0], goals: 0},
      away: {side: 'away', name: names[1], colorId: colorIds[1], goals: 0},
    },
    goals,
    ...fields,
  });
}

export function createLiveSample(nowMs: number): Match {
  return createSampleMatch({
    startedAt: nowMs - 20 * MINUTE_MS,
    clockMs: parseClock('17:42'),
    running: true,
    runningSince: nowMs,
    scorers: 'hahhaahahhaahahhahah',
    teamTimeouts: [createSampleRecord('home', 1, parseClock('12:10'))],
    punishments: [
      createSamplePunishment('home', 5, 'warning', 1, '03:12'),
      createSamplePunishment('away', 4, 'warning', 1, '04:40'),
      createSamplePunishment('away', 7, 'warning', 1, '06:31'),
      createSamplePunishment('away', 7, 'suspension2', 1, '08:05'),
      createSamplePunishment('away', 44, 'suspension2', 1, '09:57'),
      createSamplePunishment('home', 0, 'warning', 1, '11:47'),
      createSamplePunishment('away', 7, 'suspension2', 1, '13:20'),
      createSamplePunishment('home', 7, 'suspension2', 1, '15:50'),
      createSamplePunishment('home', 23, 'suspension2', 1, '17:13'),
    ],
  });
}

export function createFullTimeSample(
  nowMs: number,
  options: SampleOptions = {},
): Match {
  const {punishments, teamTimeouts} = createLiveSample(nowMs);
  return createSampleMatch({
    startedAt: nowMs - 80 * MINUTE_MS,
    names: ['Lions', 'Harbour'],
    period: 2,
    clockMs: parseClock('30:00'),
    scorers: 'hahhaaaaahhhhhahahhaahhahahhaaaaahaahhahhhahhaahhaah',
    teamTimeouts: [
      ...teamTimeouts,
      createSampleRecord('away', 2, parseClock('27:12')),
    ],
    punishments: [
      ...punishments,
      {
        ...createSamplePunishment('away', 9, 'disqualification', 2, '19:02'),
        hasWrittenReport: true,
      },
    ],
    ...options,
  });
}

export function createPastSamples(nowMs: number): Match[] {
  const tournament: SampleOptions = {
    status: 'finished',
    matchFormat: {...DEFAULT_MATCH_FORMAT, periodMs: 15 * MINUTE_MS},
    period: 2,
    clockMs: parseClock('15:00'),
  };
  return [
    createFullTimeSample(nowMs, {status: 'finished'}),
    createSampleMatch({
      ...tournament,
      startedAt: nowMs - 3 * HOUR_MS,
      names: ['North', 'Lakeside'],
      colorIds: ['green', 'orange'],
      scorers: 'ha'.repeat(14),
      shootout: createSampleShootout('11101110'),
    }),
    createSampleMatch({
      ...tournament,
      startedAt: nowMs - 4 * HOUR_MS,
      colorIds: ['black', 'yellow'],
      scorers: 'aha'.repeat(7),
    }),
    createSampleMatch({
      ...tournament,
      startedAt: nowMs - 50 * HOUR_MS,
      names: ['Valley', 'United'],
      colorIds: ['sky', 'purple'],
      scorers: 'hhaah'.repeat(6),
    }),
  ];
}

/** The keys and texts under which the app would have stored `matches`. */
export function toStorageItems(
  matches: readonly Match[],
): Record<string, string> {
  return Object.fromEntries(
    matches.map(match => [
      match.status === 'finished'
        ? getFinishedMatchKey(match)
        : CURRENT_MATCH_KEY,
      encodeValue(match),
    ]),
  );
}
