import {parseMatchLog} from '../../../scripts/replay/matchLog';
import {buildEvent, buildLog} from './buildLog';

test('accepts a log with fields of its own', () => {
  expect(parseMatchLog(JSON.stringify(buildLog({source: 'invented'})))).toEqual(
    {log: buildLog()},
  );
});

test('reports text that is not JSON', () => {
  expect(parseMatchLog('{').errors).toEqual([
    expect.stringMatching(/^file: Invalid JSON/),
  ]);
});

test.each([
  [
    'an unknown side',
    {events: [buildEvent({side: 'left'})]},
    /^events\.0\.side: .*"left"/,
  ],
  [
    'an unknown type',
    {events: [buildEvent({type: 'foul'})]},
    /^events\.0\.type: .*"foul"/,
  ],
  [
    'a punishment without a player',
    {events: [buildEvent({type: 'warning'})]},
    /^events\.0\.player: /,
  ],
  [
    'a player above 99',
    {events: [buildEvent({type: 'warning', player: 100})]},
    /^events\.0\.player: .*100/,
  ],
  [
    'a report on a warning',
    {events: [buildEvent({type: 'warning', player: 1, withReport: true})]},
    /^events\.0\.withReport: /,
  ],
  [
    'an unknown period',
    {events: [buildEvent({period: 3})]},
    /^events\.0\.period: 3 has no entry/,
  ],
  [
    'a time after the period',
    {events: [buildEvent({clockMs: 1_200_001})]},
    /^events\.0\.clockMs: 1200001 exceeds/,
  ],
  [
    'events out of order',
    {events: [buildEvent({period: 2}), buildEvent()]},
    /^events\.1: is earlier than events\.0/,
  ],
  ['no period', {periodLengthsMs: [], events: []}, /^periodLengthsMs: /],
  [
    'unequal halves',
    {periodLengthsMs: [1_200_000, 900_000]},
    /^periodLengthsMs\.1: 900000 differs/,
  ],
  [
    'a length in seconds',
    {periodLengthsMs: [1800], events: []},
    /^periodLengthsMs\.0: 1800 is outside/,
  ],
  [
    'no final score',
    {expected: {finalScore: undefined}},
    /^expected\.finalScore: /,
  ],
])('names the field of %s', (_fault, overrides, expected) => {
  expect(parseMatchLog(JSON.stringify(buildLog(overrides))).errors).toEqual([
    expect.stringMatching(expected),
  ]);
});
