import {combineReducers, configureStore, type Store} from '@reduxjs/toolkit';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';

import {createGuardedStorage} from 'data/storage/guardedStorage';
import {createMatchHistory} from 'data/storage/matchHistory';
import {currentMatchSchema} from 'data/storage/matchSchema';
import {createPersistedValue} from 'data/storage/persistedValue';
import {DEFAULT_SETTINGS, settingsSchema} from 'data/storage/settingsSchema';
import {CURRENT_MATCH_KEY, SETTINGS_KEY} from 'data/storage/storageFormat';
import {createWriteQueue} from 'data/storage/writeQueue';
import {createMatch} from 'rules/match';
import type {Services} from 'services/types';

import {createFeedbackMiddleware} from './feedbackMiddleware';
import {selectMatch, selectSettings} from './selectors';
import {interfaceReducer, noticeRaised, writeSettled} from './slices/interface';
import {matchReducer} from './slices/match';
import {settingsReducer} from './slices/settings';
import {undoReducer} from './slices/undo';
import type {AppDispatch, RootState, ThunkDependencies} from './types';
import {unchangedMatchMiddleware} from './unchangedMatchMiddleware';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
}

/** redux-persist writes on a timer, which Android pauses in the background. */
function flushOnEveryChange({store, persistor}: PersistedStore): void {
  let previousState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    const hasChanged =
      selectMatch(state) !== selectMatch(previousState) ||
      selectSettings(state) !== selectSettings(previousState);
    previousState = state;
    if (hasChanged) {
      void persistor.flush();
    }
  });
}

/** Starts loading at once. Dispatch nothing until `persistor` is bootstrapped. */
export function createAppStore(services: Services): PersistedStore {
  const {storage, timeSource, idGenerator} = services;
  const guardedStorage = createGuardedStorage(storage, timeSource);
  const writeQueue = createWriteQueue({
    writeText: guardedStorage.writeText,
    onWriteSettled: isSuccess => store.dispatch(writeSettled(isSuccess)),
  });

  const settings = createPersistedValue({
    key: SETTINGS_KEY,
    schema: settingsSchema,
    guardedStorage,
    writeQueue,
    createDefault: async () => DEFAULT_SETTINGS,
    onUnreadable: () =>
      store.dispatch(noticeRaised({type: 'settingsUnreadable'})),
  });
  const currentMatch = createPersistedValue({
    key: CURRENT_MATCH_KEY,
    schema: currentMatchSchema,
    guardedStorage,
    writeQueue,
    createDefault: async () =>
      createMatch({
        id: idGenerator.createId(),
        createdAt: timeSource.getNowMs(),
        matchFormat: (await settings.initialValue).matchFormat,
      }),
    onUnreadable: () => store.dispatch(noticeRaised({type: 'matchUnreadable'})),
  });

  const extraArgument: ThunkDependencies = {
    timeSource,
    idGenerator,
    matchHistory: createMatchHistory(storage, writeQueue),
  };
  const store: AppStore = configureStore({
    reducer: combineReducers({
      match: persistReducer(currentMatch.persistConfig, matchReducer),
      settings: persistReducer(settings.persistConfig, settingsReducer),
      undo: undoReducer,
      interface: interfaceReducer,
    }),
    // Both checks would traverse every match in the undo stack on each action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(unchangedMatchMiddleware, createFeedbackMiddleware(services)),
  });

  const persistedStore = {store, persistor: persistStore(store)};
  flushOnEveryChange(persistedStore);
  return persistedStore;
}
