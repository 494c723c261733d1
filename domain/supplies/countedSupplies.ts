import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Supply, SupplyInput } from '../../types/supply';
import { getLogGroup, type LogIndex } from '../logs/logIndex';
import type { SlotContext } from '../schedules/slotStatus';
import { findCurrentSchedule } from '../schedules/timing';
import { getToday, toTimestamp } from '../time/localTime';
import { listPlannedInjections, MAX_PROJECTED_SLOT_COUNT, type RunOut, toRunOut } from './runOut';
import {
  countRemainingHundredths,
  createStockReading,
  type StockContext,
  type StockUsage,
} from './stock';

export const listSupplyUsages = ({ uses }: Pick<Supply, 'uses'>, logIndex: LogIndex) =>
  uses.map(({ compoundId, countPerInjection }): StockUsage => ({
    logs: getLogGroup(logIndex.byCompoundId, compoundId),
    getUsedHundredths: () => countPerInjection * 100,
  }));

export const countRemainingPieces = (supply: Supply, logIndex: LogIndex): number =>
  countRemainingHundredths(supply.stockReading, listSupplyUsages(supply, logIndex)) / 100;

/** A change of `uses` takes a new reading, so that it applies to later logs only. */
export function applySupplyInput(
  { remainingCount, ...fields }: SupplyInput,
  stored: Supply | undefined,
  { logIndex, nowMs }: Pick<StockContext, 'logIndex' | 'nowMs'>,
): Supply {
  if (stored && remainingCount === null && isEqual(stored.uses, fields.uses)) {
    return { ...stored, ...fields };
  }
  const count = remainingCount ?? (stored ? countRemainingPieces(stored, logIndex) : 0);
  return {
    ...fields,
    stockReading: createStockReading(count, listSupplyUsages(fields, logIndex), nowMs),
    createdAt: stored?.createdAt ?? toTimestamp(nowMs),
    updatedAt: ZERO_TIMESTAMP,
  };
}

/** Null where no schedule uses the supply, or it outlasts those that do. */
export function projectSupplyRunOut(
  supply: Supply,
  schedules: Schedule[],
  context: SlotContext,
): RunOut | null {
  let remainingCount = countRemainingPieces(supply, context.logIndex);
  const allInjections = supply.uses.flatMap(({ compoundId, countPerInjection }) => {
    const schedule = findCurrentSchedule(schedules, compoundId);
    if (!schedule) return [];
    const coveredCount = Math.floor(remainingCount / countPerInjection);
    return listPlannedInjections(schedule, coveredCount, context, getToday(context)).map(
      (injection) => ({ ...injection, countPerInjection }),
    );
  });
  // Beyond this count, the injections of a schedule that reached it would be missing.
  const injections = sortBy(allInjections, 'dueAtMs').slice(0, MAX_PROJECTED_SLOT_COUNT);

  let coveredCount = 0;
  for (const { countPerInjection } of injections) {
    remainingCount -= countPerInjection;
    if (remainingCount >= 0) coveredCount++;
  }
  return toRunOut(
    injections.map(({ date }) => date),
    coveredCount,
  );
}
