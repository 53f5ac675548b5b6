import {getFollowUpCard, getRuleAdvice} from 'rules/ruleAdvice';

import {
  buildDisqualification,
  buildSuspension,
  buildWarning,
} from '../builders/match';

function buildSuspensions(count, overrides = {}) {
  return Array.from({length: count}, () => buildSuspension(overrides));
}

function buildWarnings(players, side = 'home') {
  return players.map(player => buildWarning({side, player}));
}

test.each([
  ['no punishment', [], null],
  ['a disqualification', [buildDisqualification()], 'alreadyDisqualified'],
  ['three suspensions', buildSuspensions(3), 'alreadyDisqualified'],
  [
    'two suspensions and a disqualification',
    [...buildSuspensions(2), buildDisqualification()],
    'alreadyDisqualified',
  ],
  ['two suspensions', buildSuspensions(2), 'thirdSuspensionDisqualifies'],
  ['one suspension', buildSuspensions(1), 'noFurtherPlayerWarning'],
  ['a warning', buildWarnings([7]), 'noFurtherPlayerWarning'],
  [
    'one of the three warnings',
    buildWarnings([2, 3, 7]),
    'noFurtherPlayerWarning',
  ],
  ['three warned teammates', buildWarnings([2, 3, 4]), 'noFurtherTeamWarning'],
  ['two warned teammates and a warned bench', buildWarnings([0, 2, 3]), null],
  ['three warned opponents', buildWarnings([2, 3, 7], 'away'), null],
])('advises on a player with %s', (_situation, punishments, expected) => {
  expect(getRuleAdvice(punishments, {side: 'home', player: 7})).toBe(expected);
});

test.each([
  ['no punishment', [], null],
  ['a warning', buildWarnings([0]), 'benchSuspensionNext'],
  [
    'a warning and a suspension',
    [...buildWarnings([0]), buildSuspension({player: 0})],
    'benchDisqualificationNext',
  ],
  ['a disqualified official', [buildDisqualification({player: 0})], null],
  ['three warned players', buildWarnings([2, 3, 4]), null],
])('advises on a bench with %s', (_situation, punishments, expected) => {
  expect(getRuleAdvice(punishments, {side: 'home', player: 0})).toBe(expected);
});

test.each([
  ['a second suspension', buildSuspensions(2), null],
  ['a third suspension', buildSuspensions(3), 'redCard'],
  ['a fourth suspension', buildSuspensions(4), null],
  [
    'a third suspension with its red card recorded first',
    [buildDisqualification(), ...buildSuspensions(3)],
    null,
  ],
  ['a third bench suspension', buildSuspensions(3, {player: 0}), null],
  [
    'a warning on top of three suspensions',
    [...buildSuspensions(3), buildWarning()],
    null,
  ],
  ['a disqualification', [buildDisqualification()], 'blueCard'],
  ['a blue card', [buildDisqualification({hasWrittenReport: true})], null],
])('chooses the follow-up card after %s', (_case, punishments, expected) => {
  expect(getFollowUpCard(punishments, punishments.at(-1))).toBe(expected);
});
