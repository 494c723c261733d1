import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { InjectionLog } from '../../../types/injectionLog';
import type { Schedule } from '../../../types/schedule';
import type { Collections } from '../../records/collections';
import { reviseSchedule } from '../../schedules/scheduleRevision';
import { takeWhile } from '../../schedules/sequence';
import { matchLogToSlots } from '../../schedules/slotMatching';
import { findSlot, getSlotId, iterateSlotsFrom } from '../../schedules/slots';
import type { SlotContext } from '../../schedules/slotStatus';
import {
  createSlotContext,
  dateAfter,
  type MergeContext,
  removeJoinedRecords,
} from './derivedChanges';

const COMPARED_SLOT_COUNT = 60;

export const listNextDueTimes = (schedule: Schedule, context: SlotContext): number[] =>
  takeWhile(
    iterateSlotsFrom(schedule, context.nowMs, context),
    (_slot, index) => index < COMPARED_SLOT_COUNT,
  ).map(({ dueAtMs }) => dueAtMs);

/** Whether both plan the same injections from now on. */
export const hasSameSlots = (first: Schedule, second: Schedule, context: SlotContext): boolean =>
  first.endDate === second.endDate &&
  isEqual(listNextDueTimes(first, context), listNextDueTimes(second, context));

export const sortByAge = <Item extends { id: string; createdAt: string }>(records: Item[]) =>
  sortBy(records, ['createdAt', 'id']);

/** `older` with the timing of `newer`, as if the user had edited it when either last changed. */
function adoptTiming(
  records: Collections,
  older: Schedule,
  newer: Schedule,
  context: MergeContext,
) {
  const nowMs = Math.max(Date.parse(older.changedAt), Date.parse(newer.changedAt));
  const logs = records.logs.filter(({ scheduleId }) => scheduleId !== newer.id);
  const slotContext = createSlotContext({ ...records, logs }, { ...context, nowMs });
  const change = { timing: newer, active: newer.active };
  return dateAfter(reviseSchedule(older, change, slotContext), newer);
}

/** Gives the logs of `removed`, and those whose slot `joined` has lost, a slot of `joined` or none. */
function moveLogs(
  records: Collections,
  joined: Schedule,
  removed: Schedule,
  context: MergeContext,
) {
  const allLogsContext = createSlotContext(records, context);
  const hasSlot = ({ slotKey }: InjectionLog) =>
    slotKey !== null && findSlot(joined, slotKey, allLogsContext) !== null;
  const needsSlot = (log: InjectionLog) =>
    log.scheduleId === removed.id ||
    (log.scheduleId === joined.id && log.createdAt >= joined.changedAt && !hasSlot(log));
  const unchangedLogs = records.logs.filter((log) => !needsSlot(log));
  const slotContext = createSlotContext({ ...records, logs: unchangedLogs }, context);

  function findSlotKey(log: InjectionLog): string | null {
    if (hasSlot(log)) return log.slotKey;
    const takenAtMs = Date.parse(log.takenAt);
    const request = { schedules: [joined], takenAtMs, openedSlot: null, editedLog: null };
    return matchLogToSlots(request, slotContext).matchedSlot?.slotKey ?? null;
  }

  return records.logs.map((log) => {
    if (!needsSlot(log)) return log;
    const slotKey = findSlotKey(log);
    return dateAfter({ ...log, scheduleId: slotKey && joined.id, slotKey });
  });
}

/** Makes one schedule of two. The older keeps its id and its past, and `continuing` sets the future. */
export function joinSchedules(
  records: Collections,
  { continuing, other }: Record<'continuing' | 'other', Schedule>,
  context: MergeContext,
): Collections {
  const [older = continuing, newer = other] = sortByAge([continuing, other]);
  const slotContext = createSlotContext(records, context);
  const keepsTiming = continuing === older || hasSameSlots(older, newer, slotContext);
  const joined = keepsTiming ? older : adoptTiming(records, older, newer, context);

  const isOfNewer = ({ scheduleId }: { scheduleId: string }) => scheduleId === newer.id;
  const newerSkips = records.skippedSlots.filter(isOfNewer);
  const movedSkips = newerSkips
    .filter(({ slotKey }) => findSlot(joined, slotKey, slotContext))
    .map((skip) => ({ ...skip, scheduleId: joined.id }));

  let result: Collections = {
    ...records,
    schedules: records.schedules.map((schedule) => (schedule === older ? joined : schedule)),
    skippedSlots: uniqBy([...records.skippedSlots, ...movedSkips], getSlotId),
    logs: moveLogs(records, joined, newer, context),
  };
  result = removeJoinedRecords(result, 'skippedSlots', newerSkips);
  result = removeJoinedRecords(result, 'snoozedSlots', records.snoozedSlots.filter(isOfNewer));
  return removeJoinedRecords(result, 'schedules', [newer]);
}
