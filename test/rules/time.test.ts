import {formatClock, formatCountdown} from 'rules/time';

test.each([
  [0, '00:00'],
  [999, '00:00'],
  [1_062_000, '17:42'],
  [5_999_999, '99:59'],
  [6_000_000, '100:00'],
])('formats a clock of %i ms as %s', (clockMs, expected) => {
  expect(formatClock(clockMs)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [120_000, '2:00'],
])('formats a countdown of %i ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
