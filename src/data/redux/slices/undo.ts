import {createAction, type UnknownAction} from '@reduxjs/toolkit';

import {pushStep, removeExpiredSteps} from 'rules/undo';

import {isMatchAction, matchActions, type StoredUndoStep} from './match';

export interface UndoState {
  undoSteps: StoredUndoStep[];
  redoSteps: StoredUndoStep[];
  /** The stop that opening Register punishment caused, until the next change to the match. */
  automaticStop: StoredUndoStep | null;
}

export const stepPerformed = createAction<StoredUndoStep>('undo/stepPerformed');
export const clockStepsExpired = createAction<number>('undo/clockStepsExpired');
export const lastStopMarkedAutomatic = createAction(
  'undo/lastStopMarkedAutomatic',
);

const EMPTY_STATE: UndoState = {
  undoSteps: [],
  redoSteps: [],
  automaticStop: null,
};

function reduceMatchAction(state: UndoState, action: UnknownAction): UndoState {
  const {undoSteps, redoSteps, automaticStop} = state;
  if (matchActions.matchReset.match(action)) {
    return EMPTY_STATE;
  }
  if (matchActions.stepUndone.match(action)) {
    return {
      ...EMPTY_STATE,
      undoSteps: undoSteps.slice(0, -1),
      redoSteps: [...redoSteps, action.payload],
    };
  }
  if (matchActions.stepRedone.match(action)) {
    return {
      ...EMPTY_STATE,
      undoSteps: [...undoSteps, action.payload],
      redoSteps: redoSteps.slice(0, -1),
    };
  }
  if (matchActions.automaticStopReversed.match(action)) {
    return {
      ...EMPTY_STATE,
      undoSteps: undoSteps.filter(step => step !== automaticStop),
    };
  }
  // A reset can be undone only until the new match changes.
  return {
    ...EMPTY_STATE,
    undoSteps: undoSteps.filter(({type}) => type !== 'reset'),
  };
}

/** A plain reducer: steps are compared by identity, which Immer drafts would hide. */
export function undoReducer(
  state: UndoState = EMPTY_STATE,
  action: UnknownAction,
): UndoState {
  const {undoSteps} = state;
  if (stepPerformed.match(action)) {
    return {...state, undoSteps: pushStep(undoSteps, action.payload)};
  }
  if (clockStepsExpired.match(action)) {
    return {...state, undoSteps: removeExpiredSteps(undoSteps, action.payload)};
  }
  if (lastStopMarkedAutomatic.match(action)) {
    return {...state, automaticStop: undoSteps.at(-1) ?? null};
  }
  return isMatchAction(action) ? reduceMatchAction(state, action) : state;
}
