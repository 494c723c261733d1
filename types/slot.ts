import type { InjectionLog } from './injectionLog';

/** One planned injection. `key` is its local date and its index in that day: `2027-01-04#0`. */
export type Slot = { scheduleId: string; key: string; dueAtMs: number };

export type SlotReference = { scheduleId: string; slotKey: string };

export type SlotStatus = 'upcoming' | 'overdue' | 'missed' | 'logged' | 'skipped';

export type TrackedSlot = Slot & {
  compoundId: string;
  status: SlotStatus;
  log: InjectionLog | null;
  /** The nominal interval of the timing that the slot belongs to. */
  intervalMs: number;
  /** The schedule ends or pauses after this slot. */
  isLast: boolean;
};

/** The instants with `fromMs <= instant < toMs`. */
export type TimeRange = { fromMs: number; toMs: number };
