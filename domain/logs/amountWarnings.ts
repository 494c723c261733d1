import sortBy from 'lodash/sortBy';

import type { SyringeMl } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import { countLogsBefore, type LogGroup } from './logGroup';

const RECENT_LOG_COUNT = 3;
/** A volume typed as the amount is smaller by the concentration, usually 20 to 250 mg/ml. */
const MIN_SUSPICIOUS_RATIO = 15;

export const exceedsSyringe = (volumeMl: number | null, syringeMl: SyringeMl | null): boolean =>
  volumeMl !== null && syringeMl !== null && volumeMl > syringeMl;

/**
 * The median of the last logs before `takenAtMs`, or of the latest ones where that is null, so that
 * one mistyped log changes nothing.
 */
export function findUsualAmountMg(compoundLogs: LogGroup, takenAtMs: number | null): number | null {
  const endIndex =
    takenAtMs === null ? compoundLogs.length : countLogsBefore(compoundLogs, takenAtMs);
  const recentLogs = compoundLogs.slice(Math.max(0, endIndex - RECENT_LOG_COUNT), endIndex);
  const amountsMg = sortBy(recentLogs.flatMap(({ amountMg }) => amountMg ?? []));
  return amountsMg[Math.floor(amountsMg.length / 2)] ?? null;
}

/** Whether a hormone amount is so small that it was probably meant as ml. */
export function isLikelyVolume(
  { amountMg, volumeMl }: Pick<InjectionLog, 'amountMg' | 'volumeMl'>,
  usualAmountMg: number | null,
): boolean {
  if (volumeMl === 0) return true;
  if (amountMg === null || usualAmountMg === null) return false;
  return usualAmountMg / amountMg >= MIN_SUSPICIOUS_RATIO;
}
