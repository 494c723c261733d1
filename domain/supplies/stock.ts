import sumBy from 'lodash/sumBy';

import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { StockReading } from '../../types/stockReading';
import { countLogsBefore, type LogGroup } from '../logs/logGroup';
import type { LogIndex } from '../logs/logIndex';
import { toHundredths } from '../logs/volume';
import { isAheadOfClock } from '../schedules/recentLog';
import { getToday, toTimestamp } from '../time/localTime';

/** What a remainder and a vial's state are derived from, besides the record itself. */
export type StockContext = { logIndex: LogIndex; nowMs: number; today: LocalDate };

/** Logs that draw on a vial or a supply, and how much each of them takes. */
export type StockUsage = { logs: LogGroup; getUsedHundredths(log: InjectionLog): number };

export const getStockContext = (source: {
  logIndex: LogIndex;
  nowMs: number;
  displayTimeZone: string;
}): StockContext => ({ logIndex: source.logIndex, nowMs: source.nowMs, today: getToday(source) });

/** What the logs taken after `timestamp` use. Null counts every log. */
const sumUsedHundredths = (usages: StockUsage[], timestamp: string | null): number =>
  sumBy(usages, ({ logs, getUsedHundredths }) => {
    const startIndex = timestamp === null ? 0 : countLogsBefore(logs, Date.parse(timestamp) + 1);
    return sumBy(logs.slice(startIndex), getUsedHundredths);
  });

/** The reading minus the logs taken after it, and never below zero. */
export const countRemainingHundredths = (
  { amount, measuredAt }: { amount: number; measuredAt: string | null },
  usages: StockUsage[],
): number => Math.max(0, toHundredths(amount) - sumUsedHundredths(usages, measuredAt));

/**
 * The reading that leaves exactly `remainingAmount`. A log dated after `nowMs` has already been
 * taken but would be subtracted, so its share is added to the amount.
 */
export function createStockReading(
  remainingAmount: number,
  usages: StockUsage[],
  nowMs: number,
): StockReading {
  const measuredAt = toTimestamp(nowMs);
  const hundredths = toHundredths(remainingAmount) + sumUsedHundredths(usages, measuredAt);
  return { amount: hundredths / 100, measuredAt };
}

/**
 * No new log would count against a reading that is dated ahead of `nowMs`. Such a reading is
 * replaced by one at `nowMs` that leaves the same remainder. Any other is returned as it is.
 */
export const redateStockReading = (reading: StockReading, usages: StockUsage[], nowMs: number) =>
  isAheadOfClock(reading.measuredAt, nowMs)
    ? createStockReading(countRemainingHundredths(reading, usages) / 100, usages, nowMs)
    : reading;
