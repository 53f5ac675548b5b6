import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import type {SoundName, SoundPlayer} from 'services/types';

/**
 * Each playback has its own native player, released at its end. A reused
 * player ignores `play()` during playback on Android, and replays its sound
 * after an interruption such as a call on iOS.
 */
function playSound(soundName: SoundName): void {
  const sound = new Sound(`${soundName}.wav`, Sound.MAIN_BUNDLE, loadError => {
    if (!loadError) {
      sound.play(() => sound.release());
    }
  });
}

export function createSoundPlayer(): SoundPlayer {
  // Android pauses the user's music without `mixWithOthers`. On iOS, Ambient
  // always mixes, and the flag adds a Bluetooth option that Ambient rejects.
  const mixWithOthers = Platform.OS === 'android';
  Sound.setCategory('Ambient', mixWithOthers);
  return {playSound};
}
