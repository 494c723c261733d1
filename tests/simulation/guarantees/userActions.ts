import mapValues from 'lodash/mapValues';

import type { Random } from '../../../dev/sampleData/random';
import type { TestStore } from '../../helpers/startStoreWithRecords';
import { pickItem } from '../simulatedUser';
import {
  getCard,
  getCardSlot,
  listOfferedSnoozeMinutes,
  submitLogForm,
  submitScheduleForm,
} from './appDriver';
import type { Action, Observation, Step } from './observation';
import { DAY_MS, HOUR_MS, MINUTE_MS, toDate } from './wallClock';

const NO_OPTIONS = {
  extraReminderTimes: [],
  weekdayTimes: [],
  countsFromLastLog: false,
  hasWeekCycle: false,
};
const WEEK_CYCLE = { hasWeekCycle: true, onWeeksText: '1', offWeeksText: '1' };
const MONTHLY = { pattern: 'long', longIntervalText: '1', longIntervalUnit: 'months' };

/** The fields of the schedule form for every kind of schedule. */
export const SCHEDULE_KINDS = mapValues(
  {
    weekly: { pattern: 'weekly' },
    'twice weekly': { pattern: 'twiceWeekly', weekdays: [1, 4] },
    'every 3.5 days': { pattern: 'every3_5' },
    'every 1.5 days': { pattern: 'custom', intervalDaysText: '1.5' },
    'every 10 days': { pattern: 'custom', intervalDaysText: '10' },
    daily: { pattern: 'daily' },
    'twice daily': { pattern: 'daily', extraReminderTimes: ['20:00'] },
    weekdays: { pattern: 'weekdays', weekdays: [1, 2, 5] },
    '5 on, 2 off': { pattern: 'cycle', onDaysText: '5', offDaysText: '2' },
    'every 5 weeks': {
      pattern: 'long',
      longIntervalText: '5',
      longIntervalUnit: 'weeks',
      advanceDaysText: '7',
    },
    monthly: MONTHLY,
    once: { pattern: 'once' },
    'weekly from the last': { pattern: 'weekly', countsFromLastLog: true },
    'every 2 days from the last': {
      pattern: 'custom',
      intervalDaysText: '2',
      countsFromLastLog: true,
    },
    'monthly from the last': { ...MONTHLY, countsFromLastLog: true },
    'twice weekly, a week on and off': { pattern: 'twiceWeekly', weekdays: [1, 4], ...WEEK_CYCLE },
    'every 3 days from the last, a week on and off': {
      pattern: 'custom',
      intervalDaysText: '3',
      countsFromLastLog: true,
      ...WEEK_CYCLE,
    },
    'four times daily': { pattern: 'daily', extraReminderTimes: ['13:00', '17:00', '21:00'] },
    'later at the weekend': {
      pattern: 'daily',
      weekdayTimes: [
        { weekday: 6, time: '11:00' },
        { weekday: 7, time: '22:00' },
      ],
    },
  },
  (fields) => ({ ...NO_OPTIONS, ...fields }),
);

const TIMES = ['00:30', '06:00', '08:00', '12:00', '18:00', '23:30'];
const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Auckland'];
const MINUTES_FROM_SLOT = [-660, -180, -30, 0, 10, 119, 150, 780];
const CLOSED_HOURS = [1, 5, 13, 26, 60, 200];

type User = { store: TestStore; random: Random; view: Observation; steps: Step[] };

/** Resolves to null where the app offers no such action, or refuses it. */
type UserAction = (user: User) => Promise<Omit<Action, 'type'> | null>;

async function reopenApp(store: TestStore, whileClosed: () => void): Promise<void> {
  await store.moveToBackground();
  whileClosed();
  await store.moveToForeground();
}

const setClock = (store: TestStore, instantMs: number) =>
  reopenApp(store, () => store.services.clock.setTime(new Date(instantMs).toISOString()));

const pickDate = ({ random, store, view }: User, firstOffset: number, dayCount: number) =>
  toDate(
    store.getState().nowMs + (firstOffset + random.nextInteger(dayCount)) * DAY_MS,
    view.timeZone,
  );

const submitLog = ({ store, random }: User, form) =>
  submitLogForm(store, form, (answers) => pickItem(answers, random));

const wait: UserAction = async ({ store, random, view }) => {
  const nextSlot = view.slots.find(({ dueAtMs }) => dueAtMs > view.nowMs);
  const nearSlotMs = nextSlot?.dueAtMs + pickItem(MINUTES_FROM_SLOT, random) * MINUTE_MS;
  const laterMs = view.nowMs + pickItem(CLOSED_HOURS, random) * HOUR_MS;
  await setClock(store, nearSlotMs > view.nowMs && random.nextInteger(3) ? nearSlotMs : laterMs);
  return {};
};

const log: UserAction = (user) => submitLog(user, { takenAtMs: user.store.getState().nowMs });

const logFromReminder: UserAction = async (user) => {
  const { view, random } = user;
  const remindedSlots = view.slots.filter(({ dueAtMs }) => dueAtMs <= view.nowMs).slice(-2);
  if (remindedSlots.length === 0) return null;
  const openedSlotKey = pickItem(remindedSlots, random).key;
  return submitLog(user, { takenAtMs: view.nowMs, openedSlotKey });
};

const backdateLog: UserAction = (user) =>
  submitLog(user, { takenAtMs: user.view.nowMs - pickItem([1, 10, 30], user.random) * HOUR_MS });

/** An entry from a wrong clock is redated to the present. */
const editLog: UserAction = async (user) => {
  const lastLog = user.view.logs.at(-1);
  if (!lastLog) return null;
  const shiftMs = pickItem([10, 300, 1500], user.random) * MINUTE_MS;
  const takenAtMs = Math.min(lastLog.takenAtMs, user.view.nowMs) - shiftMs;
  return submitLog(user, { takenAtMs, editedLogId: lastLog.id });
};

const skip: UserAction = async ({ store }) => {
  if (!getCard(store)) return null;
  const slot = getCardSlot(store);
  await store.actions.skipSlot(slot);
  return { description: slot.slotKey, undo: () => store.actions.undoSkip(slot) };
};

const snooze: UserAction = async ({ store, random, view }) => {
  const offeredMinutes = view.card ? listOfferedSnoozeMinutes(store) : [];
  if (offeredMinutes.length === 0) return null;
  const minutes = pickItem(offeredMinutes, random);
  const { dueAtMs } = view.slots.find(({ key }) => key === view.card.slotKey) ?? {};
  if (!dueAtMs) return null;
  await store.actions.snoozeSlots([getCardSlot(store)], minutes);
  return { promisedReminderAtMs: Math.max(view.nowMs, dueAtMs) + minutes * MINUTE_MS };
};

const changeTime: UserAction = ({ store, random }) =>
  submitScheduleForm(store, 'edit', { reminderTime: pickItem(TIMES, random) });

const changeKind: UserAction = ({ store, random }) =>
  submitScheduleForm(store, 'edit', pickItem(Object.values(SCHEDULE_KINDS), random));

const changeEndDate: UserAction = (user) => {
  const hasEndDate = user.store.getState().schedules[0].endDate !== null;
  return submitScheduleForm(user.store, 'edit', {
    endDate: hasEndDate ? null : pickDate(user, 0, 12),
  });
};

const move: UserAction = async (user) =>
  user.view.isPaused
    ? null
    : submitScheduleForm(user.store, 'edit', { firstDate: pickDate(user, 0, 5) });

const restart: UserAction = async (user) =>
  user.view.isPaused
    ? null
    : submitScheduleForm(user.store, 'restart', { firstDate: pickDate(user, -2, 5) });

const pause: UserAction = async ({ store, view }) => {
  const { schedules, nowMs } = store.getState();
  const [schedule] = schedules;
  const hasEnded = schedule.endDate !== null && schedule.endDate < toDate(nowMs, view.timeZone);
  if (view.isPaused || hasEnded) return null;
  await store.actions.pauseSchedule(schedule.id);
  return { undo: () => store.actions.restoreSchedule(schedule) };
};

const resume: UserAction = async ({ store, view }) =>
  view.isPaused ? submitScheduleForm(store, 'resume', {}) : null;

const undo: UserAction = async ({ steps }) => {
  const previousStep = steps.at(-1);
  if (!previousStep?.undo) return null;
  await previousStep.undo();
  return { undoneStep: previousStep };
};

const fly: UserAction = async ({ store, random, view }) => {
  const timeZone = pickItem(TIME_ZONES, random);
  if (timeZone === view.phoneTimeZone) return null;
  await reopenApp(store, () => store.services.clock.setTimeZone(timeZone));
  return { description: timeZone };
};

const changeHomeTime: UserAction = async ({ store, random }) => {
  const homeTimeZone = store.getState().settings.homeTimeZone ? null : pickItem(TIME_ZONES, random);
  await store.actions.setHomeTimeZone(homeTimeZone);
  return { description: `to home time ${homeTimeZone}` };
};

/** Sets the clock wrong, performs one of `actions`, and corrects the clock. */
async function performUnderWrongClock(
  user: User,
  isAhead: boolean,
  actions: Record<string, UserAction>,
) {
  const { store, random, view } = user;
  const [type, performAction] = pickItem(Object.entries(actions), random);
  await setClock(store, isAhead ? view.nowMs + 365 * DAY_MS : Date.UTC(2020, 0, 1, 12));
  const action = await performAction(user);
  await store.waitUntilIdle();
  await setClock(store, view.nowMs);
  return {
    description: `${type} ${action?.description ?? ''} ${isAhead ? 'a year ahead' : 'in 2020'}`,
  };
}

const useWrongClock: UserAction = (user) =>
  user.random.nextInteger(3) > 0
    ? performUnderWrongClock(user, true, { log, skip, changeTime, pause })
    : performUnderWrongClock(user, false, { changeTime, pause });

/** One routine in three is added under a wrong clock. */
export async function addRoutine(user: User, kind: string): Promise<Action> {
  const add: UserAction = ({ store }) => submitScheduleForm(store, 'add', SCHEDULE_KINDS[kind]);
  const choice = user.random.nextInteger(6);
  return choice < 2
    ? { type: 'wrongClock', ...(await performUnderWrongClock(user, choice === 0, { add })) }
    : { type: 'add', ...(await add(user)) };
}

const WEIGHTED_ACTIONS: [string, UserAction, number][] = [
  ['wait', wait, 14],
  ['log', log, 4],
  ['log', logFromReminder, 2],
  ['log', backdateLog, 1],
  ['editLog', editLog, 2],
  ['skip', skip, 1],
  ['snooze', snooze, 2],
  ['edit', changeTime, 2],
  ['edit', changeKind, 1],
  ['edit', changeEndDate, 1],
  ['move', move, 2],
  ['restart', restart, 1],
  ['pause', pause, 1],
  ['resume', resume, 12],
  ['undo', undo, 4],
  ['fly', fly, 2],
  ['fly', changeHomeTime, 1],
  ['wrongClock', useWrongClock, 1],
];

const ACTIONS = WEIGHTED_ACTIONS.flatMap((entry) => Array(entry[2]).fill(entry));

export async function performRandomAction(user: User): Promise<Action> {
  for (;;) {
    const [type, performAction] = pickItem(ACTIONS, user.random);
    const action = await performAction(user);
    if (action) return { type, ...action };
  }
}
