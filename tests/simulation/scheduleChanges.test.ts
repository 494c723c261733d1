import fc from 'fast-check';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { DAY_MS, HOUR_MS } from '../../constants/time';
import { listSlots } from '../../dev/sampleData/listSlots';
import { buildLog, buildSchedule, buildTiming } from '../../dev/sampleData/recordBuilders';
import { addDays, getLocalDate, toTimestamp } from '../../domain/time/localTime';
import { listLogs } from '../../domain/logs/logGroup';
import { createLogIndex } from '../../domain/logs/logIndex';
import { pauseSchedule, reviseSchedule } from '../../domain/schedules/scheduleRevision';
import { findSlot, getSlotId, toSlotReference } from '../../domain/schedules/slots';
import { listPendingSlots, listTrackedSlots } from '../../domain/schedules/slotStatus';
import { applyTimeZoneChange } from '../../domain/schedules/timeZoneChange';
import { getTiming } from '../../domain/schedules/timing';
import {
  BERLIN,
  buildContext,
  DAILY,
  EVERY_3_5_DAYS,
  MONTHLY,
  TWICE_WEEKLY,
} from '../helpers/slotFixtures';
import { getRunCount } from './runCount';

// The sequences run through Berlin's clock change on 28 March, which skips 02:30.
const FIRST_DATE = '2027-03-24';
const TIMES = ['00:00', '02:30', '03:00', '08:00', '12:00', '18:00', '20:00', '23:30'];

const timingArbitrary = fc
  .tuple(
    fc.constantFrom(
      DAILY,
      EVERY_3_5_DAYS,
      TWICE_WEEKLY,
      { frequency: 'weekly', intervalHours: 168 },
      { frequency: 'custom', intervalHours: 36 },
      { frequency: 'weekdays', intervalHours: 24, weekdays: [1, 3, 7] },
      { ...DAILY, cycle: { onDayCount: 2, offDayCount: 1 } },
      { ...DAILY, weekdayTimes: [{ weekday: 6, time: '10:00' }] },
      { ...DAILY, weekCycle: { onWeekCount: 1, offWeekCount: 1, startDate: '2027-03-20' } },
      { frequency: 'custom', intervalHours: 72, countsFromLastLog: true },
      { frequency: 'once', intervalHours: 168 },
      MONTHLY,
    ),
    fc.shuffledSubarray(TIMES, { minLength: 1, maxLength: 4 }),
  )
  .map(([fields, [reminderTime, ...extraTimes]]) => ({
    ...fields,
    reminderTime,
    extraReminderTimes: fields.intervalHours === 24 ? extraTimes : [],
  }));

const dayOffsetArbitrary = fc.option(fc.integer({ min: -3, max: 5 }), { freq: 2 });

const commandArbitrary = fc.oneof(
  fc.record({ type: fc.constant('wait'), hourCount: fc.constantFrom(1, 5, 12, 24, 40, 100) }),
  fc.record({ type: fc.constantFrom('log', 'skip'), slotIndex: fc.constantFrom(0, 0, 1) }),
  fc.record({
    type: fc.constantFrom('edit', 'edit', 'resume'),
    fields: timingArbitrary,
    keepsFrequency: fc.boolean(),
    firstDayOffset: dayOffsetArbitrary,
    endDayOffset: dayOffsetArbitrary,
  }),
  fc.constant({ type: 'pause' }),
  fc.record({
    type: fc.constant('travel'),
    timeZone: fc.constantFrom(BERLIN, 'America/Los_Angeles', 'Pacific/Auckland'),
  }),
);

function buildChangedTiming(schedule, command, today) {
  const { fields, keepsFrequency, firstDayOffset, endDayOffset } = command;
  const timing = keepsFrequency
    ? { ...getTiming(schedule), ...pick(fields, 'reminderTime', 'extraReminderTimes') }
    : fields;
  return buildTiming({
    ...omit(timing, 'anchorDate'),
    extraReminderTimes: timing.intervalHours === 24 ? timing.extraReminderTimes : [],
    firstDate: firstDayOffset === null ? schedule.anchorDate : addDays(today, firstDayOffset),
    endDate: endDayOffset === null ? null : addDays(today, endDayOffset),
  });
}

function resolveSlot(type, slot, context) {
  const reference = toSlotReference(slot);
  if (type === 'skip') {
    return { skippedSlotIds: new Set(context.skippedSlotIds).add(getSlotId(reference)) };
  }
  const log = buildLog({ id: slot.key, ...reference, takenAt: toTimestamp(context.nowMs) });
  return { logIndex: createLogIndex([...listLogs(context.logIndex.all), log]) };
}

/** Returns each edit, pause and resume with the schedule before and after it. */
function runCommands(initialFields, commands) {
  let schedule = buildSchedule(
    { ...initialFields, firstDate: FIRST_DATE },
    { createdAt: '2027-03-20T00:00:00.000Z' },
  );
  let context = buildContext('03-24 07:00');
  let loggedKeys = [];
  const changes = [];

  for (const command of commands) {
    const { type } = command;
    if (type === 'wait') {
      context = { ...context, nowMs: context.nowMs + command.hourCount * HOUR_MS };
    } else if (type === 'travel') {
      const previousTimeZone = context.scheduleTimeZone;
      context = {
        ...context,
        scheduleTimeZone: command.timeZone,
        displayTimeZone: command.timeZone,
      };
      schedule = applyTimeZoneChange(schedule, previousTimeZone, context);
    } else if (type === 'log' || type === 'skip') {
      const slot = listPendingSlots(schedule, 2, context)[command.slotIndex];
      if (!slot) continue;
      context = { ...context, ...resolveSlot(type, slot, context) };
      if (type === 'log') loggedKeys = [...loggedKeys, slot.key];
    } else {
      const before = schedule;
      const today = getLocalDate(context.nowMs, context.scheduleTimeZone);
      const active = type === 'resume' || before.active;
      schedule =
        type === 'pause'
          ? pauseSchedule(before, context)
          : reviseSchedule(
              before,
              { timing: buildChangedTiming(before, command, today), active },
              context,
            );
      changes.push({ before, after: schedule, context, loggedKeys });
    }
  }
  return changes;
}

const listAllSlots = (schedule, context) =>
  listSlots(schedule, { fromMs: 0, toMs: context.nowMs + 12 * DAY_MS }, context);

function assertForEachChange(assertChange) {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 25, size: 'max' });
  fc.assert(
    fc.property(timingArbitrary, commandsArbitrary, (initialFields, commands) => {
      runCommands(initialFields, commands).forEach(assertChange);
    }),
    { seed: 1, numRuns: getRunCount(200) },
  );
}

test('no change alters or adds a slot before its moment', () => {
  assertForEachChange(({ before, after, context }) => {
    const listPastSlots = (schedule) =>
      listAllSlots(schedule, context).filter(({ dueAtMs }) => dueAtMs <= context.nowMs);

    expect(listPastSlots(after)).toEqual(listPastSlots(before));
  });
});

test('no change reopens a missed or moved slot', () => {
  assertForEachChange(({ before, after, context }) => {
    const listClosedKeys = (schedule) =>
      listTrackedSlots([schedule], { fromMs: 0, toMs: context.nowMs + 1 }, context)
        .filter(({ status }) => status === 'missed' || status === 'moved')
        .map(({ key }) => key);

    expect(listClosedKeys(after)).toEqual(expect.arrayContaining(listClosedKeys(before)));
  });
});

test('no change repeats a slot key', () => {
  assertForEachChange(({ after, context }) => {
    const keys = listAllSlots(after, context).map(({ key }) => key);

    expect(keys).toEqual([...new Set(keys)]);
  });
});

test('a logged slot keeps its key and its due time', () => {
  assertForEachChange(({ before, after, context, loggedKeys }) => {
    const listDueTimes = (schedule) =>
      loggedKeys.map((key) => findSlot(schedule, key, context)?.dueAtMs);

    expect(listDueTimes(after)).toEqual(listDueTimes(before));
  });
});

test('no change opens a slot at or before a logged one', () => {
  assertForEachChange(({ before, after, context, loggedKeys }) => {
    // UTC has no clock change that could reorder two times of one day.
    const utcContext = { ...context, scheduleTimeZone: 'UTC', displayTimeZone: 'UTC' };
    const lastLoggedMs = Math.max(
      ...loggedKeys.map((key) => findSlot(before, key, utcContext).dueAtMs),
    );
    const listSlotsUntilLogged = (schedule) =>
      listAllSlots(schedule, utcContext).filter(({ dueAtMs }) => dueAtMs <= lastLoggedMs);

    expect(listSlotsUntilLogged(after)).toEqual(listSlotsUntilLogged(before));
  });
});

test('no change leaves an upcoming slot after the end date and the last logged slot', () => {
  assertForEachChange(({ after, context, loggedKeys }) => {
    const lateSlots = listPendingSlots(after, 30, context).filter(
      ({ key, status }) =>
        status === 'upcoming' &&
        key.slice(0, 10) > (after.endDate ?? '9999') &&
        loggedKeys.every((loggedKey) => key > loggedKey),
    );

    expect(lateSlots).toEqual([]);
  });
});

test('saving the same timing again changes no slot', () => {
  assertForEachChange(({ after, context }) => {
    const savedAgain = reviseSchedule(after, { timing: after, active: after.active }, context);

    expect(listAllSlots(savedAgain, context)).toEqual(listAllSlots(after, context));
  });
});
