import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';

import type {MatchHistory} from 'data/storage/matchHistory';
import type {Services} from 'services/types';

import type {interfaceReducer} from './slices/interface';
import type {matchReducer} from './slices/match';
import type {settingsReducer} from './slices/settings';
import type {UndoState} from './slices/undo';

export interface RootState {
  match: ReturnType<typeof matchReducer>;
  settings: ReturnType<typeof settingsReducer>;
  undo: UndoState;
  interface: ReturnType<typeof interfaceReducer>;
}

export interface ThunkDependencies extends Pick<
  Services,
  'timeSource' | 'idGenerator'
> {
  matchHistory: MatchHistory;
}

export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkDependencies,
  UnknownAction
>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
