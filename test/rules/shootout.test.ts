import {
  addThrow,
  getIneligiblePlayers,
  getNextThrowSide,
  getShootoutRound,
  getShootoutWinner,
  overrideNextSide,
  removeLastThrow,
} from 'rules/shootout';

import {
  buildDisqualification,
  buildMatch,
  buildShootout,
  buildSuspension,
} from '../builders/match';

const TIED_ROUND = 'HA HA HA HA HA';

test.each([
  ['before the first throw', '', null],
  ['while the other team can still draw level', 'Ha Ha H', null],
  ['as soon as a team cannot catch up', 'Ha Ha Ha', 'home'],
  ['on a miss of the first thrower', 'HA HA HA hA h', 'away'],
  ['on the last throw of the first round', 'HA HA HA HA Ha', 'home'],
  ['after a tied round', TIED_ROUND, null],
  ['in round two before the reply', `${TIED_ROUND} A`, null],
  ['in round two after a miss before the reply', `${TIED_ROUND} a`, null],
  [
    'in round two on the first lead after equal throws',
    `${TIED_ROUND} Ah`,
    'away',
  ],
])('determines the winner %s', (_case, throwsText, expected) => {
  expect(getShootoutWinner(buildShootout(throwsText))).toBe(expected);
});

test.each([
  ['', 1, 'home'],
  ['H', 1, 'away'],
  ['HA', 1, 'home'],
  [TIED_ROUND, 2, 'away'],
  [`${TIED_ROUND} A`, 2, 'home'],
  [`${TIED_ROUND} AH AH AH AH AH`, 3, 'home'],
])(
  'after "%s" is in round %i and %s throws next',
  (throwsText, round, side) => {
    const shootout = buildShootout(throwsText);

    expect([getShootoutRound(shootout), getNextThrowSide(shootout)]).toEqual([
      round,
      side,
    ]);
  },
);

test('stays in the round that decided it', () => {
  expect(getShootoutRound(buildShootout('HA HA HA HA Ha'))).toBe(1);
});

test('lets the referee override the next team', () => {
  const match = overrideNextSide(
    buildMatch({shootout: buildShootout()}),
    'away',
  );

  expect(getNextThrowSide(match.shootout)).toBe('away');
});

test('applies an override to one throw only', () => {
  const match = buildMatch({
    shootout: buildShootout('', {nextSideOverride: 'away'}),
  });

  expect(
    getNextThrowSide(addThrow(match, {side: 'away', isGoal: true}).shootout),
  ).toBe('home');
});

test('removes the last throw', () => {
  expect(
    removeLastThrow(buildMatch({shootout: buildShootout('Ha')})).shootout,
  ).toEqual(buildShootout('H'));
});

test('withdraws a shoot-out that has no throw', () => {
  expect(
    removeLastThrow(buildMatch({shootout: buildShootout()})).shootout,
  ).toBeNull();
});

test.each([
  [
    'a suspension at 78:00 (Q2.42)',
    [buildSuspension({period: 6, clockText: '03:00'})],
    [],
  ],
  [
    'a suspension at 78:01',
    [buildSuspension({period: 6, clockText: '03:01'})],
    [7],
  ],
  ['a disqualification', [buildDisqualification()], [7]],
  [
    'three suspensions',
    ['05:00', '10:00', '15:00'].map(clockText => buildSuspension({clockText})),
    [7],
  ],
  ['a bench disqualification', [buildDisqualification({player: 0})], []],
])(
  'lists who may not throw at 80:00 after %s',
  (_case, punishments, expected) => {
    const match = buildMatch({period: 6, clockText: '05:00', punishments});

    expect(getIneligiblePlayers(match, 'home')).toEqual(expected);
  },
);
