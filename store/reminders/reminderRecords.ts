import isEqual from 'lodash/isEqual';

import { getUtcOffsetMs, isKnownTimeZone, toTimestamp } from '../../domain/time/localTime';
import { countActiveSchedules } from '../../domain/subscription/limits';
import { listTargetSlots } from '../../domain/reminders/notificationTarget';
import { isSnoozeAheadOfClock } from '../../domain/reminders/reminderTime';
import { getPendingOffsetChangeMs } from '../../domain/reminders/slotPrompts';
import { reconcileWithClock } from '../../domain/schedules/clockChange';
import { findTrackedSlot } from '../../domain/schedules/slotStatus';
import { applyTimeZoneChange } from '../../domain/schedules/timeZoneChange';
import { getStockContext } from '../../domain/supplies/stock';
import { listSupplyUpdates, listVialUpdates } from '../../domain/supplies/stockNotifications';
import type { NotificationRequest } from '../../types/notification';
import type { AppState, RecordChanges } from '../appState';
import { isCollectionBlocked } from '../persistence/storageProblems';
import { upsertById } from '../recordLists';
import { selectScheduleTimeZone, selectSlotContext, selectToday } from '../selectors';

const canRecordInSettings = ({ settings, storageProblems }: AppState): boolean =>
  settings.disclaimerAccepted && !isCollectionBlocked(storageProblems, 'settings');

/** Frees the schedules and snoozes from what a wrong clock left in them. */
export function computeClockChanges(state: AppState): RecordChanges {
  const context = selectSlotContext(state);
  const schedules = state.schedules.map((schedule) => reconcileWithClock(schedule, context));
  const snoozedSlots = state.snoozedSlots.filter((snooze) => {
    const slot = findTrackedSlot(schedules, snooze, context);
    return !slot || !isSnoozeAheadOfClock(snooze, slot, state.nowMs);
  });
  return { schedules, snoozedSlots };
}

export function computeTimeZoneChanges(state: AppState): RecordChanges {
  const { settings, nowMs } = state;
  const timeZone = selectScheduleTimeZone(state);
  const previousZone = settings.reminderTimeZone;
  if (previousZone === timeZone || !canRecordInSettings(state)) return {};

  const changedAt = toTimestamp(nowMs);
  const nextSettings = {
    ...settings,
    reminderTimeZone: timeZone,
    lastReminderReschedule: changedAt,
  };
  if (!previousZone || !isKnownTimeZone(previousZone)) return { settings: nextSettings };

  const offsetChangeMs = getUtcOffsetMs(nowMs, timeZone) - getUtcOffsetMs(nowMs, previousZone);
  if (offsetChangeMs === 0) return { settings: nextSettings };

  const context = selectSlotContext(state);
  return {
    schedules: state.schedules.map((schedule) =>
      applyTimeZoneChange(schedule, previousZone, context),
    ),
    settings: {
      ...nextSettings,
      lastTimeZoneChange: {
        changedAt,
        offsetChangeMs:
          offsetChangeMs + getPendingOffsetChangeMs(settings.lastTimeZoneChange, nowMs),
        previousTimeZone: previousZone,
      },
      hasTimeZoneNotice:
        timeZone === state.displayTimeZone &&
        countActiveSchedules(state.schedules, selectToday(state)) > 0,
    },
  };
}

export function computeStockChanges(state: AppState): RecordChanges {
  const { vials, supplies } = state;
  const context = getStockContext(state);
  return {
    vials: listVialUpdates(vials, context).reduce(upsertById, vials),
    supplies: listSupplyUpdates(supplies, context).reduce(upsertById, supplies),
  };
}

export function computeNotificationIdChanges(
  state: AppState,
  pendingRequests: NotificationRequest[],
): RecordChanges {
  return {
    schedules: state.schedules.map((schedule) => {
      const notificationIds = pendingRequests
        .filter(({ target }) =>
          listTargetSlots(target).some(({ scheduleId }) => scheduleId === schedule.id),
        )
        .map(({ id }) => id);
      return isEqual(notificationIds, schedule.notificationIds)
        ? schedule
        : { ...schedule, notificationIds };
    }),
  };
}

export const computeRescheduleTimeChanges = (state: AppState): RecordChanges =>
  canRecordInSettings(state)
    ? { settings: { ...state.settings, lastReminderReschedule: toTimestamp(state.nowMs) } }
    : {};
