import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './services/deviceServices';
import { createStoreHost } from './store/createStoreHost';

void preventAutoHideAsync();

const storeHost = createStoreHost(createDeviceServices());

registerRootComponent(() => createElement(App, { storeHost }));
