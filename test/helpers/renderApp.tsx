import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { AppProviders } from '../../src/bootstrap/AppProviders';
import type { TestServices } from './createTestServices';

/** Mounts the real routes. Timers are fake from here on; `findBy` and `waitFor` advance them. */
export async function renderApp(services: TestServices, initialUrl = '/') {
  jest.mocked(AppState.addEventListener).mockClear();
  const app = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await flushPendingWork();
  return app;
}

/** Runs resolved promises and short timers, and renders their results. */
export async function flushPendingWork(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressByTestId(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
  await flushPendingWork();
}

export async function pressByLabel(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
  await flushPendingWork();
}

export async function typeByTestId(testId: string, text: string) {
  fireEvent.changeText(await screen.findByTestId(testId), text);
  await flushPendingWork();
}

/** Answers the open date or time picker with `YYYY-MM-DD` or `HH:mm`; null cancels it. */
export async function answerPicker({ dateTimePicker }: TestServices, text: string | null) {
  await waitFor(() => expect(dateTimePicker.pendingRequest.getValue()).not.toBeNull());
  await act(async () => dateTimePicker.pendingRequest.getValue()?.submitText(text));
  await flushPendingWork();
}

/** Moves the app to the background or the foreground. */
export async function changeAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener(state)));
  await flushPendingWork();
}
