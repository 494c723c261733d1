import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { NotificationResponse } from '../types/notification';
import { CATEGORY_ACTIONS, parseNativeRequest } from './notificationRequests';

const RESPONSE_TASK_NAME = 'notificationResponse';

/** A task receives the native content, whose data is still JSON text. */
const TaskContentSchema = v.object({ dataString: v.pipe(v.string(), v.parseJson()) });

type ResponseListener = (response: NotificationResponse) => void;
export type BackgroundResponseHandler = (response: NotificationResponse) => Promise<void>;

/** On iOS a killed app receives no event for an action that does not open it. */
export const isBackgroundAction = (action: string): boolean =>
  Platform.OS === 'android' && action === 'snooze';

export async function registerResponseTask(): Promise<void> {
  if (Platform.OS === 'android') await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

function parseResponse(
  actionIdentifier: string,
  request: Notifications.NotificationRequest,
): NotificationResponse {
  const { fireAtMs, target } = parseNativeRequest(request);
  const action = CATEGORY_ACTIONS.slot.find((buttonAction) => buttonAction === actionIdentifier);
  return { action: action ?? 'open', fireAtMs, target };
}

/** A request's identifier is reused when it is scheduled again; its delivery date is not. */
function getResponseKey({ notification, actionIdentifier }: Notifications.NotificationResponse) {
  return `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
}

/**
 * Android reports a background action to the listeners and, unless the app is in the foreground,
 * also to the task. Only the task keeps the process alive, so both reports are passed on.
 */
export function createResponseSource() {
  /** A response can arrive both as an event and as the library's last response. */
  const deliveredResponseKeys = new Set<string>();
  let handleInBackground: BackgroundResponseHandler | null = null;

  function setBackgroundResponseHandler(handler: BackgroundResponseHandler): void {
    handleInBackground = handler;
    defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
      if (!('actionIdentifier' in data) || !isBackgroundAction(data.actionIdentifier)) return;
      Notifications.clearLastNotificationResponse();
      const { request } = data.notification;
      const { dataString } = v.parse(TaskContentSchema, request.content);
      const content = { ...request.content, data: dataString as Record<string, unknown> };
      await handler(parseResponse(data.actionIdentifier, { ...request, content }));
    });
  }

  function subscribeToResponses(listener: ResponseListener): () => void {
    function deliverResponse(nativeResponse: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const responseKey = getResponseKey(nativeResponse);
      if (deliveredResponseKeys.has(responseKey)) return;
      deliveredResponseKeys.add(responseKey);

      const { request } = nativeResponse.notification;
      const response = parseResponse(nativeResponse.actionIdentifier, request);
      if (isBackgroundAction(response.action)) return void handleInBackground?.(response);
      // Android keeps a notification on display after a tap on one of its buttons.
      if (response.action !== 'open') {
        Notifications.dismissNotificationAsync(request.identifier).catch(noop);
      }
      listener(response);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverResponse(launchResponse);
    return () => subscription.remove();
  }

  return { setBackgroundResponseHandler, subscribeToResponses };
}
