export type ObservedSlot = { key: string; dueAtMs: number; status: string };

export type ObservedRequest = { kind: string; slotKey: string; fireAtMs: number; body: string };

/** What one routine shows on the screens, and what the phone has pending for it. */
export type Observation = {
  nowMs: number;
  /** The zone whose clock the schedule follows: the phone's, or that of home. */
  timeZone: string;
  phoneTimeZone: string;
  isPaused: boolean;
  /** Earliest first, up to `HORIZON_MS` ahead. */
  slots: ObservedSlot[];
  /** Oldest first. */
  logs: { id: string; takenAtMs: number; slotKey: string | null }[];
  card: {
    slotKey: string;
    isRed: boolean;
    leadsWithLastLog: boolean;
    asksWhenTaken: boolean;
    snoozedUntilMs: number | null;
    nextSiteId: string | null;
  } | null;
  /** Soonest first. */
  pendingRequests: ObservedRequest[];
  /** The times that the Reminders screen lists. */
  listedReminderTimesMs: number[];
  coveredUntilMs: number;
  storedSnoozeCount: number;
};

/** What the user did, and what the app told them while they did it. */
export type Action = {
  type: string;
  description?: string;
  /** The reminder that an answer or a snooze named. */
  promisedReminderAtMs?: number | null;
  /** The date that stood under "Next injection" on saving. */
  promisedNextDate?: string;
  /** The interval of a timing that was saved. For weekdays, the longest distance between two. */
  maxDistanceMs?: number;
  /** The timing that was saved has days off. */
  hasCycle?: boolean;
  /** The step that an undo reverts. */
  undoneStep?: Step;
  undo?(): Promise<void>;
};

export type Step = Action & { before: Observation; after: Observation };

export const HORIZON_MS = 45 * 24 * 3_600_000;
