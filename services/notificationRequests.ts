import * as Notifications from 'expo-notifications';
import * as v from 'valibot';

import { NotificationTargetSchema, type NotificationRequest } from '../types/notification';

export const REMINDER_CHANNEL_ID = 'reminders';
export const WARNING_CHANNEL_ID = 'warnings';
export const SLOT_CATEGORY_ID = 'slot';

/**
 * The fire time travels in the data because iOS cannot read a date trigger back. Unrecognised data
 * yields a request that no plan contains, so that the next sync cancels or replaces it.
 */
const NotificationDataSchema = v.fallback(
  v.object({ fireAtMs: v.number(), target: NotificationTargetSchema }),
  { fireAtMs: 0, target: { type: 'app' } },
);

export function createNativeRequest(
  request: NotificationRequest,
): Notifications.NotificationRequestInput {
  const { id, fireAtMs, title, body, target } = request;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { fireAtMs, target },
      ...(target.type === 'slot' && { categoryIdentifier: SLOT_CATEGORY_ID }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: target.type === 'vial' ? WARNING_CHANNEL_ID : REMINDER_CHANNEL_ID,
    },
  };
}

export function parseNativeRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): NotificationRequest {
  const { fireAtMs, target } = v.parse(NotificationDataSchema, content.data);
  // iOS returns null for an empty title or body.
  return { id: identifier, fireAtMs, title: content.title ?? '', body: content.body ?? '', target };
}
