import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import * as exactAlarm from '../modules/exact-alarm/exactAlarmModule';
import { createDeviceNotifications } from './notifications';

jest.mock('expo-constants', () => ({ expoConfig: require('../app.json').expo }));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('../modules/exact-alarm/exactAlarmModule', () => ({
  __esModule: true,
  exactAlarmModule: null,
}));

const { AndroidImportance, IosAuthorizationStatus } = Notifications;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const LABELS = {
  reminderChannel: 'Reminders',
  warningChannel: 'Warnings',
  logAction: 'Log',
  snoozeAction: 'Snooze',
  skipAction: 'Skip',
};

let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  notifications = createDeviceNotifications();
});

afterEach(() => jest.restoreAllMocks());

test("caps pending requests at the platform's limit", () => {
  expect(notifications.maxPendingCount).toBe(Platform.select({ ios: 64, android: 450 }));
});

test('shows notifications with sound while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('configure', () => {
  test('registers three buttons, of which only Android’s Snooze does not open the app', async () => {
    await notifications.configure(LABELS);
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('slot', [
      { identifier: 'log', buttonTitle: 'Log', options: { opensAppToForeground: true } },
      {
        identifier: 'snooze',
        buttonTitle: 'Snooze',
        options: { opensAppToForeground: Platform.OS === 'ios' },
      },
      { identifier: 'skip', buttonTitle: 'Skip', options: { opensAppToForeground: true } },
    ]);
  });

  test('gives a group no Skip', async () => {
    await notifications.configure(LABELS);
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('slotGroup', [
      expect.objectContaining({ identifier: 'log' }),
      expect.objectContaining({ identifier: 'snooze' }),
    ]);
  });

  test('registers the response task, on Android only', async () => {
    await notifications.configure(LABELS);
    expect(Notifications.registerTaskAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['notificationResponse']] }),
    );
  });

  test('creates both channels with vibration, on Android only', async () => {
    await notifications.configure(LABELS);
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [
          [
            'reminders-v2',
            { name: 'Reminders', importance: AndroidImportance.HIGH, enableVibrate: true },
          ],
          [
            'warnings-v2',
            { name: 'Warnings', importance: AndroidImportance.DEFAULT, enableVibrate: true },
          ],
        ],
      }),
    );
  });
});

if (Platform.OS === 'android') {
  describe("an installed app's channel without vibration", () => {
    beforeEach(() => {
      Notifications.getNotificationChannelAsync.mockImplementation(async (id) =>
        id === 'warnings' ? { importance: AndroidImportance.NONE } : null,
      );
    });

    test('is deleted', async () => {
      await notifications.configure(LABELS);
      expect(Notifications.deleteNotificationChannelAsync.mock.calls).toEqual([['warnings']]);
    });

    test('stays off if the user had turned it off', async () => {
      await notifications.configure(LABELS);
      expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        'warnings-v2',
        expect.objectContaining({ importance: AndroidImportance.NONE }),
      );
    });
  });

  test('a failing channel call stops neither the other channel nor the buttons', async () => {
    Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('No channel'));
    await expect(notifications.configure(LABELS)).rejects.toThrow('No channel');
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(2);
    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalled();
  });

  test('an unreadable channel leaves the permission granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getNotificationChannelAsync.mockRejectedValue(new Error('No channel'));
    expect(await notifications.getPermission()).toBe('granted');
  });

  test("opens the reminder channel's settings", async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(26);
    await notifications.openReminderChannelSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      [
        { key: 'android.provider.extra.APP_PACKAGE', value: 'app.pinwheel.tracker' },
        { key: 'android.provider.extra.CHANNEL_ID', value: 'reminders-v2' },
      ],
    );
  });

  test("opens the app's settings on Android 7, which has no channels", async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(25);
    await notifications.openReminderChannelSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}

describe('permission', () => {
  const provisional = { status: IosAuthorizationStatus.PROVISIONAL };

  test.each([
    ['a grant', 'granted', GRANTED],
    ['iOS before the prompt', 'undetermined', { status: 'undetermined', canAskAgain: true }],
    ['a provisional grant on iOS', 'granted', { status: 'undetermined', ios: provisional }],
    ['Android before the prompt', 'undetermined', { status: 'denied', canAskAgain: true }],
    ['a final refusal', 'denied', { status: 'denied', canAskAgain: false }],
    ['a grant with notifications off on Android', 'denied', { ...GRANTED, status: 'denied' }],
  ])('reads %s as %s', async (_description, expectedPermission, response) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);
    expect(await notifications.getPermission()).toBe(expectedPermission);
  });

  test('reads a disabled reminder channel as denied on Android only', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    Notifications.getNotificationChannelAsync.mockImplementation(async (id) => ({
      importance: id === 'reminders-v2' ? AndroidImportance.NONE : AndroidImportance.DEFAULT,
    }));
    expect(await notifications.getPermission()).toBe(
      Platform.select({ ios: 'granted', android: 'denied' }),
    );
  });

  test("returns the prompt's answer", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    expect(await notifications.requestPermission()).toBe('granted');
  });

  test("opens the app's system settings", async () => {
    await notifications.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('exact alarms', () => {
  test('are allowed where the native module is absent', () => {
    expect(notifications.canScheduleExactAlarms()).toBe(true);
  });

  test('are read from the native module', () => {
    jest.replaceProperty(exactAlarm, 'exactAlarmModule', { canScheduleExactAlarms: () => false });
    expect(notifications.canScheduleExactAlarms()).toBe(false);
  });

  test('have their settings page opened by the native module', async () => {
    const nativeModule = { openSettings: jest.fn() };
    jest.replaceProperty(exactAlarm, 'exactAlarmModule', nativeModule);
    await notifications.openExactAlarmSettings();
    expect(nativeModule.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('requests', () => {
  const request = { id: 'a', fireAtMs: 5000, title: 'T', body: 'B', target: { type: 'app' } };

  test('lists a scheduled request as pending', async () => {
    await notifications.schedule(request);
    const nativeRequests = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(nativeRequests);
    expect(await notifications.listPending()).toEqual([request]);
  });

  test('rejects when scheduling fails', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Date is in the past'));
    await expect(notifications.schedule(request)).rejects.toThrow('Date is in the past');
  });

  test('lists the ids of delivered notifications', async () => {
    const deliveredNotifications = [{ request: { identifier: 'a' } }];
    Notifications.getPresentedNotificationsAsync.mockResolvedValue(deliveredNotifications);
    expect(await notifications.listDeliveredIds()).toEqual(['a']);
  });

  test.each([
    ['cancel', 'cancelScheduledNotificationAsync', ['a']],
    ['cancelAll', 'cancelAllScheduledNotificationsAsync', []],
    ['dismiss', 'dismissNotificationAsync', ['a']],
    ['dismissAll', 'dismissAllNotificationsAsync', []],
  ])('%s calls %s', async (methodName, libraryFunctionName, parameters) => {
    await notifications[methodName](...parameters);
    expect(Notifications[libraryFunctionName].mock.calls).toEqual([parameters]);
  });
});
