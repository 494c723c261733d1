import { buildLog, buildSchedule, buildTiming } from '../../dev/sampleData/recordBuilders';
import {
  archiveSchedule,
  pauseSchedule,
  reviseSchedule,
} from '../../domain/schedules/scheduleRevision';
import { listPendingSlots, listTrackedSlots } from '../../domain/schedules/slotStatus';
import {
  BERLIN,
  buildContext,
  buildSlotLog,
  describeSlot,
  toBerlinTimestamp,
  toInstantMs,
} from './slotFixtures';

/**
 * A schedule from Monday 2027-01-04 at 08:00, and the user's changes to it. Times are `MM-DD HH:mm`
 * and keys are `MM-DD#index`. A query is answered at the time of the latest change.
 */
export function createScheduleHistory(initialOptions = {}) {
  let options = initialOptions;
  let schedule = buildSchedule(options, { createdAt: '2027-01-01T00:00:00.000Z' });
  let now = '01-04 07:00';
  let timeZone = BERLIN;
  const logs = [];
  const skippedKeys = [];
  const getContext = () => buildContext(now, { logs, skippedKeys, timeZone });

  function applyChange(time, computeSchedule) {
    now = time;
    schedule = computeSchedule(schedule, getContext());
  }

  function applyTiming(time, changes, active) {
    options = { ...options, ...changes };
    const change = { timing: buildTiming(options), active };
    applyChange(time, (current, context) => reviseSchedule(current, change, context));
  }

  return {
    log: (key, time) => logs.push(buildSlotLog(`2027-${key}`, time)),
    logUnscheduled: (time) => logs.push(buildLog({ takenAt: toBerlinTimestamp(time) })),
    skip: (key) => skippedKeys.push(`2027-${key}`),
    edit: (time, changes) => applyTiming(time, changes, schedule.active),
    resume: (time, changes = {}) => applyTiming(time, changes, true),
    pause: (time) => applyChange(time, pauseSchedule),
    archive: (time) => applyChange(time, archiveSchedule),
    travel(destination) {
      timeZone = destination;
    },
    getSchedule: () => schedule,
    listPending: (count) =>
      listPendingSlots(schedule, count, getContext()).map((slot) => describeSlot(slot, timeZone)),
    /** Each slot with its status, from the start of `firstDate` to the end of `lastDate`. */
    listStatuses(firstDate, lastDate = firstDate) {
      const range = {
        fromMs: toInstantMs(`${firstDate} 00:00`, timeZone),
        toMs: toInstantMs(`${lastDate} 23:59`, timeZone),
      };
      return listTrackedSlots([schedule], range, getContext()).map(
        (slot) => `${describeSlot(slot, timeZone)} ${slot.status}`,
      );
    },
  };
}
