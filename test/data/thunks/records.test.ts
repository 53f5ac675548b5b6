import {
  createRecord,
  deleteMatchEvent,
  recordGoal,
  recordPunishment,
  recordTeamTimeout,
  removeLastGoal,
  saveMatchEvent,
} from 'data/redux/thunks/records';
import {getScore} from 'rules/goals';

import {
  installFakeTimers,
  launchApp,
  shiftDeviceTime,
} from '../../builders/app';
import {
  buildGoal,
  buildMatch,
  buildRunningMatch,
  buildSuspension,
  buildTeamTimeout,
  NOW_MS,
  parseClock,
} from '../../builders/match';

installFakeTimers();

test('takes the time of a goal from the time source, not from the last tick', async () => {
  const app = await launchApp({
    match: buildRunningMatch({period: 2, clockText: '05:00'}),
  });
  shiftDeviceTime(1750);

  app.dispatch(recordGoal('away'));

  expect(app.getMatch().goals).toMatchObject([
    {
      side: 'away',
      period: 2,
      clockMs: parseClock('05:01.750'),
      recordedAt: NOW_MS + 1750,
    },
  ]);
});

test('counts ten goals in one millisecond', async () => {
  const app = await launchApp({match: buildRunningMatch()});

  for (let count = 0; count < 10; count += 1) {
    app.dispatch(recordGoal('home'));
  }

  expect(getScore(app.getMatch())).toEqual({home: 10, away: 0});
});

test('removes the most recently recorded goal of the team', async () => {
  const goals = [
    buildGoal(),
    buildGoal({recordedAt: 0}),
    buildGoal({side: 'away'}),
  ];
  const app = await launchApp({match: buildMatch({goals})});

  app.dispatch(removeLastGoal('home'));

  expect(app.getMatch().goals).toEqual([goals[0], goals[2]]);
});

test('records a punishment beyond the limit', async () => {
  const punishments = [buildSuspension(), buildSuspension(), buildSuspension()];
  const app = await launchApp({match: buildMatch({punishments})});

  app.dispatch(recordPunishment({side: 'home', player: 7}, 'suspension2'));

  expect(app.getMatch().punishments).toHaveLength(4);
});

test('remembers the last punished number of each team', async () => {
  const app = await launchApp();

  app.dispatch(recordPunishment({side: 'away', player: 23}, 'warning'));

  expect(app.getSettings().lastPlayerBySide).toEqual({home: 1, away: 23});
});

test('stops the clock and starts the countdown with a team time-out', async () => {
  const app = await launchApp({match: buildRunningMatch({clockText: '12:00'})});

  app.dispatch(recordTeamTimeout('away'));

  expect(app.getMatch()).toMatchObject({
    running: false,
    teamTimeouts: [{side: 'away', clockMs: parseClock('12:00')}],
    stoppageTimer: {type: 'teamTimeout', startedAt: NOW_MS},
  });
});

test('records a team time-out beyond the rule', async () => {
  const teamTimeouts = [buildTeamTimeout(), buildTeamTimeout()];
  const app = await launchApp({match: buildMatch({teamTimeouts})});

  app.dispatch(recordTeamTimeout('home'));

  expect(app.getMatch().teamTimeouts).toHaveLength(3);
});

test('adds a missed time-out without stopping the clock', async () => {
  const app = await launchApp({match: buildRunningMatch()});

  app.dispatch(
    saveMatchEvent({
      ...app.dispatch(createRecord('home')),
      type: 'teamTimeout',
    }),
  );

  expect(app.getMatch()).toMatchObject({
    running: true,
    stoppageTimer: null,
    teamTimeouts: [{side: 'home'}],
  });
});

test('moves the score with a goal that is corrected to the other team', async () => {
  const goal = buildGoal();
  const app = await launchApp({match: buildMatch({goals: [goal]})});

  app.dispatch(saveMatchEvent({...goal, type: 'goal', side: 'away'}));

  expect(getScore(app.getMatch())).toEqual({home: 0, away: 1});
});

test('lowers the score with a deleted goal', async () => {
  const goal = buildGoal();
  const app = await launchApp({match: buildMatch({goals: [goal]})});

  app.dispatch(deleteMatchEvent(goal.id));

  expect(getScore(app.getMatch())).toEqual({home: 0, away: 0});
});
