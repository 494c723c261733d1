import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { DAY_MS, DAYS_PER_WEEK, HOUR_MS } from '../../constants/time';
import { getPlanDate } from '../../domain/compounds/planChanges';
import { findPlannedAmount } from '../../domain/compounds/plannedAmounts';
import { countDaysBetween, getLocalDate } from '../../domain/time/localTime';
import type { DueGroup } from '../../domain/history/dueGroups';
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
import { formatScheduleNote } from '../../utils/format/scheduleNoteText';

const INLINE = { isInline: true };

/** The text of the cards on Today at the instant `nowMs`. */
export function createCardText(formatter: Formatter, nowMs: number) {
  const { t, timeZone, formatDuration, formatRelativeDateTime } = formatter;
  const today = getLocalDate(nowMs, timeZone);

  /** "2 days 5 h", or calendar days beyond a week. */
  function formatCountdown(dueAtMs: number): string {
    const countdownMs = getCountdownMs(dueAtMs, nowMs);
    return countdownMs > DAYS_PER_WEEK * DAY_MS
      ? formatRoundedCountdown(dueAtMs)
      : formatDuration(countdownMs);
  }

  /** "Last logged 11 h ago" */
  function formatRecentLog({ takenAt }: InjectionLog, layout: 'card' | 'row'): string {
    const elapsedMs = getElapsedDurationMs(Date.parse(takenAt), nowMs);
    return elapsedMs === 0
      ? t(`today.${layout}.loggedJustNow`)
      : t(`today.${layout}.loggedAgo`, { duration: formatDuration(elapsedMs) });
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

  /** The largest unit of the time until `dueAtMs`: "40 min", "13 h", or calendar days from 24 h on. */
  function formatRoundedCountdown(dueAtMs: number): string {
    const countdownMs = getCountdownMs(dueAtMs, nowMs);
    if (countdownMs < HOUR_MS) return formatDuration(countdownMs);
    if (countdownMs < DAY_MS)
      return t('format.hours', { hours: Math.round(countdownMs / HOUR_MS) });
    return t('format.days', { count: countDaysBetween(today, getLocalDate(dueAtMs, timeZone)) });
  }

  /** "In 13 h · Left thigh", or "Logged 2 h ago · next in 13 h" after a recent log. */
  function listCompactDetails(item: DueItem): (string | null)[] {
    const { slot, urgency, recentLog, nextSite } = item;
    const duration = slot.dueAtMs > nowMs ? formatRoundedCountdown(slot.dueAtMs) : null;
    if (recentLog) {
      return [
        formatRecentLog(recentLog, 'row'),
        duration ? t('today.row.next', { duration }) : formatPlannedTime(item),
      ];
    }
    const pastStatus = urgency === 'unconfirmed' ? formatPlannedTime(item) : formatStatus(item);
    return [
      duration ? t('today.card.countdown', { duration }) : pastStatus,
      nextSite && formatter.formatSiteName(nextSite),
    ];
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
    headline: item.recentLog ? formatRecentLog(item.recentLog, 'card') : formatStatus(item),
    scheduleDetails: formatScheduleDetails(item),
    snooze: formatSnooze(item),
    lastLog: formatLastLog(item),
  });

  /** `lead` is the line below the name. */
  const getCompactText = (item: DueItem | CompoundSummary) =>
    'slot' in item
      ? { lead: joinDetails(listCompactDetails(item)), snooze: formatSnooze(item) }
      : { lead: formatLastLogSentence(item), snooze: null };

  /** After an injection the card leads with the latest log of any of its routines. */
  function getGroupText(group: DueGroup) {
    const leadItem = maxBy(group, ({ recentLog }) => recentLog?.takenAt) ?? group[0];
    const { dueTime, headline } = getHeroText(leadItem);
    const snoozes = group.map(formatSnooze);
    const sharedSnooze = uniq(snoozes).length === 1 ? formatSnooze(leadItem) : null;
    const rows = group.map((item) => ({
      detail: joinDetails([
        formatScheduleNote(item, today, formatter) || formatter.formatFrequency(item.schedule),
        item.cycleStatus?.type !== 'break' &&
          item.nextSite &&
          formatter.formatSiteName(item.nextSite),
      ]),
      snooze: sharedSnooze ? null : formatSnooze(item),
    }));
    return { dueTime, headline, snooze: sharedSnooze, rows };
  }

  return {
    formatDueTime,
    formatPlannedTime,
    formatLastLogSentence,
    getHeroText,
    getGroupText,
    getCompactText,
  };
}

type CardText = ReturnType<typeof createCardText>;

export type HeroText = ReturnType<CardText['getHeroText']>;
export type GroupText = ReturnType<CardText['getGroupText']>;
export type CompactText = ReturnType<CardText['getCompactText']>;
