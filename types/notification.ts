import * as v from 'valibot';

const SlotReferenceSchema = v.object({ scheduleId: v.string(), slotKey: v.string() });

/** What a notification is about. It travels in the notification's data. */
export const NotificationTargetSchema = v.variant('type', [
  v.object({ type: v.literal('slot'), ...SlotReferenceSchema.entries }),
  v.object({ type: v.literal('slotGroup'), slots: v.array(SlotReferenceSchema) }),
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
  /** The planned time of the tapped notification. */
  fireAtMs: number;
  target: NotificationTarget;
};

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';
