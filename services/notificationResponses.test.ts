import * as Notifications from 'expo-notifications';

import { subscribeToResponses } from './notificationResponses';

jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const TARGET = { type: 'slot', scheduleId: 'schedule-1', slotKey: '2027-01-04#0' };
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

const listener = jest.fn();
const remove = jest.fn();

function createResponse(actionIdentifier, date = 1_799_049_600) {
  const content = { data: { fireAtMs: 1_799_049_600_000, target: TARGET } };
  return { actionIdentifier, notification: { date, request: { identifier: 'snooze-1', content } } };
}

const emitResponse = (response) =>
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.dismissNotificationAsync.mockResolvedValue(undefined);
});

test.each([
  ['log', 'log'],
  ['snooze', 'snooze'],
  ['skip', 'skip'],
  [DEFAULT_ACTION, 'open'],
])('maps the action identifier %s to %s', (actionIdentifier, action) => {
  subscribeToResponses(listener, new Set());
  emitResponse(createResponse(actionIdentifier));
  expect(listener.mock.calls).toEqual([[{ action, target: TARGET }]]);
});

test('delivers a second snooze of a request that was scheduled again under the same id', () => {
  subscribeToResponses(listener, new Set());
  emitResponse(createResponse('snooze', 1_799_049_600));
  emitResponse(createResponse('snooze', 1_799_050_500));
  expect(listener).toHaveBeenCalledTimes(2);
});

test('dismisses the notification after a button tap', () => {
  subscribeToResponses(listener, new Set());
  emitResponse(createResponse('skip'));
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('snooze-1');
});

test('delivers the response when the dismissal fails', () => {
  Notifications.dismissNotificationAsync.mockRejectedValue(new Error('Failed'));
  subscribeToResponses(listener, new Set());
  emitResponse(createResponse('skip'));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes its subscription', () => {
  subscribeToResponses(listener, new Set())();
  expect(remove).toHaveBeenCalledTimes(1);
});

describe('the response that launched the app', () => {
  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('log'));
  });

  test('is delivered on subscribing', () => {
    subscribeToResponses(listener, new Set());
    expect(listener.mock.calls).toEqual([[{ action: 'log', target: TARGET }]]);
  });

  test('is cleared from the library', () => {
    subscribeToResponses(listener, new Set());
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('is not delivered again when it also arrives as an event', () => {
    subscribeToResponses(listener, new Set());
    emitResponse(createResponse('log'));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not delivered again to a later subscription', () => {
    const deliveredResponseKeys = new Set();
    subscribeToResponses(listener, deliveredResponseKeys)();
    subscribeToResponses(listener, deliveredResponseKeys);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
