import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import noop from 'lodash/noop';

import { storeBillingModule } from '../modules/store-billing/storeBillingModule';
import type { AppServices } from './appServices';
import { createDeviceAuthentication } from './authentication';
import { createDeviceCipher } from './cipher';
import { createDeviceClock } from './clock';
import { createDeviceDateTimePicker } from './dateTimePicker';
import { createDeviceBilling } from './deviceBilling';
import { createDeviceFiles } from './files';
import { createDeviceLifecycle } from './lifecycle';
import { createDeviceLocale } from './locale';
import { createDeviceNotifications } from './notifications';
import { createDeviceSnapshotFiles } from './snapshotFiles';
import { createDeviceStorage } from './storage';
import { createDeviceTelemetry } from './telemetry';

export function createDeviceServices(): AppServices {
  const appVersion = Constants.expoConfig?.version ?? '';
  const clock = createDeviceClock();
  return {
    storage: createDeviceStorage(),
    notifications: createDeviceNotifications(),
    billing: createDeviceBilling(storeBillingModule),
    telemetry: createDeviceTelemetry({ url: process.env.EXPO_PUBLIC_TELEMETRY_URL, appVersion }),
    files: createDeviceFiles(),
    snapshotFiles: createDeviceSnapshotFiles(),
    cipher: createDeviceCipher(),
    authentication: createDeviceAuthentication(),
    clock,
    locale: createDeviceLocale(),
    lifecycle: createDeviceLifecycle(),
    dateTimePicker: createDeviceDateTimePicker(clock),
    appVersion,
    generateId: () => randomUUID(),
    copyText: (text) => setStringAsync(text),
    playSuccessHaptic() {
      notificationAsync(NotificationFeedbackType.Success).catch(noop);
    },
  };
}
