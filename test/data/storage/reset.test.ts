import {matchActions} from 'data/redux/slices/match';
import {
  listPastMatchKeys,
  readPastMatches,
  resetMatch,
} from 'data/redux/thunks/history';
import {recordGoal} from 'data/redux/thunks/records';
import {undoLastStep} from 'data/redux/thunks/undo';

import {
  advanceTime,
  installFakeTimers,
  launchApp,
  listStoredKeys,
  readStoredJson,
  restartApp,
} from '../../builders/app';
import {
  buildFormat,
  buildGoal,
  buildRunningMatch,
  buildSetupMatch,
  NOW_MS,
} from '../../builders/match';
import {isWriteOperation} from '../../fakes/fakeStorage';

installFakeTimers();

const WRITE_DELAY_MS = 100;
const ARCHIVE_KEY = `finishedMatch:${NOW_MS}:match`;
const RESET_WRITE_KEYS = [ARCHIVE_KEY, 'currentMatch', 'settings'];

const match = buildRunningMatch({
  goals: [buildGoal()],
  startingTeam: 'home',
  format: {periodMs: 900_000},
});

function launchLiveApp() {
  return launchApp({
    match,
    settings: {lastPlayerBySide: {home: 7, away: 9}, sounds: false},
  });
}

/** Every copy of `match` that the referee can see, as the current one or in the list. */
async function findCopies(app) {
  const keys = await app.dispatch(listPastMatchKeys());
  const entries = await app.dispatch(readPastMatches(keys));
  return [app.getMatch(), ...entries.map(entry => entry.match)].filter(
    ({id}) => id === match.id,
  );
}

test('starts a new match that keeps only the format', async () => {
  const app = await launchLiveApp();
  app.dispatch(matchActions.teamColorChosen({side: 'home', colorId: 'red'}));

  app.dispatch(resetMatch());

  expect(app.getMatch()).toEqual(
    buildSetupMatch({
      id: expect.stringMatching(/^id-/),
      matchFormat: match.matchFormat,
    }),
  );
});

test('resets the last punished numbers and keeps the other settings', async () => {
  const app = await launchLiveApp();

  app.dispatch(resetMatch());

  expect(app.getSettings()).toMatchObject({
    lastPlayerBySide: {home: 1, away: 1},
    sounds: false,
  });
});

test('remembers an edited format in the settings', async () => {
  const app = await launchLiveApp();
  const matchFormat = buildFormat({periodMs: 750_000});

  app.dispatch(
    matchActions.detailsChanged({matchFormat, teamNames: {home: '', away: ''}}),
  );

  expect(app.getSettings().matchFormat).toEqual(matchFormat);
});

test('archives the match as finished, with its clock stopped', async () => {
  const app = await launchLiveApp();
  await advanceTime(5000);

  app.dispatch(resetMatch());
  await advanceTime();

  expect(readStoredJson(app, ARCHIVE_KEY)).toMatchObject({
    status: 'finished',
    running: false,
    clockMs: 5000,
    goals: match.goals,
  });
});

test('does not archive a match that was never started', async () => {
  const app = await launchApp();

  app.dispatch(resetMatch());
  await advanceTime();

  expect(listStoredKeys(app, 'finishedMatch:')).toEqual([]);
});

test('writes the archive before the new match', async () => {
  const app = await launchLiveApp();

  app.dispatch(resetMatch());
  await advanceTime();

  expect(
    app.storage.operations.filter(isWriteOperation).map(({key}) => key),
  ).toEqual(RESET_WRITE_KEYS);
});

test('keeps a goal that was unsaved at a reset which ends after its archive is written', async () => {
  const app = await launchLiveApp();
  app.storage.shouldReject = isWriteOperation;
  app.dispatch(recordGoal('away'));
  await advanceTime();
  app.dispatch(resetMatch());
  app.storage.shouldReject = () => app.storage.items.has(ARCHIVE_KEY);
  await advanceTime(10_000);

  expect(await findCopies(await restartApp(app))).toMatchObject([
    {goals: [{side: 'home'}, {side: 'away'}]},
  ]);
});

test('hides the archive of an undone reset without deleting it', async () => {
  const app = await launchLiveApp();
  app.dispatch(resetMatch());

  app.dispatch(undoLastStep());
  await advanceTime();

  expect(await app.dispatch(listPastMatchKeys())).toEqual([]);
  expect(listStoredKeys(app, 'finishedMatch:')).toEqual([ARCHIVE_KEY]);
});

test('overwrites the archive of an undone reset with the next reset', async () => {
  const app = await launchLiveApp();

  for (const thunk of [
    resetMatch(),
    undoLastStep(),
    recordGoal('away'),
    resetMatch(),
  ]) {
    app.dispatch(thunk);
    await advanceTime();
  }

  expect(await findCopies(app)).toMatchObject([
    {goals: [{side: 'home'}, {side: 'away'}]},
  ]);
});

describe.each([
  ['a reset', [resetMatch()]],
  [
    'a reset behind a write in flight',
    [matchActions.sidesSwapped(), resetMatch()],
  ],
  ['an undone reset', [resetMatch(), undoLastStep()]],
  [
    'a reset that is undone and repeated',
    [resetMatch(), undoLastStep(), resetMatch()],
  ],
  ['two resets', [resetMatch(), resetMatch()]],
])('%s leaves exactly one copy of the match', (_scenario, actions) => {
  const copies = [{goals: match.goals}];

  async function performActions(rejectedKey = null) {
    const app = await launchLiveApp();
    app.storage.getDelayMs = operation =>
      isWriteOperation(operation) ? WRITE_DELAY_MS : 0;
    app.storage.shouldReject = operation =>
      isWriteOperation(operation) && operation.key === rejectedKey;
    actions.forEach(action => app.dispatch(action));
    return app;
  }

  test.each([0, 1, 2, 3, 4])(
    'if the app is killed after %i writes',
    async writeCount => {
      const app = await performActions();
      await advanceTime(writeCount * WRITE_DELAY_MS);

      expect(await findCopies(await restartApp(app))).toMatchObject(copies);
    },
  );

  test.each([0, 1, 2, 3, 4])(
    'if it is reset again after a kill at %i writes',
    async writeCount => {
      const app = await performActions();
      await advanceTime(writeCount * WRITE_DELAY_MS);
      const restartedApp = await restartApp(app);

      restartedApp.dispatch(resetMatch());
      await advanceTime();

      expect(await findCopies(restartedApp)).toMatchObject(copies);
    },
  );

  describe.each(RESET_WRITE_KEYS)('if the write of %s fails', rejectedKey => {
    test('while the app runs', async () => {
      const app = await performActions(rejectedKey);
      await advanceTime(10_000);

      expect(await findCopies(app)).toMatchObject(copies);
    });

    test('until the app is killed', async () => {
      const app = await performActions(rejectedKey);
      await advanceTime(10_000);

      expect(await findCopies(await restartApp(app))).toMatchObject(copies);
    });

    test('until a retry succeeds', async () => {
      const app = await performActions(rejectedKey);
      await advanceTime(10_000);
      app.storage.shouldReject = () => false;
      await advanceTime(10_000);

      const restartedApp = await restartApp(app);

      expect(restartedApp.getMatch()).toEqual(app.getMatch());
      expect(await findCopies(restartedApp)).toMatchObject(copies);
    });
  });
});
