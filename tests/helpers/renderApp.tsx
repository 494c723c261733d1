import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '../../App';
import type { FakeServices } from '../../dev/fakeServices';
import { createStoreHost } from '../../store/createStoreHost';
import type { NotificationResponse } from '../../types/notification';
import { type PrepareOptions, prepareServices } from './prepareServices';
import { TextInputPicker } from './TextInputPicker';
import { type ApplyChange, createTimeControls } from './timeControls';

const STARTUP_TIMER_DURATION_MS = 100;

const applyChange: ApplyChange = (change, timerDurationMs = 0) =>
  act(async () => {
    change();
    await jest.advanceTimersByTimeAsync(timerDurationMs);
  });

async function launchApp(services: FakeServices): Promise<void> {
  render(<App storeHost={createStoreHost(services)} />);
  // React commits when `act` ends: first the loaded records, then what the screens' effects start.
  await applyChange(() => {});
  await applyChange(() => {}, STARTUP_TIMER_DURATION_MS);
}

/** Renders the whole app on fake services for the preset's platform, with Jest's fake timers. */
export async function renderApp(options: Omit<PrepareOptions, 'platform'> = {}) {
  jest.useFakeTimers();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  const services: FakeServices = {
    ...(await prepareServices({ ...options, platform })),
    dateTimePicker: {
      presentation: platform === 'ios' ? 'inline' : 'dialog',
      Picker: TextInputPicker,
    },
  };
  await launchApp(services);

  return {
    ...createTimeControls(services, applyChange),
    services,
    respondToNotification: (response: NotificationResponse) =>
      applyChange(() => services.notifications.emitResponse(response)),
    /** Closes the app, runs `whileClosed`, and starts the app again on the same services. */
    async relaunch(whileClosed?: (services: FakeServices) => unknown) {
      screen.unmount();
      await whileClosed?.(services);
      await launchApp(services);
    },
  };
}
