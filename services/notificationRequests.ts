import * as Notifications from 'expo-notifications';
import * as v from 'valibot';

import { NotificationTargetSchema, type NotificationRequest } from '../types/notification';
import { CHANNELS } from './notificationChannels';

/** The buttons of each category, in display order. A category's id is the type of its target. */
export const CATEGORY_ACTIONS = {
  slot: ['log', 'snooze', 'skip'],
  slotGroup: ['log', 'snooze'],
} as const;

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
  const isWarning = target.type === 'vial' || target.type === 'supplies';
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      // Only a time-sensitive notification passes iOS's Focus.
      interruptionLevel: isWarning ? 'active' : 'timeSensitive',
      data: { fireAtMs, target },
      ...(target.type in CATEGORY_ACTIONS && { categoryIdentifier: target.type }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: isWarning ? CHANNELS.warning.id : CHANNELS.reminder.id,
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
