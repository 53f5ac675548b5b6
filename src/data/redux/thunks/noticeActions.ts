import type {Notice} from '../notices';
import {selectVisibleNotice} from '../selectors';
import type {AppThunk} from '../types';
import {startMatchClock} from './clock';
import {recordRedCard, removeGoal, saveMatchEvent} from './records';
import {redoLastStep} from './undo';

/** Does nothing once `notice` is no longer visible, since its record may have changed. */
export function runNoticeAction(notice: Notice): AppThunk {
  return (dispatch, getState) => {
    if (selectVisibleNotice(getState()) !== notice) {
      return;
    }
    switch (notice.type) {
      case 'duplicateGoal':
        return dispatch(removeGoal(notice.goalId));
      case 'goalOnStoppedClock':
        return dispatch(startMatchClock());
      case 'undone':
      case 'redone':
        return dispatch(redoLastStep());
      case 'punishmentSaved':
        if (notice.followUpCard === 'redCard') {
          dispatch(recordRedCard(notice.punishment));
        } else if (notice.followUpCard === 'blueCard') {
          dispatch(
            saveMatchEvent({...notice.punishment, hasWrittenReport: true}),
          );
        }
    }
  };
}
