import * as Notifications from 'expo-notifications';
import noop from 'lodash/noop';

import type { NotificationResponse } from '../types/notification';
import { parseNativeRequest } from './notificationRequests';

/** The identifiers of the action buttons, in display order. */
export const BUTTON_ACTIONS = ['log', 'snooze', 'skip'] as const;

type ResponseListener = (response: NotificationResponse) => void;

/** A request's identifier is reused when it is scheduled again; its delivery date is not. */
function getResponseKey({ notification, actionIdentifier }: Notifications.NotificationResponse) {
  return `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
}

/**
 * A response can arrive both as an event and as the library's last response, so
 * `deliveredResponseKeys` records those that were passed on.
 */
export function subscribeToResponses(
  listener: ResponseListener,
  deliveredResponseKeys: Set<string>,
): () => void {
  function deliverResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const responseKey = getResponseKey(response);
    if (deliveredResponseKeys.has(responseKey)) return;
    deliveredResponseKeys.add(responseKey);

    const { id, target } = parseNativeRequest(response.notification.request);
    const buttonAction = BUTTON_ACTIONS.find((action) => action === response.actionIdentifier);
    // Android keeps a notification on display after a tap on one of its buttons.
    if (buttonAction) Notifications.dismissNotificationAsync(id).catch(noop);
    listener({ action: buttonAction ?? 'open', target });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliverResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) deliverResponse(launchResponse);
  return () => subscription.remove();
}
