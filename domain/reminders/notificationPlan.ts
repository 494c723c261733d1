import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { DAY_MS } from '../../constants/time';
import type { Schedule } from '../../types/schedule';
import type { SlotContext } from '../schedules/slotStatus';
import {
  planStockNotifications,
  type StockNotification,
  type StockRecords,
} from '../supplies/stockNotifications';
import { type AdvanceReminder, planAdvanceReminders } from './advanceReminders';
import { planSlotPrompts, type PromptRecords, type SlotPrompt } from './slotPrompts';

export const TEST_NOTIFICATION_ID = 'test';

/** The days after the end of the covered period on which the renewal notice fires. */
const RENEWAL_DAY_OFFSETS = [0, 1, 3, 7];
/** Held back from the platform's cap: the renewal notices and the test reminder. */
const RESERVED_REQUEST_COUNT = RENEWAL_DAY_OFFSETS.length + 1;

export type PlannedNotification = { id: string; fireAtMs: number } & (
  | { kind: 'slots'; prompts: SlotPrompt[] }
  | { kind: 'advance'; prompts: AdvanceReminder[] }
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

type PlanRecords = StockRecords & PromptRecords & { schedules: Schedule[] };

const GROUP_ID_PREFIXES = { slots: 'group', advance: 'advanceGroup' };

/**
 * One notification for each fire time. A group's id changes with its size, so that a delivered one
 * is dismissed as soon as it names a slot that is logged.
 */
function groupPrompts<
  Prompt extends SlotPrompt | AdvanceReminder,
  Kind extends 'slots' | 'advance',
>(allPrompts: Prompt[], kind: Kind) {
  const promptsByTime = groupBy(allPrompts, 'fireAtMs');
  return uniqBy(allPrompts, 'fireAtMs').map(({ id, fireAtMs }) => {
    const prompts = promptsByTime[fireAtMs] ?? [];
    const groupId = `${GROUP_ID_PREFIXES[kind]}/${fireAtMs}/${prompts.length}`;
    return { id: prompts.length === 1 ? id : groupId, fireAtMs, kind, prompts };
  });
}

const planRenewals = (coveredUntilMs: number): PlannedNotification[] =>
  RENEWAL_DAY_OFFSETS.map((dayOffset) => ({
    id: `renewal/${dayOffset}`,
    fireAtMs: coveredUntilMs + dayOffset * DAY_MS,
    kind: 'renewal',
  }));

/** Over the cap, each schedule keeps its next reminder and the soonest of the rest follow. */
export function planNotifications(
  records: PlanRecords,
  context: SlotContext,
  maxPendingCount: number,
): NotificationPlan {
  const isUpcoming = ({ fireAtMs }: { fireAtMs: number }) => fireAtMs > context.nowMs;
  const schedulePlans = records.schedules.map((schedule) => {
    const plan = planSlotPrompts(schedule, records, context);
    return {
      ...plan,
      advanceReminders: planAdvanceReminders(schedule, plan.prompts, records, context),
    };
  });
  const [candidates, elapsed] = partition<PlannedNotification>(
    [
      ...groupPrompts(
        schedulePlans.flatMap(({ prompts }) => prompts),
        'slots',
      ),
      ...groupPrompts(
        schedulePlans.flatMap(({ advanceReminders }) => advanceReminders),
        'advance',
      ),
      ...planStockNotifications(records, context),
    ],
    isUpcoming,
  );

  const nextReminders = new Set(
    schedulePlans.map(({ prompts }) =>
      minBy(
        prompts.filter((prompt) => prompt.kind === 'reminder' && isUpcoming(prompt)),
        'fireAtMs',
      ),
    ),
  );
  const hasNextReminder = (item: PlannedNotification) =>
    item.kind === 'slots' && item.prompts.some((prompt) => nextReminders.has(prompt));
  const ranking = sortBy(candidates, (item) => !hasNextReminder(item), 'fireAtMs');
  const capacity = maxPendingCount - RESERVED_REQUEST_COUNT;
  const upcoming = ranking.slice(0, capacity);

  const omittedAtMs = Math.min(
    ...schedulePlans.map((plan) => plan.omittedAtMs),
    ...ranking.slice(capacity).map(({ fireAtMs }) => fireAtMs),
  );
  const coveredUntilMs = Number.isFinite(omittedAtMs) ? omittedAtMs : null;
  if (coveredUntilMs) upcoming.push(...planRenewals(coveredUntilMs));
  return { upcoming: sortBy(upcoming, 'fireAtMs'), elapsed, coveredUntilMs };
}
