import type {PersistConfig} from 'redux-persist';
import type {GenericSchema} from 'valibot';

import type {GuardedStorage} from './guardedStorage';
import {decodeValue, encodeValue} from './storageFormat';
import type {WriteQueue} from './writeQueue';

/** The wrapper keeps redux-persist's `_persist` field out of `value`. */
export interface ValueState<Value> {
  value: Value;
}

export interface PersistedValueOptions<Value> {
  key: string;
  schema: GenericSchema<Value>;
  guardedStorage: GuardedStorage;
  writeQueue: WriteQueue;
  createDefault(): Promise<Value>;
  onUnreadable(): void;
}

export interface PersistedValue<Value> {
  /** Never rejects: a missing or unreadable value resolves to the default. */
  initialValue: Promise<Value>;
  persistConfig: PersistConfig<ValueState<Value>> & {deserialize: false};
}

/**
 * Connects one storage key to redux-persist. It validates reads and retries
 * writes here, because redux-persist overwrites what it failed to read and
 * drops a write that failed.
 */
export function createPersistedValue<Value extends object>({
  key,
  schema,
  guardedStorage,
  writeQueue,
  createDefault,
  onUnreadable,
}: PersistedValueOptions<Value>): PersistedValue<Value> {
  /** The value that needs no write, although redux-persist requests one. */
  let cleanValue: Value | null = null;

  async function loadValue(): Promise<Value> {
    let text: string | null;
    try {
      text = await guardedStorage.readText(key);
    } catch {
      guardedStorage.requireBackup(key);
      onUnreadable();
      // The stored text may be intact, so it stays until the user changes something.
      cleanValue = await createDefault();
      return cleanValue;
    }
    if (text === null) {
      return createDefault();
    }
    cleanValue = decodeValue(schema, text);
    if (cleanValue === null) {
      guardedStorage.requireBackup(key, text);
      onUnreadable();
    }
    return cleanValue ?? createDefault();
  }

  const initialValue = loadValue();

  return {
    initialValue,
    persistConfig: {
      key,
      keyPrefix: '',
      timeout: 0,
      serialize: false,
      deserialize: false,
      storage: {
        getItem: async () => ({value: await initialValue}),
        async setItem(_key: string, {value}: ValueState<Value>) {
          if (value !== cleanValue) {
            cleanValue = value;
            writeQueue.enqueueWrite(key, encodeValue(value));
          }
        },
        removeItem: () => Promise.reject(new Error(`"${key}" is never purged`)),
      },
    },
  };
}
