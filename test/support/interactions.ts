import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FAKE_PICKER_TEST_ID } from '../fakes/FakePicker';

/** The longest chain of a query that starts only once the previous one has been rendered. */
const MAX_RENDER_ROUNDS = 8;

const appStateListeners = new Set();
AppState.addEventListener.mockImplementation((_eventName, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

/** Lets queries finish and render, without moving the clock. */
export async function waitUntilIdle() {
  for (let round = 0; round < MAX_RENDER_ROUNDS; round++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await waitUntilIdle();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}

/** Confirms the open date or time picker with a `LocalDate` or a `LocalTime`. */
export async function confirmPicker(value: string) {
  fireEvent.changeText(screen.getByTestId(FAKE_PICKER_TEST_ID), value);
  await waitUntilIdle();
}

export async function returnToForeground() {
  await act(async () => [...appStateListeners].forEach(listener => listener('active')));
  await waitUntilIdle();
}
