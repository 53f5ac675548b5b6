// Installs `crypto.getRandomValues`, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import type {IdGenerator} from 'services/types';
import {v4 as createUuid} from 'uuid';

export function createIdGenerator(): IdGenerator {
  return {createId: () => createUuid()};
}
