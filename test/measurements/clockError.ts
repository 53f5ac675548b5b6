import {startMatchClock, stopMatchClock} from 'data/redux/thunks/clock';
import {getClockMs} from 'rules/clock';

import {
  advanceTime,
  launchApp,
  restartApp,
  shiftDeviceTime,
} from '../builders/app';

/** The clock's difference from 60 min after 200 stops and 20 restarts with a running clock. */
export async function measureClockErrorMs() {
  let app = await launchApp();
  for (let stopCount = 1; stopCount <= 200; stopCount += 1) {
    app.dispatch(startMatchClock());
    await advanceTime();
    const runMs = stopCount % 2 === 0 ? 18_337 : 17_663;
    if (stopCount % 10 === 0) {
      app = await restartApp(app, {closedMs: runMs});
    } else {
      shiftDeviceTime(runMs);
    }
    app.dispatch(stopMatchClock());
    await advanceTime(1234);
  }
  return Math.abs(getClockMs(app.getMatch(), Date.now()) - 3_600_000);
}
