import type { SlotAnswer } from '../../domain/schedules/slotSelection';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';

/** Returns the function that words an answer to "Which injection was this?". */
export function useAnswerText() {
  const { t, formatRelativeDateTime } = useFormatter();
  const today = useToday();
  const hasReminders = useAppState((state) => state.reminderStatus.permission === 'granted');
  const formatInline = (instantMs: number) =>
    formatRelativeDateTime(instantMs, today, { isInline: true });

  function formatLabel({ slot, restart }: SlotAnswer): string {
    if (restart) return t('logForm.countsFor.restart');
    return slot ? formatRelativeDateTime(slot.dueAtMs, today) : t('logForm.countsFor.extra');
  }

  function formatEffect({ slot, restart, newlyMissedSlot, remainingSlot }: SlotAnswer) {
    if (!slot) return t('logForm.countsFor.extraCaption');
    if (restart) return t('logForm.countsFor.restartCaption', { when: formatInline(slot.dueAtMs) });
    if (newlyMissedSlot) {
      return t('logForm.countsFor.marksMissed', { when: formatInline(newlyMissedSlot.dueAtMs) });
    }
    return (
      remainingSlot &&
      t('logForm.countsFor.staysOpen', { when: formatInline(remainingSlot.dueAtMs) })
    );
  }

  const formatNextReminder = ({ nextReminderAtMs }: SlotAnswer) =>
    nextReminderAtMs === null
      ? t('logForm.countsFor.noReminder')
      : t(`logForm.countsFor.${hasReminders ? 'nextReminder' : 'nextPlanned'}`, {
          when: formatInline(nextReminderAtMs),
        });

  return (answer: SlotAnswer) => ({
    label: formatLabel(answer),
    nextReminder: formatNextReminder(answer),
    effect: formatEffect(answer),
  });
}
