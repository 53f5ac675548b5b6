import fc from 'fast-check';

import {goToNextPeriod, toggleMatchClock} from 'data/redux/thunks/clock';
import {listPastMatchKeys, readPastMatches} from 'data/redux/thunks/history';
import {recordGoal} from 'data/redux/thunks/records';
import {getTimeline} from 'rules/events';
import {getMomentAt} from 'rules/playingTime';
import {getIneligiblePlayers} from 'rules/shootout';
import {getLeadSeries, getMatchSummary} from 'rules/summary';
import {getTeamReductions} from 'rules/teamReductions';
import {SIDES} from 'rules/types';

import {
  advanceTime,
  installFakeTimers,
  launchApp,
  restartApp,
} from '../../builders/app';
import {STORED_TEXTS, STORED_VALUES} from '../../fixtures/storage-format-1';
import {PROPERTY_OPTIONS, PROPERTY_TIMEOUT_MS} from './propertyOptions';

installFakeTimers();
jest.setTimeout(PROPERTY_TIMEOUT_MS);

function listPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

function replaceAtPath(value, [key, ...path], replacement) {
  const copy = Array.isArray(value) ? [...value] : {...value};
  copy[key] =
    path.length === 0
      ? replacement
      : replaceAtPath(value[key], path, replacement);
  return copy;
}

const replacementArbitrary = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.nat(5),
  fc.constantFrom(
    undefined,
    null,
    -1,
    0.5,
    8.64e15,
    1e300,
    Number.MAX_SAFE_INTEGER,
    [],
    'away',
    'setup',
    'break',
  ),
);

function createMangledTextArbitrary(key) {
  const text = STORED_TEXTS[key];
  const value = STORED_VALUES[key];
  return fc.oneof(
    fc.string({unit: 'binary'}),
    fc.json(),
    fc
      .tuple(fc.nat(text.length), fc.nat(text.length), fc.string())
      .map(
        ([start, count, insertion]) =>
          text.slice(0, start) + insertion + text.slice(start + count),
      ),
    {
      weight: 6,
      arbitrary: fc
        .tuple(fc.constantFrom(...listPaths(value)), replacementArbitrary)
        .map(([path, replacement]) =>
          JSON.stringify(replaceAtPath(value, path, replacement)),
        ),
    },
  );
}

/** Derives what the screens show, so that a value that would crash one throws here. */
function deriveViews(match) {
  getMatchSummary(match);
  getLeadSeries(match, 10);
  getTimeline(match);
  for (const side of SIDES) {
    getIneligiblePlayers(match, side);
    getTeamReductions(match, side).forEach(({endMs}) =>
      getMomentAt(match, endMs),
    );
  }
}

async function launchWithText(key, text) {
  jest.clearAllTimers();
  const app = await launchApp({texts: {...STORED_TEXTS, [key]: text}});
  const keys = await app.dispatch(listPastMatchKeys());
  const entries = await app.dispatch(readPastMatches(keys));
  [app.getMatch(), ...entries.map(({match}) => match)]
    .filter(Boolean)
    .forEach(deriveViews);
  return app;
}

describe.each(Object.keys(STORED_TEXTS))('with any text in %s', key => {
  test('the app starts, and a match can be played and restored', async () => {
    const property = fc.asyncProperty(
      createMangledTextArbitrary(key),
      async text => {
        const app = await launchWithText(key, text);
        expect(app.isLoaded()).toBe(true);

        app.dispatch(toggleMatchClock());
        await advanceTime(1500);
        app.dispatch(recordGoal('home'));
        app.dispatch(goToNextPeriod());
        await advanceTime();

        expect((await restartApp(app)).getMatch()).toEqual(app.getMatch());
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each(['currentMatch', 'settings'])(
  'any text in %s stays stored or is backed up',
  async key => {
    const property = fc.asyncProperty(
      createMangledTextArbitrary(key),
      async text => {
        const app = await launchWithText(key, text);

        expect([...app.storage.items.values()]).toContain(text);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);
