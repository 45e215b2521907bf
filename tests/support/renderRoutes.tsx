import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { ComponentType, ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '@mantel/common/constants/time';
import { registerCleanup } from './cleanup';

configure({ asyncUtilTimeout: 30_000 });

/** Renders an app's real routes. `Provider` supplies its services. */
export function renderRoutes(
  app: 'phone' | 'tv',
  Provider: ComponentType<{ children: ReactNode }>,
): void {
  // Updates arrive from the emulators at any time, so they cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
  render(<ExpoRoot context={getMockContext(`./${app}/app`)} location="/" />, { wrapper: Provider });
  registerCleanup(cleanup);
}

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
  );
}

export async function pressButton(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

/** Advances the clock of `startClock`. */
export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Also advances by the second within which the app's clock follows. */
export function advanceMinutes(minuteCount: number): Promise<void> {
  return advanceTime(minuteCount * MINUTE_MS + SECOND_MS);
}
