const RETRY_DELAY_MS = 2000;

interface PendingWrite {
  key: string;
  text: string;
  /** A later write of the same key does not replace this one. */
  isSealed: boolean;
}

export interface WriteQueueOptions {
  writeText(key: string, text: string): Promise<void>;
  onWriteSettled(isSuccess: boolean): void;
}

export interface WriteQueue {
  /** Replaces the unsealed pending text of `key` and moves `key` to the end. */
  enqueueWrite(key: string, text: string): void;
  /** Guarantees that every text pending now is stored before any later one. */
  sealPendingWrites(): void;
  /** Drops every pending text of `key`. Resolves when no write of `key` is in flight. */
  cancelWrite(key: string): Promise<void>;
  getPendingKeys(): string[];
  /** The latest, if there are several. */
  getPendingText(key: string): string | undefined;
}

/**
 * Writes one key at a time, in order. A failed write is retried and later
 * writes wait behind it, so a reset is never stored before the match it archives.
 */
export function createWriteQueue({
  writeText,
  onWriteSettled,
}: WriteQueueOptions): WriteQueue {
  let pendingWrites: PendingWrite[] = [];
  let inFlight: {key: string; result: Promise<boolean>} | null = null;
  let isDraining = false;

  async function attemptWrite({key, text}: PendingWrite): Promise<boolean> {
    try {
      await writeText(key, text);
      return true;
    } catch {
      return false;
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    while (pendingWrites[0] !== undefined) {
      const write = pendingWrites[0];
      inFlight = {key: write.key, result: attemptWrite(write)};
      const isSuccess = await inFlight.result;
      inFlight = null;
      if (isSuccess) {
        pendingWrites = pendingWrites.filter(other => other !== write);
      }
      onWriteSettled(isSuccess);
      if (!isSuccess) {
        await new Promise<void>(resolve => setTimeout(resolve, RETRY_DELAY_MS));
      }
    }
    isDraining = false;
  }

  return {
    enqueueWrite(key, text) {
      pendingWrites = [
        ...pendingWrites.filter(write => write.key !== key || write.isSealed),
        {key, text, isSealed: false},
      ];
      if (!isDraining) {
        void drainQueue();
      }
    },
    sealPendingWrites() {
      pendingWrites.forEach(write => (write.isSealed = true));
    },
    async cancelWrite(key) {
      pendingWrites = pendingWrites.filter(write => write.key !== key);
      if (inFlight?.key === key) {
        await inFlight.result;
      }
    },
    getPendingKeys: () => pendingWrites.map(({key}) => key),
    getPendingText: key =>
      pendingWrites.filter(write => write.key === key).at(-1)?.text,
  };
}
