import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../types/notification';

/** Translated names of the Android channels and of the action buttons. */
export type NotificationLabels = {
  reminderChannel: string;
  warningChannel: string;
  logAction: string;
  snoozeAction: string;
  skipAction: string;
};

export interface NotificationService {
  /** The number of pending requests that the app may hold on this platform. */
  readonly maxPendingCount: number;
  /** Creates or renames the channels and actions. Call it before `requestPermission`. */
  configure(labels: NotificationLabels): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Always true on iOS. */
  canScheduleExactAlarms(): boolean;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  listPending(): Promise<NotificationRequest[]>;
  /** Replaces a pending request with the same id. */
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  listDeliveredIds(): Promise<string[]>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Delivers each response once, including the one that launched the app. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
