import type {Services} from 'services/types';
import {createHapticFeedback} from './hapticFeedback';
import {createIdGenerator} from './idGenerator';
import {createLocaleReader} from './localeReader';
import {createRingerModeReader} from './ringerModeReader';
import {createSoundPlayer} from './soundPlayer';
import {createStorage} from './storage';
import {createTimeSource} from './timeSource';
import {createWakeLock} from './wakeLock';

export function createNativeServices(): Services {
  return {
    storage: createStorage(),
    soundPlayer: createSoundPlayer(),
    ringerModeReader: createRingerModeReader(),
    hapticFeedback: createHapticFeedback(),
    wakeLock: createWakeLock(),
    timeSource: createTimeSource(),
    idGenerator: createIdGenerator(),
    localeReader: createLocaleReader(),
  };
}
