import { DAYS_PER_WEEK } from '../../constants/time';
import { getPlanDate } from '../../domain/compounds/planChanges';
import { findPlannedAmount } from '../../domain/compounds/plannedAmounts';
import { countDaysBetween, getLocalDate } from '../../domain/time/localTime';
import {
  type CompoundSummary,
  type DueItem,
  getCountdownMs,
  getElapsedDurationMs,
} from '../../domain/history/today';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import { formatNearbyTime } from '../../utils/format/formatNearbyTime';
import type { Formatter } from '../../utils/format/formatter';
import { joinDetails } from '../../utils/format/joinDetails';

const INLINE = { isInline: true };
const NO_BREAK_SPACE = '\u00a0';

/** The text of the cards on Today at the instant `nowMs`. */
export function createCardText(formatter: Formatter, nowMs: number) {
  const { t, timeZone, formatDuration, formatRelativeDateTime } = formatter;
  const today = getLocalDate(nowMs, timeZone);

  const formatCountdown = (dueAtMs: number) => formatDuration(getCountdownMs(dueAtMs, nowMs));

  /** "Last logged 11 h ago" */
  function formatRecentLog({ takenAt }: InjectionLog): string {
    const elapsedMs = getElapsedDurationMs(Date.parse(takenAt), nowMs);
    return elapsedMs === 0
      ? t('today.card.loggedJustNow')
      : t('today.card.loggedAgo', { duration: formatDuration(elapsedMs) });
  }

  /** "In 40 min", "Due now", "11 h overdue" or "Planned" */
  function formatStatus({ slot: { dueAtMs }, urgency }: DueItem): string {
    switch (urgency) {
      case 'overdue':
        return t('today.card.overdue', {
          duration: formatDuration(getElapsedDurationMs(dueAtMs, nowMs)),
        });
      case 'dueNow':
        return t('today.card.dueNow');
      case 'unconfirmed':
        return t('ui.dayStatus.upcoming');
      default:
        return t('today.card.countdown', { duration: formatCountdown(dueAtMs) });
    }
  }

  /** "Today, 08:00" or "Due yesterday, 20:00" */
  const formatDueTime = ({ slot, urgency }: DueItem): string =>
    urgency === 'overdue'
      ? t('today.card.dueAt', { when: formatRelativeDateTime(slot.dueAtMs, today, INLINE) })
      : formatRelativeDateTime(slot.dueAtMs, today);

  /** "Planned for tomorrow, 08:00", for a card that leads with something else. */
  const formatPlannedTime = ({ slot }: DueItem): string =>
    t('today.card.plannedFor', { when: formatRelativeDateTime(slot.dueAtMs, today, INLINE) });

  /** "21:00 · in 13 h 40 min" */
  function formatCompactTiming(item: DueItem): string {
    const { slot, urgency } = item;
    if (urgency === 'unconfirmed') return formatDueTime(item);
    const time =
      getLocalDate(slot.dueAtMs, timeZone) === today
        ? formatter.formatTimeOf(slot.dueAtMs)
        : formatRelativeDateTime(slot.dueAtMs, today);
    const status =
      slot.dueAtMs <= nowMs
        ? formatStatus(item)
        : t('today.card.countdownInline', { duration: formatCountdown(slot.dueAtMs) });
    return joinDetails([time, status.replaceAll(' ', NO_BREAK_SPACE)]);
  }

  /** "Every 3.5 days · your plan: 100 mg" */
  function formatScheduleDetails({ compound, schedule, slot, followingSlot }: DueItem): string {
    const amount = formatter.formatPlannedAmount(
      findPlannedAmount(compound, getPlanDate(today, slot.key)),
    );
    const when = followingSlot && formatRelativeDateTime(followingSlot.dueAtMs, today, INLINE);
    return joinDetails([
      formatter.formatFrequency(schedule),
      amount && t('today.card.plan', { amount }),
      when && t('today.card.next', { when }),
    ]);
  }

  const formatSnooze = ({ snoozedUntilMs }: DueItem): string | null =>
    snoozedUntilMs === null
      ? null
      : t('today.card.reminderMoved', { when: formatNearbyTime(snoozedUntilMs, today, formatter) });

  function formatPastDate(date: LocalDate): string {
    const dayCount = countDaysBetween(date, today);
    return dayCount > 1 && dayCount < DAYS_PER_WEEK
      ? formatter.formatDate(date, 'shortWeekday')
      : formatter.formatRelativeDate(date, today, { style: 'dayMonth' });
  }

  /** "Sun · Right thigh" */
  function formatLastLog({ lastLog, lastSite }: CompoundSummary): string {
    if (!lastLog) return t('today.card.noEntries');
    const takenAtMs = Date.parse(lastLog.takenAt);
    const date = getLocalDate(takenAtMs, timeZone);
    return joinDetails([
      date === today ? formatRelativeDateTime(takenAtMs, today) : formatPastDate(date),
      lastSite && formatter.formatSiteName(lastSite),
    ]);
  }

  /** "Last logged 3 days ago" */
  function formatLastLogSentence({ lastLog }: CompoundSummary): string {
    if (!lastLog) return t('today.card.noEntries');
    const takenAtMs = Date.parse(lastLog.takenAt);
    const when =
      getLocalDate(takenAtMs, timeZone) === today
        ? formatRelativeDateTime(takenAtMs, today, INLINE)
        : formatter.formatDaysAgo(takenAtMs, today);
    return t('today.card.lastLoggedAt', { when });
  }

  const getHeroText = (item: DueItem) => ({
    dueTime: item.recentLog ? formatPlannedTime(item) : formatDueTime(item),
    headline: item.recentLog ? formatRecentLog(item.recentLog) : formatStatus(item),
    scheduleDetails: formatScheduleDetails(item),
    snooze: formatSnooze(item),
    lastLog: formatLastLog(item),
  });

  /** `lead` follows the name, and `detail` stands beside the site. */
  function getCompactText(item: DueItem | CompoundSummary) {
    if (!('slot' in item)) return { lead: null, detail: formatLastLogSentence(item), snooze: null };
    return {
      lead: item.recentLog ? formatRecentLog(item.recentLog) : formatCompactTiming(item),
      detail: item.recentLog ? formatPlannedTime(item) : formatLastLogSentence(item),
      snooze: formatSnooze(item),
    };
  }

  return { formatDueTime, formatPlannedTime, getHeroText, getCompactText };
}

type CardText = ReturnType<typeof createCardText>;

export type HeroText = ReturnType<CardText['getHeroText']>;
export type CompactText = ReturnType<CardText['getCompactText']>;
