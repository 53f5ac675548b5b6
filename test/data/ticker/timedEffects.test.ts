import {touchLockChanged} from 'data/redux/slices/interface';
import {matchActions} from 'data/redux/slices/match';
import {
  goToNextPeriod,
  startMatchClock,
  stopMatchClock,
} from 'data/redux/thunks/clock';
import {recordGoal, recordTeamTimeout} from 'data/redux/thunks/records';
import {undoLastStep} from 'data/redux/thunks/undo';

import {
  advanceTime,
  countHaptics,
  installFakeTimers,
  launchApp,
  restartApp,
  shiftDeviceTime,
} from '../../builders/app';
import {
  buildFormat,
  buildMatch,
  buildRunningMatch,
  buildSuspension,
} from '../../builders/match';

installFakeTimers();

function getAlertTypes(app) {
  return app.getNotice()?.alerts.map(({type}) => type);
}

function launchBeforePeriodEnd(overrides = {}) {
  return launchApp({
    match: buildRunningMatch({clockText: '29:58', ...overrides}),
  });
}

async function stayInBackground(app, durationMs) {
  app.ticker.pauseTicks();
  await advanceTime(durationMs);
  app.ticker.resumeTicks();
  await advanceTime();
}

describe('timed alerts', () => {
  test('the end of a period alerts once, with sound', async () => {
    const app = await launchBeforePeriodEnd();

    await advanceTime(120_000);

    expect(app.device).toMatchObject({
      triggeredHaptics: ['timedAlert'],
      playedSounds: ['alert'],
    });
  });

  test('the end of a suspension alerts once, without sound', async () => {
    const app = await launchApp({
      match: buildRunningMatch({
        clockText: '11:58',
        punishments: [buildSuspension()],
      }),
    });

    await advanceTime(10_000);

    expect(app.device).toMatchObject({
      triggeredHaptics: ['timedAlert'],
      playedSounds: [],
    });
  });

  test('a team time-out sounds at 50 s and at 60 s', async () => {
    const app = await launchApp({match: buildRunningMatch()});
    app.dispatch(recordTeamTimeout('home'));
    const soundCounts = [];

    for (const durationMs of [49_999, 1, 9999, 1, 20_000]) {
      await advanceTime(durationMs);
      soundCounts.push(app.device.playedSounds.length);
    }

    expect(soundCounts).toEqual([0, 1, 1, 2, 2]);
  });

  test('the end of a break shows a notice', async () => {
    const app = await launchApp({
      match: buildMatch({format: {breakMs: 60_000}}),
    });
    app.dispatch(goToNextPeriod());

    await advanceTime(60_000);

    expect(getAlertTypes(app)).toEqual(['breakEnd']);
  });

  test('alerts continue under the touch lock', async () => {
    const app = await launchBeforePeriodEnd();
    app.dispatch(touchLockChanged(true));

    await advanceTime(2000);

    expect(getAlertTypes(app)).toEqual(['periodEnd']);
  });

  test('a stop before a late tick still alerts', async () => {
    const app = await launchBeforePeriodEnd();
    shiftDeviceTime(2020);

    app.dispatch(stopMatchClock());

    expect(getAlertTypes(app)).toEqual(['periodEnd']);
  });

  test('an undone stop alerts for the time that it gives back', async () => {
    const app = await launchBeforePeriodEnd();
    app.dispatch(stopMatchClock());
    await advanceTime(5000);

    app.dispatch(undoLastStep());

    expect(countHaptics(app, 'timedAlert')).toBe(1);
  });

  test('a format edit that ends the period and a suspension does not alert', async () => {
    const app = await launchApp({
      match: buildRunningMatch({
        clockText: '11:30',
        punishments: [buildSuspension()],
      }),
    });

    app.dispatch(
      matchActions.detailsChanged({
        matchFormat: buildFormat({periodMs: 660_000, suspensionMs: 60_000}),
        teamNames: {home: '', away: ''},
      }),
    );
    await advanceTime(60_000);

    expect(app.device.triggeredHaptics).toEqual([]);
  });

  test('a restart does not repeat an alert', async () => {
    const app = await launchBeforePeriodEnd();
    await advanceTime(5000);

    const restartedApp = await restartApp(app);
    await advanceTime(5000);

    expect(restartedApp.device.triggeredHaptics).toEqual([]);
  });
});

describe('return from the background', () => {
  const punishments = [
    buildSuspension({clockText: '26:00'}),
    buildSuspension({player: 8, clockText: '27:00'}),
  ];

  test('shows everything that was missed in one notice', async () => {
    const app = await launchBeforePeriodEnd({clockText: '27:30', punishments});

    await stayInBackground(app, 300_000);

    expect(app.getNotice().alerts).toMatchObject([
      {type: 'periodEnd'},
      {type: 'reductionEnd', players: [{player: 7}, {player: 8}]},
    ]);
  });

  test('alerts once for everything that was missed', async () => {
    const app = await launchBeforePeriodEnd({clockText: '27:30', punishments});

    await stayInBackground(app, 300_000);
    await stayInBackground(app, 10_000);

    expect(app.device).toMatchObject({
      triggeredHaptics: ['timedAlert'],
      playedSounds: ['alert'],
    });
  });

  test('reports only the end of a missed time-out', async () => {
    const app = await launchApp({match: buildMatch()});
    app.dispatch(recordTeamTimeout('home'));

    await stayInBackground(app, 300_000);

    expect(getAlertTypes(app)).toEqual(['timeoutEnd']);
  });

  test('reminds of a stopped clock once', async () => {
    const app = await launchApp({match: buildMatch()});

    await stayInBackground(app, 300_000);

    expect(app.device.triggeredHaptics).toEqual(['reminder']);
  });
});

describe('the stopped-clock reminder', () => {
  test('repeats every 30 s', async () => {
    const app = await launchApp({match: buildRunningMatch()});
    app.dispatch(stopMatchClock());
    const reminderCounts = [];

    for (const durationMs of [29_999, 1, 30_000]) {
      await advanceTime(durationMs);
      reminderCounts.push(countHaptics(app, 'reminder'));
    }

    expect(reminderCounts).toEqual([0, 1, 2]);
  });

  test('is not postponed by a record', async () => {
    const app = await launchApp({match: buildMatch()});
    await advanceTime(20_000);

    app.dispatch(recordGoal('home'));
    await advanceTime(10_000);

    expect(countHaptics(app, 'reminder')).toBe(1);
  });

  test('starts its interval again with each stop', async () => {
    const app = await launchApp({match: buildMatch()});
    await advanceTime(20_000);

    app.dispatch(startMatchClock());
    app.dispatch(stopMatchClock());
    await advanceTime(20_000);

    expect(countHaptics(app, 'reminder')).toBe(0);
  });

  test('first comes 30 s after a team time-out has ended', async () => {
    const app = await launchApp({match: buildRunningMatch()});
    app.dispatch(recordTeamTimeout('home'));

    await advanceTime(90_000);

    expect(app.device.triggeredHaptics.slice(2)).toEqual([
      'timedAlert',
      'timedAlert',
      'reminder',
    ]);
  });

  test('continues after the device time was set back', async () => {
    const app = await launchApp({match: buildMatch()});

    shiftDeviceTime(-3_600_000);
    await advanceTime(31_000);

    expect(countHaptics(app, 'reminder')).toBe(1);
  });

  test('can be switched off', async () => {
    const app = await launchApp({
      match: buildMatch(),
      settings: {stoppedClockReminder: false},
    });

    await advanceTime(90_000);

    expect(app.device.triggeredHaptics).toEqual([]);
  });
});
