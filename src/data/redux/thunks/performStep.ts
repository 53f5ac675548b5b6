import type {UnknownAction} from '@reduxjs/toolkit';

import type {UndoStepType} from 'rules/undo';

import {selectMatch} from '../selectors';
import {stepPerformed} from '../slices/undo';
import type {AppThunk} from '../types';

/** Dispatches `action` and, if it changed the match, pushes an undo step of `type`. */
export function performStep(
  type: UndoStepType,
  action: UnknownAction,
): AppThunk {
  return (dispatch, getState, {timeSource}) => {
    const before = selectMatch(getState());
    dispatch(action);
    const after = selectMatch(getState());
    if (after !== before) {
      const performedAt = timeSource.getNowMs();
      dispatch(stepPerformed({type, performedAt, before, after}));
    }
  };
}
