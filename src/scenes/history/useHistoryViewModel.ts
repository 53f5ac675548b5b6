import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useMemo, useState} from 'react';

import {useAppDispatch} from 'data/redux/hooks';
import {
  deletePastMatches,
  listPastMatchKeys,
  readPastMatches,
} from 'data/redux/thunks/history';
import type {HistoryEntry} from 'data/storage/matchHistory';

const PAGE_SIZE = 10;
const NO_KEYS: string[] = [];

interface HistoryViewModel {
  status: 'loading' | 'failed' | 'empty' | 'listed';
  /** Of every past match, read or not. */
  keys: string[];
  entries: HistoryEntry[];
  reloadKeys(): void;
  loadNextPage(): void;
  deleteMatches(keys: readonly string[]): Promise<void>;
}

/** Lists every key, but reads the matches one page at a time. */
export function useHistoryViewModel(): HistoryViewModel {
  const dispatch = useAppDispatch();
  const [listing, setListing] = useState<string[] | 'loading' | 'failed'>(
    'loading',
  );
  const [requestedCount, setRequestedCount] = useState(PAGE_SIZE);
  const [entriesByKey, setEntriesByKey] = useState<
    Record<string, HistoryEntry>
  >({});
  const keys = Array.isArray(listing) ? listing : NO_KEYS;

  const reloadKeys = useCallback(() => {
    dispatch(listPastMatchKeys()).then(setListing, () => setListing('failed'));
  }, [dispatch]);
  useFocusEffect(reloadKeys);

  const requestedKeys = useMemo(
    () => keys.slice(0, requestedCount),
    [keys, requestedCount],
  );
  useEffect(() => {
    const unreadKeys = requestedKeys.filter(key => !(key in entriesByKey));
    if (unreadKeys.length > 0) {
      void dispatch(readPastMatches(unreadKeys)).then(page =>
        setEntriesByKey(current => ({
          ...current,
          ...Object.fromEntries(page.map(entry => [entry.key, entry])),
        })),
      );
    }
  }, [dispatch, requestedKeys, entriesByKey]);

  const entries = useMemo(
    () => requestedKeys.flatMap(key => entriesByKey[key] ?? []),
    [requestedKeys, entriesByKey],
  );

  function getStatus(): HistoryViewModel['status'] {
    if (!Array.isArray(listing)) {
      return listing;
    }
    if (keys.length === 0) {
      return 'empty';
    }
    return entries.length === 0 ? 'loading' : 'listed';
  }

  return {
    status: getStatus(),
    keys,
    entries,
    reloadKeys,
    loadNextPage: () => setRequestedCount(entries.length + PAGE_SIZE),
    async deleteMatches(keysToDelete) {
      await dispatch(deletePastMatches(keysToDelete));
      reloadKeys();
    },
  };
}
