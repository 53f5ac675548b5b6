import {SECOND_MS} from 'rules/time';
import type {StartingTeam} from 'rules/types';

import {selectMatch, selectSettings} from '../selectors';
import {matchActions} from '../slices/match';
import {lastStopMarkedAutomatic} from '../slices/undo';
import type {AppThunk} from '../types';
import {performStep} from './performStep';

export function startMatchClock(): AppThunk {
  return (dispatch, getState, {timeSource}) => {
    if (!selectMatch(getState()).running) {
      const nowMs = timeSource.getNowMs();
      dispatch(performStep('start', matchActions.clockStarted(nowMs)));
    }
  };
}

export function stopMatchClock(): AppThunk {
  return (dispatch, getState, {timeSource}) => {
    if (selectMatch(getState()).running) {
      const nowMs = timeSource.getNowMs();
      dispatch(performStep('stop', matchActions.clockStopped(nowMs)));
    }
  };
}

export function toggleMatchClock(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      selectMatch(getState()).running ? stopMatchClock() : startMatchClock(),
    );
}

export function adjustClockTo(second: number): AppThunk {
  return performStep('adjustment', matchActions.clockAdjusted(second));
}

export function adjustClockBy(secondCount: number): AppThunk {
  return (dispatch, getState) => {
    const second = Math.floor(selectMatch(getState()).clockMs / SECOND_MS);
    dispatch(adjustClockTo(second + secondCount));
  };
}

export function goToNextPeriod(overtimeToss?: StartingTeam): AppThunk {
  return (dispatch, _getState, {timeSource}) => {
    const change = {nowMs: timeSource.getNowMs(), overtimeToss};
    dispatch(performStep('nextPeriod', matchActions.periodAdvanced(change)));
  };
}

/** Stops a running clock if the setting `stopClockForPunishments` is on. */
export function applyAutomaticStop(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (
      selectSettings(state).stopClockForPunishments &&
      selectMatch(state).running
    ) {
      dispatch(stopMatchClock());
      dispatch(lastStopMarkedAutomatic());
    }
  };
}

/** Does nothing if the match has changed since `applyAutomaticStop`. */
export function reverseAutomaticStop(): AppThunk {
  return (dispatch, getState) => {
    const {automaticStop} = getState().undo;
    if (automaticStop) {
      dispatch(matchActions.automaticStopReversed(automaticStop.before));
    }
  };
}
