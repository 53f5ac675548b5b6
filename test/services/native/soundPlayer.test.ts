import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {createSoundPlayer} from 'services/native/soundPlayer';

jest.mock('react-native-sound', () => {
  const MockSound = jest.fn(() => ({play: jest.fn(), release: jest.fn()}));
  return Object.assign(MockSound, {
    MAIN_BUNDLE: 'main-bundle',
    setCategory: jest.fn(),
  });
});

function getSound(soundIndex: number): jest.Mocked<Sound> {
  return jest.mocked(Sound).mock.results[soundIndex]?.value;
}

function finishLoading(soundIndex: number, loadError: Error | null): void {
  const onLoad = jest.mocked(Sound).mock.calls[soundIndex]?.[2];
  onLoad?.(loadError, {});
}

function finishPlayback(soundIndex: number, isSuccessful: boolean): void {
  const onEnd = getSound(soundIndex).play.mock.calls[0]?.[0];
  onEnd?.(isSuccessful);
}

beforeEach(() => jest.clearAllMocks());

test('sets the ambient category, with mixWithOthers on Android only', () => {
  createSoundPlayer();

  expect(jest.mocked(Sound.setCategory).mock.calls).toEqual([
    Platform.select({android: ['Ambient', true], ios: ['Ambient', false]}),
  ]);
});

test.each([
  ['success', 'success.wav'],
  ['alert', 'alert.wav'],
] as const)('loads %s from the main bundle', (soundName, expectedFileName) => {
  createSoundPlayer().playSound(soundName);

  expect(jest.mocked(Sound).mock.calls).toEqual([
    [expectedFileName, 'main-bundle', expect.any(Function)],
  ]);
});

test('plays a sound once it has loaded', () => {
  createSoundPlayer().playSound('success');
  expect(getSound(0).play).not.toHaveBeenCalled();

  finishLoading(0, null);

  expect(getSound(0).play).toHaveBeenCalledTimes(1);
});

test('does not play a sound that failed to load', () => {
  createSoundPlayer().playSound('success');

  finishLoading(0, new Error('resource not found'));

  expect(getSound(0).play).not.toHaveBeenCalled();
});

test.each([true, false])(
  'releases the player when playback ends with success=%s',
  isSuccessful => {
    createSoundPlayer().playSound('success');
    finishLoading(0, null);
    expect(getSound(0).release).not.toHaveBeenCalled();

    finishPlayback(0, isSuccessful);

    expect(getSound(0).release).toHaveBeenCalledTimes(1);
  },
);

test('plays a sound again while its previous playback is running', () => {
  const soundPlayer = createSoundPlayer();
  soundPlayer.playSound('success');
  finishLoading(0, null);

  soundPlayer.playSound('success');
  finishLoading(1, null);

  expect(getSound(1).play).toHaveBeenCalledTimes(1);
});
