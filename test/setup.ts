import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import fc from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
fc.configureGlobal({ seed: 20270110 });
