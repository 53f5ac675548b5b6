import {getSystemHapticStatus} from 'react-native-haptic-feedback';
import {createRingerModeReader} from 'services/native/ringerModeReader';

jest.mock('react-native-haptic-feedback', () => ({
  getSystemHapticStatus: jest.fn(),
}));

test.each([
  ['silent', true],
  ['vibrate', true],
  ['normal', false],
  [null, false],
] as const)('maps ringer mode %s to muted=%s', async (ringerMode, expected) => {
  jest
    .mocked(getSystemHapticStatus)
    .mockResolvedValue({ringerMode, vibrationEnabled: true});

  expect(await createRingerModeReader().isRingerMuted()).toBe(expected);
});

test('reads the ringer mode again on every call', async () => {
  jest
    .mocked(getSystemHapticStatus)
    .mockResolvedValueOnce({ringerMode: 'normal', vibrationEnabled: true})
    .mockResolvedValueOnce({ringerMode: 'silent', vibrationEnabled: false});
  const ringerModeReader = createRingerModeReader();

  await ringerModeReader.isRingerMuted();

  expect(await ringerModeReader.isRingerMuted()).toBe(true);
});
