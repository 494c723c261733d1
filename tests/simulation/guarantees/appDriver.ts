// Reads the store and fills in its forms as the screens do. No check imports this file.

import { buildLog } from '../../../dev/sampleData/recordBuilders';
import { getTodayPlan } from '../../../domain/history/today';
import { removeFromLogIndex } from '../../../domain/logs/logIndex';
import { listSnoozeMinutes } from '../../../domain/reminders/reminderTime';
import { findNextDate } from '../../../domain/schedules/schedulePreview';
import { toSlotReference } from '../../../domain/schedules/slots';
import { getAnswerSlot, selectSlot } from '../../../domain/schedules/slotSelection';
import { listTrackedSlots } from '../../../domain/schedules/slotStatus';
import { NEW_TIMING_DRAFT, toTimingDraft } from '../../../domain/schedules/timingDraft';
import {
  createRestartDraft,
  createValidationContext,
  validateTimingDraft,
} from '../../../domain/schedules/timingValidation';
import { selectSlotContext } from '../../../store/selectors';
import type { TestStore } from '../../helpers/startStoreWithRecords';
import { HORIZON_MS, type Observation } from './observation';
import { DAY_MS, HOUR_MS } from './wallClock';

const COMPOUND_ID = 'compound-1';
const FIRST_OBSERVED_MS = Date.UTC(2026, 11, 1);

export const getCard = ({ getState }: TestStore) =>
  getTodayPlan(getState(), selectSlotContext(getState())).dueItems[0];

export const listOfferedSnoozeMinutes = (store: TestStore) =>
  listSnoozeMinutes(getCard(store).slot, store.getState().nowMs);

export function observeApp(store: TestStore): Observation {
  const state = store.getState();
  const { nowMs, schedules, reminderStatus } = state;
  const range = { fromMs: FIRST_OBSERVED_MS, toMs: nowMs + HORIZON_MS };
  const card = getCard(store);
  return {
    nowMs,
    timeZone: state.settings.homeTimeZone ?? state.displayTimeZone,
    phoneTimeZone: state.displayTimeZone,
    isPaused: schedules[0]?.active === false,
    slots: listTrackedSlots(schedules, range, selectSlotContext(state)).map(
      ({ key, dueAtMs, status }) => ({ key, dueAtMs, status }),
    ),
    logs: state.logs
      .map(({ id, takenAt, slotKey }) => ({ id, takenAtMs: Date.parse(takenAt), slotKey }))
      .sort((first, second) => first.takenAtMs - second.takenAtMs),
    card: card
      ? {
          slotKey: card.slot.key,
          isRed: card.urgency === 'overdue',
          leadsWithLastLog: card.recentLog !== null,
          asksWhenTaken: card.question?.type === 'futureLog',
          snoozedUntilMs: card.snoozedUntilMs,
          nextSiteId: card.nextSite?.id ?? null,
        }
      : null,
    pendingRequests: store.services.notifications
      .getPendingRequests()
      .filter(({ target }) => target.type === 'slot')
      .map(({ id, target, fireAtMs, body }) => ({
        kind: id.startsWith('reminder/') ? 'reminder' : 'followUp',
        slotKey: target.slotKey,
        fireAtMs,
        body,
      })),
    listedReminderTimesMs: reminderStatus.pendingRequests
      .filter(({ target, fireAtMs }) => target.type === 'slot' && fireAtMs > nowMs)
      .map(({ fireAtMs }) => fireAtMs),
    coveredUntilMs: reminderStatus.coveredUntilMs ?? Infinity,
    storedSnoozeCount: state.snoozedSlots.length,
  };
}

/** Saves the log form. Where Save asks, `pickAnswer` answers. */
export async function submitLogForm(store: TestStore, form, pickAnswer) {
  const { takenAtMs, openedSlotKey = null, editedLogId = null } = form;
  const { actions, services } = store;
  const state = store.getState();
  const { schedules, snoozedSlots, settings, logIndex } = state;
  const editedLog = state.logs.find(({ id }) => id === editedLogId) ?? null;
  const id = editedLogId ?? services.generateId();
  const openedSlot = openedSlotKey && { scheduleId: schedules[0].id, slotKey: openedSlotKey };
  const selection = selectSlot(
    { schedules, snoozedSlots, settings, takenAtMs, openedSlot, editedLog, answerId: null },
    { ...selectSlotContext(state), logIndex: removeFromLogIndex(logIndex, id) },
  );
  const answer = selection.questionAnswers && pickAnswer(selection.questionAnswers);
  const slot = answer ? getAnswerSlot(answer) : selection.selectedSlot;
  const restart = answer?.restart;

  const siteId = editedLog?.siteId ?? getCard(store)?.nextSite?.id ?? null;
  const takenAt = new Date(takenAtMs).toISOString();
  const saves = [{ input: buildLog({ ...slot, id, takenAt, siteId }), restart }];
  const removedRecords = await actions.saveLogs(saves);
  return {
    description: `${takenAt} for ${slot?.slotKey ?? 'extra'}${restart ? ', counted from today' : ''}`,
    promisedReminderAtMs: answer?.nextReminderAtMs,
    undo: () =>
      editedLog ? actions.restoreLog(editedLog) : actions.undoNewLogs(saves, removedRecords),
  };
}

function getMaxDistanceMs({ weekdays, intervalHours, longInterval }): number {
  if (longInterval?.unit === 'months') return longInterval.count * 31 * DAY_MS;
  if (!weekdays) return intervalHours * HOUR_MS;
  const dayCounts = weekdays.map((day, index) => (weekdays[index + 1] ?? weekdays[0] + 7) - day);
  return Math.max(...dayCounts) * DAY_MS;
}

/** Saves the schedule form with `fields` changed. Null where the form refuses them. */
export async function submitScheduleForm(store: TestStore, mode: string, fields) {
  const { actions } = store;
  const state = store.getState();
  const [schedule = null] = state.schedules;
  const context = selectSlotContext(state);
  const createDraft = () => {
    if (mode === 'add') return NEW_TIMING_DRAFT;
    if (mode === 'restart') return createRestartDraft(schedule, context, '.');
    return toTimingDraft(schedule, '.');
  };
  const target = { compoundId: COMPOUND_ID, schedule };
  const result = validateTimingDraft(
    { ...createDraft(), ...fields },
    target,
    createValidationContext(target, context, '.'),
  );
  if (!result.ok) return null;

  const { timing } = result;
  // The date of a single injection is labelled "Date", and can have passed.
  const showsNextDate =
    timing.frequency !== 'once' && (mode === 'resume' || (mode === 'edit' && schedule.active));
  const nextDate = showsNextDate ? findNextDate(timing, schedule, context) : undefined;
  const promisedNextDate = timing.endDate && timing.endDate < nextDate ? undefined : nextDate;
  if (mode === 'add') await actions.addSchedule(COMPOUND_ID, timing);
  else if (mode === 'resume') await actions.resumeSchedule(schedule.id, timing);
  else await actions.updateSchedule(schedule.id, timing);
  return {
    description: JSON.stringify(fields),
    promisedNextDate,
    maxDistanceMs: getMaxDistanceMs(timing),
    hasCycle: timing.cycle !== null || timing.weekCycle !== null,
  };
}

export const getCardSlot = (store: TestStore) => toSlotReference(getCard(store).slot);
