import type { InjectionLog } from './injectionLog';

/** One planned injection. `key` is its local date and its index in that day: `2027-01-04#0`. */
export type Slot = { scheduleId: string; key: string; dueAtMs: number };

export type SlotReference = { scheduleId: string; slotKey: string };

/**
 * An unlogged slot is `upcoming`, then `due` ("Due now"), then `overdue`, then `missed`. It is
 * `moved` where a schedule change gave its injection a later slot.
 */
export type SlotStatus = 'upcoming' | 'due' | 'overdue' | 'missed' | 'moved' | 'logged' | 'skipped';

export type TrackedSlot = Slot & {
  compoundId: string;
  status: SlotStatus;
  log: InjectionLog | null;
  /** The shorter distance to a neighbouring slot, ignoring breaks. Seven days where it has none. */
  gapMs: number;
  /** When the slot is missed unless it is logged or skipped. No reminder fires from then on. */
  closesAtMs: number;
};

/** The instants with `fromMs <= instant < toMs`. */
export type TimeRange = { fromMs: number; toMs: number };
