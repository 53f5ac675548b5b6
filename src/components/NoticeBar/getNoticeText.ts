import type {Notice} from 'data/redux/notices';
import type {Translate} from 'i18n';
import {getOffenderName, getTeamName} from 'i18n/matchText';
import {SECOND_MS} from 'rules/time';
import type {TimedAlert} from 'rules/timedAlerts';
import type {BySide, Team} from 'rules/types';

function getAlertText(
  t: Translate,
  teams: BySide<Team>,
  alert: TimedAlert,
): string {
  if (alert.type !== 'reductionEnd') {
    return t(`notice.${alert.type}`);
  }
  const players = alert.players.map(player =>
    getOffenderName(t, teams, player),
  );
  return t('notice.reductionEnd', {players: players.join(', ')});
}

export function getNoticeText(
  t: Translate,
  teams: BySide<Team>,
  notice: Notice,
): string {
  switch (notice.type) {
    case 'duplicateGoal': {
      const seconds = Math.round(notice.intervalMs / SECOND_MS);
      return seconds > 1
        ? t('notice.duplicateGoal', {seconds})
        : t('notice.duplicateGoalAtOnce');
    }
    case 'punishmentSaved': {
      const {punishment, isOverLimit, followUpCard} = notice;
      const names = {
        player: getOffenderName(t, teams, punishment),
        type: t(`event.${punishment.type}`),
      };
      if (isOverLimit) {
        return t('notice.punishmentOverLimit', names);
      }
      return followUpCard === 'redCard'
        ? t('notice.thirdSuspension', names)
        : t('notice.punishmentSaved', names);
    }
    case 'timeoutOverLimit':
      return t('notice.timeoutOverLimit', {
        team: getTeamName(t, teams[notice.side]),
        rule: t(`notice.timeoutLimit.${notice.limit}`),
      });
    case 'timedAlerts':
      return notice.alerts
        .map(alert => getAlertText(t, teams, alert))
        .join(' · ');
    case 'undone':
    case 'redone':
      return t(`notice.${notice.type}`, {
        step: t(`undo.step.${notice.stepType}`),
      });
    default:
      return t(`notice.${notice.type}`);
  }
}
