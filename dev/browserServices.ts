import type {KeyValueStorage, Services} from 'services/types';

import {isSwitchOn, type SwitchName} from './switches';

function throwIfSwitchedOn(name: SwitchName): void {
  if (isSwitchOn(name)) {
    throw new Error(`The preview switch "${name}" is on`);
  }
}

const storage: KeyValueStorage = {
  async getItem(key) {
    throwIfSwitchedOn('rejectReads');
    return isSwitchOn('stallReads')
      ? new Promise(() => {})
      : localStorage.getItem(key);
  },
  async getAllKeys() {
    throwIfSwitchedOn('rejectReads');
    return Object.keys(localStorage);
  },
  async setItem(key, value) {
    throwIfSwitchedOn('rejectWrites');
    localStorage.setItem(key, value);
  },
  removeItem: async key => localStorage.removeItem(key),
};

/** The wake lock and the last haptic appear as `data-` attributes of the page's root element. */
export function createBrowserServices(): Services {
  const {dataset} = document.documentElement;
  const sounds = {
    success: new Audio('/sounds/success.wav'),
    alert: new Audio('/sounds/alert.wav'),
  };
  return {
    storage,
    soundPlayer: {
      playSound(soundName) {
        sounds[soundName].currentTime = 0;
        // A browser refuses to play before the first touch.
        sounds[soundName].play().catch(() => {});
      },
    },
    ringerModeReader: {isRingerMuted: async () => isSwitchOn('silentRinger')},
    hapticFeedback: {
      triggerHaptic: hapticType => (dataset.haptic = hapticType),
    },
    wakeLock: {
      acquireLock: () => (dataset.wakeLock = 'held'),
      releaseLock: () => (dataset.wakeLock = 'released'),
    },
    timeSource: {getNowMs: () => Date.now()},
    idGenerator: {createId: () => crypto.randomUUID()},
    localeReader: {
      getLanguageTags: () => [...navigator.languages],
      uses24HourClock: () =>
        !new Intl.DateTimeFormat(navigator.language, {
          hour: 'numeric',
        }).resolvedOptions().hour12,
    },
  };
}
