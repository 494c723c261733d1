import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { exactAlarmModule } from '../modules/exact-alarm/exactAlarmModule';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../types/notification';
import {
  createNativeRequest,
  parseNativeRequest,
  REMINDER_CHANNEL_ID,
  SLOT_CATEGORY_ID,
  WARNING_CHANNEL_ID,
} from './notificationRequests';
import { BUTTON_ACTIONS, subscribeToResponses } from './notificationResponses';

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
  /** Creates or renames the channels and actions. Call it before `requestPermission`. */
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Always true on iOS. */
  canScheduleExactAlarms(): boolean;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  listPending(): Promise<NotificationRequest[]>;
  /** Replaces a pending request with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listDeliveredIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Delivers each response once, including the one that launched the app. */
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

async function configure(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
      name: labels.reminderChannel,
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.setNotificationChannelAsync(WARNING_CHANNEL_ID, {
      name: labels.warningChannel,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.setNotificationCategoryAsync(
    SLOT_CATEGORY_ID,
    BUTTON_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: labels[`${action}Action`],
      // A killed app receives no event for an action that does not open it.
      options: { opensAppToForeground: true },
    })),
  );
}

async function isReminderChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(REMINDER_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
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
  const deliveredResponseKeys = new Set<string>();

  return {
    maxPendingCount: Platform.OS === 'ios' ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    configure,
    getPermission: async () => resolvePermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => resolvePermission(await Notifications.requestPermissionsAsync()),
    canScheduleExactAlarms: () => exactAlarmModule?.canScheduleExactAlarms() ?? true,
    openSystemSettings: () => openSettings(),
    openExactAlarmSettings: async () => exactAlarmModule?.openSettings(),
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
    subscribeToResponses: (listener) => subscribeToResponses(listener, deliveredResponseKeys),
  };
}
