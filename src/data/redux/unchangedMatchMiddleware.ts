import type {Middleware} from '@reduxjs/toolkit';

import {isMatchAction, matchReducer} from './slices/match';
import type {RootState} from './types';

/**
 * Drops a match action that would leave the match as it is. The other slices
 * take every match action for a change and would discard the notice, the redo
 * steps and the undo step of a reset.
 */
export const unchangedMatchMiddleware: Middleware<object, RootState> =
  store => next => action => {
    const {match} = store.getState();
    const hasNoEffect =
      isMatchAction(action) &&
      matchReducer(match, action).value === match.value;
    return hasNoEffect ? action : next(action);
  };
