import {findMismatches} from '../../../scripts/replay/findMismatches';
import {playMatch} from '../../../scripts/replay/playMatch';
import {buildEvent, buildLog, buildTotals} from './buildLog';

async function replayLog(log) {
  return findMismatches(log, await playMatch(log));
}

test.each([
  ['two halves', {}],
  [
    'one period without events',
    {
      periodLengthsMs: [600_000],
      events: [],
      expected: {
        halfTimeScore: null,
        finalScore: {home: 0, away: 0},
        punishmentTotals: [],
      },
    },
  ],
  [
    'an overtime',
    {
      periodLengthsMs: [1_200_000, 1_200_000, 180_000, 180_000],
      events: [...buildLog().events, buildEvent({period: 4, clockMs: 180_000})],
      expected: {finalScore: {home: 2, away: 1}},
    },
  ],
  [
    'a shoot-out in an irregular order',
    {
      shootout: [
        {side: 'away', scored: true},
        {side: 'away', scored: true},
        {side: 'home', scored: false},
      ],
      expected: {finalScore: {home: 1, away: 3}},
    },
  ],
  [
    'a blue card and no totals',
    {
      events: [
        ...buildLog().events,
        buildEvent({
          period: 2,
          type: 'disqualification',
          player: 0,
          withReport: true,
        }),
      ],
      expected: {punishmentTotals: undefined},
    },
  ],
])('finds no mismatch in a correct log with %s', async (_trait, overrides) => {
  expect(await replayLog(buildLog(overrides))).toEqual([]);
});

test('names both wrong scores', async () => {
  const log = buildLog({
    expected: {
      halfTimeScore: {home: 0, away: 0},
      finalScore: {home: 2, away: 1},
    },
  });

  expect(await replayLog(log)).toEqual([
    'halfTimeScore: expected 0:0, actual 1:0',
    'finalScore: expected 2:1, actual 1:1',
  ]);
});

test('names a missing and a surplus punishment', async () => {
  const log = buildLog({
    expected: {punishmentTotals: [buildTotals({player: 5, warning: 1})]},
  });

  expect(await replayLog(log)).toEqual([
    'warning total of away #5: expected 1, actual 0',
    'suspension2 total of away #4: expected 0, actual 1',
  ]);
});

test('names a record whose time differs from the log', async () => {
  const log = buildLog();
  const match = await playMatch(log);
  const teamTimeouts = [{...match.teamTimeouts[0], clockMs: 300_001}];

  expect(findMismatches(log, {...match, teamTimeouts})).toEqual([
    'teamTimeout of home in period 1 at 300000 ms: expected 1, actual 0',
    'teamTimeout of home in period 1 at 300001 ms: expected 0, actual 1',
  ]);
});
