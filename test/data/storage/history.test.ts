import {
  deletePastMatches,
  listPastMatchKeys,
  readPastMatches,
  resetMatch,
} from 'data/redux/thunks/history';
import {encodeValue} from 'data/storage/storageFormat';

import {
  advanceTime,
  installFakeTimers,
  launchApp,
  listStoredKeys,
} from '../../builders/app';
import {buildMatch} from '../../builders/match';
import {isWriteOperation} from '../../fakes/fakeStorage';

installFakeTimers();

function getKey(startedAt) {
  return `finishedMatch:${startedAt}:past-${startedAt}`;
}

function launchWithHistory(startTimes) {
  const entries = startTimes.map(startedAt => [
    getKey(startedAt),
    encodeValue(
      buildMatch({id: `past-${startedAt}`, status: 'finished', startedAt}),
    ),
  ]);
  return launchApp({
    match: buildMatch(),
    settings: {},
    texts: Object.fromEntries(entries),
  });
}

describe('with 1,000 stored matches', () => {
  const startTimes = Array.from({length: 1000}, (_, index) => index);

  test('start-up reads no history', async () => {
    const app = await launchWithHistory(startTimes);

    expect(app.storage.operations).toEqual([
      {name: 'getItem', key: 'settings'},
      {name: 'getItem', key: 'currentMatch'},
    ]);
  });

  test('a page reads only its own matches', async () => {
    const app = await launchWithHistory(startTimes);
    app.storage.operations.length = 0;

    const keys = await app.dispatch(listPastMatchKeys());
    await app.dispatch(readPastMatches(keys.slice(0, 2)));

    expect(app.storage.operations).toEqual([
      {name: 'getAllKeys'},
      {name: 'getItem', key: getKey(999)},
      {name: 'getItem', key: getKey(998)},
    ]);
  });
});

test('lists the newest match first', async () => {
  const app = await launchWithHistory([20, 100, 3]);

  expect(await app.dispatch(listPastMatchKeys())).toEqual(
    [100, 20, 3].map(getKey),
  );
});

test.each([
  ['corrupt', storage => storage.items.set(getKey(1), '{')],
  [
    'rejected',
    storage => (storage.shouldReject = ({key}) => key === getKey(1)),
  ],
])(
  'keeps the row of a %s match beside the readable ones',
  async (_fault, applyFault) => {
    const app = await launchWithHistory([1, 2]);
    applyFault(app.storage);

    expect(
      await app.dispatch(readPastMatches([getKey(2), getKey(1)])),
    ).toMatchObject([{match: {id: 'past-2'}}, {startedAt: 1, match: null}]);
  },
);

test.each(['finishedMatch:', 'finishedMatch:99999999999999999999:id'])(
  'gives the malformed key %s a valid date',
  async key => {
    const app = await launchApp({texts: {[key]: '{'}});

    expect(await app.dispatch(readPastMatches([key]))).toEqual([
      {key, startedAt: 0, match: null},
    ]);
  },
);

test('deletes only the given matches', async () => {
  const app = await launchWithHistory([1, 2, 3]);

  await app.dispatch(deletePastMatches([getKey(1), getKey(3)]));

  expect(listStoredKeys(app, 'finishedMatch:')).toEqual([getKey(2)]);
});

test('deletes a match while the write queue is blocked by a full disk', async () => {
  const app = await launchWithHistory([1]);
  app.storage.shouldReject = isWriteOperation;
  app.dispatch(resetMatch());
  await advanceTime();

  await app.dispatch(deletePastMatches([getKey(1)]));

  expect(app.storage.items.has(getKey(1))).toBe(false);
});

test('does not bring back a match that was deleted during its write', async () => {
  const app = await launchWithHistory([]);
  app.storage.getDelayMs = operation => (isWriteOperation(operation) ? 500 : 0);
  app.dispatch(resetMatch());
  const keys = await app.dispatch(listPastMatchKeys());

  const deletion = app.dispatch(deletePastMatches(keys));
  await advanceTime(5000);

  expect(await deletion).toHaveLength(1);
  expect(listStoredKeys(app, 'finishedMatch:')).toEqual([]);
});

test('reports a failed deletion and the keys deleted before it', async () => {
  const app = await launchWithHistory([1, 2, 3]);
  app.storage.shouldReject = ({key}) => key === getKey(2);

  const deletedKeys = await app.dispatch(
    deletePastMatches([1, 2, 3].map(getKey)),
  );

  expect([deletedKeys, app.getNotice()]).toEqual([
    [getKey(1)],
    {type: 'deleteFailure'},
  ]);
});
