import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import type {Settings} from 'data/storage/settingsSchema';
import {mapSides} from 'rules/sides';
import {getTeamReductions} from 'rules/teamReductions';
import {SIDES, type Match, type Side} from 'rules/types';
import type {UndoStepType} from 'rules/undo';

import type {Notice} from './notices';
import type {RootState} from './types';

const SWAPPED_SIDES: readonly Side[] = ['away', 'home'];

export function selectMatch(state: RootState): Match {
  return state.match.value;
}

export function selectSettings(state: RootState): Settings {
  return state.settings.value;
}

/** Left to right. */
export function selectDisplayedSides(state: RootState): readonly Side[] {
  return selectMatch(state).areSidesSwapped ? SWAPPED_SIDES : SIDES;
}

export function selectUndoStepType(state: RootState): UndoStepType | null {
  return state.undo.undoSteps.at(-1)?.type ?? null;
}

export function selectVisibleNotice(state: RootState): Notice | null {
  return state.interface.notices[0] ?? null;
}

export function selectHasSaveFailure(state: RootState): boolean {
  return state.interface.hasSaveFailure;
}

export function selectIsTouchLocked(state: RootState): boolean {
  return state.interface.isTouchLocked;
}

/** Takes a match, so that the ticker's snapshots share the cache with the screens. */
export const selectReductionsOfMatch = createSelector(
  [
    (match: Match) => match.punishments,
    (match: Match) => match.matchFormat,
    (match: Match) => match.periodEndClockMs,
  ],
  (punishments, matchFormat, periodEndClockMs) =>
    mapSides(side =>
      getTeamReductions({punishments, matchFormat, periodEndClockMs}, side),
    ),
  {memoize: lruMemoize, argsMemoize: lruMemoize},
);
