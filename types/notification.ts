import * as v from 'valibot';

/** What a notification is about. It travels in the notification's data. */
export const NotificationTargetSchema = v.variant('type', [
  v.object({ type: v.literal('slot'), scheduleId: v.string(), slotKey: v.string() }),
  v.object({ type: v.literal('vial'), vialId: v.string() }),
  v.object({ type: v.literal('supplies') }),
  v.object({ type: v.literal('app') }),
]);

export type NotificationTarget = v.InferOutput<typeof NotificationTargetSchema>;

export type NotificationRequest = {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
  target: NotificationTarget;
};

export type NotificationResponse = {
  /** `open` is a tap on the notification itself. */
  action: 'open' | 'log' | 'snooze' | 'skip';
  target: NotificationTarget;
};

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';
