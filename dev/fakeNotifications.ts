import sortBy from 'lodash/sortBy';

import type { Clock } from '../services/clock';
import type { BackgroundResponseHandler } from '../services/notificationResponses';
import type { NotificationLabels, NotificationService } from '../services/notifications';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../types/notification';

export type PhonePlatform = 'ios' | 'android';

const PLATFORM_LIMITS = {
  ios: { appBudget: 64, systemLimit: 64 },
  android: { appBudget: 450, systemLimit: 500 },
};

type NotificationMethod = Exclude<
  keyof NotificationService,
  | 'maxPendingCount'
  | 'hasDeliveryRestrictions'
  | 'canScheduleExactAlarms'
  | 'setBackgroundResponseHandler'
  | 'subscribeToResponses'
>;

type ResponseListener = (response: NotificationResponse) => void;

/** What the operating system keeps while the app is closed. */
export type NotificationSystemState = {
  permission: NotificationPermission;
  pendingRequests: NotificationRequest[];
};

type FakeNotificationOptions = Partial<NotificationSystemState> & {
  platform: PhonePlatform;
  clock: Clock;
  onStateChange?(state: NotificationSystemState): void;
};

export interface FakeNotifications extends NotificationService {
  /** Soonest first. */
  getPendingRequests(): NotificationRequest[];
  /** Every request that was shown, oldest first. */
  getFiredRequests(): NotificationRequest[];
  /** The shown requests that have not been dismissed. */
  getDeliveredRequests(): NotificationRequest[];
  getLabels(): NotificationLabels | null;
  getCallCount(method: NotificationMethod): number;
  resetCallCounts(): void;
  setPermission(permission: NotificationPermission): void;
  setPromptResult(result: 'granted' | 'denied'): void;
  setExactAlarmsAllowed(isAllowed: boolean): void;
  /** Android lists such requests after a force stop or a phone-to-phone transfer. None fires. */
  addRequestsWithoutAlarms(requests: NotificationRequest[]): void;
  /** Rejects every call of `method` until `clearFailures`. */
  failCalls(method: NotificationMethod): void;
  clearFailures(): void;
  /**
   * Without a subscriber, `response` becomes the one that launches the app. Android's Snooze goes
   * to the background handler instead: from the task, and again from the subscription.
   */
  emitResponse(response: NotificationResponse): void;
}

/** A request is delivered as soon as `clock` has passed its fire time. */
export function createFakeNotifications(options: FakeNotificationOptions): FakeNotifications {
  const { platform, clock, onStateChange } = options;
  const { appBudget, systemLimit } = PLATFORM_LIMITS[platform];
  const pending = new Map(options.pendingRequests?.map((request) => [request.id, request]));
  const idsWithoutAlarm = new Set<string>();
  const delivered = new Map<string, NotificationRequest>();
  const fired: NotificationRequest[] = [];
  const callCounts = new Map<NotificationMethod, number>();
  const failingMethods = new Set<NotificationMethod>();
  const listeners = new Set<ResponseListener>();
  let permission = options.permission ?? 'undetermined';
  let promptResult: NotificationPermission = 'granted';
  let areExactAlarmsAllowed = true;
  let labels: NotificationLabels | null = null;
  let launchResponse: NotificationResponse | null = null;
  let backgroundHandler: BackgroundResponseHandler | null = null;

  const sortPending = () => sortBy([...pending.values()], 'fireAtMs');

  function runAfterDelivery<Result>(operation: () => Result): Result {
    const nowMs = clock.getNowMs();
    const dueRequests = [...pending.values()].filter((request) => request.fireAtMs <= nowMs);
    for (const request of sortBy(dueRequests, 'fireAtMs')) {
      pending.delete(request.id);
      if (permission !== 'granted' || idsWithoutAlarm.has(request.id)) continue;
      delivered.set(request.id, request);
      fired.push(request);
    }
    const result = operation();
    onStateChange?.({ permission, pendingRequests: sortPending() });
    return result;
  }

  async function handleCall<Result>(method: NotificationMethod, operation: () => Result) {
    callCounts.set(method, (callCounts.get(method) ?? 0) + 1);
    if (failingMethods.has(method)) throw new Error(`Simulated failure of ${method}`);
    return runAfterDelivery(operation);
  }

  function addRequest(request: NotificationRequest): void {
    if (request.fireAtMs <= clock.getNowMs()) {
      throw new Error(`fireAtMs ${request.fireAtMs} of request "${request.id}" is in the past`);
    }
    if (!pending.has(request.id) && pending.size >= systemLimit) {
      throw new Error(`Request "${request.id}" exceeds the ${platform} limit of ${systemLimit}`);
    }
    pending.set(request.id, request);
    idsWithoutAlarm.delete(request.id);
  }

  function showPrompt(): NotificationPermission {
    const lacksChannel = platform === 'android' && labels === null;
    if (permission === 'undetermined' && !lacksChannel) permission = promptResult;
    return permission;
  }

  const isBackgroundResponse = ({ action }: NotificationResponse) =>
    platform === 'android' && action === 'snooze';

  function deliverResponse(response: NotificationResponse, listener: ResponseListener): void {
    if (isBackgroundResponse(response)) void backgroundHandler?.(response);
    else listener(response);
  }

  return {
    maxPendingCount: appBudget,
    hasDeliveryRestrictions: platform === 'android',
    configure(nextLabels) {
      // One failing native call leaves the other channels in place.
      labels = nextLabels;
      return handleCall('configure', () => {});
    },
    getPermission: () => handleCall('getPermission', () => permission),
    requestPermission: () => handleCall('requestPermission', showPrompt),
    canScheduleExactAlarms: () => platform === 'ios' || areExactAlarmsAllowed,
    openSystemSettings: () => handleCall('openSystemSettings', () => {}),
    openExactAlarmSettings: () => handleCall('openExactAlarmSettings', () => {}),
    openReminderChannelSettings: () => handleCall('openReminderChannelSettings', () => {}),
    listPending: () => handleCall('listPending', () => [...pending.values()]),
    schedule: (request) => handleCall('schedule', () => addRequest(request)),
    cancel: (id) => handleCall('cancel', () => void pending.delete(id)),
    cancelAll: () => handleCall('cancelAll', () => pending.clear()),
    listDeliveredIds: () => handleCall('listDeliveredIds', () => [...delivered.keys()]),
    dismiss: (id) => handleCall('dismiss', () => void delivered.delete(id)),
    dismissAll: () => handleCall('dismissAll', () => delivered.clear()),
    setBackgroundResponseHandler(handler) {
      backgroundHandler = handler;
    },
    subscribeToResponses(listener) {
      listeners.add(listener);
      if (launchResponse) deliverResponse(launchResponse, listener);
      launchResponse = null;
      return () => listeners.delete(listener);
    },

    getPendingRequests: () => runAfterDelivery(sortPending),
    getFiredRequests: () => runAfterDelivery(() => [...fired]),
    getDeliveredRequests: () => runAfterDelivery(() => [...delivered.values()]),
    getLabels: () => labels,
    getCallCount: (method) => callCounts.get(method) ?? 0,
    resetCallCounts: () => callCounts.clear(),
    setPermission(nextPermission) {
      runAfterDelivery(() => {
        permission = nextPermission;
      });
    },
    setPromptResult(result) {
      promptResult = result;
    },
    setExactAlarmsAllowed(isAllowed) {
      areExactAlarmsAllowed = isAllowed;
    },
    addRequestsWithoutAlarms(requests) {
      for (const request of requests) {
        pending.set(request.id, request);
        idsWithoutAlarm.add(request.id);
      }
    },
    failCalls(method) {
      failingMethods.add(method);
    },
    clearFailures: () => failingMethods.clear(),
    emitResponse(response) {
      if (isBackgroundResponse(response)) void backgroundHandler?.(response);
      if (listeners.size === 0) launchResponse = response;
      listeners.forEach((listener) => deliverResponse(response, listener));
    },
  };
}
