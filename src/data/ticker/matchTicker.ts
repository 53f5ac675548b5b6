import {selectMatch} from 'data/redux/selectors';
import type {AppStore} from 'data/redux/store';
import {getClockMs} from 'rules/clock';
import {getStoppageRemainingMs} from 'rules/stoppage';
import {SECOND_MS} from 'rules/time';
import type {MatchSnapshot} from 'rules/timedAlerts';
import type {TimeSource} from 'services/types';

export type TickListener = (
  previous: MatchSnapshot,
  current: MatchSnapshot,
) => void;

export interface MatchTicker {
  getSnapshot(): MatchSnapshot;
  /** Returns the function that removes `listener`. */
  addListener(listener: TickListener): () => void;
  /** Ticks at once, which covers the time since `pauseTicks`. */
  resumeTicks(): void;
  pauseTicks(): void;
}

/** The time until the displayed second of the clock or of the countdown changes. */
function getTickDelayMs({match, nowMs}: MatchSnapshot): number {
  // The clock stands still while the device time is before `runningSince`.
  if (match.runningSince !== null && match.runningSince <= nowMs) {
    return SECOND_MS - (getClockMs(match, nowMs) % SECOND_MS);
  }
  return getStoppageRemainingMs(match, nowMs) % SECOND_MS || SECOND_MS;
}

/**
 * The app's only periodic timer. It publishes a snapshot on each true second
 * and on each change to the match, so that ticks never enter Redux.
 */
export function createMatchTicker(
  store: AppStore,
  timeSource: TimeSource,
): MatchTicker {
  const listeners = new Set<TickListener>();
  let snapshot = takeSnapshot();
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let isPaused = true;

  function takeSnapshot(): MatchSnapshot {
    return {match: selectMatch(store.getState()), nowMs: timeSource.getNowMs()};
  }

  function publishSnapshot(): void {
    const previous = snapshot;
    const current = takeSnapshot();
    snapshot = current;
    clearTimeout(timerId);
    if (!isPaused) {
      timerId = setTimeout(publishSnapshot, getTickDelayMs(current));
    }
    listeners.forEach(listener => listener(previous, current));
  }

  store.subscribe(() => {
    if (selectMatch(store.getState()) !== snapshot.match) {
      publishSnapshot();
    }
  });

  return {
    getSnapshot: () => snapshot,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resumeTicks() {
      isPaused = false;
      publishSnapshot();
    },
    pauseTicks() {
      isPaused = true;
      clearTimeout(timerId);
    },
  };
}
