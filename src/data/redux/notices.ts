import type {FollowUpCard} from 'rules/ruleAdvice';
import type {TeamTimeoutLimit} from 'rules/teamTimeouts';
import type {TimedAlert} from 'rules/timedAlerts';
import type {Punishment, Side} from 'rules/types';
import type {UndoStepType} from 'rules/undo';

export type Notice =
  | {
      type:
        | 'saveFailure'
        | 'matchUnreadable'
        | 'settingsUnreadable'
        | 'deleteFailure'
        | 'noGoalToRemove'
        | 'goalOnStoppedClock';
    }
  | {type: 'duplicateGoal'; goalId: string; intervalMs: number}
  | {
      type: 'punishmentSaved';
      punishment: Punishment;
      isOverLimit: boolean;
      followUpCard: FollowUpCard | null;
    }
  | {type: 'timeoutOverLimit'; side: Side; limit: TeamTimeoutLimit}
  | {type: 'timedAlerts'; alerts: TimedAlert[]}
  | {type: 'undone' | 'redone'; stepType: UndoStepType; canRedo: boolean};

export type NoticeAction = FollowUpCard | 'remove' | 'start' | 'redo';

export function getNoticeAction(notice: Notice): NoticeAction | null {
  switch (notice.type) {
    case 'punishmentSaved':
      return notice.followUpCard;
    case 'duplicateGoal':
      return 'remove';
    case 'goalOnStoppedClock':
      return 'start';
    case 'undone':
    case 'redone':
      return notice.canRedo ? 'redo' : null;
    default:
      return null;
  }
}

/** A notice with a higher value shows first. */
export function getNoticePriority(notice: Notice): number {
  switch (notice.type) {
    case 'saveFailure':
      return 4;
    case 'matchUnreadable':
      return 3;
    case 'punishmentSaved':
      return notice.followUpCard === null ? 0 : 2;
    case 'duplicateGoal':
      return 1;
    default:
      return 0;
  }
}
