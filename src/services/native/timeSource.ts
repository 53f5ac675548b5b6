import type {TimeSource} from 'services/types';

/** Uses `Date.now()` because `performance.now()` excludes device sleep. */
export function createTimeSource(): TimeSource {
  return {getNowMs: () => Date.now()};
}
