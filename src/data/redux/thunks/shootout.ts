import {getNextThrowSide} from 'rules/shootout';
import type {Side} from 'rules/types';

import {selectMatch} from '../selectors';
import {matchActions} from '../slices/match';
import type {AppThunk} from '../types';
import {stopMatchClock} from './clock';
import {performStep} from './performStep';

export function beginShootout(startingSide: Side): AppThunk {
  return dispatch => {
    dispatch(stopMatchClock());
    dispatch(
      performStep('shootout', matchActions.shootoutStarted(startingSide)),
    );
  };
}

export function recordThrow(isGoal: boolean): AppThunk {
  return (dispatch, getState) => {
    const {shootout} = selectMatch(getState());
    if (shootout) {
      const side = getNextThrowSide(shootout);
      dispatch(
        performStep(
          'shootoutThrow',
          matchActions.throwRecorded({side, isGoal}),
        ),
      );
    }
  };
}

/** Independent of the undo stack, so it also works after a restart. */
export function withdrawLastThrow(): AppThunk {
  return performStep('deletion', matchActions.throwRemoved());
}
