import {setImmediate} from 'node:timers/promises';

import {selectMatch, selectVisibleNotice} from 'data/redux/selectors';
import type {Notice} from 'data/redux/notices';
import type {AppStore} from 'data/redux/store';
import type {AppDispatch} from 'data/redux/types';
import {getRuntime} from 'data/runtime';
import type {Match} from 'rules/types';

import {createFakeServices} from '../../test/fakes/fakeServices';
import {createFakeStorage} from '../../test/fakes/fakeStorage';

const START_TIME_MS = Date.UTC(2026, 0, 1);

/** The app's runtime over in-memory storage and a time source that only `advanceTime` moves. */
export interface SimulatedPhone {
  dispatch: AppDispatch;
  getMatch(): Match;
  getNotice(): Notice | null;
  advanceTime(durationMs: number): void;
  /** Replaces the runtime with one that knows only the stored texts. */
  restartApp(): Promise<void>;
}

export async function launchPhone(): Promise<SimulatedPhone> {
  let nowMs = START_TIME_MS;
  let storage = createFakeStorage();
  const timeSource = {getNowMs: (): number => nowMs};

  async function launchStore(): Promise<AppStore> {
    const runtime = getRuntime(createFakeServices({storage, timeSource}));
    while (!runtime.persistor.getState().bootstrapped) {
      await setImmediate();
    }
    return runtime.store;
  }

  let store = await launchStore();

  return {
    get dispatch() {
      return store.dispatch;
    },
    getMatch: () => selectMatch(store.getState()),
    getNotice: () => selectVisibleNotice(store.getState()),
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
    async restartApp() {
      // In-memory writes settle within the current turn of the event loop.
      await setImmediate();
      storage.disconnect();
      storage = createFakeStorage(storage.items);
      store = await launchStore();
    },
  };
}
