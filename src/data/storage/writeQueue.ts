export const RETRY_DELAY_MS = 2000;

interface PendingWrite {
  text: string;
}

export interface WriteQueueOptions {
  writeText(key: string, text: string): Promise<void>;
  onWriteSettled(isSuccess: boolean): void;
}

export interface WriteQueue {
  /** Replaces any pending text of `key` and moves `key` to the end. */
  enqueueWrite(key: string, text: string): void;
  /** Drops the pending text of `key`. Resolves when no write of `key` is in flight. */
  cancelWrite(key: string): Promise<void>;
  getPendingKeys(): string[];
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
  const pendingWrites = new Map<string, PendingWrite>();
  let inFlight: {key: string; result: Promise<boolean>} | null = null;
  let isDraining = false;

  async function attemptWrite(key: string, text: string): Promise<boolean> {
    try {
      await writeText(key, text);
      return true;
    } catch {
      return false;
    }
  }

  async function drainQueue(): Promise<void> {
    isDraining = true;
    for (;;) {
      const [head] = pendingWrites;
      if (head === undefined) {
        break;
      }
      const [key, write] = head;
      inFlight = {key, result: attemptWrite(key, write.text)};
      const isSuccess = await inFlight.result;
      inFlight = null;
      if (isSuccess && pendingWrites.get(key) === write) {
        pendingWrites.delete(key);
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
      pendingWrites.delete(key);
      pendingWrites.set(key, {text});
      if (!isDraining) {
        void drainQueue();
      }
    },
    async cancelWrite(key) {
      pendingWrites.delete(key);
      if (inFlight?.key === key) {
        await inFlight.result;
      }
    },
    getPendingKeys: () => Array.from(pendingWrites.keys()),
    getPendingText: key => pendingWrites.get(key)?.text,
  };
}
