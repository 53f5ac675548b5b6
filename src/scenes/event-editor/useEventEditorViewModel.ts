import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {useAppDispatch} from 'data/redux/hooks';
import {createRecord, saveMatchEvent} from 'data/redux/thunks/records';
import {useCurrentMomentFormatter} from 'hooks/useMomentFormatter';
import {useTranslation} from 'i18n';
import {isPunishment} from 'rules/events';
import {
  PUNISHMENT_TYPES,
  type MatchEvent,
  type MatchEventType,
} from 'rules/types';

import {
  applyDraft,
  changeDraftPeriod,
  createDraft,
  getDraftClockMs,
  type EventDraft,
} from './eventDraft';

const ALL_EVENT_TYPES = ['goal', 'teamTimeout', ...PUNISHMENT_TYPES] as const;

interface EventEditorViewModel {
  draft: EventDraft;
  availableTypes: readonly MatchEventType[];
  timeError: string | null;
  canSave: boolean;
  isDiscardDialogOpen: boolean;
  updateDraft(changes: Partial<EventDraft>): void;
  changePeriod(period: number): void;
  saveDraft(): void;
  closeDiscardDialog(): void;
  /** Leaves without asking about unsaved changes. */
  closeEditor(): void;
}

function getAvailableTypes(
  event: MatchEvent | null,
): readonly MatchEventType[] {
  if (event === null) {
    return ALL_EVENT_TYPES;
  }
  return isPunishment(event) ? PUNISHMENT_TYPES : [event.type];
}

export function useEventEditorViewModel(
  event: MatchEvent | null,
): EventEditorViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {getDisplayOffsetMs, formatTime} = useCurrentMomentFormatter();
  const [original] = useState<MatchEvent>(
    () => event ?? {...dispatch(createRecord('home')), type: 'goal'},
  );
  const [initialDraft] = useState(() =>
    createDraft(original, getDisplayOffsetMs),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  const hasChanges = !shallowEqual(draft, initialDraft);
  usePreventRemove(hasChanges && !isClosing, () =>
    setIsDiscardDialogOpen(true),
  );
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  const editedEvent = applyDraft(original, draft, getDisplayOffsetMs);
  const isBeforePeriod = (getDraftClockMs(draft, getDisplayOffsetMs) ?? 0) < 0;

  return {
    draft,
    availableTypes: getAvailableTypes(event),
    timeError: isBeforePeriod
      ? t('event.timeBeforePeriod', {
          time: formatTime({period: draft.period, clockMs: 0}),
        })
      : null,
    canSave: editedEvent !== null,
    isDiscardDialogOpen,
    updateDraft: changes => setDraft(current => ({...current, ...changes})),
    changePeriod: period =>
      setDraft(current =>
        changeDraftPeriod(current, period, getDisplayOffsetMs),
      ),
    saveDraft() {
      if (editedEvent && (hasChanges || event === null)) {
        dispatch(saveMatchEvent(editedEvent));
      }
      setIsClosing(true);
    },
    closeDiscardDialog: () => setIsDiscardDialogOpen(false),
    closeEditor: () => setIsClosing(true),
  };
}
