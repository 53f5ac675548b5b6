import {getHalfTimeScore, getLeadSeries, getMatchSummary} from 'rules/summary';

import {
  buildDisqualification,
  buildGoal,
  buildMatch,
  buildShootout,
  buildSuspension,
  buildTeamTimeout,
  buildWarning,
} from '../builders/match';

const goals = [
  buildGoal({clockText: '10:00'}),
  buildGoal({clockText: '30:20'}),
  buildGoal({side: 'away', period: 2, clockText: '20:00'}),
];

test('gives the score of each period', () => {
  expect(getMatchSummary(buildMatch({period: 3, goals})).periodScores).toEqual([
    {home: 2, away: 0},
    {home: 0, away: 1},
    {home: 0, away: 0},
  ]);
});

test('counts a goal after the half-time signal in the half-time score', () => {
  expect(getHalfTimeScore(buildMatch({period: 2, goals}))).toEqual({
    home: 2,
    away: 0,
  });
});

test('has no half-time score during the first half', () => {
  expect(getHalfTimeScore(buildMatch())).toBeNull();
});

test.each([1, 3, 4])('has no half-time score with %i periods', periodCount => {
  expect(
    getHalfTimeScore(buildMatch({period: 2, goals, format: {periodCount}})),
  ).toBeNull();
});

test('adds the shoot-out to the official score only', () => {
  const match = buildMatch({
    period: 2,
    goals,
    shootout: buildShootout('HA hA'),
  });

  expect(getMatchSummary(match)).toMatchObject({
    score: {home: 2, away: 1},
    shootoutScore: {home: 1, away: 2},
    officialScore: {home: 3, away: 3},
  });
});

test('totals the punishments of each team', () => {
  const punishments = [
    buildWarning(),
    buildWarning({player: 0}),
    buildSuspension({side: 'away'}),
  ];

  expect(getMatchSummary(buildMatch({punishments})).punishmentTotals).toEqual({
    home: {warning: 2, suspension2: 0, disqualification: 0},
    away: {warning: 0, suspension2: 1, disqualification: 0},
  });
});

test('totals the time-outs of each team', () => {
  const match = buildMatch({teamTimeouts: [buildTeamTimeout({side: 'away'})]});

  expect(getMatchSummary(match).teamTimeoutCounts).toEqual({home: 0, away: 1});
});

test('lists a written report for a blue card only', () => {
  const blueCard = buildDisqualification({hasWrittenReport: true});
  const match = buildMatch({punishments: [buildDisqualification(), blueCard]});

  expect(getMatchSummary(match).writtenReports).toEqual([blueCard]);
});

test('samples the lead at the end of equal intervals', () => {
  expect(getLeadSeries(buildMatch({period: 2, goals}), 4)).toEqual({
    durationMs: 3_600_000,
    leads: [1, 2, 2, 1],
  });
});
