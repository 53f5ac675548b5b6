import type {Services} from 'services/types';

import {createAppStore, type PersistedStore} from './redux/store';
import {createMatchTicker, type MatchTicker} from './ticker/matchTicker';
import {createTimedEffects} from './ticker/timedEffects';

/** Everything that runs outside React. */
export interface Runtime extends PersistedStore {
  services: Services;
  ticker: MatchTicker;
}

const runtimes = new WeakMap<Services, Runtime>();

function createRuntime(services: Services): Runtime {
  const {store, persistor} = createAppStore(services);
  const ticker = createMatchTicker(store, services.timeSource);
  ticker.addListener(createTimedEffects(store));
  return {services, store, persistor, ticker};
}

/**
 * One runtime per `services` object. Android remounts App when it recreates the
 * activity, and a second write queue could then overwrite newer data.
 */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
