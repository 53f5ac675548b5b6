import {advancePeriod, setClockSecond, stopClock} from 'rules/clock';
import {getTeamReductions} from 'rules/teamReductions';
import {startTeamTimeout} from 'rules/teamTimeouts';
import {getDueAlerts, needsStoppedClockReminder} from 'rules/timedAlerts';

import {
  buildMatch,
  buildRunningMatch,
  buildSetupMatch,
  buildShootout,
  buildSuspension,
  buildTeamTimeout,
  NOW_MS,
} from '../builders/match';

function buildSnapshot(match, elapsedMs = 0) {
  return {match, nowMs: NOW_MS + elapsedMs};
}

function getAlertTypes(previous, current) {
  const reductions = getTeamReductions(current.match, 'home');
  return getDueAlerts(previous, current, reductions).map(({type}) => type);
}

function getAlertTypesBetween(match, fromMs, toMs) {
  return getAlertTypes(
    buildSnapshot(match, fromMs),
    buildSnapshot(match, toMs),
  );
}

const timeoutMatch = startTeamTimeout(buildMatch(), buildTeamTimeout());
const breakMatch = advancePeriod(buildMatch(), {nowMs: NOW_MS});

describe('on a running clock', () => {
  test.each([
    [0, 999, []],
    [999, 1000, ['periodEnd']],
    [1000, 2000, []],
  ])('from 29:59 + %i ms to + %i ms gives %j', (fromMs, toMs, expected) => {
    expect(
      getAlertTypesBetween(
        buildRunningMatch({clockText: '29:59'}),
        fromMs,
        toMs,
      ),
    ).toEqual(expected);
  });

  test('a reduction that ends with the period gives both alerts', () => {
    const match = buildRunningMatch({
      clockText: '29:59',
      punishments: [buildSuspension({clockText: '28:00'})],
    });

    expect(getAlertTypesBetween(match, 0, 1000)).toEqual([
      'periodEnd',
      'reductionEnd',
    ]);
  });

  test('no reduction ends during the overrun', () => {
    const match = buildRunningMatch({
      clockText: '30:30',
      punishments: [buildSuspension({clockText: '29:00'})],
    });

    expect(getAlertTypesBetween(match, 0, 120_000)).toEqual([]);
  });

  test('a stop before the tick keeps the alert that was due', () => {
    const match = buildRunningMatch({clockText: '29:59'});

    expect(
      getAlertTypes(
        buildSnapshot(match),
        buildSnapshot(stopClock(match, NOW_MS + 1010), 1010),
      ),
    ).toEqual(['periodEnd']);
  });

  test('an undone period change alerts for the time that it gives back', () => {
    const match = buildRunningMatch({clockText: '29:55'});
    const secondHalfMatch = advancePeriod(match, {nowMs: NOW_MS});

    expect(
      getAlertTypes(
        buildSnapshot(secondHalfMatch, 9000),
        buildSnapshot(match, 9000),
      ),
    ).toEqual(['periodEnd']);
  });

  test('another match gives no alert', () => {
    const match = buildRunningMatch({id: 'other', clockText: '31:00'});

    expect(
      getAlertTypes(buildSnapshot(buildSetupMatch()), buildSnapshot(match)),
    ).toEqual([]);
  });
});

describe('on a stopped clock', () => {
  test('an adjustment past the end of the period gives no alert', () => {
    const match = buildMatch({clockText: '29:59'});

    expect(
      getAlertTypes(
        buildSnapshot(match),
        buildSnapshot(setClockSecond(match, 1801)),
      ),
    ).toEqual([]);
  });

  test.each([
    [49_000, 50_000, ['timeoutSignal']],
    [50_000, 59_000, []],
    [59_000, 60_000, ['timeoutEnd']],
    [60_000, 61_000, []],
    [0, 90_000, ['timeoutEnd']],
  ])('a time-out from %i ms to %i ms gives %j', (fromMs, toMs, expected) => {
    expect(getAlertTypesBetween(timeoutMatch, fromMs, toMs)).toEqual(expected);
  });

  test.each([
    [589_000, 590_000, []],
    [599_000, 600_000, ['breakEnd']],
  ])('a break from %i ms to %i ms gives %j', (fromMs, toMs, expected) => {
    expect(getAlertTypesBetween(breakMatch, fromMs, toMs)).toEqual(expected);
  });
});

test.each([
  ['a stopped clock', buildSnapshot(buildMatch()), true],
  ['an elapsed time-out', buildSnapshot(timeoutMatch, 60_000), true],
  ['setup', buildSnapshot(buildSetupMatch()), false],
  ['a running clock', buildSnapshot(buildRunningMatch()), false],
  ['a time-out', buildSnapshot(timeoutMatch, 59_000), false],
  ['a break', buildSnapshot(breakMatch), false],
  [
    'a period whose time is up',
    buildSnapshot(buildMatch({clockText: '30:00'})),
    false,
  ],
  [
    'a shoot-out',
    buildSnapshot(buildMatch({shootout: buildShootout()})),
    false,
  ],
])(
  'decides on the stopped-clock reminder for %s',
  (_case, snapshot, expected) => {
    expect(needsStoppedClockReminder(snapshot)).toBe(expected);
  },
);
