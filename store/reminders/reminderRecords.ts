import isEqual from 'lodash/isEqual';

import { getUtcOffsetMs, toTimestamp } from '../../domain/time/localTime';
import { countActiveSchedules } from '../../domain/subscription/limits';
import { listLowWarningUpdates } from '../../domain/reminders/notificationPlan';
import { createTravelSnoozes } from '../../domain/reminders/reminderTime';
import type { NotificationRequest } from '../../types/notification';
import type { AppState, RecordChanges } from '../appState';
import { isCollectionBlocked } from '../persistence/storageProblems';
import { upsertById } from '../recordLists';
import { selectScheduleTimeZone, selectSlotContext, selectToday } from '../selectors';

const canRecordInSettings = ({ settings, storageProblems }: AppState): boolean =>
  settings.disclaimerAccepted && !isCollectionBlocked(storageProblems, 'settings');

export function computeTimeZoneChanges(state: AppState): RecordChanges {
  const { settings, nowMs } = state;
  const timeZone = selectScheduleTimeZone(state);
  const previousZone = settings.reminderTimeZone;
  if (previousZone === timeZone || !canRecordInSettings(state)) return {};

  const lastReminderReschedule = toTimestamp(nowMs);
  const nextSettings = { ...settings, reminderTimeZone: timeZone, lastReminderReschedule };
  if (!previousZone) return { settings: nextSettings };

  const travelSnoozes = createTravelSnoozes(state, previousZone, selectSlotContext(state));
  const hasTimeZoneNotice =
    countActiveSchedules(state.schedules, selectToday(state)) > 0 &&
    getUtcOffsetMs(nowMs, previousZone) !== getUtcOffsetMs(nowMs, timeZone);
  return {
    snoozedSlots: [...state.snoozedSlots, ...travelSnoozes],
    settings: { ...nextSettings, hasTimeZoneNotice },
  };
}

export const computeLowWarningChanges = (state: AppState): RecordChanges => ({
  vials: listLowWarningUpdates(state.vials, selectSlotContext(state)).reduce(
    upsertById,
    state.vials,
  ),
});

export function computeNotificationIdChanges(
  state: AppState,
  pendingRequests: NotificationRequest[],
): RecordChanges {
  return {
    schedules: state.schedules.map((schedule) => {
      const notificationIds = pendingRequests
        .filter(({ target }) => target.type === 'slot' && target.scheduleId === schedule.id)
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
