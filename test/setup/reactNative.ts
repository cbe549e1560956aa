import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { phoneSize } from '../../dev/phoneMetrics';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

setUpTests();

// React Native's Jest preset reports a font scale of 2, which selects the large-text layouts.
const displayMetrics = { ...phoneSize, scale: 3, fontScale: 1 };
Dimensions.set({ window: displayMetrics, screen: displayMetrics });

// The first render of a screen also loads and transforms its modules.
configure({ asyncUtilTimeout: 15_000 });

// These tests run in real time, so on a busy machine a press can land between two renders.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });
