import {
  finishMatch,
  isTeamNameValid,
  setMatchDetails,
  setTeamColor,
  swapSides,
} from 'rules/match';

import {
  buildFormat,
  buildMatch,
  buildRunningMatch,
  buildSetupMatch,
  NOW_MS,
} from '../builders/match';

const NO_NAMES = {home: '', away: ''};

test('starts with white against blue', () => {
  expect(buildSetupMatch().teams).toMatchObject({
    home: {colorId: 'white'},
    away: {colorId: 'blue'},
  });
});

test('sets the colour of one team', () => {
  const {teams} = setTeamColor(buildMatch(), {side: 'home', colorId: 'red'});

  expect([teams.home.colorId, teams.away.colorId]).toEqual(['red', 'blue']);
});

test('ignores the colour of the other team', () => {
  const match = buildMatch();

  expect(setTeamColor(match, {side: 'home', colorId: 'blue'})).toBe(match);
});

test('swaps only the displayed sides', () => {
  const match = buildMatch();

  expect(swapSides(match)).toEqual({...match, areSidesSwapped: true});
});

test('finishes with the clock stopped at its current value', () => {
  expect(finishMatch(buildRunningMatch(), NOW_MS + 7000)).toMatchObject({
    status: 'finished',
    running: false,
    clockMs: 7000,
  });
});

test.each([
  ['20 letters', 'a'.repeat(20), true],
  ['21 letters', 'a'.repeat(21), false],
  ['20 emoji', '🤾'.repeat(20), true],
  ['20 letters with combining accents', 'e\u0301'.repeat(20), true],
])('validates a team name of %s', (_description, name, expected) => {
  expect(isTeamNameValid(name)).toBe(expected);
});

test('trims team names', () => {
  const match = setMatchDetails(buildMatch(), {
    matchFormat: buildFormat(),
    teamNames: {home: ' Otters ', away: ''},
  });

  expect(match.teams.home.name).toBe('Otters');
});

test.each([
  ['below the current period', 2, 1],
  ['in overtime', 3, 4],
])('ignores a change of the period count %s', (_case, period, periodCount) => {
  const match = setMatchDetails(buildMatch({period}), {
    matchFormat: buildFormat({periodCount}),
    teamNames: NO_NAMES,
  });

  expect(match.matchFormat.periodCount).toBe(2);
});
