import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';

import type {MatchEvent} from 'rules/types';

export interface EventActions {
  editEvent(event: MatchEvent): void;
  requestDeletion(event: MatchEvent): void;
}

interface EventActionState {
  actions: EventActions;
  /** The props of `DeleteEventDialog`. */
  deletion: {event: MatchEvent | null; onClose(): void};
}

/** What a row of the log or the timeline can do with its record. */
export function useEventActions(): EventActionState {
  const navigation = useNavigation();
  const [eventToDelete, setEventToDelete] = useState<MatchEvent | null>(null);
  const actions = useMemo<EventActions>(
    () => ({
      editEvent: event => navigation.navigate('EventEditor', {event}),
      requestDeletion: setEventToDelete,
    }),
    [navigation],
  );
  return {
    actions,
    deletion: {event: eventToDelete, onClose: () => setEventToDelete(null)},
  };
}
