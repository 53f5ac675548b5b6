import {listPastMatchKeys, readPastMatches} from 'data/redux/thunks/history';

import {installFakeTimers, launchApp} from '../../builders/app';
import {
  FINISHED_MATCH_KEY,
  STORED_TEXTS,
  STORED_VALUES,
} from '../../fixtures/storage-format-1';

installFakeTimers();

test('loads every field of the current match', async () => {
  const app = await launchApp({texts: STORED_TEXTS});

  expect({formatVersion: 1, ...app.getMatch()}).toEqual(
    STORED_VALUES.currentMatch,
  );
});

test('loads every field of the settings', async () => {
  const app = await launchApp({texts: STORED_TEXTS});

  expect({formatVersion: 1, ...app.getSettings()}).toEqual(
    STORED_VALUES.settings,
  );
});

test('loads every field of a finished match', async () => {
  const app = await launchApp({texts: STORED_TEXTS});

  const keys = await app.dispatch(listPastMatchKeys());
  const entries = await app.dispatch(readPastMatches(keys));

  expect(entries.map(({match}) => ({formatVersion: 1, ...match}))).toEqual([
    STORED_VALUES[FINISHED_MATCH_KEY],
  ]);
});
