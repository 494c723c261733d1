import { MAX_FUTURE_LOG_MINUTES } from '../../constants/limits';
import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import { findNthLog } from '../logs/logGroup';
import { findLatestLog, getLogGroup, type LogIndex } from '../logs/logIndex';

/** The latest instant that another correct clock can show at `nowMs`. */
export const getLatestPresentMs = (nowMs: number): number =>
  nowMs + MAX_FUTURE_LOG_MINUTES * MINUTE_MS;

/** Whether `instantMs` lies further ahead of `nowMs` than two correct clocks can differ. */
export const isTooFarInFuture = (instantMs: number, nowMs: number): boolean =>
  instantMs > getLatestPresentMs(nowMs);

export const isAheadOfClock = (timestamp: string, nowMs: number): boolean =>
  isTooFarInFuture(Date.parse(timestamp), nowMs);

/** The compound's latest log that precedes `instantMs` by less than `durationMs`. */
export function findLogWithin(
  compoundId: string,
  logIndex: LogIndex,
  { instantMs, durationMs }: { instantMs: number; durationMs: number },
): InjectionLog | null {
  const logs = getLogGroup(logIndex.byCompoundId, compoundId);
  const log = findNthLog(logs, 1, 'before', getLatestPresentMs(instantMs) + 1);
  return log && Date.parse(log.takenAt) > instantMs - durationMs ? log : null;
}

/** The compound's latest log after `fromMs`, other than one that is dated in the future. */
export const findLogSince = (
  compoundId: string,
  fromMs: number,
  { logIndex, nowMs }: { logIndex: LogIndex; nowMs: number },
): InjectionLog | null =>
  findLogWithin(compoundId, logIndex, { instantMs: nowMs, durationMs: nowMs - fromMs });

/** The log after which nothing may urge an injection at `instantMs`: for half a gap, at most a day. */
export const findRecentLog = (
  { compoundId, gapMs }: { compoundId: string; gapMs: number },
  logIndex: LogIndex,
  instantMs: number,
): InjectionLog | null =>
  findLogWithin(compoundId, logIndex, { instantMs, durationMs: Math.min(gapMs / 2, DAY_MS) });

/** The compound's latest log, where a wrong clock has dated it after `nowMs`. */
export function findFutureLog(
  compoundId: string,
  { logIndex, nowMs }: { logIndex: LogIndex; nowMs: number },
): InjectionLog | null {
  const log = findLatestLog(logIndex.byCompoundId, compoundId);
  return log && isAheadOfClock(log.takenAt, nowMs) ? log : null;
}
