import { DAY_MS } from '../../constants/time';
import type { Random } from '../../dev/sampleData/random';
import { buildLog, buildTiming } from '../../dev/sampleData/recordBuilders';
import { addDays, toTimestamp } from '../../domain/time/localTime';
import { listSnoozeMinutes } from '../../domain/reminders/reminderTime';
import { toSlotReference } from '../../domain/schedules/slots';
import { listPendingSlots } from '../../domain/schedules/slotStatus';
import { getTiming } from '../../domain/schedules/timing';
import { selectSlotContext, selectToday } from '../../store/selectors';
import {
  DAILY,
  EVERY_12_WEEKS,
  EVERY_3_5_DAYS,
  EVERY_5_DAYS_COUNTED,
  MONTHLY,
  TWICE_DAILY,
  TWICE_WEEKLY,
} from '../helpers/slotFixtures';
import type { TestStore } from '../helpers/startStoreWithRecords';

export const TIMINGS = [
  TWICE_DAILY,
  EVERY_3_5_DAYS,
  TWICE_WEEKLY,
  { ...DAILY, cycle: { onDayCount: 5, offDayCount: 2 } },
  { frequency: 'custom', intervalHours: 36 },
  { ...EVERY_12_WEEKS, advanceReminderDayCount: 7 },
  { ...MONTHLY, countsFromLastLog: true, advanceReminderDayCount: 3 },
  EVERY_5_DAYS_COUNTED,
  { frequency: 'once' },
  { ...TWICE_WEEKLY, weekCycle: { onWeekCount: 2, offWeekCount: 1, startDate: '2027-01-11' } },
  {
    ...DAILY,
    extraReminderTimes: ['13:00', '17:00', '22:00'],
    weekdayTimes: [{ weekday: 7, time: '10:00' }],
  },
];

const TIMES = ['00:00', '02:30', '07:40', '08:00', '12:00', '21:15', '23:30'];
const ACTIONS = ['log', 'log', 'log', 'log', 'skip', 'snooze', 'snooze', 'edit', 'pause'];

export const pickItem = <Item>(items: readonly Item[], random: Random) =>
  items[random.nextInteger(items.length)];

function buildRandomTiming(schedule, today, random) {
  // A long interval has to last for months to reach its injections.
  if (schedule.longInterval)
    return { ...getTiming(schedule), reminderTime: pickItem(TIMES, random) };
  const isRestart = random.nextInteger(3) === 0;
  return buildTiming({
    ...pickItem(
      TIMINGS.filter(({ longInterval }) => !longInterval),
      random,
    ),
    reminderTime: pickItem(TIMES, random),
    firstDate: isRestart ? addDays(today, random.nextInteger(4)) : schedule.anchorDate,
  });
}

/** Performs one random action on one schedule, and returns what it did. */
export async function performRandomAction(store: TestStore, random: Random) {
  const { actions, services } = store;
  const state = store.getState();
  const schedule = pickItem(state.schedules, random);
  const type = schedule.active ? pickItem(ACTIONS, random) : pickItem(['resume', 'edit'], random);
  const pendingSlots = listPendingSlots(schedule, 2, selectSlotContext(state)).filter(
    ({ dueAtMs }) => !schedule.longInterval || dueAtMs < state.nowMs + 2 * DAY_MS,
  );
  const trackedSlot = pendingSlots.length ? pickItem(pendingSlots, random) : null;
  const slot = trackedSlot && toSlotReference(trackedSlot);
  const snoozeMinutes = trackedSlot ? listSnoozeMinutes(trackedSlot, state.nowMs) : [];

  const handlers = {
    log: () =>
      actions.saveLogs([
        {
          input: buildLog({
            ...slot,
            id: services.generateId(),
            compoundId: schedule.compoundId,
            takenAt: toTimestamp(state.nowMs),
          }),
        },
      ]),
    skip: () => actions.skipSlot(slot),
    snooze: () =>
      snoozeMinutes.length > 0 && actions.snoozeSlots([slot], pickItem(snoozeMinutes, random)),
    edit: () =>
      actions.updateSchedule(schedule.id, buildRandomTiming(schedule, selectToday(state), random)),
    pause: () => actions.pauseSchedule(schedule.id),
    resume: () => actions.resumeSchedule(schedule.id, getTiming(schedule)),
  };
  const needsSlot = ['skip', 'snooze'].includes(type);
  if (needsSlot && !slot) return { type: 'none', scheduleId: schedule.id, slot };
  await handlers[type]();
  await store.waitUntilIdle();
  return { type, scheduleId: schedule.id, slot };
}
