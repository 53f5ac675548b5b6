import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {WakeLock} from 'services/types';

export function createWakeLock(): WakeLock {
  return {acquireLock: activateKeepAwake, releaseLock: deactivateKeepAwake};
}
