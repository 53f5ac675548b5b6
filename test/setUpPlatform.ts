import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

const LIBRARY_WARNINGS = [
  // bottom-sheet: the test renderer has no native handles.
  "Couldn't find the scrollable node handle id",
  // react-native-modal still calls it.
  'InteractionManager has been deprecated',
];
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNINGS.some(text => String(message).startsWith(text))) {
    printWarning(message, ...details);
  }
};
