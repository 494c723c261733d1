import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { toSlotReference } from '../../domain/schedules/slots';
import { listPendingSlots, listTrackedSlots } from '../../domain/schedules/slotStatus';
import { toTimingDraft } from '../../domain/schedules/timingDraft';
import {
  createValidationContext,
  validateTimingDraft,
} from '../../domain/schedules/timingValidation';
import {
  getLocalDate,
  getLocalTime,
  resolveLocalTime,
  toTimestamp,
} from '../../domain/time/localTime';
import { selectSlotContext } from '../../store/selectors';
import { describeSlot } from './slotFixtures';
import { startStoreWithRecords } from './startStoreWithRecords';

/**
 * A running store with one schedule from Monday 2027-01-04 at 08:00, or none for null `options`.
 * Times are `MM-DD HH:mm` in 2027, or start with their year, in the phone's current zone.
 */
export async function startScheduleUser(options, startTime: string, timeZone = 'Europe/Berlin') {
  const store = await startStoreWithRecords({ schedules: [] });
  const { actions, services } = store;
  const getSchedule = () => store.getState().schedules[0];
  const getContext = () => selectSlotContext(store.getState());
  const getZone = () => services.clock.getTimeZone();
  const getPendingSlot = () => listPendingSlots(getSchedule(), 1, getContext())[0];

  function toInstantMs(time) {
    const [date, timeOfDay] = (time.length > 11 ? time : `2027-${time}`).split(' ');
    return resolveLocalTime(date, timeOfDay, getZone());
  }

  /** Opens the app at `time`, after a flight where `destination` is given. */
  async function openAt(time, destination = getZone()) {
    await store.moveToBackground();
    services.clock.setTimeZone(destination);
    services.clock.setTime(toTimestamp(toInstantMs(time)));
    await store.moveToForeground();
  }

  const withSync =
    (runAction) =>
    async (...parameters) => {
      await runAction(...parameters);
      await store.waitUntilIdle();
    };

  /** The schedule form's result for the stored timing with `changes`. */
  function validateForm(changes = {}) {
    const schedule = getSchedule();
    const target = { compoundId: schedule.compoundId, schedule };
    return validateTimingDraft(
      { ...toTimingDraft(schedule, '.'), ...changes },
      target,
      createValidationContext(target, getContext(), '.'),
    );
  }

  if (options) {
    await openAt('01-04 00:00', timeZone);
    await actions.addSchedule('compound-1', buildSchedule(options));
  }
  await openAt(startTime, timeZone);

  return {
    store,
    openAt,
    getSchedule,
    getPendingSlot,
    validateForm,
    add: withSync((timing) => actions.addSchedule('compound-1', buildSchedule(timing))),
    edit: withSync((changes) =>
      actions.updateSchedule(getSchedule().id, validateForm(changes).timing),
    ),
    resume: withSync((changes) =>
      actions.resumeSchedule(getSchedule().id, validateForm(changes).timing),
    ),
    pause: withSync(() => actions.pauseSchedule(getSchedule().id)),
    restore: withSync(actions.restoreSchedule),
    skip: withSync(() => actions.skipSlot(toSlotReference(getPendingSlot()))),
    snooze: withSync((minutes) =>
      actions.snoozeSlots([toSlotReference(getPendingSlot())], minutes),
    ),
    /** Logs the first pending slot now, unless `fields` differ. */
    log: withSync((fields = {}) =>
      actions.saveLogs([
        {
          input: buildLog({
            ...(getPendingSlot() && toSlotReference(getPendingSlot())),
            id: services.generateId(),
            takenAt: toTimestamp(services.clock.getNowMs()),
            ...fields,
          }),
        },
      ]),
    ),
    redateLastLog: withSync((time) =>
      actions.saveLogs([
        { input: { ...store.getState().logs.at(-1), takenAt: toTimestamp(toInstantMs(time)) } },
      ]),
    ),
    deleteLastLog: withSync(() => actions.deleteLog(store.getState().logs.at(-1).id)),
    /** The times of the first `count` pending reminders. */
    listReminders: (count = 1) =>
      services.notifications
        .getPendingRequests()
        .filter(({ id }) => id.startsWith('reminder/'))
        .map(
          ({ fireAtMs }) =>
            `${getLocalDate(fireAtMs, getZone())} ${getLocalTime(fireAtMs, getZone())}`,
        )
        .sort()
        .slice(0, count)
        .map((time) => time.replace('2027-', '')),
    listStatuses(firstDate, lastDate = firstDate) {
      const range = {
        fromMs: toInstantMs(`${firstDate} 00:00`),
        toMs: toInstantMs(`${lastDate} 23:59`),
      };
      return listTrackedSlots(store.getState().schedules, range, getContext()).map(
        (slot) => `${describeSlot(slot, getZone())} ${slot.status}`,
      );
    },
  };
}
