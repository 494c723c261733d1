// The guarantees of docs/rules.md, as checks of what the app shows. They import nothing from it.
// Each check yields a sentence for each violation that it finds in the latest of `steps`.

import { HORIZON_MS, type Observation, type ObservedSlot, type Step } from './observation';
import { DAY_MS, HOUR_MS, MINUTE_MS, toDate, toTimeOfDay, toWallClock } from './wallClock';

const CHANGE_TYPES = ['edit', 'move', 'restart', 'pause', 'resume', 'fly'];
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;
/** The longest interval of the simulated schedules. */
const MAX_INTERVAL_MS = 10 * DAY_MS;

const isOpen = (slot?: ObservedSlot) => slot?.status === 'due' || slot?.status === 'overdue';
const isPending = (slot?: ObservedSlot) => isOpen(slot) || slot?.status === 'upcoming';

const findSlot = ({ slots }: Observation, slotKey?: string) =>
  slots.find(({ key }) => key === slotKey);

const listReminders = ({ pendingRequests }: Observation, slotKey?: string) =>
  pendingRequests.filter(
    (request) => request.kind === 'reminder' && (!slotKey || request.slotKey === slotKey),
  );

const findNextReminderMs = (view: Observation) => listReminders(view)[0]?.fireAtMs ?? Infinity;

const findLastLog = ({ logs, nowMs }: Observation) =>
  logs.findLast(({ takenAtMs }) => takenAtMs <= nowMs + CLOCK_TOLERANCE_MS);

const hasFutureLog = (view: Observation) => view.logs.at(-1) !== findLastLog(view);

/** The gap lies between these, whichever neighbour is across a break. */
function getGapBounds({ slots }: Observation, slot: ObservedSlot) {
  const index = slots.indexOf(slot);
  const distancesMs = [slots[index - 1], slots[index + 1]].map((neighbor) =>
    neighbor ? Math.abs(neighbor.dueAtMs - slot.dueAtMs) : 7 * DAY_MS,
  );
  return { minMs: Math.min(...distancesMs), maxMs: Math.max(...distancesMs) };
}

function followsLog(view: Observation, gapMs: number, instantMs: number): boolean {
  const lastLog = findLastLog(view);
  return lastLog !== undefined && instantMs - lastLog.takenAtMs < Math.min(gapMs / 2, DAY_MS);
}

function* checkNoUrging({ after }: Step) {
  const isQuiet = (slot: ObservedSlot | undefined, instantMs: number) =>
    slot && followsLog(after, getGapBounds(after, slot).minMs, instantMs);

  for (const slot of after.slots) {
    if (slot.status === 'overdue' && isQuiet(slot, after.nowMs)) yield `${slot.key} is overdue`;
  }
  const { card } = after;
  if (card && isQuiet(findSlot(after, card.slotKey), after.nowMs)) {
    if (card.isRed) yield 'the card is red';
    if (!card.leadsWithLastLog) yield 'the card does not lead with the last log';
  }
  for (const { kind, slotKey, fireAtMs, body } of after.pendingRequests) {
    if (!isQuiet(findSlot(after, slotKey), fireAtMs)) continue;
    const logTime = toTimeOfDay(findLastLog(after).takenAtMs, after.phoneTimeZone);
    if (kind === 'followUp') yield `a follow-up for ${slotKey} is pending`;
    else if (!body.endsWith(logTime)) yield `the reminder "${body}" does not give ${logTime}`;
  }
}

/** The pauses in local time, which a zone change does not move. */
function listPauses(steps: Step[]) {
  const pauses = [];
  for (const { before, after } of steps) {
    const wallClock = toWallClock(after.nowMs, after.timeZone);
    if (after.isPaused && !before.isPaused) pauses.push({ from: wallClock, to: '9999' });
    // After a flight west, the local times before the resume can come again.
    for (const pause of after.isPaused ? pauses.slice(0, -1) : pauses) {
      if (wallClock < pause.to) pause.to = wallClock;
    }
  }
  return pauses;
}

const describePast = ({ slots, nowMs }: Observation) =>
  slots
    .filter(({ dueAtMs }) => dueAtMs <= nowMs)
    .map(({ key, dueAtMs, status }) => `${key} ${dueAtMs} ${status}`)
    .join();

function* checkChangeKeepsPast({ type, before, after }: Step) {
  for (const slot of after.slots) {
    const oldSlot = findSlot(before, slot.key);
    if (oldSlot?.status === 'missed' && isPending(slot)) yield `missed ${slot.key} is open again`;
    const isNew = !oldSlot || (type !== 'fly' && oldSlot.dueAtMs !== slot.dueAtMs);
    if (isNew && slot.dueAtMs < after.nowMs) yield `${slot.key} was added in the past`;
  }
  for (const { key, dueAtMs } of before.slots) {
    const isLost = type !== 'fly' && dueAtMs < before.nowMs && !findSlot(after, key);
    if (isLost) yield `past ${key} is gone`;
  }
}

function* checkMoveOfOverdueSlot({ before, after }: Step) {
  const overdueSlot = before.slots.find(({ status }) => status === 'overdue');
  const findNextDueAtMs = ({ slots }: Observation) =>
    slots.find(({ status }) => status === 'upcoming')?.dueAtMs;
  if (!overdueSlot || findNextDueAtMs(before) === findNextDueAtMs(after)) return;
  const { status } = findSlot(after, overdueSlot.key) ?? {};
  if (status !== 'moved') yield `${overdueSlot.key} is ${status} after its move`;
}

function* checkPastStays(step: Step, steps: Step[]) {
  const { type, before, after, undoneStep } = step;
  if (CHANGE_TYPES.includes(type)) yield* checkChangeKeepsPast(step);
  if (type === 'move') yield* checkMoveOfOverdueSlot(step);
  if (undoneStep && describePast(undoneStep.before) !== describePast(after)) {
    yield 'the undo has not restored the past';
  }
  for (const { key } of before.slots.filter(({ status }) => status === 'moved')) {
    if (isPending(findSlot(after, key)) || listReminders(after, key).length > 0) {
      yield `moved ${key} is prompted`;
    }
  }
  const pauses = listPauses(steps);
  for (const slot of after.slots.filter((item) => isPending(item) || item.status === 'missed')) {
    const wallClock = toWallClock(slot.dueAtMs, after.timeZone);
    if (pauses.some(({ from, to }) => from < wallClock && wallClock < to)) {
      yield `${slot.key} is ${slot.status} inside a pause`;
    }
  }
}

/** One interval, where a pause, days off or the end follow `slot`. A clock change adds an hour. */
function getBreakLimitMs(
  slot: ObservedSlot,
  nextSlot: ObservedSlot | undefined,
  steps: Step[],
): number {
  // A flight moves the slot's instant, and not its local time.
  const wallClock = toWallClock(slot.dueAtMs, steps.at(-1).after.timeZone);
  const timingStep = steps.findLast(
    ({ maxDistanceMs, after }) =>
      maxDistanceMs && toWallClock(after.nowMs, after.timeZone) <= wallClock,
  );
  const laterSteps = steps.filter(({ after }) => after.nowMs > slot.dueAtMs);
  const isPaused = laterSteps.some(
    ({ after }, index) => after.isPaused && !laterSteps[index + 1]?.undoneStep,
  );
  const isCycle = timingStep?.hasCycle && laterSteps.every(({ hasCycle }) => hasCycle !== false);
  const hasDaysOff = isCycle && nextSlot?.dueAtMs - slot.dueAtMs > 2 * DAY_MS;
  return timingStep && (isPaused || hasDaysOff || !nextSlot)
    ? timingStep.maxDistanceMs + HOUR_MS
    : Infinity;
}

function* checkOverduePeriod({ after }: Step, steps: Step[]) {
  const { nowMs, slots } = after;
  for (const [index, slot] of slots.entries()) {
    const nextSlot = slots[index + 1];
    const lateMs = nowMs - slot.dueAtMs;
    const gap = getGapBounds(after, slot);
    const getDueDurationMs = (gapMs: number) => Math.min(2 * HOUR_MS, gapMs / 4);

    if (slot.status === 'upcoming' && lateMs >= 0) yield `${slot.key} is upcoming after its time`;
    if (slot.status === 'overdue' && lateMs < getDueDurationMs(gap.minMs)) {
      yield `${slot.key} is overdue after ${lateMs / MINUTE_MS} min`;
    }
    const mayBeTaken = followsLog(after, gap.maxMs, nowMs) || hasFutureLog(after);
    if (slot.status === 'due' && !mayBeTaken && lateMs >= getDueDurationMs(gap.maxMs)) {
      yield `${slot.key} is not overdue after ${lateMs / MINUTE_MS} min`;
    }
    if (!isOpen(slot)) continue;
    if (nextSlot?.dueAtMs <= nowMs) yield `${slot.key} is open after the next slot`;
    if (lateMs >= getBreakLimitMs(slot, nextSlot, steps)) yield `${slot.key} is open in a break`;
  }
}

function* checkPromises({ type, after, promisedReminderAtMs, promisedNextDate }: Step) {
  const { card, nowMs, pendingRequests } = after;
  const reminders = listReminders(after);
  const isPendingAt = (instantMs: number) =>
    pendingRequests.some(({ fireAtMs }) => fireAtMs === instantMs);

  if (card?.snoozedUntilMs && !isPendingAt(card.snoozedUntilMs)) yield 'the snooze is not pending';
  if (!after.listedReminderTimesMs.every(isPendingAt)) yield 'a listed reminder is not pending';
  for (const { key, status, dueAtMs } of after.slots) {
    const isCovered = status === 'upcoming' && dueAtMs > nowMs && dueAtMs < after.coveredUntilMs;
    if (isCovered && !after.isPaused && listReminders(after, key).length !== 1)
      yield `${key} has no reminder`;
  }
  for (const { slotKey, fireAtMs } of pendingRequests) {
    const index = after.slots.findIndex(({ key }) => key === slotKey);
    if (fireAtMs >= nowMs + HORIZON_MS) continue;
    if (!isPending(after.slots[index])) yield `a request for closed ${slotKey} is pending`;
    if (fireAtMs >= after.slots[index + 1]?.dueAtMs) yield `${slotKey} fires after the next slot`;
  }
  if (promisedReminderAtMs && reminders[0]?.fireAtMs !== promisedReminderAtMs) {
    yield `the next reminder is not the one that the ${type} named`;
  }
  const nextSlot = after.slots.find(({ status }) => status === 'upcoming');
  const nextDate = nextSlot && toDate(nextSlot.dueAtMs, after.timeZone);
  const isObserved = promisedNextDate < toDate(nowMs + HORIZON_MS, after.timeZone);
  if (isObserved && nextDate !== promisedNextDate) {
    yield `the next injection is on ${nextDate}, not ${promisedNextDate}`;
  }
}

const describeSlots = ({ slots }: Observation) => JSON.stringify(slots);

function* checkFlight({ before, after }: Step) {
  if (after.storedSnoozeCount > before.storedSnoozeCount) yield 'a snooze was stored';
  const isAtHomeTime = before.timeZone === after.timeZone;
  if (isAtHomeTime && describeSlots(before) !== describeSlots(after))
    yield 'home time was not kept';
  const passedSlots = before.slots.filter(({ status }) => status === 'upcoming');
  for (const oldSlot of passedSlots) {
    const slot = findSlot(after, oldSlot.key);
    const dueAtMs = oldSlot.dueAtMs - getOffsetChangeMs(before, after);
    if (dueAtMs > after.nowMs) {
      if (!slot) yield `future ${oldSlot.key} is gone`;
      return;
    }
    const gap = getGapBounds(before, oldSlot);
    const distanceMs = Math.abs(dueAtMs - (findLastLog(after)?.takenAtMs ?? -Infinity));
    if (slot && distanceMs < Math.min(12 * HOUR_MS, gap.minMs / 2)) {
      yield `${slot.key} is ${slot.status} right after a log`;
    }
    if (isOpen(slot) && listReminders(after, slot.key).length !== 1) {
      yield `${slot.key} was passed over without a reminder`;
    }
  }
}

const getOffsetChangeMs = (before: Observation, after: Observation) =>
  Date.parse(`${toWallClock(after.nowMs, after.timeZone)}Z`) -
  Date.parse(`${toWallClock(after.nowMs, before.timeZone)}Z`);

function* checkTravel(step: Step, steps: Step[]) {
  const { after } = step;
  if (step.type === 'fly') yield* checkFlight(step);
  for (const { slotKey, fireAtMs } of listReminders(after)) {
    const slot = findSlot(after, slotKey);
    const isSnoozed = steps.some(
      ({ type, before }) => type === 'snooze' && before.card.slotKey === slotKey,
    );
    if (slot?.status === 'upcoming' && !isSnoozed && fireAtMs !== slot.dueAtMs) {
      yield `the reminder of ${slotKey} is not at its local time`;
    }
  }
}

function* checkWrongClock({ type, before, after }: Step, steps: Step[]) {
  const { card, nowMs } = after;
  if (hasFutureLog(after) && card && (card.isRed || !card.asksWhenTaken)) {
    yield 'the card does not ask about the future log';
  }
  if (type !== 'wrongClock') return;

  const previousReminderMs = steps.length > 1 ? findNextReminderMs(before) : nowMs;
  const isHeldBack = findNextReminderMs(after) > previousReminderMs + MAX_INTERVAL_MS;
  if (isHeldBack && !after.isPaused) yield 'the next reminder is held back';
  if (card && before.card && card.nextSiteId !== before.card.nextSiteId) yield 'the site has moved';
  yield* checkChangeKeepsPast({ type, before, after });
  for (const { key } of after.slots.filter(({ status }) => status === 'missed')) {
    const oldSlot = findSlot(before, key);
    // A pause shortens the time for which a slot is overdue.
    const isClosedByPause = after.isPaused && isOpen(oldSlot);
    if (oldSlot?.status !== 'missed' && !isClosedByPause) yield `${key} has turned missed`;
  }
}

const CHECKS = {
  2: checkNoUrging,
  3: checkPastStays,
  4: checkOverduePeriod,
  5: checkPromises,
  6: checkTravel,
  7: checkWrongClock,
};

export const listViolations = (steps: Step[]): string[] =>
  Object.entries(CHECKS).flatMap(([number, check]) =>
    [...check(steps.at(-1), steps)].map((violation) => `Guarantee ${number}: ${violation}`),
  );
