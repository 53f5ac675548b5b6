import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from 'services/types';

/** Also the database's file name: changing it loses every stored match. */
const DATABASE_NAME = 'referee-watch';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
