import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** A render can start a query whose result starts another, so one timer flush is not enough. */
const FLUSH_COUNT = 6;

/** Advances the fake clock and renders the results. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending queries, mutations and navigation finish. */
export async function waitUntilIdle() {
  for (let flushIndex = 0; flushIndex < FLUSH_COUNT; flushIndex++) {
    await advanceTime(1);
  }
}

export async function pressControl(
  role: 'button' | 'radio' | 'switch' | 'tab',
  name: string | RegExp
) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressButtonTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilIdle();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitUntilIdle();
}
