import {getPeriodCountRange} from 'rules/matchFormat';
import {
  canEndMatch,
  getBreakMs,
  getCurrentToss,
  getOvertimePosition,
  getPeriodLengthMs,
  getPeriodOffsetMs,
  getStartingSide,
  listPeriods,
  setCurrentToss,
  sortByMoment,
} from 'rules/periods';
import {getMomentAt, getPlayingTimeMs} from 'rules/playingTime';
import {formatClock} from 'rules/time';

import {
  buildFormat,
  buildGoal,
  buildMatch,
  buildMoment,
  parseClock,
} from '../builders/match';

const format = buildFormat();

describe('schedule', () => {
  test('counts every period after the regular ones as an overtime half', () => {
    expect(
      listPeriods(5).map(period => getOvertimePosition(format, period)),
    ).toEqual([
      null,
      null,
      {overtimeIndex: 0, half: 1},
      {overtimeIndex: 0, half: 2},
      {overtimeIndex: 1, half: 1},
    ]);
  });

  test('gives an overtime half its own length', () => {
    expect(
      [2, 3].map(period => formatClock(getPeriodLengthMs(format, period))),
    ).toEqual(['30:00', '05:00']);
  });

  test('has a break of 5 min before an overtime and of 1 min within it', () => {
    expect(
      [2, 3, 4, 5].map(period => formatClock(getBreakMs(format, period))),
    ).toEqual(['10:00', '05:00', '01:00', '05:00']);
  });

  test('offsets a period by the full lengths of the earlier ones', () => {
    expect(
      listPeriods(4).map(period =>
        formatClock(getPeriodOffsetMs(format, period)),
      ),
    ).toEqual(['00:00', '30:00', '60:00', '65:00']);
  });

  test.each([
    [1, [1, 3, 5]],
    [2, [2, 4, 6]],
    [3, [3, 5]],
    [4, [4, 6]],
  ])('with %i regular periods can end after %j', (periodCount, expected) => {
    expect(
      listPeriods(6).filter(period =>
        canEndMatch(buildFormat({periodCount}), period),
      ),
    ).toEqual(expected);
  });

  test('keeps the period count at or above the current period', () => {
    expect(getPeriodCountRange(buildMatch({period: 2}))).toEqual({
      min: 2,
      max: 4,
    });
  });

  test('fixes the period count in overtime', () => {
    expect(getPeriodCountRange(buildMatch({period: 3}))).toEqual({
      min: 2,
      max: 2,
    });
  });

  test('orders by period, clock, then recording order', () => {
    const goals = [
      buildGoal({id: 'last', period: 2, clockText: '01:00'}),
      buildGoal({id: 'second', clockText: '20:00'}),
      buildGoal({id: 'third', clockText: '20:00', recordedAt: 0}),
      buildGoal({id: 'first', clockText: '05:00'}),
    ];

    expect(sortByMoment(goals).map(({id}) => id)).toEqual([
      'first',
      'second',
      'third',
      'last',
    ]);
  });
});

describe('throw-off', () => {
  test('alternates each period', () => {
    const match = buildMatch({startingTeam: 'away'});

    expect(
      listPeriods(4).map(period => getStartingSide(match, period)),
    ).toEqual(['away', 'home', 'away', 'home']);
  });

  test('has no side without a starting team', () => {
    expect(getStartingSide(buildMatch(), 2)).toBe('none');
  });

  test('follows the toss of each overtime', () => {
    const match = buildMatch({
      startingTeam: 'home',
      overtimeStartingSides: ['away', 'home'],
    });

    expect([3, 4, 5, 6].map(period => getStartingSide(match, period))).toEqual([
      'away',
      'home',
      'home',
      'away',
    ]);
  });

  test('corrects only the current toss in an overtime', () => {
    const match = buildMatch({
      period: 5,
      startingTeam: 'home',
      overtimeStartingSides: ['home', 'home'],
    });

    expect(setCurrentToss(match, 'away')).toMatchObject({
      startingTeam: 'home',
      overtimeStartingSides: ['home', 'away'],
    });
  });

  test('reports the toss of the match during the second half', () => {
    expect(getCurrentToss(buildMatch({period: 2, startingTeam: 'home'}))).toBe(
      'home',
    );
  });
});

describe('playing time', () => {
  test.each([
    ['on time', '30:00', '31:00'],
    ['late', '33:10', '31:00'],
    ['early', '29:50', '30:50'],
    ['early within a second', '29:50.700', '30:50'],
  ])('after a first half that ended %s', (_timing, endText, expected) => {
    const match = buildMatch({
      period: 2,
      periodEndClockMs: [parseClock(endText)],
    });

    expect(getPlayingTimeMs(match, buildMoment(2, '01:00'))).toBe(
      parseClock(expected),
    );
  });

  test('stops at the length of the current period', () => {
    expect(getPlayingTimeMs(buildMatch(), buildMoment(1, '31:20'))).toBe(
      parseClock('30:00'),
    );
  });

  test.each([
    ['30:00', 1, '30:00'],
    ['31:00', 2, '01:00'],
    ['66:00', 4, '01:00'],
  ])('%s is the moment P%i %s', (playingTimeText, period, clockText) => {
    expect(getMomentAt(buildMatch(), parseClock(playingTimeText))).toEqual(
      buildMoment(period, clockText),
    );
  });
});
