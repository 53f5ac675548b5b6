import {selectReductionsOfMatch, selectSettings} from 'data/redux/selectors';
import {reminderDue, timedAlertsDue} from 'data/redux/slices/interface';
import type {AppStore} from 'data/redux/store';
import {expireClockSteps} from 'data/redux/thunks/undo';
import {SECOND_MS} from 'rules/time';
import {getDueAlerts, needsStoppedClockReminder} from 'rules/timedAlerts';

import type {TickListener} from './matchTicker';

const REMINDER_INTERVAL_MS = 30 * SECOND_MS;

/** Dispatches what the passing of time causes: alerts, reminders and undo expiry. */
export function createTimedEffects(store: AppStore): TickListener {
  let reminderIntervalStartMs: number | null = null;

  return (previous, current) => {
    const {home, away} = selectReductionsOfMatch(current.match);
    const alerts = getDueAlerts(previous, current, [...home, ...away]);
    if (alerts.length > 0) {
      store.dispatch(timedAlertsDue(alerts));
    }

    const {nowMs} = current;
    if (!needsStoppedClockReminder(current)) {
      reminderIntervalStartMs = null;
    } else if (
      reminderIntervalStartMs === null ||
      nowMs < reminderIntervalStartMs
    ) {
      reminderIntervalStartMs = nowMs;
    } else if (nowMs - reminderIntervalStartMs >= REMINDER_INTERVAL_MS) {
      reminderIntervalStartMs = nowMs;
      if (selectSettings(store.getState()).stoppedClockReminder) {
        store.dispatch(reminderDue());
      }
    }

    if (current.match === previous.match) {
      store.dispatch(expireClockSteps());
    }
  };
}
