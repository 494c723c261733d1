import type { FakeServices } from '../../dev/fakeServices';
import { createStoreHost, type StoreHost } from '../../store/createStoreHost';
import { type PrepareOptions, prepareServices } from './prepareServices';
import { type ApplyChange, createTimeControls } from './timeControls';

const stopFunctions = new Set<() => void>();

afterEach(() => {
  stopFunctions.forEach((stopStore) => stopStore());
});

const applyChange: ApplyChange = async (change, timerDurationMs = 0) => {
  change();
  await jest.advanceTimersByTimeAsync(timerDurationMs);
};

/** Resolves once the store has loaded and synced. It switches Jest to fake timers. */
export async function startStore(options: PrepareOptions = {}) {
  jest.useFakeTimers({ advanceTimers: true });
  return launchStore(createStoreHost(await prepareServices(options)));
}

async function launchStore(storeHost: StoreHost) {
  const appStore = storeHost.createStore();
  const services = appStore.services as FakeServices;
  const stopSubscriptions = storeHost.startStore(appStore);
  function stopStore(): void {
    if (stopFunctions.delete(stopStore)) stopSubscriptions();
  }
  stopFunctions.add(stopStore);

  const timeControls = createTimeControls(services, applyChange);
  const waitUntilIdle = () => timeControls.runTimers();
  await waitUntilIdle();

  return {
    ...timeControls,
    ...appStore,
    services,
    getState: appStore.state.getState,
    /** Resolves once the notification sync that follows an action has finished. */
    waitUntilIdle,
    stop: stopStore,
    /** Stops this store and returns a new one on the same services. */
    restart() {
      stopStore();
      return launchStore(storeHost);
    },
  };
}
