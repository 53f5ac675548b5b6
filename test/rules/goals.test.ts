import {getDuplicateIntervalMs, getLastTwoGoals, getScore} from 'rules/goals';

import {buildGoal, buildMatch, NOW_MS} from '../builders/match';

test('counts the goals of each team', () => {
  const goals = [buildGoal(), buildGoal({side: 'away'}), buildGoal()];

  expect(getScore(buildMatch({goals}))).toEqual({home: 2, away: 1});
});

test('lists the last two goals of a team, newest first', () => {
  const goals = [
    buildGoal(),
    buildGoal(),
    buildGoal(),
    buildGoal({side: 'away'}),
  ];

  expect(getLastTwoGoals(goals, 'home')).toEqual([goals[2], goals[1]]);
});

test('keeps the recording order after the device time was set back', () => {
  const goals = [buildGoal(), buildGoal({recordedAt: NOW_MS - 3_600_000})];

  expect(getLastTwoGoals(goals, 'home')).toEqual([goals[1], goals[0]]);
});

describe('duplicate goal', () => {
  const previous = buildGoal({clockText: '10:00'});

  test('is suspected at 8 s', () => {
    const latest = buildGoal({clockText: '10:08', recordedAt: NOW_MS + 8000});

    expect(getDuplicateIntervalMs([latest, previous])).toBe(8000);
  });

  test.each([
    ['after 8 s of real time', {recordedAt: NOW_MS + 8001}],
    ['for a missed goal with another match time', {clockText: '04:00'}],
    ['in another period', {period: 2}],
  ])('is not suspected %s', (_case, fields) => {
    expect(getDuplicateIntervalMs([buildGoal(fields), previous])).toBeNull();
  });

  test('is not suspected for the first goal', () => {
    expect(getDuplicateIntervalMs([previous])).toBeNull();
  });
});
