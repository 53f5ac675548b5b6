import {settingsChanged} from 'data/redux/slices/settings';
import {recordGoal} from 'data/redux/thunks/records';
import {DEFAULT_SETTINGS} from 'data/storage/settingsSchema';
import {encodeValue} from 'data/storage/storageFormat';

import {
  advanceTime,
  buildStorage,
  createApp,
  installFakeTimers,
  launchApp,
  listStoredKeys,
  readStoredJson,
  restartApp,
} from '../../builders/app';
import {
  buildFormat,
  buildGoal,
  buildMatch,
  buildRunningMatch,
  NOW_MS,
} from '../../builders/match';
import {isWriteOperation} from '../../fakes/fakeStorage';

installFakeTimers();

const match = buildMatch({goals: [buildGoal()]});
const matchText = encodeValue(match);

function listBackupTexts(app) {
  return listStoredKeys(app, 'backup:').map(key => app.storage.items.get(key));
}

function isMatchRead({name, key}) {
  return name === 'getItem' && key === 'currentMatch';
}

test('starts a fresh install in setup without a notice', async () => {
  const app = await launchApp();

  expect([app.getMatch().status, app.getNotice()]).toEqual(['setup', null]);
});

test('restores a running clock that kept counting', async () => {
  const app = await launchApp({match: buildRunningMatch({clockText: '05:00'})});

  expect((await restartApp(app, {closedMs: 20_000})).getClockText()).toBe(
    '05:20',
  );
});

test('restores a clock however far it has run', async () => {
  const app = await launchApp({
    match: buildRunningMatch({clockMs: Number.MAX_SAFE_INTEGER}),
  });
  await advanceTime(5000);

  app.dispatch(recordGoal('home'));
  await advanceTime();

  expect((await restartApp(app)).getMatch().goals).toHaveLength(1);
});

test('recounts a stored score that disagrees with the goals', async () => {
  const app = await launchApp({match: {...match, teams: buildMatch().teams}});

  expect(app.getMatch().teams.home.goals).toBe(1);
});

describe.each([
  ['empty text', ''],
  ['truncated JSON', matchText.slice(0, -20)],
  ['JSON null', 'null'],
  ['a JSON array', '[]'],
  ['a field of the wrong type', encodeValue({...match, goals: 'none'})],
  ['a missing field', encodeValue({...match, teams: undefined})],
  ['a negative clock', encodeValue({...match, clockMs: -1})],
  ['a running clock without a start', encodeValue({...match, running: true})],
  ['a period without its predecessors', encodeValue({...match, period: 1e9})],
  ['the status finished', encodeValue({...match, status: 'finished'})],
  ['no format version', JSON.stringify(match)],
  ['a newer format version', JSON.stringify({...match, formatVersion: 2})],
])('a stored match with %s', (_fault, text) => {
  test('gives a fresh match and the notice', async () => {
    const app = await launchApp({texts: {currentMatch: text}});

    expect(app.getMatch()).toMatchObject({status: 'setup', goals: []});
    expect(app.getNotice()).toEqual({type: 'matchUnreadable'});
  });

  test('is copied to a backup', async () => {
    const app = await launchApp({texts: {currentMatch: text}});

    expect(app.storage.items.get(`backup:${NOW_MS}`)).toBe(text);
  });
});

describe('an unreadable value', () => {
  test('is not overwritten while its backup cannot be written', async () => {
    const storage = buildStorage({texts: {currentMatch: '{'}});
    storage.shouldReject = ({key}) => key.startsWith('backup:');
    const app = await launchApp({storage});

    app.dispatch(recordGoal('home'));
    await advanceTime(10_000);

    expect(storage.items.get('currentMatch')).toBe('{');
  });

  test('is reported and backed up at one start only', async () => {
    const app = await restartApp(
      await launchApp({texts: {currentMatch: '{'}}),
      {closedMs: 1000},
    );

    expect([app.getNotice(), listBackupTexts(app)]).toEqual([null, ['{']]);
  });

  test('has its own backup beside another of the same millisecond', async () => {
    const app = await launchApp({
      texts: {currentMatch: 'first', settings: 'second'},
    });

    expect(listBackupTexts(app).sort()).toEqual(['first', 'second']);
  });

  test('in the match leaves the settings and their format in use', async () => {
    const matchFormat = buildFormat({periodMs: 750_000});

    const app = await launchApp({
      texts: {currentMatch: '{'},
      settings: {matchFormat},
    });

    expect(app.getMatch().matchFormat).toEqual(matchFormat);
  });

  test('in the settings gives the defaults and leaves the match', async () => {
    const app = await launchApp({match, settings: {haptics: 'yes'}});

    expect([app.getSettings(), app.getMatch()]).toEqual([
      DEFAULT_SETTINGS,
      match,
    ]);
  });

  test('in the settings shows its own notice', async () => {
    const app = await launchApp({match, texts: {settings: '{'}});

    expect(app.getNotice()).toEqual({type: 'settingsUnreadable'});
  });
});

describe('rejected reads', () => {
  async function launchWithRejections(rejectionCount) {
    const storage = buildStorage({match});
    storage.shouldReject = operation =>
      isMatchRead(operation) &&
      storage.operations.filter(isMatchRead).length <= rejectionCount;
    const app = createApp(storage);
    await advanceTime(1000);
    return app;
  }

  test('load the match on the third attempt', async () => {
    const app = await launchWithRejections(2);

    expect([app.getMatch(), app.getNotice()]).toEqual([match, null]);
  });

  test('give a fresh match and the notice after three attempts', async () => {
    const app = await launchWithRejections(3);

    expect(app.getMatch().status).toBe('setup');
    expect(app.getNotice()).toEqual({type: 'matchUnreadable'});
  });

  test('leave the stored match for the next start if the match does not change', async () => {
    const app = await launchWithRejections(3);

    app.dispatch(settingsChanged({haptics: false}));
    await advanceTime(10_000);

    expect((await restartApp(app)).getMatch()).toEqual(match);
  });

  test('back up the stored match before the first write', async () => {
    const app = await launchWithRejections(3);

    app.dispatch(recordGoal('away'));
    await advanceTime();

    expect(listBackupTexts(app)).toEqual([matchText]);
  });

  test('do not prevent saving if they never end', async () => {
    const app = await launchWithRejections(Infinity);

    app.dispatch(recordGoal('away'));
    await advanceTime();

    expect(readStoredJson(app, 'currentMatch').goals).toMatchObject([
      {side: 'away'},
    ]);
  });
});

describe.each(['currentMatch', 'settings'])(
  'a read of %s that takes a minute',
  slowKey => {
    function createSlowApp() {
      const storage = buildStorage({match, settings: {haptics: false}});
      storage.getDelayMs = ({name, key}) =>
        name === 'getItem' && key === slowKey ? 60_000 : 0;
      return createApp(storage);
    }

    test('keeps the app loading and writes nothing', async () => {
      const app = createSlowApp();

      await advanceTime(59_000);

      expect(app.isLoaded()).toBe(false);
      expect(app.storage.operations.filter(isWriteOperation)).toEqual([]);
    });

    test('loads the stored values in the end', async () => {
      const app = createSlowApp();

      await advanceTime(60_000);

      expect([
        app.isLoaded(),
        app.getMatch(),
        app.getSettings().haptics,
      ]).toEqual([true, match, false]);
    });
  },
);
