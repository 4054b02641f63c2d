import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Remove each entry once its library stops reading the deprecated React Native export.
const IGNORED_WARNING_PREFIXES = [
  'SafeAreaView has been deprecated', // moti
  'InteractionManager has been deprecated', // react-native-draggable-flatlist
];

// Each mock is the one that its library ships for Jest.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

setUpTests();
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

// Under fake timers `findBy` and `waitFor` advance the clock. This covers a few utterances.
configure({ asyncUtilTimeout: 5000 });

const logWarning = console.warn;
console.warn = (message, ...details) => {
  const isIgnored = IGNORED_WARNING_PREFIXES.some((prefix) => String(message).startsWith(prefix));
  if (!isIgnored) logWarning(message, ...details);
};
