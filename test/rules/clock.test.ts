import {
  advancePeriod,
  getClockMs,
  getClockPhase,
  isBallShown,
  isTimeUp,
  setClockSecond,
  startClock,
  stopClock,
} from 'rules/clock';

import {
  buildMatch,
  buildRunningMatch,
  buildSetupMatch,
  NOW_MS,
  parseClock,
} from '../builders/match';

describe('clock value', () => {
  test('adds the time since the start while running', () => {
    const match = buildRunningMatch({clockText: '05:00'});

    expect(getClockMs(match, NOW_MS + 1234)).toBe(parseClock('05:01.234'));
  });

  test('stands still while stopped', () => {
    const match = buildMatch({clockText: '05:00'});

    expect(getClockMs(match, NOW_MS + 9000)).toBe(parseClock('05:00'));
  });

  test('adds nothing if the device time is before the start', () => {
    const match = buildRunningMatch({clockText: '05:00'});

    expect(getClockMs(match, NOW_MS - 9000)).toBe(parseClock('05:00'));
  });

  test('keeps counting past the length of the period', () => {
    const match = buildRunningMatch({clockText: '29:00'});

    expect(getClockMs(match, NOW_MS + 140_000)).toBe(parseClock('31:20'));
  });

  test.each([
    ['29:59.999', false],
    ['30:00', true],
  ])('at %s time is up: %s', (clockText, expected) => {
    expect(isTimeUp(buildMatch({clockText}), NOW_MS)).toBe(expected);
  });

  test.each([
    ['idle', buildSetupMatch()],
    ['running', buildRunningMatch()],
    ['stopped', buildMatch({period: 2, clockText: '00:00'})],
  ])('has the phase %s', (expected, match) => {
    expect(getClockPhase(match)).toBe(expected);
  });
});

describe('start and stop', () => {
  test('the first start makes the match live', () => {
    expect(startClock(buildSetupMatch(), NOW_MS + 5)).toMatchObject({
      status: 'live',
      startedAt: NOW_MS + 5,
      running: true,
      runningSince: NOW_MS + 5,
    });
  });

  test('a later start keeps startedAt', () => {
    expect(startClock(buildMatch(), NOW_MS + 5).startedAt).toBe(NOW_MS);
  });

  test('a start cancels the stoppage timer', () => {
    const match = buildMatch({
      stoppageTimer: {type: 'break', startedAt: NOW_MS},
    });

    expect(startClock(match, NOW_MS).stoppageTimer).toBeNull();
  });

  test('a start leaves a running clock unchanged', () => {
    const match = buildRunningMatch();

    expect(startClock(match, NOW_MS + 5000)).toBe(match);
  });

  test('a stop stores the clock value to the millisecond', () => {
    expect(stopClock(buildRunningMatch(), NOW_MS + 1234)).toMatchObject({
      clockMs: 1234,
      running: false,
      runningSince: null,
    });
  });

  test('a stop leaves a stopped clock unchanged', () => {
    const match = buildMatch();

    expect(stopClock(match, NOW_MS + 5000)).toBe(match);
  });
});

describe('adjustment', () => {
  test('keeps the sub-second remainder', () => {
    const match = setClockSecond(buildMatch({clockText: '05:00.400'}), 297);

    expect(match.clockMs).toBe(parseClock('04:57.400'));
  });

  test('clamps at zero', () => {
    expect(
      setClockSecond(buildMatch({clockText: '00:03.400'}), -7).clockMs,
    ).toBe(0);
  });

  test.each([
    ['in setup', buildSetupMatch()],
    ['while running', buildRunningMatch()],
  ])('is ignored %s', (_state, match) => {
    expect(setClockSecond(match, 60)).toBe(match);
  });
});

describe('next period', () => {
  test.each([
    ['setup', buildSetupMatch()],
    ['a running clock', buildRunningMatch({clockText: '30:00'})],
    ['a stopped clock', buildMatch({clockText: '30:00'})],
  ])('leads from %s to a stopped 00:00', (_state, match) => {
    expect(advancePeriod(match, {nowMs: NOW_MS})).toMatchObject({
      period: 2,
      clockMs: 0,
      running: false,
      runningSince: null,
    });
  });

  test('keeps the status setup', () => {
    expect(advancePeriod(buildSetupMatch(), {nowMs: NOW_MS}).status).toBe(
      'setup',
    );
  });

  test('stores the clock value at which the period ended', () => {
    const match = advancePeriod(buildRunningMatch({clockText: '29:00'}), {
      nowMs: NOW_MS + 5000,
    });

    expect(match.periodEndClockMs).toEqual([parseClock('29:05')]);
  });

  test('starts the break', () => {
    expect(advancePeriod(buildMatch(), {nowMs: NOW_MS}).stoppageTimer).toEqual({
      type: 'break',
      startedAt: NOW_MS,
    });
  });

  test.each([
    ['in setup', buildSetupMatch()],
    ['in a format without one', buildMatch({format: {breakMs: 0}})],
  ])('starts no break %s', (_state, match) => {
    expect(advancePeriod(match, {nowMs: NOW_MS}).stoppageTimer).toBeNull();
  });

  test('stores the toss of an overtime', () => {
    const match = advancePeriod(buildMatch({period: 2, startingTeam: 'home'}), {
      nowMs: NOW_MS,
      overtimeToss: 'away',
    });

    expect(match.overtimeStartingSides).toEqual(['away']);
  });

  test('continues the odd/even order if an overtime has no toss', () => {
    const match = advancePeriod(buildMatch({period: 2, startingTeam: 'home'}), {
      nowMs: NOW_MS,
    });

    expect(match.overtimeStartingSides).toEqual(['home']);
  });

  test('ignores a toss before a regular period', () => {
    const match = advancePeriod(buildMatch(), {
      nowMs: NOW_MS,
      overtimeToss: 'away',
    });

    expect(match.overtimeStartingSides).toEqual([]);
  });
});

describe('ball marker', () => {
  test.each([
    [1, '00:00', 'home', ['home']],
    [1, '00:09.999', 'home', ['home']],
    [1, '00:10', 'home', []],
    [2, '00:00', 'home', ['away']],
    [1, '00:00', 'none', []],
  ])(
    'in P%i at %s with starting team %s shows on %j',
    (period, clockText, startingTeam, expected) => {
      const match = buildMatch({period, clockText, startingTeam});

      expect(
        ['home', 'away'].filter(side => isBallShown(match, side, NOW_MS)),
      ).toEqual(expected);
    },
  );
});
