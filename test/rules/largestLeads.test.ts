import {getLargestLeads} from 'rules/largestLeads';

import {buildGoal} from '../builders/match';

test('gives 0 to a team that never led', () => {
  const goals = [buildGoal(), buildGoal(), buildGoal({side: 'away'})];

  expect(getLargestLeads(goals)).toEqual({home: 2, away: 0});
});

test('counts a goal that was added afterwards at its match time', () => {
  const goals = [
    buildGoal({clockText: '10:00'}),
    buildGoal({side: 'away', clockText: '05:00'}),
  ];

  expect(getLargestLeads(goals)).toEqual({home: 0, away: 1});
});
