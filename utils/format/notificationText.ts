import {
  TEST_NOTIFICATION_ID,
  type PlannedNotification,
} from '../../domain/reminders/notificationPlan';
import { toSlotReference } from '../../domain/schedules/slots';
import { getLocalDate } from '../../domain/time/localTime';
import type { NotificationLabels } from '../../services/notifications';
import type { Compound } from '../../types/compound';
import type { NotificationRequest } from '../../types/notification';
import type { Formatter } from './formatter';

type SlotNotification = Extract<PlannedNotification, { kind: 'reminder' | 'followUp' }>;

export const getNotificationLabels = ({ t }: Formatter): NotificationLabels => ({
  reminderChannel: t('notification.reminderChannel'),
  warningChannel: t('notification.warningChannel'),
  logAction: t('notification.logAction'),
  snoozeAction: t('notification.snoozeAction'),
  skipAction: t('notification.skipAction'),
});

/** The date of a recent log is relative to the day on which the reminder fires. */
function formatSlotBody(notification: SlotNotification, formatter: Formatter): string {
  const { t, timeZone, formatRelativeDateTime, formatTimeOf } = formatter;
  const time = formatTimeOf(notification.slot.dueAtMs);
  if (notification.kind === 'followUp') return t('notification.followUp', { time });
  if (!notification.recentLog) return t('notification.reminder', { time });

  const fireDate = getLocalDate(notification.fireAtMs, timeZone);
  const takenAtMs = Date.parse(notification.recentLog.takenAt);
  const when = formatRelativeDateTime(takenAtMs, fireDate, { isInline: true });
  return t('notification.reminderAfterLog', { time, when });
}

/** Only a compound in `namedCompounds` is named; every other notification is neutral. */
export function composeRequest(
  notification: PlannedNotification,
  namedCompounds: Compound[],
  formatter: Formatter,
): NotificationRequest {
  const { t, formatCompoundName, formatDate } = formatter;
  const { id, fireAtMs } = notification;
  const findName = (compoundId: string) => {
    const compound = namedCompounds.find((candidate) => candidate.id === compoundId);
    return compound ? formatCompoundName(compound) : null;
  };

  switch (notification.kind) {
    case 'reminder':
    case 'followUp': {
      const { slot } = notification;
      return {
        id,
        fireAtMs,
        title: findName(slot.compoundId) ?? t('notification.title'),
        body: formatSlotBody(notification, formatter),
        target: { type: 'slot', ...toSlotReference(slot) },
      };
    }
    case 'vialLow':
    case 'vialExpiry': {
      const { kind, vialStatus, sealedCount } = notification;
      const { vial, useByDate } = vialStatus;
      const name = findName(vial.compoundId);
      const detail =
        kind === 'vialExpiry' && useByDate
          ? t('notification.vialExpiry', { date: formatDate(useByDate, 'short') })
          : t('notification.vialLow');
      const sealedText =
        sealedCount > 0 ? ` ${t('notification.sealed', { count: sealedCount })}` : '';
      return {
        id,
        fireAtMs,
        title: name ?? t('notification.warningTitle'),
        body: name ? detail + sealedText : t('notification.warning'),
        target: { type: 'vial', vialId: vial.id },
      };
    }
    case 'reorder': {
      const name = notification.compoundId && findName(notification.compoundId);
      return {
        id,
        fireAtMs,
        title: name ?? t('notification.warningTitle'),
        body: t(name ? 'notification.reorder' : 'notification.warning'),
        target: { type: 'supplies' },
      };
    }
    case 'renewal':
      return {
        id,
        fireAtMs,
        title: t('notification.title'),
        body: t('notification.renewal'),
        target: { type: 'app' },
      };
  }
}

export const composeTestRequest = (fireAtMs: number, { t }: Formatter): NotificationRequest => ({
  id: TEST_NOTIFICATION_ID,
  fireAtMs,
  title: t('notification.title'),
  body: t('notification.test'),
  target: { type: 'app' },
});
