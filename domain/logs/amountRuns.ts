import sortBy from 'lodash/sortBy';

import { DAY_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { TimeRange } from '../../types/slot';
import { isSameAmountText } from './amountUnit';
import { countLogsBefore, type LogGroup } from './logGroup';

/** The number of logs on each side of a log that decide its usual gap. */
const NEIGHBOR_COUNT = 3;
const MIN_PAUSE_MS = 14 * DAY_MS;
/** Longer than the 14 weeks between injections of the slowest depot. */
const MAX_PAUSE_MS = 180 * DAY_MS;

/** Consecutive logs of one amount, with no pause between them. */
export type AmountRun = TimeRange & {
  /** The first log in the range, or the one before the range where the run has none in it. */
  firstLog: InjectionLog;
  lastLog: InjectionLog;
  logCount: number;
  /** Whether a pause, or the end of the logs, follows. Otherwise the next run starts at `toMs`. */
  isFollowedByPause: boolean;
};

/** The median time between the logs around `index`. Zero for a single log. */
function getUsualGapMs(logs: LogGroup, index: number): number {
  const timesMs = logs
    .slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1)
    .map(({ takenAt }) => Date.parse(takenAt));
  const gapsMs = sortBy(timesMs.slice(1).map((timeMs, gapIndex) => timeMs - timesMs[gapIndex]!));
  return gapsMs[Math.floor((gapsMs.length - 1) / 2)] ?? 0;
}

/** Whether `elapsedMs` without a log, after the one at `index`, is more than two usual gaps. */
export const isPause = (logs: LogGroup, index: number, elapsedMs: number): boolean =>
  elapsedMs > MIN_PAUSE_MS && elapsedMs > Math.min(2 * getUsualGapMs(logs, index), MAX_PAUSE_MS);

/** A peptide's amounts are compared as text, and never parsed. */
const hasSameAmount = (first: InjectionLog, second: InjectionLog): boolean =>
  first.amountMg === second.amountMg &&
  (first.amountMg !== null || isSameAmountText(first, second));

/**
 * The runs of one compound's `logs` that reach into `range`, cut to it, oldest first. Before a
 * pause, a run lasts one usual gap past its last log.
 */
export function listAmountRuns(logs: LogGroup, range: TimeRange): AmountRun[] {
  const runs: AmountRun[] = [];
  const startIndex = Math.max(0, countLogsBefore(logs, range.fromMs) - 1);
  logs.slice(startIndex, countLogsBefore(logs, range.toMs)).forEach((log, offset) => {
    const index = startIndex + offset;
    const takenAtMs = Date.parse(log.takenAt);
    const nextLog = logs[index + 1];
    const gapMs = nextLog ? Date.parse(nextLog.takenAt) - takenAtMs : Infinity;
    const isFollowedByPause = isPause(logs, index, gapMs);
    const durationMs = isFollowedByPause ? Math.min(getUsualGapMs(logs, index), gapMs) : gapMs;
    const toMs = Math.min(takenAtMs + durationMs, range.toMs);
    const end = { toMs, lastLog: log, isFollowedByPause };
    const logCount = takenAtMs < range.fromMs ? 0 : 1;

    const run = runs.at(-1);
    if (run && !run.isFollowedByPause && hasSameAmount(run.firstLog, log)) {
      const firstLog = run.logCount > 0 ? run.firstLog : log;
      Object.assign(run, end, { firstLog, logCount: run.logCount + logCount });
    } else if (logCount > 0 || end.toMs > range.fromMs) {
      runs.push({ firstLog: log, logCount, fromMs: Math.max(takenAtMs, range.fromMs), ...end });
    }
  });
  return runs;
}
