import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** Android freezes a channel's settings when it is created, so new settings need a new id. */
export const CHANNELS = {
  reminder: { id: 'reminders-v2', previousId: 'reminders' },
  warning: { id: 'warnings-v2', previousId: 'warnings' },
};

/** Android 8. */
const MIN_CHANNEL_API_LEVEL = 26;

/** A channel takes over the importance of its predecessor, which the user may have turned off. */
export async function createChannel(
  { id, previousId }: (typeof CHANNELS)[keyof typeof CHANNELS],
  name: string,
  defaultImportance: Notifications.AndroidImportance,
): Promise<void> {
  if (Platform.OS !== 'android') return;
  const previousChannel = await Notifications.getNotificationChannelAsync(previousId);
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: previousChannel?.importance ?? defaultImportance,
    enableVibrate: true,
  });
  if (previousChannel) await Notifications.deleteNotificationChannelAsync(previousId);
}

/** A channel that cannot be read counts as enabled, so that the failure stops no scheduling. */
export async function isReminderChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNELS.reminder.id).catch(
    () => null,
  );
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export function openReminderChannelSettings(): Promise<void> {
  if (Number(Platform.Version) < MIN_CHANNEL_API_LEVEL) return Linking.openSettings();
  return Linking.sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    {
      key: 'android.provider.extra.APP_PACKAGE',
      value: Constants.expoConfig?.android?.package ?? '',
    },
    { key: 'android.provider.extra.CHANNEL_ID', value: CHANNELS.reminder.id },
  ]);
}
