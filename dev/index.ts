import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import type { AppServices } from '../services/appServices';
import { createDeviceServices } from '../services/deviceServices';
import { createStoreHost } from '../store/createStoreHost';
import { createBrowserServices } from './browser/browserServices';
import { installPhoneBehavior } from './browser/phoneBehavior';
import { showStartupError } from './browser/startupError';
import { createFakeBilling } from './fakeBilling';
import { createFakeTelemetry } from './fakeTelemetry';

function createPhoneServices(): AppServices {
  const deviceServices = createDeviceServices();
  return {
    ...deviceServices,
    billing: createFakeBilling(deviceServices.clock),
    telemetry: createFakeTelemetry(),
  };
}

function registerApp(services: AppServices): void {
  const storeHost = createStoreHost(services);
  registerRootComponent(() => createElement(App, { storeHost }));
}

if (Platform.OS === 'web') {
  installPhoneBehavior();
  createBrowserServices().then(registerApp, showStartupError);
} else {
  void preventAutoHideAsync();
  registerApp(createPhoneServices());
}
