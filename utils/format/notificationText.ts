import groupBy from 'lodash/groupBy';

import type { AdvanceReminder } from '../../domain/reminders/advanceReminders';
import {
  TEST_NOTIFICATION_ID,
  type PlannedNotification,
} from '../../domain/reminders/notificationPlan';
import { createSlotTarget } from '../../domain/reminders/notificationTarget';
import type { SlotPrompt } from '../../domain/reminders/slotPrompts';
import { toSlotReference } from '../../domain/schedules/slots';
import { getLocalDate } from '../../domain/time/localTime';
import type { NotificationLabels } from '../../services/notifications';
import type { Compound } from '../../types/compound';
import type { NotificationRequest } from '../../types/notification';
import type { Formatter } from './formatter';
import { applyPenWording } from './penWording';

export const getNotificationLabels = ({ t }: Formatter): NotificationLabels => ({
  reminderChannel: t('notification.reminderChannel'),
  warningChannel: t('notification.warningChannel'),
  logAction: t('notification.logAction'),
  snoozeAction: t('notification.snoozeAction'),
  skipAction: t('notification.skipAction'),
});

/** Dates are relative to the day on which the prompt fires. */
function formatPrompt({ kind, fireAtMs, slot, recentLog }: SlotPrompt, formatter: Formatter) {
  const { t, timeZone, formatRelativeDateTime, formatTimeOf } = formatter;
  const getFireDate = () => getLocalDate(fireAtMs, timeZone);
  const formatWhen = (instantMs: number) =>
    formatRelativeDateTime(instantMs, getFireDate(), { isInline: true });

  const isSameDay =
    fireAtMs === slot.dueAtMs || getFireDate() === getLocalDate(slot.dueAtMs, timeZone);
  const planned = isSameDay
    ? t('notification.reminder', { time: formatTimeOf(slot.dueAtMs) })
    : t('notification.earlierReminder', { when: formatWhen(slot.dueAtMs) });
  if (kind === 'followUp') return t('notification.followUp', { planned });
  if (!recentLog) return planned;
  const when = formatWhen(Date.parse(recentLog.takenAt));
  return t('notification.reminderAfterLog', { planned, when });
}

function formatAdvanceReminder({ fireAtMs, slot }: AdvanceReminder, formatter: Formatter) {
  const { t, timeZone, formatRelativeDateTime } = formatter;
  const fireDate = getLocalDate(fireAtMs, timeZone);
  const when = formatRelativeDateTime(slot.dueAtMs, fireDate, { isInline: true });
  return t('notification.advance', { when });
}

/** Prompts with the same text share a line. Where the lines differ, each names its compounds. */
function formatPrompts<Prompt extends SlotPrompt | AdvanceReminder>(
  prompts: Prompt[],
  formatLine: (prompt: Prompt, formatter: Formatter) => string,
  findName: (compoundId: string) => string | null,
  formatter: Formatter,
) {
  const { t, formatList } = formatter;
  const formatNames = (items: Prompt[]) => {
    const names = items.flatMap(({ slot }) => findName(slot.compoundId) ?? []);
    return names.length > 0 ? formatList(names) : null;
  };
  const groups = Object.entries(groupBy(prompts, (prompt) => formatLine(prompt, formatter)));
  const lines = groups.map(([text, items]) => {
    const names = groups.length > 1 && formatNames(items);
    return names ? `${names} · ${text}` : text;
  });
  const neutralTitle =
    prompts.length > 1
      ? t('notification.groupTitle', { total: prompts.length })
      : t('notification.title');
  return { title: formatNames(prompts) ?? neutralTitle, body: lines.join('\n') };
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
    case 'slots': {
      const { prompts } = notification;
      const target = createSlotTarget(prompts.map(({ slot }) => toSlotReference(slot)));
      return { id, fireAtMs, ...formatPrompts(prompts, formatPrompt, findName, formatter), target };
    }
    case 'advance': {
      const text = formatPrompts(notification.prompts, formatAdvanceReminder, findName, formatter);
      return { id, fireAtMs, ...text, target: { type: 'app' } };
    }
    case 'vialLow':
    case 'vialExpiry': {
      const { kind, vialStatus, sealedCount } = notification;
      const { vial, useByDate } = vialStatus;
      const name = findName(vial.compoundId);
      const compound = namedCompounds.find((candidate) => candidate.id === vial.compoundId);
      const wording = applyPenWording(formatter, compound);
      const detail =
        kind === 'vialExpiry' && useByDate
          ? wording.t('notification.vialExpiry', { date: formatDate(useByDate, 'short') })
          : wording.t('notification.vialLow');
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

/** Answers a Snooze that failed while the app was closed. The next sync removes it. */
export const composeSnoozeFailureRequest = (
  reason: 'snoozeUnavailable' | 'snoozeFailed',
  fireAtMs: number,
  { t }: Formatter,
): NotificationRequest => ({
  id: 'snoozeFailure',
  fireAtMs,
  title: t('notification.title'),
  body: t(`today.response.${reason}`),
  target: { type: 'app' },
});
