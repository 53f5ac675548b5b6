import {Platform, Vibration} from 'react-native';
import {trigger, triggerPattern} from 'react-native-haptic-feedback';
import {createHapticFeedback} from 'services/native/hapticFeedback';

jest.mock('react-native-haptic-feedback', () => ({
  trigger: jest.fn(),
  triggerPattern: jest.fn(),
}));

const EXPECTED_OPTIONS = {
  enableVibrateFallback: true,
  ignoreAndroidSystemSettings: true,
};
const NO_CALLS = {trigger: [], triggerPattern: [], vibrate: []};

function getCalls() {
  return {
    trigger: jest.mocked(trigger).mock.calls,
    triggerPattern: jest.mocked(triggerPattern).mock.calls,
    vibrate: jest.mocked(Vibration.vibrate).mock.calls,
  };
}

function buildPulse(time: number, duration: number) {
  return {type: 'continuous', time, duration, intensity: 1};
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['record', 'impactHeavy'],
  ['longPress', 'impactMedium'],
  ['error', 'notificationError'],
] as const)('triggers %s as the %s preset', (hapticType, expectedPreset) => {
  createHapticFeedback().triggerHaptic(hapticType);

  expect(getCalls()).toEqual({
    ...NO_CALLS,
    trigger: [[expectedPreset, EXPECTED_OPTIONS]],
  });
});

test('triggers reminder as two pulses of 250 ms', () => {
  const expectedPulses = [buildPulse(0, 250), buildPulse(400, 250)];

  createHapticFeedback().triggerHaptic('reminder');

  expect(getCalls()).toEqual(
    Platform.OS === 'android'
      ? {...NO_CALLS, vibrate: [[[0, 250, 150, 250]]]}
      : {...NO_CALLS, triggerPattern: [[expectedPulses, EXPECTED_OPTIONS]]},
  );
});

test('triggers timedAlert as three pulses of 500 ms', () => {
  const expectedPulses = [
    buildPulse(0, 500),
    buildPulse(650, 500),
    buildPulse(1300, 500),
  ];

  createHapticFeedback().triggerHaptic('timedAlert');

  expect(getCalls()).toEqual(
    Platform.OS === 'android'
      ? {...NO_CALLS, vibrate: [[[0, 500, 150, 500, 150, 500]]]}
      : {...NO_CALLS, triggerPattern: [[expectedPulses, EXPECTED_OPTIONS]]},
  );
});
