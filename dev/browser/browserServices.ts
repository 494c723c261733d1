import random from 'lodash/random';

import type { AppServices } from '../../services/appServices';
import { waitUntilIdle } from '../../services/lifecycle';
import { createDeviceStorage } from '../../services/storage';
import { createFakeClock } from '../fakeClock';
import { createFakeFiles } from '../fakeFiles';
import { createIdGenerator } from '../fakeIds';
import { createFakeNotifications } from '../fakeNotifications';
import { createFakeServices, type FakeServices } from '../fakeServices';
import { applyScenarios } from '../scenarios';
import { BrowserPicker } from './BrowserPicker';
import { browserClock, forwardLifecycleEvents, getBrowserLocale } from './browserEnvironment';
import { browserFileTransport } from './browserFileTransport';
import { getLaunchData } from './launchData';
import { loadNotificationState, saveNotificationState } from './notificationState';

const MAX_ID_SEED = 0xffffffff;

/** Android, because only it has the exact-alarm setting that a scenario can turn off. */
const PLATFORM = 'android';

/**
 * Without a `scenario` parameter, records and notifications survive a reload. A scenario runs in
 * memory, since its records can exceed localStorage and must not replace the user's own.
 */
export async function createBrowserServices(): Promise<AppServices> {
  const searchParams = new URLSearchParams(window.location.search);
  const fakes = createBrowserFakes();
  await applyScenarios(fakes, searchParams);
  const services = searchParams.get('scenario') ? fakes : addPersistence(fakes);
  Object.assign(globalThis, { pinwheelFakes: services });
  return services;
}

function createBrowserFakes(): FakeServices {
  const launchData = getLaunchData();
  const clock = createFakeClock(browserClock);
  if (launchData) clock.setTime(launchData.time);
  const fakes = createFakeServices({
    platform: PLATFORM,
    clock,
    locale: getBrowserLocale(),
    storedValues: launchData?.storedValues,
  });
  forwardLifecycleEvents(fakes.lifecycle);
  return {
    ...fakes,
    lifecycle: { ...fakes.lifecycle, waitUntilIdle },
    files: createFakeFiles(browserFileTransport),
    dateTimePicker: { presentation: 'inline', Picker: BrowserPicker },
    generateId: createIdGenerator(random(MAX_ID_SEED)),
    copyText: (text) => navigator.clipboard.writeText(text),
  };
}

function addPersistence(fakes: FakeServices): AppServices {
  return {
    ...fakes,
    storage: createDeviceStorage(),
    notifications: createFakeNotifications({
      platform: PLATFORM,
      clock: fakes.clock,
      ...loadNotificationState(),
      onStateChange: saveNotificationState,
    }),
  };
}
