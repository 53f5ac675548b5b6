import {getCurrentMoment, isTimeUp} from 'rules/clock';
import {findEvent, isPunishment} from 'rules/events';
import {getDuplicateIntervalMs, getLastTwoGoals} from 'rules/goals';
import {
  getPlayerCounts,
  isOverLimit,
  type PlayerReference,
} from 'rules/punishments';
import {getFollowUpCard} from 'rules/ruleAdvice';
import {getExceededLimit} from 'rules/teamTimeouts';
import type {
  MatchEvent,
  MatchRecord,
  Punishment,
  PunishmentType,
  Side,
} from 'rules/types';

import {selectMatch} from '../selectors';
import {noticeRaised} from '../slices/interface';
import {matchActions} from '../slices/match';
import type {AppThunk} from '../types';
import {reverseAutomaticStop, stopMatchClock} from './clock';
import {performStep} from './performStep';

/** A new record of `side` at the current clock time. It is not yet part of the match. */
export function createRecord(side: Side): AppThunk<MatchRecord> {
  return (_dispatch, getState, {timeSource, idGenerator}) => {
    const recordedAt = timeSource.getNowMs();
    return {
      id: idGenerator.createId(),
      side,
      ...getCurrentMoment(selectMatch(getState()), recordedAt),
      recordedAt,
    };
  };
}

export function recordGoal(side: Side): AppThunk {
  return (dispatch, getState) => {
    const goal = dispatch(createRecord(side));
    dispatch(performStep('goal', matchActions.goalRecorded(goal)));

    const match = selectMatch(getState());
    const intervalMs = getDuplicateIntervalMs(
      getLastTwoGoals(match.goals, side),
    );
    if (intervalMs !== null) {
      dispatch(
        noticeRaised({type: 'duplicateGoal', goalId: goal.id, intervalMs}),
      );
    }
    if (!match.running && !isTimeUp(match, goal.recordedAt)) {
      dispatch(noticeRaised({type: 'goalOnStoppedClock'}));
    }
  };
}

export function removeGoal(goalId: string): AppThunk {
  return performStep('deletion', matchActions.goalRemoved(goalId));
}

export function removeLastGoal(side: Side): AppThunk {
  return (dispatch, getState) => {
    const [lastGoal] = getLastTwoGoals(selectMatch(getState()).goals, side);
    if (lastGoal) {
      dispatch(removeGoal(lastGoal.id));
    } else {
      dispatch(noticeRaised({type: 'noGoalToRemove'}));
    }
  };
}

function addPunishment(punishment: Punishment): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      performStep('punishment', matchActions.punishmentRecorded(punishment)),
    );

    const {punishments} = selectMatch(getState());
    const counts = getPlayerCounts(punishments, punishment);
    dispatch(
      noticeRaised({
        type: 'punishmentSaved',
        punishment,
        isOverLimit: isOverLimit(counts, punishment.type),
        followUpCard: getFollowUpCard(punishments, punishment),
      }),
    );
  };
}

export function recordPunishment(
  {side, player}: PlayerReference,
  type: PunishmentType,
): AppThunk {
  return dispatch => {
    if (type === 'warning') {
      dispatch(reverseAutomaticStop());
    }
    const record = dispatch(createRecord(side));
    dispatch(addPunishment({...record, player, type, hasWrittenReport: false}));
  };
}

/** Records the disqualification of a third suspension at that suspension's time. */
export function recordRedCard(suspension: Punishment): AppThunk {
  return dispatch => {
    const {id, recordedAt} = dispatch(createRecord(suspension.side));
    dispatch(
      addPunishment({...suspension, id, recordedAt, type: 'disqualification'}),
    );
  };
}

/** Two undo steps if the clock was running: the stop, then the record. */
export function recordTeamTimeout(side: Side): AppThunk {
  return (dispatch, getState) => {
    dispatch(stopMatchClock());
    const teamTimeout = dispatch(createRecord(side));
    const limit = getExceededLimit(selectMatch(getState()), side, teamTimeout);
    dispatch(
      performStep('teamTimeout', matchActions.teamTimeoutStarted(teamTimeout)),
    );
    if (limit) {
      dispatch(noticeRaised({type: 'timeoutOverLimit', side, limit}));
    }
  };
}

/** Corrects the record with the id of `event`, or adds `event` as a missed record. */
export function saveMatchEvent(event: MatchEvent): AppThunk {
  return (dispatch, getState) => {
    const isEdit = findEvent(selectMatch(getState()), event.id) !== undefined;
    const additionType = isPunishment(event) ? 'punishment' : event.type;
    dispatch(
      performStep(
        isEdit ? 'edit' : additionType,
        matchActions.eventSaved(event),
      ),
    );
  };
}

export function deleteMatchEvent(eventId: string): AppThunk {
  return performStep('deletion', matchActions.eventDeleted(eventId));
}
