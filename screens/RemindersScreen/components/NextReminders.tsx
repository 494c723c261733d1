import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { getLocalDate } from '../../../domain/time/localTime';
import { listTargetSlots } from '../../../domain/reminders/notificationTarget';
import {
  findLastCoveredReminder,
  listNextReminders,
} from '../../../domain/reminders/pendingReminders';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { isReminderSyncBlocked } from '../../../store/persistence/storageProblems';
import { findById } from '../../../store/recordLists';
import { selectAreRemindersOff } from '../../../store/selectors';
import { SPACING } from '../../../theme/metrics';
import type { NotificationTarget } from '../../../types/notification';

const VISIBLE_REMINDER_COUNT = 5;

export function NextReminders() {
  const { t, timeZone, formatCompoundName, formatList, formatNearbyDate, formatRelativeDateTime } =
    useVialFormatter();
  const today = useToday();
  const nowMs = useAppState((state) => state.nowMs);
  const schedules = useAppState((state) => state.schedules);
  const compounds = useAppState((state) => state.compounds);
  const isSyncBlocked = useAppState((state) => isReminderSyncBlocked(state.storageProblems));
  const areRemindersOff = useAppState(selectAreRemindersOff);
  const { pendingRequests, coveredUntilMs, hasSyncFailed } = useAppState(
    (state) => state.reminderStatus,
  );
  // Without a sync the pending requests are unknown, and without the permission none is shown.
  if (isSyncBlocked || areRemindersOff) return null;

  const reminders = listNextReminders(pendingRequests, nowMs);

  function formatTarget(target: NotificationTarget): string {
    if (target.type === 'supplies') return t('reminders.next.supplyNotice');
    if (target.type === 'vial') return t('reminders.next.vialNotice');
    const names = listTargetSlots(target).map(({ scheduleId }) => {
      const schedule = findById(schedules, scheduleId);
      return formatCompoundName(schedule && findById(compounds, schedule.compoundId));
    });
    return formatList(names);
  }

  function formatCoverage(): string | null {
    if (hasSyncFailed || reminders.length === 0) return null;
    if (coveredUntilMs === null) return t('reminders.next.allSet');
    const lastReminder = findLastCoveredReminder(reminders, coveredUntilMs);
    if (!lastReminder) return null;
    const date = formatNearbyDate(getLocalDate(lastReminder.fireAtMs, timeZone), today);
    return t('reminders.next.setThrough', { date });
  }

  const coverageText = formatCoverage();
  return (
    <>
      <SectionLabel label={t('reminders.next.title')} />
      <RowGroup>
        {reminders.slice(0, VISIBLE_REMINDER_COUNT).map(({ id, fireAtMs, target }) => (
          <Row
            key={id}
            label={formatRelativeDateTime(fireAtMs, today)}
            value={formatTarget(target)}
          />
        ))}
        {reminders.length === 0 && (
          <Row label={t('reminders.next.none')} caption={t('reminders.next.noneCaption')} />
        )}
      </RowGroup>
      {coverageText ? (
        <AppText variant="caption" color="textSecondary" style={styles.coverage}>
          {coverageText}
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  coverage: { paddingHorizontal: SPACING.xs },
});
