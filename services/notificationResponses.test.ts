import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createResponseSource } from './notificationResponses';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const FIRE_AT_MS = 1_799_049_600_000;
const TARGET = { type: 'slot', scheduleId: 'schedule-1', slotKey: '2027-01-04#0' };
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';

const listener = jest.fn();
const backgroundHandler = jest.fn();
const remove = jest.fn();
let source;

function createResponse(actionIdentifier, date = 1_799_049_600) {
  const content = { data: { fireAtMs: FIRE_AT_MS, target: TARGET } };
  return { actionIdentifier, notification: { date, request: { identifier: 'snooze-1', content } } };
}

const emitResponse = (response) =>
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

beforeEach(() => {
  jest.clearAllMocks();
  source = createResponseSource();
  source.setBackgroundResponseHandler(backgroundHandler);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.dismissNotificationAsync.mockResolvedValue(undefined);
});

test.each([
  ['log', 'log'],
  ['skip', 'skip'],
  [DEFAULT_ACTION, 'open'],
])('maps the action identifier %s to %s', (actionIdentifier, action) => {
  source.subscribeToResponses(listener);
  emitResponse(createResponse(actionIdentifier));
  expect(listener.mock.calls).toEqual([[{ action, fireAtMs: FIRE_AT_MS, target: TARGET }]]);
});

test('delivers a second tap on a request that was scheduled again under the same id', () => {
  source.subscribeToResponses(listener);
  emitResponse(createResponse('log', 1_799_049_600));
  emitResponse(createResponse('log', 1_799_050_500));
  expect(listener).toHaveBeenCalledTimes(2);
});

test('dismisses the notification after a button tap', () => {
  source.subscribeToResponses(listener);
  emitResponse(createResponse('skip'));
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('snooze-1');
});

test('delivers the response when the dismissal fails', () => {
  Notifications.dismissNotificationAsync.mockRejectedValue(new Error('Failed'));
  source.subscribeToResponses(listener);
  emitResponse(createResponse('skip'));
  expect(listener).toHaveBeenCalledTimes(1);
});

test('removes its subscription', () => {
  source.subscribeToResponses(listener)();
  expect(remove).toHaveBeenCalledTimes(1);
});

describe('the response that launched the app', () => {
  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValue(createResponse('log'));
  });

  test('is delivered on subscribing', () => {
    source.subscribeToResponses(listener);
    expect(listener.mock.calls).toEqual([
      [{ action: 'log', fireAtMs: FIRE_AT_MS, target: TARGET }],
    ]);
  });

  test('is cleared from the library', () => {
    source.subscribeToResponses(listener);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('is not delivered again when it also arrives as an event', () => {
    source.subscribeToResponses(listener);
    emitResponse(createResponse('log'));
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('is not delivered again to a later subscription', () => {
    source.subscribeToResponses(listener)();
    source.subscribeToResponses(listener);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('Snooze', () => {
  const SNOOZE = { action: 'snooze', fireAtMs: FIRE_AT_MS, target: TARGET };

  /** The library does not parse the data of a task's payload. */
  function runTask(actionIdentifier) {
    const content = { dataString: JSON.stringify({ fireAtMs: FIRE_AT_MS, target: TARGET }) };
    const data = { actionIdentifier, notification: { request: { identifier: 'a', content } } };
    return defineTask.mock.lastCall[1]({ data });
  }

  test('goes to the background handler on Android, and to the listener on iOS', () => {
    source.subscribeToResponses(listener);
    emitResponse(createResponse('snooze'));
    expect([backgroundHandler.mock.calls, listener.mock.calls]).toEqual(
      Platform.select({ android: [[[SNOOZE]], []], ios: [[], [[SNOOZE]]] }),
    );
  });

  test('reaches the handler from the task, on Android only', async () => {
    await runTask('snooze');
    expect(backgroundHandler.mock.calls).toEqual(Platform.select({ android: [[SNOOZE]], ios: [] }));
  });

  test('is the only action that the task handles', async () => {
    await runTask('skip');
    expect(backgroundHandler).not.toHaveBeenCalled();
  });
});
