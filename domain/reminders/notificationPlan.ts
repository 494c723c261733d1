import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { MINUTE_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { Settings } from '../../types/settings';
import type { TrackedSlot } from '../../types/slot';
import type { SnoozedSlot } from '../../types/snoozedSlot';
import { getReminderTimeMs } from './reminderTime';
import { findRecentLog } from '../schedules/recentLog';
import { getSlotId, toSlotReference } from '../schedules/slots';
import { isUnconfirmed, iteratePendingSlots, type SlotContext } from '../schedules/slotStatus';
import {
  planStockNotifications,
  type StockNotification,
  type StockRecords,
} from '../supplies/stockNotifications';

export const TEST_NOTIFICATION_ID = 'test';

const REMINDERS_PER_SCHEDULE = 30;
const FOLLOW_UPS_PER_SCHEDULE = 2;
const CATCH_UP_DELAY_MS = MINUTE_MS;
/** Held back from the platform's cap: the renewal notice and the test reminder. */
const RESERVED_REQUEST_COUNT = 2;

export type PlannedNotification = { id: string; fireAtMs: number } & (
  | { kind: 'reminder'; slot: TrackedSlot; recentLog: InjectionLog | null }
  | { kind: 'followUp'; slot: TrackedSlot }
  | StockNotification
  | { kind: 'renewal' }
);

type NotificationPlan = {
  /** What should be pending, soonest first. */
  upcoming: PlannedNotification[];
  /** Past their time but still valid: neither cancelled if late nor dismissed if delivered. */
  elapsed: PlannedNotification[];
  /** The time of the first notification that the plan leaves out. */
  coveredUntilMs: number | null;
};

type PlanRecords = StockRecords & {
  schedules: Schedule[];
  snoozedSlots: SnoozedSlot[];
  settings: Pick<Settings, 'followUpMinutes' | 'lastTimeZoneChange'>;
};

/** A reminder whose time a zone change passed over fires just after that change. */
function getFireTimeMs(slot: TrackedSlot, { snoozedSlots, settings }: PlanRecords): number {
  const reminderTimeMs = getReminderTimeMs(slot, snoozedSlots);
  if (!settings.lastTimeZoneChange || reminderTimeMs !== slot.dueAtMs) return reminderTimeMs;

  const { changedAt, offsetChangeMs } = settings.lastTimeZoneChange;
  const changedAtMs = Date.parse(changedAt);
  const isPassedOver = slot.dueAtMs <= changedAtMs && changedAtMs < slot.dueAtMs + offsetChangeMs;
  const catchUpAtMs = changedAtMs + CATCH_UP_DELAY_MS;
  return isPassedOver && catchUpAtMs < slot.closesAtMs ? catchUpAtMs : slot.dueAtMs;
}

function planSchedule(schedule: Schedule, records: PlanRecords, context: SlotContext) {
  const { followUpMinutes } = records.settings;
  const notifications: PlannedNotification[] = [];
  let reminderCount = 0;
  let followUpCount = 0;

  for (const slot of iteratePendingSlots(schedule, context)) {
    const slotId = getSlotId(toSlotReference(slot));
    const fireAtMs = getFireTimeMs(slot, records);
    if (reminderCount === REMINDERS_PER_SCHEDULE) return { notifications, omittedAtMs: fireAtMs };

    const recentLog = findRecentLog(slot, context.logIndex, fireAtMs);
    notifications.push({ id: `reminder/${slotId}`, fireAtMs, kind: 'reminder', slot, recentLog });
    if (fireAtMs > context.nowMs) reminderCount++;

    if (followUpMinutes === null || followUpCount === FOLLOW_UPS_PER_SCHEDULE) continue;
    if (isUnconfirmed(slot, context)) continue;
    const followUpAtMs = fireAtMs + followUpMinutes * MINUTE_MS;
    if (followUpAtMs >= slot.closesAtMs || findRecentLog(slot, context.logIndex, followUpAtMs)) {
      continue;
    }
    notifications.push({
      id: `followUp/${slotId}`,
      fireAtMs: followUpAtMs,
      kind: 'followUp',
      slot,
    });
    if (followUpAtMs > context.nowMs) followUpCount++;
  }
  return { notifications, omittedAtMs: Infinity };
}

/** Over the cap, each schedule keeps its next reminder and the soonest of the rest follow. */
export function planNotifications(
  records: PlanRecords,
  context: SlotContext,
  maxPendingCount: number,
): NotificationPlan {
  const isUpcoming = ({ fireAtMs }: PlannedNotification) => fireAtMs > context.nowMs;
  const schedulePlans = records.schedules.map((schedule) =>
    planSchedule(schedule, records, context),
  );
  const [candidates, elapsed] = partition(
    [
      ...schedulePlans.flatMap(({ notifications }) => notifications),
      ...planStockNotifications(records, context),
    ],
    isUpcoming,
  );

  const nextReminders = new Set(
    schedulePlans.map(({ notifications }) =>
      minBy(
        notifications.filter((item) => item.kind === 'reminder' && isUpcoming(item)),
        'fireAtMs',
      ),
    ),
  );
  const ranking = sortBy(candidates, (item) => !nextReminders.has(item), 'fireAtMs');
  const capacity = maxPendingCount - RESERVED_REQUEST_COUNT;
  const upcoming = ranking.slice(0, capacity);

  const omittedAtMs = Math.min(
    ...schedulePlans.map((plan) => plan.omittedAtMs),
    ...ranking.slice(capacity).map(({ fireAtMs }) => fireAtMs),
  );
  const coveredUntilMs = Number.isFinite(omittedAtMs) ? omittedAtMs : null;
  if (coveredUntilMs) upcoming.push({ id: 'renewal', fireAtMs: coveredUntilMs, kind: 'renewal' });
  return { upcoming: sortBy(upcoming, 'fireAtMs'), elapsed, coveredUntilMs };
}
