import {createTimeSource} from 'services/native/timeSource';

afterEach(() => jest.useRealTimers());

test('returns the system time in epoch milliseconds', () => {
  const timeSource = createTimeSource();

  jest.useFakeTimers({now: 1_800_000_000_000});

  expect(timeSource.getNowMs()).toBe(1_800_000_000_000);
});
