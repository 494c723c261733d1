import { countActiveSchedules } from '../../domain/subscription/limits';
import type { AppState } from '../../store/appState';
import { isBlocking } from '../../store/persistence/storageProblems';
import { selectToday } from '../../store/selectors';

const NOTICES_BY_PRIORITY = [
  'storageProblem',
  'safetyCopy',
  'storageBlocked',
  'remindersOff',
  'schedulingFailed',
  'exactAlarmsOff',
  'timeZoneChanged',
] as const;

export type Notice = (typeof NOTICES_BY_PRIORITY)[number];

/** The notices that apply, most important first. */
export function selectNotices(state: AppState): Notice[] {
  const { storageProblems, reminderStatus, settings } = state;
  const { permission, hasSyncFailed, canScheduleExactAlarms } = reminderStatus;
  const hasUnacknowledgedProblem = storageProblems.some(({ isAcknowledged }) => !isAcknowledged);
  const hasActiveSchedule = countActiveSchedules(state.schedules, selectToday(state)) > 0;
  const isPermissionMissing = permission === 'undetermined' || permission === 'denied';

  const isApplicable: Record<Notice, boolean> = {
    storageProblem: hasUnacknowledgedProblem,
    safetyCopy: state.snapshotOffer.status === 'available',
    storageBlocked: !hasUnacknowledgedProblem && storageProblems.some(isBlocking),
    remindersOff: hasActiveSchedule && isPermissionMissing,
    schedulingFailed: hasSyncFailed && !isPermissionMissing,
    exactAlarmsOff: hasActiveSchedule && permission === 'granted' && !canScheduleExactAlarms,
    timeZoneChanged: settings.hasTimeZoneNotice,
  };
  return NOTICES_BY_PRIORITY.filter((notice) => isApplicable[notice]);
}
