import {act, render} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';
import {App} from '../../App';
import {PhoneDateTimePicker} from '../../src/components/Modals/PhoneDateTimePicker';
import {startApp, type AppOptions, type TestApp} from './startApp';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: object}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

setUpTests();

// Reanimated schedules no further update while one is pending, so none may outlast its test's fake timers.
afterEach(() => act(() => jest.runOnlyPendingTimers()));

const RENDER_INTERVAL_MS = 250;

/** Lets time pass, and lets React render along the way. */
export async function advanceScreen(app: TestApp, durationMs: number) {
  for (
    let remainingMs = durationMs;
    remainingMs > 0;
    remainingMs -= RENDER_INTERVAL_MS
  ) {
    await act(() => app.advanceTime(Math.min(remainingMs, RENDER_INTERVAL_MS)));
  }
}

/** Mounts the screens of an app that is already running. */
export async function openApp(app: TestApp) {
  await app.setForeground(true);
  render(
    <App
      store={app.store}
      platform={{services: app.services, DateTimePicker: PhoneDateTimePicker}}
    />,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function renderApp(options: AppOptions = {}): Promise<TestApp> {
  const app = await startApp(options);
  await openApp(app);
  return app;
}
