import {
  adjustClockBy,
  applyAutomaticStop,
  goToNextPeriod,
  reverseAutomaticStop,
  toggleMatchClock,
} from 'data/redux/thunks/clock';
import {recordPunishment} from 'data/redux/thunks/records';

import {advanceTime, installFakeTimers, launchApp} from '../../builders/app';
import {buildMatch, buildRunningMatch, parseClock} from '../../builders/match';
import {measureClockErrorMs} from '../../measurements/clockError';

installFakeTimers();

const HOME_7 = {side: 'home', player: 7};

test('runs the clock between two toggles', async () => {
  const app = await launchApp();

  app.dispatch(toggleMatchClock());
  await advanceTime(5000);
  app.dispatch(toggleMatchClock());
  await advanceTime(5000);

  expect(app.getClockText()).toBe('00:05');
});

test('adjusts a stopped clock by whole seconds', async () => {
  const app = await launchApp({match: buildMatch({clockText: '05:00.400'})});

  app.dispatch(adjustClockBy(-3));

  expect(app.getMatch().clockMs).toBe(parseClock('04:57.400'));
});

test('passes the toss to the overtime', async () => {
  const app = await launchApp({match: buildMatch({period: 2})});

  app.dispatch(goToNextPeriod('away'));

  expect(app.getMatch().overtimeStartingSides).toEqual(['away']);
});

test('has no error after 60 min with 200 stops and 20 restarts', async () => {
  expect(await measureClockErrorMs()).toBe(0);
});

describe('the automatic stop', () => {
  /** Register punishment has been open for 5 s since 10:00. */
  async function openRegistration({
    match = buildRunningMatch({clockText: '10:00'}),
    stopClockForPunishments = true,
  } = {}) {
    const app = await launchApp({match, settings: {stopClockForPunishments}});
    app.dispatch(applyAutomaticStop());
    await advanceTime(5000);
    return app;
  }

  test('is off by default', async () => {
    const app = await launchApp({match: buildRunningMatch()});

    app.dispatch(applyAutomaticStop());

    expect(app.getMatch().running).toBe(true);
  });

  test('stops the clock at once', async () => {
    const app = await openRegistration();

    expect(app.getClockText()).toBe('10:00');
  });

  test('is reversed by Cancel', async () => {
    const app = await openRegistration();

    app.dispatch(reverseAutomaticStop());

    expect([app.getMatch().running, app.getClockText()]).toEqual([
      true,
      '10:05',
    ]);
  });

  test('leaves no undo step once reversed', async () => {
    const app = await openRegistration();

    app.dispatch(reverseAutomaticStop());

    expect(app.getUndoType()).toBeNull();
  });

  test('is reversed by a warning, which takes the running time', async () => {
    const app = await openRegistration();

    app.dispatch(recordPunishment(HOME_7, 'warning'));

    expect(app.getMatch()).toMatchObject({
      running: true,
      punishments: [{clockMs: parseClock('10:05')}],
    });
  });

  test.each(['suspension2', 'disqualification'])(
    'stays after a %s, also when the screen closes',
    async type => {
      const app = await openRegistration();

      app.dispatch(recordPunishment(HOME_7, type));
      app.dispatch(reverseAutomaticStop());

      expect(app.getMatch()).toMatchObject({
        running: false,
        punishments: [{clockMs: parseClock('10:00')}],
      });
    },
  );

  test('is not reversed after the clock was touched', async () => {
    const app = await openRegistration();
    app.dispatch(toggleMatchClock());
    app.dispatch(toggleMatchClock());

    app.dispatch(reverseAutomaticStop());

    expect(app.getMatch().running).toBe(false);
  });

  test('does not start a clock that was stopped before', async () => {
    const app = await openRegistration({match: buildMatch()});

    app.dispatch(reverseAutomaticStop());

    expect(app.getMatch().running).toBe(false);
  });
});
