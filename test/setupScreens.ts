// Replaces the native parts of third-party libraries. No module of the app is mocked.
import 'expo-router/testing-library';

import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { NOW } from './builders';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);

// The mock that expo-router installs lacks this hook, which the toast library calls.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

// React Native's mock of `TextInput` lacks this method.
TextInput.prototype.setSelection = jest.fn();

notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'error');
  // The app logs a warning for each failure that it handles, and many tests simulate one.
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
});
