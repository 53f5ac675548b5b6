import {
  selectMatch,
  selectSettings,
  selectUndoStepType,
  selectVisibleNotice,
} from 'data/redux/selectors';
import {getRuntime} from 'data/runtime';
import {DEFAULT_SETTINGS} from 'data/storage/settingsSchema';
import {encodeValue} from 'data/storage/storageFormat';
import {getClockMs} from 'rules/clock';
import {formatClock} from 'rules/time';

import {createFakeServices} from '../fakes/fakeServices';
import {createFakeStorage} from '../fakes/fakeStorage';
import {NOW_MS} from './match';

/** Gives each test of the file its own fake timers, starting at `NOW_MS`. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers({now: NOW_MS}));
  afterEach(() => jest.useRealTimers());
}

/** Runs the timers and promises of the next `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Changes the device time without running a timer. */
export function shiftDeviceTime(offsetMs: number) {
  jest.setSystemTime(Date.now() + offsetMs);
}

export function buildStorage({match, settings, texts} = {}) {
  const items = new Map(Object.entries(texts ?? {}));
  if (match) {
    items.set('currentMatch', encodeValue(match));
  }
  if (settings) {
    items.set('settings', encodeValue({...DEFAULT_SETTINGS, ...settings}));
  }
  return createFakeStorage(items);
}

/** The app's runtime over fakes. It may still be loading. */
export function createApp(storage = buildStorage()) {
  const services = createFakeServices({storage});
  const {store, persistor, ticker} = getRuntime(services);
  ticker.resumeTicks();
  return {
    services,
    storage,
    ticker,
    device: services.device,
    dispatch: store.dispatch,
    getState: store.getState,
    isLoaded: () => persistor.getState().bootstrapped,
    getMatch: () => selectMatch(store.getState()),
    getSettings: () => selectSettings(store.getState()),
    getNotice: () => selectVisibleNotice(store.getState()),
    getUndoType: () => selectUndoStepType(store.getState()),
    getClockText: () =>
      formatClock(getClockMs(selectMatch(store.getState()), Date.now())),
  };
}

export async function launchApp({storage, ...contents} = {}) {
  const app = createApp(storage ?? buildStorage(contents));
  await advanceTime();
  return app;
}

/** Kills `app` and launches another on the texts that it had stored. */
export async function restartApp(app, {closedMs = 0} = {}) {
  app.ticker.pauseTicks();
  app.storage.disconnect();
  shiftDeviceTime(closedMs);
  return launchApp({storage: createFakeStorage(app.storage.items)});
}

export function readStoredJson(app, key: string) {
  return JSON.parse(app.storage.items.get(key));
}

export function listStoredKeys(app, prefix: string) {
  return [...app.storage.items.keys()].filter(key => key.startsWith(prefix));
}

export function countHaptics(app, hapticType: string) {
  return app.device.triggeredHaptics.filter(type => type === hapticType).length;
}
