import {createIdGenerator} from 'services/native/idGenerator';

// Like the library, the mock installs a `crypto` with only `getRandomValues`.
jest.mock('react-native-get-random-values', () => {
  let fillByte = 0;
  const getRandomValues = (bytes: Uint8Array) => bytes.fill(fillByte++);
  Object.defineProperty(globalThis, 'crypto', {value: {getRandomValues}});
});

test('creates each version 4 UUID from new bytes of the polyfill', () => {
  const idGenerator = createIdGenerator();

  const ids = [idGenerator.createId(), idGenerator.createId()];

  expect(ids).toEqual([
    '00000000-0000-4000-8000-000000000000',
    '01010101-0101-4101-8101-010101010101',
  ]);
});
