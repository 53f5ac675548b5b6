import {matchActions} from 'data/redux/slices/match';
import {
  adjustClockBy,
  adjustClockTo,
  goToNextPeriod,
  startMatchClock,
  stopMatchClock,
} from 'data/redux/thunks/clock';
import {resetMatch} from 'data/redux/thunks/history';
import {
  deleteMatchEvent,
  recordGoal,
  recordPunishment,
  recordTeamTimeout,
  removeLastGoal,
  saveMatchEvent,
} from 'data/redux/thunks/records';
import {beginShootout, recordThrow} from 'data/redux/thunks/shootout';
import {redoLastStep, undoLastStep} from 'data/redux/thunks/undo';

import {
  advanceTime,
  installFakeTimers,
  launchApp,
  restartApp,
  shiftDeviceTime,
} from '../../builders/app';
import {
  buildFormat,
  buildGoal,
  buildMatch,
  buildRunningMatch,
  buildShootout,
  buildWarning,
} from '../../builders/match';

installFakeTimers();

const warning = buildWarning();
const stoppedMatch = buildMatch({
  clockText: '12:00',
  goals: [buildGoal()],
  punishments: [warning],
  shootout: buildShootout('H'),
});
const runningMatch = buildRunningMatch({clockText: '12:00'});

describe.each([
  ['goal', recordGoal('away')],
  ['punishment', recordPunishment({side: 'home', player: 4}, 'suspension2')],
  ['teamTimeout', recordTeamTimeout('home')],
  ['deletion', removeLastGoal('home')],
  ['edit', saveMatchEvent({...warning, player: 9})],
  ['shootout', beginShootout('away')],
  ['shootoutThrow', recordThrow(true)],
  ['start', startMatchClock()],
  ['adjustment', adjustClockBy(-10)],
  ['nextPeriod', goToNextPeriod()],
  ['reset', resetMatch()],
])('a step of type %s', (stepType, thunk) => {
  test('labels Undo', async () => {
    const app = await launchApp({match: stoppedMatch});

    app.dispatch(thunk);

    expect(app.getUndoType()).toBe(stepType);
  });

  test('is undone', async () => {
    const app = await launchApp({match: stoppedMatch});
    app.dispatch(thunk);

    app.dispatch(undoLastStep());

    expect(app.getMatch()).toEqual(stoppedMatch);
  });

  test('is redone', async () => {
    const app = await launchApp({match: stoppedMatch});
    app.dispatch(thunk);
    const changedMatch = app.getMatch();
    app.dispatch(undoLastStep());

    app.dispatch(redoLastStep());

    expect(app.getMatch()).toEqual({...changedMatch, id: expect.any(String)});
  });
});

test('undoes 60 steps', async () => {
  const app = await launchApp({match: runningMatch});
  for (let count = 0; count < 60; count += 1) {
    app.dispatch(recordGoal('home'));
  }

  for (let count = 0; count < 60; count += 1) {
    app.dispatch(undoLastStep());
  }

  expect(app.getMatch().goals).toEqual([]);
});

test('undoes a stop as if the clock had never stopped', async () => {
  const app = await launchApp({match: runningMatch});
  app.dispatch(stopMatchClock());
  await advanceTime(59_000);

  app.dispatch(undoLastStep());

  expect(app.getClockText()).toBe('12:59');
});

test('undoes a team time-out without starting the clock', async () => {
  const app = await launchApp({match: runningMatch});
  app.dispatch(recordTeamTimeout('home'));

  app.dispatch(undoLastStep());

  expect(app.getMatch()).toMatchObject({
    running: false,
    teamTimeouts: [],
    stoppageTimer: null,
  });
});

test('undoes one turn of the time wheel in one step', async () => {
  const app = await launchApp({match: stoppedMatch});
  for (let count = 0; count < 5; count += 1) {
    app.dispatch(adjustClockBy(-1));
    await advanceTime(400);
  }

  app.dispatch(undoLastStep());

  expect(app.getClockText()).toBe('12:00');
});

test('offers the earlier record once a clock step is 60 s old', async () => {
  const app = await launchApp({match: runningMatch});
  app.dispatch(recordGoal('home'));
  app.dispatch(stopMatchClock());

  await advanceTime(60_000);

  expect(app.getUndoType()).toBe('goal');
});

test('undoes nothing if the labelled step expired since the last tick', async () => {
  const app = await launchApp({match: runningMatch});
  app.dispatch(recordGoal('home'));
  app.dispatch(stopMatchClock());
  const match = app.getMatch();
  shiftDeviceTime(60_000);

  app.dispatch(undoLastStep());

  expect(app.getMatch()).toBe(match);
});

test('discards Redo with the next change', async () => {
  const app = await launchApp({match: runningMatch});
  app.dispatch(recordGoal('home'));
  app.dispatch(undoLastStep());
  app.dispatch(recordGoal('away'));

  app.dispatch(redoLastStep());

  expect(app.getMatch().goals).toMatchObject([{side: 'away'}]);
});

test('has no step after a restart', async () => {
  const app = await launchApp({match: runningMatch});
  app.dispatch(recordGoal('home'));
  await advanceTime();

  expect((await restartApp(app)).getUndoType()).toBeNull();
});

describe('reset', () => {
  async function launchAndReset() {
    const app = await launchApp({match: runningMatch});
    app.dispatch(recordPunishment({side: 'home', player: 23}, 'warning'));
    app.dispatch(resetMatch());
    return app;
  }

  test('clears the earlier steps', async () => {
    const app = await launchAndReset();

    app.dispatch(undoLastStep());

    expect(app.getUndoType()).toBeNull();
  });

  test('is undone with the clock still running', async () => {
    const app = await launchAndReset();
    await advanceTime(90_000);

    app.dispatch(undoLastStep());

    expect(app.getClockText()).toBe('13:30');
  });

  test('is undone with the last punished numbers', async () => {
    const app = await launchAndReset();

    app.dispatch(undoLastStep());

    expect(app.getSettings().lastPlayerBySide.home).toBe(23);
  });

  test('cannot be undone once the new match has changed', async () => {
    const app = await launchAndReset();

    app.dispatch(matchActions.teamColorChosen({side: 'home', colorId: 'red'}));

    expect(app.getUndoType()).toBeNull();
  });

  test.each([
    [
      'the same colour',
      matchActions.teamColorChosen({side: 'home', colorId: 'white'}),
    ],
    ['the same starting team', matchActions.tossChosen('none')],
    [
      'the same format',
      matchActions.detailsChanged({
        matchFormat: buildFormat(),
        teamNames: {home: '', away: ' '},
      }),
    ],
    ['the same clock value', adjustClockTo(0)],
    ['the deletion of an unknown record', deleteMatchEvent('unknown')],
  ])('can still be undone after %s', async (_case, action) => {
    const app = await launchAndReset();

    app.dispatch(action);

    expect(app.getUndoType()).toBe('reset');
  });
});
