import {recordTeamTimeout} from 'data/redux/thunks/records';

import {
  advanceTime,
  installFakeTimers,
  launchApp,
  shiftDeviceTime,
} from '../../builders/app';
import {
  buildMatch,
  buildRunningMatch,
  buildSuspension,
  NOW_MS,
} from '../../builders/match';

installFakeTimers();

/** The times of the ticks in the next `durationMs`, relative to now. */
async function collectTickTimes(app, durationMs) {
  const startMs = Date.now();
  const timesMs = [];
  app.ticker.addListener((_previous, {nowMs}) => timesMs.push(nowMs - startMs));
  await advanceTime(durationMs);
  return timesMs;
}

test('ticks on the true second of the match clock', async () => {
  const app = await launchApp({
    match: buildRunningMatch({clockText: '05:00.300'}),
  });

  expect(await collectTickTimes(app, 3000)).toEqual([700, 1700, 2700]);
});

test('ticks on the true second of a time-out', async () => {
  const app = await launchApp({match: buildMatch()});
  await advanceTime(250);
  app.dispatch(recordTeamTimeout('home'));

  expect(await collectTickTimes(app, 2500)).toEqual([1000, 2000]);
});

test('ticks once a second while the device time is before the start', async () => {
  const app = await launchApp({
    match: buildRunningMatch({clockText: '05:00.999'}),
  });
  shiftDeviceTime(-3_600_000);
  app.ticker.resumeTicks();

  expect(await collectTickTimes(app, 2000)).toHaveLength(2);
});

test('does not tick while paused', async () => {
  const app = await launchApp({match: buildRunningMatch()});

  app.ticker.pauseTicks();

  expect(await collectTickTimes(app, 5000)).toEqual([]);
});

test('publishes the current time at once on resume', async () => {
  const app = await launchApp({match: buildRunningMatch()});
  app.ticker.pauseTicks();
  await advanceTime(20_500);

  app.ticker.resumeTicks();

  expect(app.ticker.getSnapshot().nowMs).toBe(NOW_MS + 20_500);
});

test('changes neither the store nor the storage while the clock runs', async () => {
  const app = await launchApp({
    match: buildRunningMatch({
      clockText: '10:00',
      punishments: [buildSuspension()],
    }),
  });
  const state = app.getState();
  app.storage.operations.length = 0;

  await advanceTime(60_000);

  expect(app.getState()).toBe(state);
  expect(app.storage.operations).toEqual([]);
});
