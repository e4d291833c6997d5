import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { ServicesProvider } from '~/shared/services';

import {
  createFakeServices,
  type FakeServices,
  type InitialData,
} from '../fakes/createFakeServices';

/** Friday, 8 January 2027, 9:41 pm IST. */
const START_TIME = new Date('2027-01-08T21:41:00+05:30');
const FRAME_MS = 17;
const SETTLE_FRAME_COUNT = 6;

const backListeners: (() => boolean | null | undefined)[] = [];

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    backListeners.unshift(listener);
    return { remove: () => void backListeners.splice(backListeners.indexOf(listener), 1) };
  });
});

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs the queries, animations and navigation that the last action started. */
export async function waitUntilIdle() {
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) {
    await advanceTime(FRAME_MS);
  }
}

/** Renders the real routes with `services`. */
export async function launchApp(services: FakeServices) {
  renderRouter('src/app', {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await waitUntilIdle();
}

export async function renderApp(data?: InitialData) {
  const services = createFakeServices(data);
  await launchApp(services);
  return services;
}

/** Starts the app again. Only what `services` has stored survives. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await launchApp(services);
}

/** Calls the Back listeners from the newest until one handles it, as Android does. */
export async function pressAndroidBack() {
  act(() => void [...backListeners].some((listener) => listener()));
  await waitUntilIdle();
}
