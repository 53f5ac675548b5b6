import {getSystemHapticStatus} from 'react-native-haptic-feedback';
import type {RingerModeReader} from 'services/types';

async function isRingerMuted(): Promise<boolean> {
  // `ringerMode` is null on iOS.
  const {ringerMode} = await getSystemHapticStatus();
  return ringerMode === 'silent' || ringerMode === 'vibrate';
}

export function createRingerModeReader(): RingerModeReader {
  return {isRingerMuted};
}
