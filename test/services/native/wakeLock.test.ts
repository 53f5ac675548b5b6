import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {createWakeLock} from 'services/native/wakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('activates keep-awake on every acquireLock call', () => {
  const wakeLock = createWakeLock();

  wakeLock.acquireLock();
  wakeLock.acquireLock();

  expect(activateKeepAwake).toHaveBeenCalledTimes(2);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('deactivates keep-awake on releaseLock', () => {
  createWakeLock().releaseLock();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
