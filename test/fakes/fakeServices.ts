import type {HapticType, Services, SoundName} from 'services/types';

import {createFakeStorage, type FakeStorage} from './fakeStorage';

export interface FakeDevice {
  playedSounds: SoundName[];
  triggeredHaptics: HapticType[];
  isRingerMuted: boolean;
  isWakeLockHeld: boolean;
  languageTags: string[];
}

export interface FakeServices extends Services {
  storage: FakeStorage;
  device: FakeDevice;
}

/** Shared by all fakes, so that ids stay unique across simulated restarts. */
let createdIdCount = 0;

/** The time source is `Date.now`, which Jest's fake timers control. */
export function createFakeServices(
  overrides: Partial<Pick<FakeServices, 'storage' | 'timeSource'>> = {},
): FakeServices {
  const device: FakeDevice = {
    playedSounds: [],
    triggeredHaptics: [],
    isRingerMuted: false,
    isWakeLockHeld: false,
    languageTags: ['en-GB'],
  };
  return {
    device,
    storage: createFakeStorage(),
    timeSource: {getNowMs: () => Date.now()},
    idGenerator: {createId: () => `id-${(createdIdCount += 1)}`},
    soundPlayer: {playSound: name => device.playedSounds.push(name)},
    ringerModeReader: {isRingerMuted: async () => device.isRingerMuted},
    hapticFeedback: {triggerHaptic: type => device.triggeredHaptics.push(type)},
    wakeLock: {
      acquireLock: () => (device.isWakeLockHeld = true),
      releaseLock: () => (device.isWakeLockHeld = false),
    },
    localeReader: {
      getLanguageTags: () => device.languageTags,
      uses24HourClock: () => true,
    },
    ...overrides,
  };
}
