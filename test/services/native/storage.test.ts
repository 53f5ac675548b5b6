import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createStorage} from 'services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => ({getItem: jest.fn()})),
}));

beforeEach(() => jest.clearAllMocks());

test('opens the referee-watch database', () => {
  createStorage();

  expect(jest.mocked(createAsyncStorage).mock.calls).toEqual([
    ['referee-watch'],
  ]);
});

test('returns the opened database', () => {
  const storage = createStorage();

  expect(storage).toBe(jest.mocked(createAsyncStorage).mock.results[0]?.value);
});
