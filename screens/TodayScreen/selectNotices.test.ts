import { startStore } from '../../tests/helpers/startStore';
import { selectNotices } from './selectNotices';

// The store logs each simulated failure.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const startAndroidStore = (scenario: string) => startStore({ scenario, platform: 'android' });

test.each([
  ['hormone,notificationsGranted', []],
  ['hormone', ['remindersOff']],
  ['empty,notificationsDenied', []],
  ['endedSchedule,notificationsDenied', []],
  ['hormone,notificationsDenied,exactAlarmsOff', ['remindersOff']],
  ['hormone,timeZoneChanged', ['remindersOff', 'timeZoneChanged']],
  [
    'hormone,corruptLogs,notificationsGranted,exactAlarmsOff,schedulingFails',
    ['storageProblem', 'schedulingFailed', 'exactAlarmsOff'],
  ],
])('the notices of "%s" are %j', async (scenario, expectedNotices) => {
  const { getState } = await startAndroidStore(scenario);
  expect(selectNotices(getState())).toEqual(expectedNotices);
});

test.each([
  ['corruptLogs', []],
  ['unreadableLogs', ['storageBlocked']],
])('once "%s" is acknowledged the notices are %j', async (scenario, expectedNotices) => {
  const { getState, actions } = await startAndroidStore(`hormone,notificationsGranted,${scenario}`);
  await actions.acknowledgeStorageProblems();
  expect(selectNotices(getState())).toEqual(expectedNotices);
});
