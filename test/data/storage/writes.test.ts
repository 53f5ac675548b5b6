import {selectHasSaveFailure} from 'data/redux/selectors';
import {noticeDismissed} from 'data/redux/slices/interface';
import {settingsChanged} from 'data/redux/slices/settings';
import {recordGoal} from 'data/redux/thunks/records';
import {getRuntime} from 'data/runtime';

import {
  advanceTime,
  installFakeTimers,
  launchApp,
  readStoredJson,
  restartApp,
} from '../../builders/app';
import {buildRunningMatch} from '../../builders/match';
import {isWriteOperation} from '../../fakes/fakeStorage';

installFakeTimers();

async function launchLiveApp() {
  const app = await launchApp({match: buildRunningMatch(), settings: {}});
  app.storage.operations.length = 0;
  return app;
}

function countStoredGoals(app) {
  return readStoredJson(app, 'currentMatch').goals.length;
}

test('stores the match as flat JSON with a format version', async () => {
  const app = await launchLiveApp();

  app.dispatch(recordGoal('home'));
  await advanceTime();

  expect(readStoredJson(app, 'currentMatch')).toEqual({
    formatVersion: 1,
    ...app.getMatch(),
  });
});

test('starts the write without waiting for a timer', async () => {
  const app = await launchLiveApp();

  app.dispatch(recordGoal('home'));

  expect(app.storage.operations).toEqual([
    {name: 'setItem', key: 'currentMatch'},
  ]);
});

test('writes only the current match, once, for a goal', async () => {
  const app = await launchLiveApp();

  app.dispatch(recordGoal('home'));
  await advanceTime(10_000);

  expect(app.storage.operations).toEqual([
    {name: 'setItem', key: 'currentMatch'},
  ]);
});

test('keeps a changed setting across a restart', async () => {
  const app = await launchLiveApp();

  app.dispatch(settingsChanged({haptics: false}));
  await advanceTime();

  expect((await restartApp(app)).getSettings().haptics).toBe(false);
});

test('shares one store between mounts with the same services', async () => {
  const app = await launchLiveApp();

  expect(getRuntime(app.services).store.dispatch).toBe(app.dispatch);
});

describe('rejected writes', () => {
  async function failGoalWrite() {
    const app = await launchLiveApp();
    app.storage.shouldReject = isWriteOperation;
    app.dispatch(recordGoal('home'));
    await advanceTime();
    return app;
  }

  test('show the notice', async () => {
    expect((await failGoalWrite()).getNotice()).toEqual({type: 'saveFailure'});
  });

  test('keep the match in memory', async () => {
    expect((await failGoalWrite()).getMatch().goals).toHaveLength(1);
  });

  test('leave only the warning icon once the notice is dismissed', async () => {
    const app = await failGoalWrite();

    app.dispatch(noticeDismissed());
    await advanceTime(10_000);

    expect(app.getNotice()).toBeNull();
    expect(selectHasSaveFailure(app.getState())).toBe(true);
  });

  test('keep the notice through the next change to the match', async () => {
    const app = await failGoalWrite();

    app.dispatch(recordGoal('away'));

    expect(app.getNotice()).toEqual({type: 'saveFailure'});
  });

  test('are retried after 2 s with the latest match', async () => {
    const app = await failGoalWrite();
    app.storage.shouldReject = () => false;
    app.dispatch(recordGoal('away'));

    await advanceTime(1999);
    const goalCountBeforeRetry = countStoredGoals(app);
    await advanceTime(1);

    expect([goalCountBeforeRetry, countStoredGoals(app)]).toEqual([0, 2]);
  });

  test('clear the notice and the icon when a write succeeds', async () => {
    const app = await failGoalWrite();

    app.storage.shouldReject = () => false;
    await advanceTime(2000);

    expect(app.getNotice()).toBeNull();
    expect(selectHasSaveFailure(app.getState())).toBe(false);
  });

  test('hold back the later writes of other keys', async () => {
    const app = await failGoalWrite();
    app.storage.shouldReject = ({key}) => key === 'currentMatch';

    app.dispatch(settingsChanged({haptics: false}));
    await advanceTime(10_000);

    expect(readStoredJson(app, 'settings').haptics).toBe(true);
  });
});

describe('slow writes', () => {
  test('are in flight one at a time', async () => {
    const app = await launchLiveApp();
    app.storage.getDelayMs = () => 5000;

    app.dispatch(recordGoal('home'));
    app.dispatch(settingsChanged({haptics: false}));
    await advanceTime(4999);

    expect(app.storage.operations).toHaveLength(1);
  });

  test('combine the changes that wait behind them', async () => {
    const app = await launchLiveApp();
    app.storage.getDelayMs = () => 5000;

    for (let count = 0; count < 10; count += 1) {
      app.dispatch(recordGoal('home'));
    }
    await advanceTime(60_000);

    expect([app.storage.operations.length, countStoredGoals(app)]).toEqual([
      2, 10,
    ]);
  });

  test('are not overtaken by a faster later write', async () => {
    const app = await launchLiveApp();
    const delaysMs = [5000, 10];
    app.storage.getDelayMs = () => delaysMs.shift();

    app.dispatch(recordGoal('home'));
    app.dispatch(recordGoal('away'));
    await advanceTime(10_000);

    expect(countStoredGoals(app)).toBe(2);
  });
});
