import { buildPeptide, buildPeptideLog, buildVial } from '../dev/sampleData/recordBuilders';
import { startStore } from '../tests/helpers/startStore';
import { startStoreWithRecords } from '../tests/helpers/startStoreWithRecords';
import { selectToday } from './selectors';

describe('the device', () => {
  test('moves the date at midnight while the app is open', async () => {
    const store = await startStoreWithRecords({}, { time: '2027-01-14T23:59:30+01:00' });

    await store.advanceTime(30_000);

    expect(selectToday(store.getState())).toBe('2027-01-15');
  });

  test('is read again on every foreground', async () => {
    const store = await startStoreWithRecords();
    const { clock, locale, notifications } = store.services;
    clock.setTime('2027-01-20T12:00:00Z');
    clock.setTimeZone('Asia/Tokyo');
    locale.setDeviceLocale({ uses24HourClock: false });
    notifications.setPermission('denied');

    await store.moveToForeground();

    expect(store.getState()).toMatchObject({
      nowMs: Date.parse('2027-01-20T12:00:00Z'),
      displayTimeZone: 'Asia/Tokyo',
      deviceLocale: { uses24HourClock: false },
      reminderStatus: { permission: 'denied' },
    });
  });
});

describe('telemetry', () => {
  test('sends nothing before the disclaimer is accepted', async () => {
    const { services } = await startStore();

    services.lifecycle.emitUncaughtError(new Error('Crash'));

    expect(services.telemetry).toMatchObject({ events: [], errors: [] });
  });

  test.each([true, false])('follows a switch of %s on accepting it', async (analyticsEnabled) => {
    const { actions, services } = await startStore();

    await actions.updateSettings({ disclaimerAccepted: true, analyticsEnabled });

    expect(services.telemetry.isEnabled()).toBe(analyticsEnabled);
  });

  test('stops at once on opting out', async () => {
    const { actions, services } = await startStoreWithRecords();

    await actions.updateSettings({ analyticsEnabled: false });
    await actions.saveLogs([{ input: buildPeptideLog() }]);

    expect(services.telemetry.events).toEqual([{ name: 'app_opened', props: {} }]);
  });

  test('carries no value of a record', async () => {
    const { actions, services } = await startStoreWithRecords({ compounds: [], schedules: [] });

    await actions.addRoutine(buildPeptide(), null);
    await actions.saveVial(buildVial());
    await actions.saveLogs([{ input: buildPeptideLog({ note: 'Private' }) }]);

    expect(services.telemetry.events.slice(1)).toEqual([
      { name: 'routine_added', props: { hasSchedule: false } },
      { name: 'vial_added', props: {} },
      { name: 'log_saved', props: { isEdit: false } },
    ]);
  });

  test('receives an uncaught error', async () => {
    const { services } = await startStoreWithRecords();

    services.lifecycle.emitUncaughtError(new TypeError('Crash'));

    expect(services.telemetry.errors).toEqual([new TypeError('Crash')]);
  });
});
