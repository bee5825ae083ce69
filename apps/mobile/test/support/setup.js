import { beforeEach, jest } from '@jest/globals';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// The mocks below replace native views only. The app's own modules are never mocked.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});

configure({ asyncUtilTimeout: 15_000 });

// Responses of the real server arrive at any time, so they cannot be wrapped in act().
const logError = console.error;
console.error = (message, ...values) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) logError(message, ...values);
};

// Tuesday, 09:00 in America/Chicago.
beforeEach(() => void globalThis.backend.server.clock.setNow('2026-07-14T14:00:00.000Z'));
