import {Platform, Vibration} from 'react-native';
import {
  trigger,
  triggerPattern,
  type HapticEvent,
  type HapticOptions,
} from 'react-native-haptic-feedback';
import type {HapticFeedback, HapticType} from 'services/types';

const HAPTIC_OPTIONS: HapticOptions = {
  // Vibrates on iPhones without Core Haptics.
  enableVibrateFallback: true,
  // Android's silent mode would otherwise suppress haptics.
  ignoreAndroidSystemSettings: true,
};
const PULSE_GAP_MS = 150;

/** The library's presets last 60 ms or less, too short to feel in a pocket. */
function triggerPulses(pulseCount: number, pulseDurationMs: number): void {
  const pulseIndexes = Array.from({length: pulseCount}, (_, index) => index);

  if (Platform.OS === 'android') {
    // The pattern alternates between a delay and a vibration.
    Vibration.vibrate(
      pulseIndexes.flatMap(index => [
        index === 0 ? 0 : PULSE_GAP_MS,
        pulseDurationMs,
      ]),
    );
  } else {
    const events = pulseIndexes.map<HapticEvent>(index => ({
      type: 'continuous',
      time: index * (pulseDurationMs + PULSE_GAP_MS),
      duration: pulseDurationMs,
      intensity: 1,
    }));
    triggerPattern(events, HAPTIC_OPTIONS);
  }
}

const TRIGGER_BY_HAPTIC_TYPE: Record<HapticType, () => void> = {
  record: () => trigger('impactHeavy', HAPTIC_OPTIONS),
  longPress: () => trigger('impactMedium', HAPTIC_OPTIONS),
  error: () => trigger('notificationError', HAPTIC_OPTIONS),
  reminder: () => triggerPulses(2, 250),
  timedAlert: () => triggerPulses(3, 500),
};

export function createHapticFeedback(): HapticFeedback {
  return {triggerHaptic: hapticType => TRIGGER_BY_HAPTIC_TYPE[hapticType]()};
}
