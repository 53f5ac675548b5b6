import type {Match} from 'rules/types';
import type {KeyValueStorage} from 'services/types';

import {matchSchema} from './matchSchema';
import {
  decodeValue,
  encodeValue,
  FINISHED_MATCH_KEY_PREFIX,
} from './storageFormat';
import type {WriteQueue} from './writeQueue';

export interface HistoryEntry {
  key: string;
  /** Taken from `key`, so an unreadable match has it too. */
  startedAt: number;
  /** Null if the match cannot be read. */
  match: Match | null;
}

export interface MatchHistory {
  saveMatch(match: Match): void;
  /**
   * Newest first. Omits `currentMatch`, whose key remains after an undone or
   * interrupted reset.
   */
  listKeys(currentMatch: Match): Promise<string[]>;
  readEntries(keys: readonly string[]): Promise<HistoryEntry[]>;
  /** Bypasses the write queue, so that a full disk can be freed. */
  deleteMatch(key: string): Promise<void>;
}

export function getFinishedMatchKey({startedAt, id}: Match): string {
  return `${FINISHED_MATCH_KEY_PREFIX}${startedAt}:${id}`;
}

function parseStartedAt(key: string): number {
  return parseInt(key.slice(FINISHED_MATCH_KEY_PREFIX.length), 10) || 0;
}

/** Includes the matches whose write is still pending. */
export function createMatchHistory(
  storage: KeyValueStorage,
  writeQueue: WriteQueue,
): MatchHistory {
  async function readEntry(key: string): Promise<HistoryEntry> {
    const text =
      writeQueue.getPendingText(key) ??
      (await storage.getItem(key).catch(() => null));
    return {
      key,
      startedAt: new Date(parseStartedAt(key)).getTime() || 0,
      match: text === null ? null : decodeValue(matchSchema, text),
    };
  }

  return {
    saveMatch(match) {
      // After an interrupted reset, an outdated current match would hide this copy.
      writeQueue.sealPendingWrites();
      writeQueue.enqueueWrite(getFinishedMatchKey(match), encodeValue(match));
    },
    async listKeys(currentMatch) {
      const pendingKeys = writeQueue.getPendingKeys();
      const keys = new Set([...(await storage.getAllKeys()), ...pendingKeys]);
      keys.delete(getFinishedMatchKey(currentMatch));
      return Array.from(keys)
        .filter(key => key.startsWith(FINISHED_MATCH_KEY_PREFIX))
        .map(key => ({key, startedAt: parseStartedAt(key)}))
        .sort((first, second) => second.startedAt - first.startedAt)
        .map(({key}) => key);
    },
    readEntries: keys => Promise.all(keys.map(readEntry)),
    async deleteMatch(key) {
      await writeQueue.cancelWrite(key);
      await storage.removeItem(key);
    },
  };
}
