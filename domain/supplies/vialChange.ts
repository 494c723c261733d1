import maxBy from 'lodash/maxBy';

import { getLogGroup } from '../logs/logIndex';
import type { StockContext } from './stock';
import { findLastLog, type VialStatus } from './vials';

/** How a new log differs from the compound's last one. */
export type VialChange = {
  /** Null where the vial is the same, or the last log had none. */
  previousVial: VialStatus | null;
  /** Both are in mg/ml. Null where the concentration is the same. */
  concentrations: { previous: number; next: number } | null;
};

type NextLog = { compoundId: string; vialId: string | null; concentrationMgPerMl: number | null };

/** Null where `next` has neither another vial nor another concentration than the last log. */
export function findVialChange(
  next: NextLog,
  statuses: VialStatus[],
  { logIndex, nowMs }: StockContext,
): VialChange | null {
  const lastLog = findLastLog(getLogGroup(logIndex.byCompoundId, next.compoundId), nowMs);
  // Before the first log, an expired vial is the one that the user expects.
  const lastVial = lastLog
    ? statuses.find(({ vial }) => vial.id === lastLog.vialId)
    : maxBy(
        statuses.filter(({ state }) => state === 'expired'),
        'useByDate',
      );
  if (!lastLog && !lastVial) return null;

  const previousValue = lastLog?.concentrationMgPerMl ?? lastVial?.vial.concentrationMgPerMl;
  const nextValue = next.concentrationMgPerMl;
  const concentrations =
    previousValue && nextValue && previousValue !== nextValue
      ? { previous: previousValue, next: nextValue }
      : null;
  // A log without a vial, such as an imported one, may have come from this very vial.
  const previousVial = lastVial && lastVial.vial.id !== next.vialId ? lastVial : null;
  return previousVial || concentrations ? { previousVial, concentrations } : null;
}
