import { buildLog, buildVial } from '../../dev/sampleData/recordBuilders';
import {
  findFireTime,
  listFiredIds,
  startStoreWithRecords,
} from '../../tests/helpers/startStoreWithRecords';

const TODAY_ID = 'reminder/schedule-1/2027-01-14#0';
const LOW_WARNING_ID = 'vialLow/vial-1';

describe('the low warning', () => {
  async function logDose(store, id) {
    const takenAt = new Date(store.services.clock.getNowMs() + 1).toISOString();
    await store.actions.saveLogs([{ input: buildLog({ id, vialId: 'vial-1', takenAt }) }]);
    await store.waitUntilIdle();
  }

  async function startWithLowVial() {
    const vials = [buildVial({ totalDoses: 3 })];
    const store = await startStoreWithRecords({ schedules: [], vials });
    await logDose(store, 'log-1');
    return store;
  }

  test('is scheduled a minute after the vial turns low', async () => {
    expect(findFireTime(await startWithLowVial(), LOW_WARNING_ID)).toBe('2027-01-14T06:21:00.000Z');
  });

  test('fires once, through further logs and a restart', async () => {
    const store = await startWithLowVial();
    await store.advanceTime(120_000);

    await logDose(store, 'log-2');
    const restartedStore = await store.restart();
    await restartedStore.advanceTime(120_000);

    expect(listFiredIds(restartedStore)).toEqual([LOW_WARNING_ID]);
  });

  test('is cancelled when the vial returns above the threshold', async () => {
    const store = await startWithLowVial();

    await store.actions.deleteLog('log-1');
    await store.waitUntilIdle();

    expect(findFireTime(store, LOW_WARNING_ID)).toBeNull();
  });

  test('fires again after the vial was above the threshold', async () => {
    const store = await startWithLowVial();
    await store.advanceTime(120_000);
    await store.actions.correctVial('vial-1', 3);
    await store.waitUntilIdle();

    await logDose(store, 'log-2');
    await store.advanceTime(120_000);

    expect(listFiredIds(store)).toEqual([LOW_WARNING_ID, LOW_WARNING_ID]);
  });

  test('does not fire again when an empty vial returns to low', async () => {
    const store = await startWithLowVial();
    await store.advanceTime(120_000);
    await logDose(store, 'log-2');
    await logDose(store, 'log-3');

    await store.actions.deleteLog('log-3');
    await store.waitUntilIdle();
    await store.advanceTime(120_000);

    expect(listFiredIds(store)).toEqual([LOW_WARNING_ID]);
  });

  test('is cancelled when the vial is deleted', async () => {
    const store = await startWithLowVial();

    await store.actions.deleteVial('vial-1');
    await store.waitUntilIdle();

    expect(findFireTime(store, LOW_WARNING_ID)).toBeNull();
  });
});

describe('a time-zone change', () => {
  async function travelTo(timeZone, store) {
    store.services.clock.setTimeZone(timeZone);
    await store.moveToForeground();
    return store;
  }

  const hasNotice = (store) => store.getState().settings.hasTimeZoneNotice;

  test('moves the reminders to the same local time', async () => {
    const store = await travelTo('America/New_York', await startStoreWithRecords());

    expect(findFireTime(store, TODAY_ID)).toBe('2027-01-14T13:00:00.000Z');
  });

  test('is followed within a minute while the app is open', async () => {
    const store = await startStoreWithRecords();
    store.services.clock.setTimeZone('Europe/London');

    await store.advanceTime(60_000);

    expect(findFireTime(store, TODAY_ID)).toBe('2027-01-14T08:00:00.000Z');
  });

  test('from a zone that this phone does not know keeps the settings', async () => {
    const store = await startStoreWithRecords({ settings: { reminderTimeZone: 'Unknown/Zone' } });

    expect(store.getState()).toMatchObject({
      storageProblems: [],
      settings: { reminderTimeZone: 'Europe/Berlin' },
    });
  });

  test('raises the notice', async () => {
    expect(hasNotice(await travelTo('Europe/London', await startStoreWithRecords()))).toBe(true);
  });

  test('while the app was closed raises the notice', async () => {
    const store = await startStoreWithRecords();
    store.services.clock.setTimeZone('Europe/London');

    expect(hasNotice(await store.restart())).toBe(true);
  });

  test('does not raise a dismissed notice again', async () => {
    const store = await travelTo('Europe/London', await startStoreWithRecords());

    await store.actions.updateSettings({ hasTimeZoneNotice: false });

    expect(hasNotice(await store.restart())).toBe(false);
  });

  test('to a zone with the same offset raises no notice', async () => {
    expect(hasNotice(await travelTo('Europe/Paris', await startStoreWithRecords()))).toBe(false);
  });

  test('without an active schedule raises no notice', async () => {
    const store = await startStoreWithRecords({ schedules: [] });

    expect(hasNotice(await travelTo('Europe/London', store))).toBe(false);
  });

  test('is not assumed on the first launch', async () => {
    expect(hasNotice(await startStoreWithRecords())).toBe(false);
  });
});
