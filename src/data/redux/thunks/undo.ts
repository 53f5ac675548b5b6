import {isExpired} from 'rules/undo';

import {noticeRaised} from '../slices/interface';
import {matchActions} from '../slices/match';
import {clockStepsExpired} from '../slices/undo';
import type {AppThunk} from '../types';
import {resetMatch} from './history';

export function expireClockSteps(): AppThunk {
  return (dispatch, getState, {timeSource}) => {
    const nowMs = timeSource.getNowMs();
    if (getState().undo.undoSteps.some(step => isExpired(step, nowMs))) {
      dispatch(clockStepsExpired(nowMs));
    }
  };
}

/** Reverses only the step that the button's label named, never one beneath an expired step. */
export function undoLastStep(): AppThunk {
  return (dispatch, getState) => {
    const step = getState().undo.undoSteps.at(-1);
    dispatch(expireClockSteps());
    if (step && getState().undo.undoSteps.at(-1) === step) {
      dispatch(matchActions.stepUndone(step));
      dispatch(
        noticeRaised({type: 'undone', stepType: step.type, canRedo: true}),
      );
    }
  };
}

export function redoLastStep(): AppThunk {
  return (dispatch, getState) => {
    const step = getState().undo.redoSteps.at(-1);
    if (!step) {
      return;
    }
    if (step.type === 'reset') {
      dispatch(resetMatch());
    } else {
      dispatch(matchActions.stepRedone(step));
    }
    const canRedo = getState().undo.redoSteps.length > 0;
    dispatch(noticeRaised({type: 'redone', stepType: step.type, canRedo}));
  };
}
