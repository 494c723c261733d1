import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { exactAlarmModule } from '../modules/exact-alarm/exactAlarmModule';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../types/notification';
import {
  CHANNELS,
  createChannel,
  isReminderChannelDisabled,
  openReminderChannelSettings,
} from './notificationChannels';
import { CATEGORY_ACTIONS, createNativeRequest, parseNativeRequest } from './notificationRequests';
import {
  type BackgroundResponseHandler,
  createResponseSource,
  isBackgroundAction,
  registerResponseTask,
} from './notificationResponses';

/** Translated names of the Android channels and of the action buttons. */
export type NotificationLabels = {
  reminderChannel: string;
  warningChannel: string;
  logAction: string;
  snoozeAction: string;
  skipAction: string;
};

export interface NotificationService {
  /** The number of pending requests that the app may hold on this platform. */
  readonly maxPendingCount: number;
  /** True on Android. Time-sensitive notifications pass iOS's Focus without a setting. */
  readonly hasDeliveryRestrictions: boolean;
  /**
   * Creates or renames the channels and actions. Call it before `requestPermission`. It rejects if
   * any of them failed, after it has tried all.
   */
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Always true on iOS. */
  canScheduleExactAlarms(): boolean;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** The Android page on which reminders can be allowed to override Do Not Disturb. */
  openReminderChannelSettings(): Promise<void>;
  listPending(): Promise<NotificationRequest[]>;
  /** Replaces a pending request with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listDeliveredIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /**
   * Receives Android's Snooze, which does not open the app, possibly twice for one tap. Call it
   * while the entry point runs: a killed app is started without a component.
   */
  setBackgroundResponseHandler(handler: BackgroundResponseHandler): void;
  /** Delivers every other response once, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}

/** iOS silently drops further requests. */
const IOS_MAX_PENDING_COUNT = 64;
/** Android throws above 500 alarms per app. */
const ANDROID_MAX_PENDING_COUNT = 450;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const createCategories = (labels: NotificationLabels) =>
  Object.entries(CATEGORY_ACTIONS).map(([categoryId, actions]) =>
    Notifications.setNotificationCategoryAsync(
      categoryId,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: labels[`${action}Action`],
        options: { opensAppToForeground: !isBackgroundAction(action) },
      })),
    ),
  );

async function configure(labels: NotificationLabels): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  const results = await Promise.allSettled([
    createChannel(CHANNELS.reminder, labels.reminderChannel, HIGH),
    createChannel(CHANNELS.warning, labels.warningChannel, DEFAULT),
    ...createCategories(labels),
    registerResponseTask(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

async function resolvePermission(
  response: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (response.status === 'granted' || isProvisional) {
    return (await isReminderChannelDisabled()) ? 'denied' : 'granted';
  }
  // Android's `status` is `denied` before the first prompt too. Its `granted` is true when the
  // permission is held but the app's notifications are off, which no prompt can change.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

export function createDeviceNotifications(): NotificationService {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    hasDeliveryRestrictions: Platform.OS === 'android',
    configure,
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => resolvePermission(await Notifications.requestPermissionsAsync()),
    canScheduleExactAlarms: () => exactAlarmModule?.canScheduleExactAlarms() ?? true,
    openSystemSettings: () => Linking.openSettings(),
    openExactAlarmSettings: async () => exactAlarmModule?.openSettings(),
    openReminderChannelSettings,
    async listPending() {
      const nativeRequests = await Notifications.getAllScheduledNotificationsAsync();
      return nativeRequests.map(parseNativeRequest);
    },
    async schedule(request) {
      await Notifications.scheduleNotificationAsync(createNativeRequest(request));
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async listDeliveredIds() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    ...createResponseSource(),
  };
}
