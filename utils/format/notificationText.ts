import {
  TEST_NOTIFICATION_ID,
  type PlannedNotification,
} from '../../domain/reminders/notificationPlan';
import { toSlotReference } from '../../domain/schedules/slots';
import type { NotificationLabels } from '../../services/notifications';
import type { Compound } from '../../types/compound';
import type { NotificationRequest } from '../../types/notification';
import type { Formatter } from './formatter';

export const getNotificationLabels = ({ t }: Formatter): NotificationLabels => ({
  reminderChannel: t('notification.reminderChannel'),
  warningChannel: t('notification.warningChannel'),
  logAction: t('notification.logAction'),
  snoozeAction: t('notification.snoozeAction'),
  skipAction: t('notification.skipAction'),
});

/** Only a compound in `namedCompounds` is named; every other notification is neutral. */
export function composeRequest(
  notification: PlannedNotification,
  namedCompounds: Compound[],
  { t, formatCompoundName, formatDate, formatTimeOf }: Formatter,
): NotificationRequest {
  const { id, fireAtMs } = notification;
  const findName = (compoundId: string) => {
    const compound = namedCompounds.find((candidate) => candidate.id === compoundId);
    return compound ? formatCompoundName(compound) : null;
  };

  switch (notification.kind) {
    case 'reminder':
    case 'followUp': {
      const { slot, kind } = notification;
      return {
        id,
        fireAtMs,
        title: findName(slot.compoundId) ?? t('notification.title'),
        body: t(`notification.${kind}`, { time: formatTimeOf(slot.dueAtMs) }),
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
