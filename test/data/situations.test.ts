import {selectReductionsOfMatch} from 'data/redux/selectors';
import {matchActions} from 'data/redux/slices/match';
import {
  adjustClockTo,
  goToNextPeriod,
  startMatchClock,
} from 'data/redux/thunks/clock';
import {
  recordPunishment,
  recordTeamTimeout,
  saveMatchEvent,
} from 'data/redux/thunks/records';
import {undoLastStep} from 'data/redux/thunks/undo';
import {getCurrentMoment, isBallShown} from 'rules/clock';
import {getScheduledTimeMs} from 'rules/periods';
import {getPlayingTimeMs} from 'rules/playingTime';
import {getStoppageRemainingMs} from 'rules/stoppage';
import {getRemainingMs} from 'rules/teamReductions';
import {formatCountdown} from 'rules/time';

import {
  advanceTime,
  countHaptics,
  installFakeTimers,
  launchApp,
  restartApp,
} from '../builders/app';
import {
  buildMatch,
  buildRunningMatch,
  buildSuspension,
  parseClock,
} from '../builders/match';

installFakeTimers();

function getReductionTexts(app) {
  const match = app.getMatch();
  const playingTimeMs = getPlayingTimeMs(
    match,
    getCurrentMoment(match, Date.now()),
  );
  return selectReductionsOfMatch(match).home.map(reduction =>
    formatCountdown(getRemainingMs(reduction, playingTimeMs)),
  );
}

function getStoppageText(app) {
  return formatCountdown(getStoppageRemainingMs(app.getMatch(), Date.now()));
}

async function launchIntoTimeout(elapsedMs) {
  const app = await launchApp({match: buildRunningMatch({clockText: '12:00'})});
  app.dispatch(recordTeamTimeout('away'));
  await advanceTime(elapsedMs);
  return app;
}

describe('play resumes 40 s into a team time-out', () => {
  test('its countdown is cancelled', async () => {
    const app = await launchIntoTimeout(40_000);

    app.dispatch(startMatchClock());

    expect(app.getMatch().stoppageTimer).toBeNull();
  });

  test('its alerts are cancelled', async () => {
    const app = await launchIntoTimeout(40_000);

    app.dispatch(startMatchClock());
    await advanceTime(60_000);

    expect(countHaptics(app, 'timedAlert')).toBe(0);
  });
});

test('the match clock stays stopped when a team time-out runs out', async () => {
  const app = await launchIntoTimeout(75_000);

  expect([app.getMatch().running, app.getClockText()]).toEqual([
    false,
    '12:00',
  ]);
});

describe('a card during a team time-out', () => {
  async function suspendDuringTimeout() {
    const app = await launchIntoTimeout(20_000);
    app.dispatch(recordPunishment({side: 'home', player: 7}, 'suspension2'));
    return app;
  }

  test('carries the stopped match time', async () => {
    const app = await suspendDuringTimeout();

    expect(app.getMatch().punishments[0].clockMs).toBe(parseClock('12:00'));
  });

  test('counts down only from the restart', async () => {
    const app = await suspendDuringTimeout();

    await advanceTime(40_000);
    app.dispatch(startMatchClock());
    await advanceTime(5000);

    expect(getReductionTexts(app)).toEqual(['1:55']);
  });
});

test('the second half starts at a continuous 30:00 after a first half of 31:20', async () => {
  const app = await launchApp({match: buildRunningMatch({clockText: '31:20'})});

  app.dispatch(goToNextPeriod());

  const match = app.getMatch();
  expect(getScheduledTimeMs(match.matchFormat, match)).toBe(
    parseClock('30:00'),
  );
});

describe('two suspensions end in the same second', () => {
  async function runPastBothEnds() {
    const punishments = [
      buildSuspension({clockText: '10:00.100'}),
      buildSuspension({side: 'away', player: 4, clockText: '10:00.900'}),
    ];
    const app = await launchApp({
      match: buildRunningMatch({clockText: '11:58', punishments}),
    });
    await advanceTime(30_000);
    return app;
  }

  test('one notice names both', async () => {
    const app = await runPastBothEnds();

    expect(app.getNotice().alerts).toEqual([
      {
        type: 'reductionEnd',
        players: [
          {side: 'home', player: 7},
          {side: 'away', player: 4},
        ],
      },
    ]);
  });

  test('the alert fires once', async () => {
    const app = await runPastBothEnds();

    expect(app.device.triggeredHaptics).toEqual(['timedAlert']);
  });
});

describe('the app is closed for 20 s', () => {
  test('a team time-out shows the right remainder', async () => {
    const app = await launchIntoTimeout(15_000);

    expect(getStoppageText(await restartApp(app, {closedMs: 20_000}))).toBe(
      '0:25',
    );
  });

  test('a team time-out still gives both alerts', async () => {
    const app = await restartApp(await launchIntoTimeout(15_000), {
      closedMs: 20_000,
    });

    await advanceTime(25_000);

    expect(countHaptics(app, 'timedAlert')).toBe(2);
  });

  test('a break shows the right remainder', async () => {
    const app = await launchApp({match: buildMatch({clockText: '30:00'})});
    app.dispatch(goToNextPeriod());
    await advanceTime(15_000);

    expect(getStoppageText(await restartApp(app, {closedMs: 20_000}))).toBe(
      '9:25',
    );
  });

  test('a suspension shows the right remainder', async () => {
    const app = await launchApp({
      match: buildRunningMatch({clockText: '10:00'}),
    });
    app.dispatch(recordPunishment({side: 'home', player: 7}, 'suspension2'));
    await advanceTime(15_000);

    expect(
      getReductionTexts(await restartApp(app, {closedMs: 20_000})),
    ).toEqual(['1:25']);
  });
});

describe('the remainder of a suspension stays within its length', () => {
  const suspension = buildSuspension({clockText: '10:00'});

  test.each([
    [
      'its time is edited to later',
      saveMatchEvent({...suspension, clockMs: parseClock('25:00')}),
      '2:00',
    ],
    [
      'its time is edited to earlier',
      saveMatchEvent({...suspension, clockMs: parseClock('01:00')}),
      '0:00',
    ],
    ['the clock is wound back before it', adjustClockTo(60), '2:00'],
  ])('when %s', async (_case, thunk, expected) => {
    const app = await launchApp({
      match: buildMatch({clockText: '11:00', punishments: [suspension]}),
    });

    app.dispatch(thunk);

    expect(getReductionTexts(app)).toEqual([expected]);
  });
});

test('the next period follows a starting team that is corrected at 03:00', async () => {
  const app = await launchApp({
    match: buildRunningMatch({clockText: '03:00', startingTeam: 'home'}),
  });

  app.dispatch(matchActions.tossChosen('away'));
  app.dispatch(goToNextPeriod());

  expect(isBallShown(app.getMatch(), 'home', Date.now())).toBe(true);
});

test('undo restores the period, clock and countdowns after a period change at 29:55', async () => {
  const punishments = [buildSuspension({clockText: '29:00'})];
  const app = await launchApp({
    match: buildRunningMatch({clockText: '29:55', punishments}),
  });
  app.dispatch(goToNextPeriod());
  await advanceTime(3000);

  app.dispatch(undoLastStep());

  expect(app.getMatch()).toMatchObject({
    period: 1,
    running: true,
    stoppageTimer: null,
  });
  expect(app.getClockText()).toBe('29:58');
  expect(getReductionTexts(app)).toEqual(['1:02']);
});
