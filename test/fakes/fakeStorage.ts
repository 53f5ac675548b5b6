import type {KeyValueStorage} from 'services/types';

type OperationName = keyof KeyValueStorage;

export interface StorageOperation {
  name: OperationName;
  key?: string;
}

export interface FakeStorage extends KeyValueStorage {
  /** The stored texts. Pass them to another fake to simulate a restart. */
  items: Map<string, string>;
  operations: StorageOperation[];
  shouldReject(operation: StorageOperation): boolean;
  getDelayMs(operation: StorageOperation): number;
  /** Simulates the end of the process: no operation takes effect or settles afterwards. */
  disconnect(): void;
}

export function createFakeStorage(
  items = new Map<string, string>(),
): FakeStorage {
  let isConnected = true;

  async function runOperation<Result>(
    operation: StorageOperation,
    applyOperation: () => Result,
  ): Promise<Result> {
    storage.operations.push(operation);
    const delayMs = storage.getDelayMs(operation);
    if (delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    if (!isConnected) {
      return new Promise(() => {});
    }
    if (storage.shouldReject(operation)) {
      throw new Error(`${operation.name} rejected for key ${operation.key}`);
    }
    return applyOperation();
  }

  const storage: FakeStorage = {
    items,
    operations: [],
    shouldReject: () => false,
    getDelayMs: () => 0,
    disconnect() {
      isConnected = false;
    },
    getItem: key =>
      runOperation({name: 'getItem', key}, () => items.get(key) ?? null),
    setItem: (key, value) =>
      runOperation({name: 'setItem', key}, () => void items.set(key, value)),
    removeItem: key =>
      runOperation({name: 'removeItem', key}, () => void items.delete(key)),
    getAllKeys: () =>
      runOperation({name: 'getAllKeys'}, () => Array.from(items.keys())),
  };
  return storage;
}

export function isWriteOperation({name}: StorageOperation): boolean {
  return name === 'setItem';
}
