import {
  createSlice,
  isAnyOf,
  original,
  type CaseReducer,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type {ValueState} from 'data/storage/persistedValue';
import type {Settings} from 'data/storage/settingsSchema';
import {
  advancePeriod,
  setClockSecond,
  startClock,
  stopClock,
} from 'rules/clock';
import {deleteEvent, saveEvent} from 'rules/events';
import {
  createMatch,
  setMatchDetails,
  setTeamColor,
  swapSides,
  updateDerivedFields,
} from 'rules/match';
import {DEFAULT_MATCH_FORMAT} from 'rules/matchFormat';
import {setCurrentToss} from 'rules/periods';
import {
  addThrow,
  overrideNextSide,
  removeLastThrow,
  startShootout,
} from 'rules/shootout';
import {startTeamTimeout} from 'rules/teamTimeouts';
import type {Goal, Match, Punishment} from 'rules/types';
import {redoStep, restoreClock, undoStep, type UndoStep} from 'rules/undo';

type MatchState = ValueState<Match>;

/** A reset also changes `lastPlayerBySide`, so its step carries the earlier value. */
export interface StoredUndoStep extends UndoStep {
  lastPlayerBySide?: Settings['lastPlayerBySide'];
}

/** Replaced by the stored match before the first screen renders. */
const initialState: MatchState = {
  value: createMatch({id: '', createdAt: 0, matchFormat: DEFAULT_MATCH_FORMAT}),
};

/** Rules take the plain match, not an Immer draft, and return a new one. */
function createRuleReducer<Payload = void>(
  applyRule: (match: Match, payload: Payload) => Match,
): CaseReducer<MatchState, PayloadAction<Payload>> {
  return (state, {payload}) => {
    const match = (original(state) ?? state).value;
    const nextMatch = applyRule(match, payload);
    if (nextMatch !== match) {
      state.value = updateDerivedFields(nextMatch);
    }
  };
}

const matchSlice = createSlice({
  name: 'match',
  initialState,
  reducers: {
    clockStarted: createRuleReducer(startClock),
    clockStopped: createRuleReducer(stopClock),
    clockAdjusted: createRuleReducer(setClockSecond),
    automaticStopReversed: createRuleReducer(restoreClock),
    periodAdvanced: createRuleReducer(advancePeriod),
    goalRecorded: createRuleReducer((match, goal: Goal) =>
      saveEvent(match, {...goal, type: 'goal'}),
    ),
    goalRemoved: createRuleReducer(deleteEvent),
    punishmentRecorded: createRuleReducer<Punishment>(saveEvent),
    teamTimeoutStarted: createRuleReducer(startTeamTimeout),
    eventSaved: createRuleReducer(saveEvent),
    eventDeleted: createRuleReducer(deleteEvent),
    shootoutStarted: createRuleReducer(startShootout),
    throwRecorded: createRuleReducer(addThrow),
    throwRemoved: createRuleReducer<void>(removeLastThrow),
    nextThrowSideOverridden: createRuleReducer(overrideNextSide),
    teamColorChosen: createRuleReducer(setTeamColor),
    tossChosen: createRuleReducer(setCurrentToss),
    sidesSwapped: createRuleReducer<void>(swapSides),
    detailsChanged: createRuleReducer(setMatchDetails),
    matchReset: createRuleReducer((_match, nextMatch: Match) => nextMatch),
    stepUndone: createRuleReducer<StoredUndoStep>(undoStep),
    stepRedone: createRuleReducer<StoredUndoStep>(redoStep),
  },
});

export const matchActions = matchSlice.actions;
export const matchReducer = matchSlice.reducer;
export const isMatchAction = isAnyOf(...Object.values(matchActions));
