import groupBy from 'lodash/groupBy';
import { DateTime } from 'luxon';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { createRandom } from '../../dev/sampleData/random';
import { buildHormone, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { listTargetSlots } from '../../domain/reminders/notificationTarget';
import { getSlotId, toSlotReference } from '../../domain/schedules/slots';
import { isOpen, isPending, listTrackedSlots } from '../../domain/schedules/slotStatus';
import { getUtcOffsetMs } from '../../domain/time/localTime';
import { selectSlotContext } from '../../store/selectors';
import { startStoreWithRecords } from '../helpers/startStoreWithRecords';
import { getRunCount } from './runCount';
import { performRandomAction, pickItem, TIMINGS } from './simulatedUser';

const MAX_PENDING_COUNTS = { ios: 64, android: 450 };
const END_MS = Date.UTC(2028, 0, 14);
const CLOSED_DURATIONS_MS = [0.25, 2, 5, 9, 14, 23, 31, 70, 167].map((hours) => hours * HOUR_MS);
const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Kolkata', 'Australia/Lord_Howe'];
const FAILING_METHODS = ['schedule', 'cancel', 'listPending', 'getPermission', 'dismiss'];

const CASES = Array.from({ length: getRunCount(1) }, (_, index) => [
  { platform: 'ios', seed: 2 * index + 1 },
  { platform: 'android', seed: 2 * index + 2 },
]).flat();

const getId = (slot) => getSlotId(toSlotReference(slot));

/** The slots of active schedules from an interval and two weeks ago to eight days ahead. */
function listNearbySlots(state) {
  return state.schedules
    .filter(({ active }) => active)
    .flatMap((schedule) => {
      const fromMs = state.nowMs - schedule.intervalHours * HOUR_MS - 14 * DAY_MS;
      const range = { fromMs, toMs: state.nowMs + 8 * DAY_MS };
      return listTrackedSlots([schedule], range, selectSlotContext(state));
    });
}

function getExpectedFireTimeMs(slot, state) {
  const snooze = state.snoozedSlots.find((item) => getSlotId(item) === getId(slot));
  const snoozedUntilMs = snooze ? Date.parse(snooze.snoozedUntil) : 0;
  if (snoozedUntilMs > slot.dueAtMs && snoozedUntilMs < slot.closesAtMs) return snoozedUntilMs;
  return getCatchUpMs(slot.dueAtMs, state);
}

function getCatchUpMs(plannedAtMs, state) {
  const { changedAt, offsetChangeMs = 0 } = state.settings.lastTimeZoneChange ?? {};
  const lateByMs = Date.parse(changedAt) - plannedAtMs;
  return lateByMs >= 0 && lateByMs < offsetChangeMs
    ? Date.parse(changedAt) + MINUTE_MS
    : plannedAtMs;
}

const listExpectedReminders = (state, untilMs) =>
  listNearbySlots(state)
    .filter(isPending)
    .map((slot) => ({ slotId: getId(slot), fireAtMs: getExpectedFireTimeMs(slot, state) }))
    .filter(({ fireAtMs }) => fireAtMs > state.nowMs && fireAtMs <= untilMs);

const listExpectedAdvanceReminders = (state, untilMs) =>
  state.schedules
    .filter(({ active, advanceReminderDayCount }) => active && advanceReminderDayCount)
    .flatMap((schedule) => {
      const context = selectSlotContext(state);
      const range = { fromMs: state.nowMs, toMs: untilMs + 8 * DAY_MS };
      return listTrackedSlots([schedule], range, context)
        .filter(isPending)
        .map((slot) => {
          const { dueAtMs } = slot;
          const plannedAtMs = DateTime.fromMillis(dueAtMs, { zone: context.scheduleTimeZone })
            .minus({ days: schedule.advanceReminderDayCount })
            .toMillis();
          return { id: `advance/${getId(slot)}`, fireAtMs: getCatchUpMs(plannedAtMs, state) };
        });
    })
    .filter(({ fireAtMs }) => fireAtMs > state.nowMs && fireAtMs <= untilMs);

const getAdvanceRequestId = (reminders) =>
  reminders.length === 1
    ? reminders[0].id
    : `advanceGroup/${reminders[0].fireAtMs}/${reminders.length}`;

/** Each slot of each request, with the time from its expected reminder. `slot` may be undefined. */
function listPrompts(requests, state) {
  const slotsById = new Map(listNearbySlots(state).map((slot) => [getId(slot), slot]));
  return requests.flatMap(({ target, fireAtMs }) =>
    listTargetSlots(target)
      .map(getSlotId)
      .map((slotId) => {
        const slot = slotsById.get(slotId);
        const delayMs = slot && fireAtMs - getExpectedFireTimeMs(slot, state);
        return { slotId, slot, fireAtMs, delayMs };
      }),
  );
}

function isAllowedPrompt({ slot, fireAtMs, delayMs }) {
  if (!slot || !isPending(slot) || fireAtMs >= slot.closesAtMs) return false;
  return [0, 2 * HOUR_MS].includes(delayMs) || (delayMs === DAY_MS && slot.gapMs >= 71 * HOUR_MS);
}

const serializeReminders = (reminders) =>
  reminders.map(({ slotId, fireAtMs }) => `${slotId} ${new Date(fireAtMs).toISOString()}`).sort();

/** Records which slots were reminded, whatever zone the phone was in at the time. */
function createReminderLedger() {
  const remindedIds = new Set();
  /** Slots that became due through an edit, or after the covered period. */
  const exemptIds = new Set();

  return {
    recordReminder(slotId) {
      expect(remindedIds).not.toContain(slotId);
      remindedIds.add(slotId);
    },
    exemptSlots: (slotIds) => slotIds.forEach((slotId) => exemptIds.add(slotId)),
    /** A snooze, an edit of a slot's time or a flight west asks for one more reminder. */
    allowRepeat(idPrefix) {
      for (const slotId of [...remindedIds].filter((id) => id.startsWith(idPrefix))) {
        remindedIds.delete(slotId);
        exemptIds.add(slotId);
      }
    },
    isAccountedFor: (slotId) => remindedIds.has(slotId) || exemptIds.has(slotId),
  };
}

async function runRandomActions(store, random, ledger) {
  const { notifications } = store.services;
  const hasFailure = random.nextInteger(8) === 0;
  if (hasFailure) notifications.failCalls(pickItem(FAILING_METHODS, random));

  for (let actionCount = random.nextInteger(3); actionCount > 0; actionCount--) {
    const { type, scheduleId, slot } = await performRandomAction(store, random);
    if (type === 'snooze') ledger.allowRepeat(getSlotId(slot));
    if (type === 'edit' || type === 'resume') {
      const state = store.getState();
      const dueSlots = listNearbySlots(state).filter(
        (item) => item.scheduleId === scheduleId && item.dueAtMs <= state.nowMs,
      );
      ledger.allowRepeat(`${scheduleId}/`);
      ledger.exemptSlots(dueSlots.map(getId));
    }
  }
  notifications.clearFailures();
  if (hasFailure) await store.moveToForeground();
}

function assertOpenSlotsAreReminded(store, ledger) {
  const pendingIds = listPrompts(
    store.services.notifications.getPendingRequests(),
    store.getState(),
  )
    .filter(({ delayMs }) => delayMs === 0)
    .map(({ slotId }) => slotId);
  const slots = listNearbySlots(store.getState());
  const droppedIds = slots
    .filter(isOpen)
    .map(getId)
    .filter((id) => !ledger.isAccountedFor(id) && !pendingIds.includes(id));
  expect(droppedIds).toEqual([]);
  // A flight east can pass over a slot, which a flight west then makes overdue.
  ledger.exemptSlots(slots.filter(({ status }) => status === 'missed').map(getId));
}

/** Moves the clock without running the app, and checks what the phone showed meanwhile. */
function keepAppClosed({ services, getState }, durationMs, ledger) {
  const { clock, notifications } = services;
  const state = getState();
  const coveredUntilMs = state.reminderStatus.coveredUntilMs ?? Infinity;
  const isCovered = ({ fireAtMs }) => fireAtMs < coveredUntilMs;
  const previousFiredCount = notifications.getFiredRequests().length;

  clock.advanceTime(durationMs);

  const firedRequests = notifications.getFiredRequests().slice(previousFiredCount);
  const firedPrompts = listPrompts(firedRequests, state);
  const firedReminders = firedPrompts.filter(({ delayMs }) => delayMs === 0);
  const expectedReminders = listExpectedReminders(state, clock.getNowMs());
  expect(serializeReminders(firedReminders.filter(isCovered))).toEqual(
    serializeReminders(expectedReminders.filter(isCovered)),
  );
  expect(firedRequests.some(({ id }) => id === 'renewal/0')).toBe(
    coveredUntilMs <= clock.getNowMs(),
  );

  const firedAdvanceRequests = firedRequests.filter(({ id }) => id.startsWith('advance'));
  const expectedAdvanceGroups = Object.values(
    groupBy(listExpectedAdvanceReminders(state, clock.getNowMs()).filter(isCovered), 'fireAtMs'),
  );
  expect(
    firedAdvanceRequests
      .filter(isCovered)
      .map(({ id }) => id)
      .sort(),
  ).toEqual(expectedAdvanceGroups.map(getAdvanceRequestId).sort());

  expect(firedPrompts.filter((prompt) => !isAllowedPrompt(prompt))).toEqual([]);
  const fireTimesMs = firedRequests
    .filter(({ target }) => listTargetSlots(target).length > 0)
    .map(({ fireAtMs }) => fireAtMs);
  expect(fireTimesMs).toEqual([...new Set(fireTimesMs)]);

  firedReminders.forEach(({ slotId }) => ledger.recordReminder(slotId));
  ledger.exemptSlots(
    expectedReminders.filter((item) => !isCovered(item)).map(({ slotId }) => slotId),
  );
}

/** Only a change that moves the schedules' zone west allows a second reminder. */
async function changeZone({ services: { clock }, getState }, ledger, applyChange) {
  const getOffsetMs = () =>
    getUtcOffsetMs(clock.getNowMs(), getState().settings.homeTimeZone ?? clock.getTimeZone());
  const previousOffsetMs = getOffsetMs();
  await applyChange();
  if (getOffsetMs() < previousOffsetMs) ledger.allowRepeat('schedule-');
}

function trackPeakPendingCount(notifications) {
  const { schedule } = notifications;
  const peak = { pendingCount: 0 };
  notifications.schedule = async (request) => {
    const otherRequests = (await notifications.listPending()).filter(({ id }) => id !== request.id);
    peak.pendingCount = Math.max(peak.pendingCount, otherRequests.length + 1);
    return schedule(request);
  };
  return peak;
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test.each(CASES)(
  'in a year on $platform each open slot is reminded once, under the cap (seed $seed)',
  async ({ platform, seed }) => {
    const random = createRandom(seed);
    const ledger = createReminderLedger();
    // Each platform starts with half of the kinds, and an edit can pick others.
    const timings = TIMINGS.filter((_, index) => index % 2 === seed % 2);
    let store = await startStoreWithRecords(
      {
        compounds: timings.map((_, index) => buildHormone({ id: `compound-${index}` })),
        schedules: timings.map((timing, index) =>
          buildSchedule(
            { ...timing, firstDate: '2027-01-14' },
            { id: `schedule-${index}`, compoundId: `compound-${index}` },
          ),
        ),
        // Schedules that existed when Pro ended can be resumed over the free limit.
        settings: { proEndedAt: '2027-01-15T00:00:00.000Z' },
      },
      { platform },
    );
    const { clock, notifications } = store.services;
    const peak = trackPeakPendingCount(notifications);

    while (clock.getNowMs() < END_MS) {
      await runRandomActions(store, random, ledger);
      assertOpenSlotsAreReminded(store, ledger);
      await store.moveToBackground();

      const jitterMs = random.nextInteger(60) * MINUTE_MS;
      keepAppClosed(store, pickItem(CLOSED_DURATIONS_MS, random) + jitterMs, ledger);

      if (random.nextInteger(6) === 0) {
        await changeZone(store, ledger, () => clock.setTimeZone(pickItem(TIME_ZONES, random)));
      }
      if (random.nextInteger(5) === 0) store = await store.restart();
      else await store.moveToForeground();
      if (random.nextInteger(25) === 0) {
        const homeTimeZone = store.getState().settings.homeTimeZone ? null : TIME_ZONES[0];
        await changeZone(store, ledger, () => store.actions.setHomeTimeZone(homeTimeZone));
        await store.waitUntilIdle();
      }
    }

    expect(peak.pendingCount).toBeLessThanOrEqual(MAX_PENDING_COUNTS[platform]);
    const firedIds = notifications.getFiredRequests().map(({ id }) => id.split('/')[0]);
    expect(firedIds.length).toBeGreaterThan(500);
    expect(firedIds).toEqual(expect.arrayContaining(['group', 'followUp', 'nextDay', 'advance']));
  },
);
