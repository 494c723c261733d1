import { version } from '../package.json';
import type { AppServices } from '../services/appServices';
import type { DeviceLocale } from '../services/locale';
import type { NotificationPermission } from '../types/notification';
import { createFakeAuthentication, type FakeAuthentication } from './fakeAuthentication';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeCipher } from './fakeCipher';
import { createFakeClock, createFixedClock, type FakeClock } from './fakeClock';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createIdGenerator } from './fakeIds';
import { createFakeLifecycle, type FakeLifecycle } from './fakeLifecycle';
import { createFakeLocale, type FakeLocale } from './fakeLocale';
import {
  createFakeNotifications,
  type FakeNotifications,
  type PhonePlatform,
} from './fakeNotifications';
import { createFakeSnapshotFiles, type FakeSnapshotFiles } from './fakeSnapshotFiles';
import { createFakeStorage, type FakeStorage } from './fakeStorage';
import { createFakeTelemetry, type FakeTelemetry } from './fakeTelemetry';

export interface FakeServices extends AppServices {
  storage: FakeStorage;
  notifications: FakeNotifications;
  billing: FakeBilling;
  telemetry: FakeTelemetry;
  files: FakeFiles;
  snapshotFiles: FakeSnapshotFiles;
  authentication: FakeAuthentication;
  clock: FakeClock;
  locale: FakeLocale;
  lifecycle: FakeLifecycle;
  getHapticCount(): number;
  getCopiedText(): string | null;
}

export type FakeServiceOptions = {
  platform?: PhonePlatform;
  /** An ISO 8601 date and time with an offset. */
  time?: string;
  timeZone?: string;
  /** Replaces the fixed clock of `time` and `timeZone`. */
  clock?: FakeClock;
  locale?: Partial<DeviceLocale>;
  permission?: NotificationPermission;
  storedValues?: Record<string, string>;
};

/** The defaults describe a fresh install on an iPhone in Berlin, on a Thursday morning. */
export function createFakeServices({
  platform = 'ios',
  time = '2027-01-14T07:20:00+01:00',
  timeZone = 'Europe/Berlin',
  clock = createFakeClock(createFixedClock(time, timeZone)),
  locale,
  permission,
  storedValues,
}: FakeServiceOptions = {}): FakeServices {
  let hapticCount = 0;
  let copiedText: string | null = null;

  return {
    storage: createFakeStorage(storedValues),
    notifications: createFakeNotifications({ platform, clock, permission }),
    billing: createFakeBilling(clock),
    telemetry: createFakeTelemetry(),
    files: createFakeFiles(),
    snapshotFiles: createFakeSnapshotFiles(),
    cipher: createFakeCipher(),
    authentication: createFakeAuthentication(),
    clock,
    locale: createFakeLocale(locale),
    lifecycle: createFakeLifecycle(),
    // A picker needs a renderer, so the browser and the component tests pass their own.
    dateTimePicker: { presentation: 'inline', Picker: () => null },
    appVersion: version,
    generateId: createIdGenerator(),
    playSuccessHaptic() {
      hapticCount += 1;
    },
    getHapticCount: () => hapticCount,
    async copyText(text) {
      copiedText = text;
    },
    getCopiedText: () => copiedText,
  };
}
