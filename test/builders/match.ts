import {createMatch, updateDerivedFields} from 'rules/match';
import {DEFAULT_MATCH_FORMAT} from 'rules/matchFormat';
import {getPeriodLengthMs, listPeriods} from 'rules/periods';

export const NOW_MS = Date.UTC(2026, 2, 14, 15);

let recordCount = 0;

/** Parses "mm:ss" or "mm:ss.fff". */
export function parseClock(clockText: string) {
  const [minutes, seconds] = clockText.split(':').map(Number);
  return Math.round((minutes * 60 + seconds) * 1000);
}

export function buildMoment(period: number, clockText: string) {
  return {period, clockMs: parseClock(clockText)};
}

export function buildFormat(overrides = {}) {
  return {...DEFAULT_MATCH_FORMAT, ...overrides};
}

export function buildSetupMatch(overrides = {}) {
  return updateDerivedFields({
    ...createMatch({
      id: 'match',
      createdAt: NOW_MS,
      matchFormat: DEFAULT_MATCH_FORMAT,
    }),
    ...overrides,
  });
}

/** A live match with a stopped clock, whose earlier periods had their full length. */
export function buildMatch({
  period = 1,
  clockText = '00:00',
  format = {},
  ...overrides
} = {}) {
  const matchFormat = buildFormat(format);
  return buildSetupMatch({
    status: 'live',
    startedAt: NOW_MS,
    matchFormat,
    ...buildMoment(period, clockText),
    periodEndClockMs: listPeriods(period - 1).map(earlierPeriod =>
      getPeriodLengthMs(matchFormat, earlierPeriod),
    ),
    ...overrides,
  });
}

/** The clock shows `clockText` at `NOW_MS`. */
export function buildRunningMatch(overrides = {}) {
  return buildMatch({running: true, runningSince: NOW_MS, ...overrides});
}

function buildRecord({period = 1, clockText = '10:00', ...overrides} = {}) {
  recordCount += 1;
  return {
    id: `record-${recordCount}`,
    side: 'home',
    ...buildMoment(period, clockText),
    recordedAt: NOW_MS,
    ...overrides,
  };
}

export const buildGoal = buildRecord;
export const buildTeamTimeout = buildRecord;

function buildPunishment(type, overrides) {
  return buildRecord({player: 7, type, hasWrittenReport: false, ...overrides});
}

export function buildWarning(overrides = {}) {
  return buildPunishment('warning', overrides);
}

export function buildSuspension(overrides = {}) {
  return buildPunishment('suspension2', overrides);
}

export function buildDisqualification(overrides = {}) {
  return buildPunishment('disqualification', overrides);
}

/** One letter per throw: H and A are goals of home and away, h and a are misses. */
export function buildShootout(throwsText = '', overrides = {}) {
  return {
    startingSide: 'home',
    throws: Array.from(throwsText.replaceAll(' ', ''), letter => ({
      side: letter.toLowerCase() === 'h' ? 'home' : 'away',
      isGoal: letter === letter.toUpperCase(),
    })),
    nextSideOverride: null,
    ...overrides,
  };
}
