import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { AppProviders } from '@/root/AppProviders';
import type { Launch } from '@/root/launch';
import type { Phone } from './aPhone';

type Label = string | RegExp;

const CONTROLS = /^(button|tab|radio|checkbox|switch|link)$/;
const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Starts the whole app, with its real router, screens and SQL. */
export function openApp({ services, diary }: Phone, url = '/') {
  return launchApp({ services, diary: () => diary }, url);
}

export async function launchApp(launch: Launch, url = '/') {
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders launch={launch}>{children}</AppProviders>,
  });
  await settle();
}

export async function restartApp(phone: Phone, url = '/') {
  screen.unmount();
  await openApp(phone, url);
}

/** Leaves the app, whose timers then stand still, and comes back to it. */
export async function returnToApp({ clock }: Phone, awayFor = 0) {
  await act(async () => appStateListeners.forEach((listener) => listener('background')));
  clock.advance(awayFor);
  await act(async () => appStateListeners.forEach((listener) => listener('active')));
  await settle();
}

/** Lets time pass with the app open. */
export async function wait({ clock }: Phone, milliseconds: number) {
  clock.advance(milliseconds);
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export function control(label: Label) {
  return screen.getByRole(CONTROLS, { name: label });
}

export async function tap(label: Label) {
  fireEvent.press(control(label));
  await settle();
}

export async function type(label: Label, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

/** Lets promises and navigation finish. */
export async function settle() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}
