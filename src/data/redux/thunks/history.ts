import type {HistoryEntry} from 'data/storage/matchHistory';
import {createMatch, finishMatch} from 'rules/match';

import {selectMatch, selectSettings} from '../selectors';
import {noticeRaised} from '../slices/interface';
import {matchActions} from '../slices/match';
import {stepPerformed} from '../slices/undo';
import type {AppThunk} from '../types';

/** Queues a started match for the history before the new match replaces it. */
export function resetMatch(): AppThunk {
  return (dispatch, getState, {timeSource, idGenerator, matchHistory}) => {
    const nowMs = timeSource.getNowMs();
    const before = selectMatch(getState());
    const {lastPlayerBySide} = selectSettings(getState());
    if (before.status === 'live') {
      matchHistory.saveMatch(finishMatch(before, nowMs));
    }
    const after = createMatch({
      id: idGenerator.createId(),
      createdAt: nowMs,
      matchFormat: before.matchFormat,
    });
    dispatch(matchActions.matchReset(after));
    dispatch(
      stepPerformed({
        type: 'reset',
        performedAt: nowMs,
        before,
        after,
        lastPlayerBySide,
      }),
    );
  };
}

export function listPastMatchKeys(): AppThunk<Promise<string[]>> {
  return (_dispatch, getState, {matchHistory}) =>
    matchHistory.listKeys(selectMatch(getState()));
}

export function readPastMatches(
  keys: readonly string[],
): AppThunk<Promise<HistoryEntry[]>> {
  return (_dispatch, _getState, {matchHistory}) =>
    matchHistory.readEntries(keys);
}

/** Resolves to the keys that were deleted. The first failure ends it with a notice. */
export function deletePastMatches(
  keys: readonly string[],
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, {matchHistory}) => {
    const deletedKeys: string[] = [];
    try {
      for (const key of keys) {
        await matchHistory.deleteMatch(key);
        deletedKeys.push(key);
      }
    } catch {
      dispatch(noticeRaised({type: 'deleteFailure'}));
    }
    return deletedKeys;
  };
}
