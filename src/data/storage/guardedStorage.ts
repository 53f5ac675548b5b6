import type {KeyValueStorage, TimeSource} from 'services/types';

import {BACKUP_KEY_PREFIX} from './storageFormat';

const READ_ATTEMPT_COUNT = 3;
const READ_RETRY_DELAY_MS = 100;

export interface GuardedStorage {
  /** Rejects only after three rejected attempts. */
  readText(key: string): Promise<string | null>;
  /** Makes the next write of `key` back up the stored text first. */
  requireBackup(key: string, knownText?: string): void;
  writeText(key: string, text: string): Promise<void>;
}

/** Keeps text that the app could not load from being overwritten without a backup. */
export function createGuardedStorage(
  storage: KeyValueStorage,
  timeSource: TimeSource,
): GuardedStorage {
  /** The value is the stored text, or undefined if every read of it was rejected. */
  const requiredBackups = new Map<string, string | undefined>();
  let lastBackupTimestamp = -Infinity;

  async function readText(key: string): Promise<string | null> {
    for (let attempt = 1; attempt < READ_ATTEMPT_COUNT; attempt += 1) {
      try {
        return await storage.getItem(key);
      } catch {
        await new Promise<void>(resolve =>
          setTimeout(resolve, READ_RETRY_DELAY_MS),
        );
      }
    }
    return storage.getItem(key);
  }

  async function writeBackup(key: string): Promise<void> {
    const text =
      requiredBackups.get(key) ??
      (await storage.getItem(key).catch(() => null));
    if (text !== null) {
      requiredBackups.set(key, text);
      // Two backups in one millisecond must not share a key.
      const timestamp = Math.max(
        timeSource.getNowMs(),
        lastBackupTimestamp + 1,
      );
      await storage.setItem(`${BACKUP_KEY_PREFIX}${timestamp}`, text);
      lastBackupTimestamp = timestamp;
    }
    requiredBackups.delete(key);
  }

  return {
    readText,
    requireBackup(key, knownText) {
      requiredBackups.set(key, knownText);
    },
    async writeText(key, text) {
      if (requiredBackups.has(key)) {
        await writeBackup(key);
      }
      await storage.setItem(key, text);
    },
  };
}
