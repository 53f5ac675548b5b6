export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export const SOUND_NAMES = ['success', 'alert'] as const;
export type SoundName = (typeof SOUND_NAMES)[number];

export interface SoundPlayer {
  /** Does nothing if the file of `soundName` failed to load. */
  playSound(soundName: SoundName): void;
}

export interface RingerModeReader {
  /** True in Android's silent and vibrate modes. iOS mutes ambient audio itself. */
  isRingerMuted(): Promise<boolean>;
}

/** `reminder` and `timedAlert` are long enough to be felt in a pocket. */
export type HapticType =
  'record' | 'longPress' | 'error' | 'reminder' | 'timedAlert';

export interface HapticFeedback {
  triggerHaptic(hapticType: HapticType): void;
}

export interface WakeLock {
  acquireLock(): void;
  releaseLock(): void;
}

export interface TimeSource {
  /** Epoch time in milliseconds. */
  getNowMs(): number;
}

export interface IdGenerator {
  createId(): string;
}

export interface LocaleReader {
  /** BCP 47 tags of the device's languages, in order of preference. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
}

export interface Services {
  storage: KeyValueStorage;
  soundPlayer: SoundPlayer;
  ringerModeReader: RingerModeReader;
  hapticFeedback: HapticFeedback;
  wakeLock: WakeLock;
  timeSource: TimeSource;
  idGenerator: IdGenerator;
  localeReader: LocaleReader;
}
