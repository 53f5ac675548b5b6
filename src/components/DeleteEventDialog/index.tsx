import type {ReactElement} from 'react';

import {ConfirmDialog} from 'components/ConfirmDialog';
import {useAppDispatch, useMatchSelector} from 'data/redux/hooks';
import {deleteMatchEvent} from 'data/redux/thunks/records';
import {useCurrentMomentFormatter} from 'hooks/useMomentFormatter';
import {useRetainedValue} from 'hooks/useRetainedValue';
import {useTranslation} from 'i18n';
import {describeEvent} from 'i18n/matchText';
import type {MatchEvent} from 'rules/types';

interface Props {
  /** Null while the dialog is closed. */
  event: MatchEvent | null;
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteEventDialog({
  event,
  onClose,
  onDeleted,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const {t} = useTranslation();
  const teams = useMatchSelector(match => match.teams);
  const {formatMoment} = useCurrentMomentFormatter();
  const shownEvent = useRetainedValue(event);
  if (shownEvent === null) {
    return null;
  }
  return (
    <ConfirmDialog
      isVisible={event !== null}
      title={t('event.deleteTitle')}
      message={describeEvent(t, teams, shownEvent, formatMoment(shownEvent))}
      confirmLabel={t('common.delete')}
      onClose={onClose}
      onConfirm={() => {
        dispatch(deleteMatchEvent(shownEvent.id));
        onDeleted?.();
      }}
    />
  );
}
