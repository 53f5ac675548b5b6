import {
  countByType,
  getPlayerCounts,
  getPunishedPlayers,
  isOverLimit,
} from 'rules/punishments';

import {
  buildDisqualification,
  buildSuspension,
  buildWarning,
} from '../builders/match';

test('counts the punishments of one number of one team', () => {
  const punishments = [
    buildWarning(),
    buildSuspension(),
    buildSuspension(),
    buildSuspension({side: 'away'}),
    buildDisqualification({player: 8}),
  ];

  expect(getPlayerCounts(punishments, {side: 'home', player: 7})).toEqual({
    warning: 1,
    suspension2: 2,
    disqualification: 0,
  });
});

describe.each([
  ['warning', 1],
  ['suspension2', 3],
  ['disqualification', 1],
])('the limit of %s', (type, limit) => {
  test(`allows ${limit}`, () => {
    expect(isOverLimit({...countByType([]), [type]: limit}, type)).toBe(false);
  });

  test(`is exceeded by ${limit + 1}`, () => {
    expect(isOverLimit({...countByType([]), [type]: limit + 1}, type)).toBe(
      true,
    );
  });
});

test('lists each punished number once, in numeric order', () => {
  const punishments = [10, 9, 0, 10].map(player => buildWarning({player}));

  expect(
    getPunishedPlayers(punishments, 'home').map(({player}) => player),
  ).toEqual([0, 9, 10]);
});

test('lists the punishments of a player in match order', () => {
  const later = buildSuspension({clockText: '20:00'});
  const earlier = buildWarning({clockText: '05:00'});

  expect(getPunishedPlayers([later, earlier], 'home')[0].punishments).toEqual([
    earlier,
    later,
  ]);
});
