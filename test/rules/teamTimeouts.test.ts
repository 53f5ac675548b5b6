import {getStoppageRemainingMs, getTimeoutSide} from 'rules/stoppage';
import {
  countRemainingTimeouts,
  getExceededLimit,
  startTeamTimeout,
} from 'rules/teamTimeouts';

import {
  buildMatch,
  buildMoment,
  buildTeamTimeout,
  NOW_MS,
} from '../builders/match';

/** Parses "P2 25:00". */
function parseMoment(momentText) {
  const [periodText, clockText] = momentText.split(' ');
  return buildMoment(Number(periodText.slice(1)), clockText);
}

function buildTimeoutMatch(teamTimeoutRule, momentTexts) {
  return buildMatch({
    format: {teamTimeoutRule},
    teamTimeouts: momentTexts.map(text => buildTeamTimeout(parseMoment(text))),
  });
}

test.each([
  ['threePerMatch', ['P1 05:00'], 'P1 20:00', null],
  ['threePerMatch', ['P1 05:00', 'P1 10:00'], 'P1 20:00', 'twoPerHalf'],
  ['threePerMatch', ['P1 05:00', 'P1 10:00'], 'P2 20:00', null],
  [
    'threePerMatch',
    ['P1 05:00', 'P1 10:00', 'P2 05:00'],
    'P2 20:00',
    'threePerMatch',
  ],
  ['threePerMatch', ['P2 24:59'], 'P2 28:00', null],
  ['threePerMatch', ['P2 25:00'], 'P2 28:00', 'oneInFinalMinutes'],
  ['threePerMatch', ['P1 26:00'], 'P1 28:00', null],
  ['threePerMatch', [], 'P3 01:00', 'noneInOvertime'],
  ['onePerHalf', ['P1 05:00'], 'P1 20:00', 'onePerHalf'],
  ['onePerHalf', ['P1 05:00'], 'P2 20:00', null],
  ['onePerHalf', [], 'P3 01:00', 'noneInOvertime'],
  ['none', [], 'P1 05:00', 'noneInFormat'],
])(
  'under %s after %j, one at %s exceeds %s',
  (rule, takenTexts, momentText, expected) => {
    expect(
      getExceededLimit(
        buildTimeoutMatch(rule, takenTexts),
        'home',
        parseMoment(momentText),
      ),
    ).toBe(expected);
  },
);

test.each([
  ['threePerMatch', [], 'P1 00:00', 3],
  ['threePerMatch', ['P1 05:00', 'P1 10:00'], 'P1 20:00', 1],
  ['threePerMatch', [], 'P2 00:00', 2],
  ['threePerMatch', [], 'P2 25:00', 1],
  ['threePerMatch', ['P2 26:00'], 'P2 27:00', 0],
  ['threePerMatch', [], 'P3 00:00', 0],
  ['onePerHalf', ['P1 05:00', 'P1 10:00'], 'P1 20:00', 0],
  ['onePerHalf', ['P1 05:00'], 'P2 00:00', 1],
  ['none', [], 'P1 00:00', 0],
])(
  'under %s after %j, at %s %i can still be used',
  (rule, takenTexts, momentText, expected) => {
    expect(
      countRemainingTimeouts(
        buildTimeoutMatch(rule, takenTexts),
        'home',
        parseMoment(momentText),
      ),
    ).toBe(expected);
  },
);

test('does not count the time-outs of the other team', () => {
  const match = buildTimeoutMatch('onePerHalf', ['P1 05:00']);

  expect(getExceededLimit(match, 'away', parseMoment('P1 20:00'))).toBeNull();
});

describe('countdown', () => {
  const match = startTeamTimeout(
    buildMatch(),
    buildTeamTimeout({side: 'away'}),
  );

  test.each([
    [-5000, 60_000],
    [20_000, 40_000],
    [90_000, 0],
  ])('%i ms after the start has %i ms left', (elapsedMs, expected) => {
    expect(getStoppageRemainingMs(match, NOW_MS + elapsedMs)).toBe(expected);
  });

  test('belongs to the team that took the time-out', () => {
    expect(getTimeoutSide(match)).toBe('away');
  });
});
