import {advancePeriod, getClockMs, startClock, stopClock} from 'rules/clock';
import {saveEvent} from 'rules/events';
import {setCurrentToss} from 'rules/periods';
import {startTeamTimeout} from 'rules/teamTimeouts';
import {
  isExpired,
  pushStep,
  redoStep,
  removeExpiredSteps,
  undoStep,
} from 'rules/undo';

import {
  buildMatch,
  buildRunningMatch,
  buildSetupMatch,
  buildTeamTimeout,
  buildWarning,
  NOW_MS,
  parseClock,
} from '../builders/match';

function buildStep(
  type,
  {before = buildMatch(), after = before, performedAt = NOW_MS} = {},
) {
  return {type, before, after, performedAt};
}

describe('a record step', () => {
  test('is undone without moving a clock that was started since', () => {
    const before = buildMatch();
    const after = saveEvent(before, buildWarning());

    const match = undoStep(
      startClock(after, NOW_MS),
      buildStep('punishment', {before, after}),
    );

    expect(match).toEqual(startClock(before, NOW_MS));
  });

  test('gives back the break that a time-out replaced', () => {
    const before = advancePeriod(buildMatch(), {nowMs: NOW_MS});
    const after = startTeamTimeout(before, buildTeamTimeout());

    expect(undoStep(after, buildStep('teamTimeout', {before, after}))).toEqual(
      before,
    );
  });

  test('does not restart a countdown on a running clock when redone', () => {
    const before = buildMatch();
    const after = startTeamTimeout(before, buildTeamTimeout());

    const match = redoStep(
      startClock(before, NOW_MS),
      buildStep('teamTimeout', {before, after}),
    );

    expect(match.stoppageTimer).toBeNull();
  });
});

describe('a clock step', () => {
  test('undoes a stop as if the clock had never stopped', () => {
    const before = buildRunningMatch({clockText: '10:00'});
    const after = stopClock(before, NOW_MS);

    const match = undoStep(after, buildStep('stop', {before, after}));

    expect(getClockMs(match, NOW_MS + 20_000)).toBe(parseClock('10:20'));
  });

  test('undoes the first start back to setup', () => {
    const before = buildSetupMatch();
    const after = startClock(before, NOW_MS);

    expect(undoStep(after, buildStep('start', {before, after}))).toEqual(
      before,
    );
  });

  test('keeps an overtime toss that was corrected since', () => {
    const before = buildMatch({period: 3, overtimeStartingSides: ['home']});
    const after = startClock(before, NOW_MS);

    const match = undoStep(
      setCurrentToss(after, 'away'),
      buildStep('start', {before, after}),
    );

    expect(match.overtimeStartingSides).toEqual(['away']);
  });
});

describe('the stack', () => {
  test.each([
    ['stop', 59_999, false],
    ['stop', 60_000, true],
    ['stop', -1, true],
    ['goal', 3_600_000, false],
    ['reset', 3_600_000, false],
  ])('a %s step aged %i ms is expired: %s', (type, ageMs, expected) => {
    expect(isExpired(buildStep(type), NOW_MS + ageMs)).toBe(expected);
  });

  test('drops the clock steps beneath an expired one and keeps the records', () => {
    const steps = [
      buildStep('start'),
      buildStep('goal'),
      buildStep('stop', {performedAt: NOW_MS + 5000}),
    ];

    expect(removeExpiredSteps(steps, NOW_MS)).toEqual([steps[1]]);
  });

  test('merges the adjustments of one turn of the wheel', () => {
    const first = buildStep('adjustment', {
      before: buildMatch({clockText: '05:00'}),
    });
    const second = buildStep('adjustment', {performedAt: NOW_MS + 999});

    expect(pushStep([first], second)).toEqual([
      {...second, before: first.before},
    ]);
  });

  test('keeps adjustments a second apart separate', () => {
    expect(
      pushStep(
        [buildStep('adjustment')],
        buildStep('adjustment', {performedAt: NOW_MS + 1000}),
      ),
    ).toHaveLength(2);
  });

  test('drops the oldest step beyond 200', () => {
    const steps = Array.from({length: 200}, (_, performedAt) =>
      buildStep('goal', {performedAt}),
    );
    const step = buildStep('goal');

    expect(pushStep(steps, step)).toEqual([...steps.slice(1), step]);
  });
});
