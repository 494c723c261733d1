import sortBy from 'lodash/sortBy';

import type { Syringe } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import { countLogsBefore, type LogGroup } from './logGroup';
import { getSyringeCapacity, getSyringeReading, type HormoneAmount } from './volume';

const RECENT_LOG_COUNT = 3;
/** A volume typed as the amount is smaller by the concentration, usually 20 to 250 mg/ml. */
const MIN_SUSPICIOUS_RATIO = 15;

/** Compares on the syringe's own scale, because half a unit is finer than the rounded volume. */
export const exceedsSyringe = (
  amount: HormoneAmount | null,
  { syringeMl, syringeScale }: Syringe,
): boolean =>
  amount !== null &&
  syringeMl !== null &&
  getSyringeReading(amount, syringeScale) > getSyringeCapacity(syringeMl, syringeScale);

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
