import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

import {NOTICE_TIMING} from 'configuration/notices';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {getNoticeAction, type Notice} from 'data/redux/notices';
import {selectIsTouchLocked, selectMatch} from 'data/redux/selectors';
import {noticeDismissed} from 'data/redux/slices/interface';
import {runNoticeAction} from 'data/redux/thunks/noticeActions';
import {useTranslation} from 'i18n';

import {getNoticeText} from './getNoticeText';

export type NoticeTone = 'failure' | 'caution' | 'confirmation';

interface NoticeViewModel {
  text: string;
  tone: NoticeTone;
  actionLabel: string | null;
  dismissNotice(): void;
  runAction(): void;
}

function getNoticeTone(notice: Notice): NoticeTone {
  switch (notice.type) {
    case 'saveFailure':
    case 'deleteFailure':
    case 'matchUnreadable':
    case 'settingsUnreadable':
      return 'failure';
    case 'undone':
    case 'redone':
      return 'confirmation';
    case 'punishmentSaved':
      return notice.isOverLimit || notice.followUpCard
        ? 'caution'
        : 'confirmation';
    default:
      return 'caution';
  }
}

export function useNoticeViewModel(notice: Notice): NoticeViewModel {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const text = useAppSelector(state =>
    getNoticeText(t, selectMatch(state).teams, notice),
  );
  const action = useAppSelector(selectIsTouchLocked)
    ? null
    : getNoticeAction(notice);
  const actionLabel = action && t(`notice.action.${action}`);
  const isActionArmed = useRef(false);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      actionLabel === null ? text : `${text}. ${actionLabel}?`,
    );
    isActionArmed.current = false;
    const timerIds = [
      setTimeout(
        () => (isActionArmed.current = true),
        NOTICE_TIMING.actionDelayMs,
      ),
      setTimeout(
        () => dispatch(noticeDismissed()),
        actionLabel === null
          ? NOTICE_TIMING.durationMs
          : NOTICE_TIMING.durationWithActionMs,
      ),
    ];
    return () => timerIds.forEach(timerId => clearTimeout(timerId));
  }, [notice, text, actionLabel, dispatch]);

  return {
    text,
    tone: getNoticeTone(notice),
    actionLabel,
    dismissNotice: () => dispatch(noticeDismissed()),
    runAction() {
      if (isActionArmed.current) {
        dispatch(runNoticeAction(notice));
      }
    },
  };
}
