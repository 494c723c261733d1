import max from 'lodash/max';
import sumBy from 'lodash/sumBy';

import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Vial } from '../../types/vial';
import { listVialsByNextUse } from '../logs/logVial';
import { getSlotDate } from '../schedules/slots';
import { listPendingSlots, type SlotContext } from '../schedules/slotStatus';
import { findCurrentSchedule } from '../schedules/timing';
import { toHundredths } from '../logs/volume';
import { addDays } from '../time/localTime';
import { getCarriedFields, listSealedVials } from './sealedVials';
import { getStockContext, type StockContext } from './stock';
import {
  getDoseHundredths,
  getTotalAmount,
  getUseByDate,
  listCompoundVials,
  listUsableVials,
} from './vials';

/** Stock that covers more planned injections than this has no run-out date yet. */
export const MAX_PROJECTED_SLOT_COUNT = 400;

/** Stock that ends before its schedule does. */
export type RunOut = {
  /** The date of the last planned injection that it covers. Null where it covers none. */
  projectedDepletionDate: LocalDate | null;
};

/** An open or sealed vial. `getLastDate` takes the date of its first injection. */
type ProjectedVial = { doseCount: number; getLastDate(firstDate: LocalDate): LocalDate | null };

/** Enough planned injections to use up `coveredCount` and one more. An overdue one is due today. */
export function listPlannedInjections(
  schedule: Schedule,
  coveredCount: number,
  context: SlotContext,
  today: LocalDate,
) {
  const slotCount = Math.min(coveredCount + 1, MAX_PROJECTED_SLOT_COUNT);
  return listPendingSlots(schedule, slotCount, context).map(({ key, dueAtMs }) => ({
    dueAtMs,
    date: max([getSlotDate(key), today]) ?? today,
  }));
}

/** `dates` are those of the planned injections, of which the stock covers the first `coveredCount`. */
export const toRunOut = (dates: LocalDate[], coveredCount: number): RunOut | null =>
  coveredCount < dates.length ? { projectedDepletionDate: dates[coveredCount - 1] ?? null } : null;

/** In the order of use. Null where the volume of a dose is unknown. */
function listProjectedVials(vials: Vial[], compoundId: string, context: StockContext) {
  const statuses = listUsableVials(listCompoundVials(vials, compoundId), context);
  const sealedVials = listSealedVials(vials, compoundId, context.today);
  const allVials = [...statuses.map(({ vial }) => vial), ...sealedVials];
  if (allVials.some((vial) => getDoseHundredths(vial, context) === 0)) return null;

  const { useWithinDayCount } = getCarriedFields(vials, compoundId);
  return [
    ...listVialsByNextUse(statuses, context).map((status): ProjectedVial => ({
      doseCount: status.remainingDoseCount ?? 0,
      getLastDate: () => status.useByDate,
    })),
    ...sealedVials.map((vial): ProjectedVial => ({
      doseCount: Math.floor(toHundredths(getTotalAmount(vial)) / getDoseHundredths(vial, context)),
      getLastDate: (openedAt) => getUseByDate({ ...vial, openedAt, useWithinDayCount }),
    })),
  ];
}

function countCoveredDates(dates: LocalDate[], vials: ProjectedVial[]): number {
  let coveredCount = 0;
  for (const { doseCount, getLastDate } of vials) {
    const vialDates = dates.slice(coveredCount, coveredCount + doseCount);
    const lastDate = vialDates[0] && getLastDate(vialDates[0]);
    coveredCount += vialDates.filter((date) => !lastDate || date <= lastDate).length;
  }
  return coveredCount;
}

/** Null where the compound has no schedule or no stock, or the stock outlasts the schedule. */
export function projectVialRunOut(
  compoundId: string,
  { vials, schedules }: { vials: Vial[]; schedules: Schedule[] },
  context: SlotContext,
): RunOut | null {
  const stockContext = getStockContext(context);
  const schedule = findCurrentSchedule(schedules, compoundId);
  const projectedVials = schedule && listProjectedVials(vials, compoundId, stockContext);
  if (!schedule || !projectedVials?.length) return null;
  const doseCount = sumBy(projectedVials, 'doseCount');
  const dates = listPlannedInjections(schedule, doseCount, context, stockContext.today).map(
    ({ date }) => date,
  );
  return toRunOut(dates, countCoveredDates(dates, projectedVials));
}

/** The first day of the reorder warning. Null where the warning is off, at a `leadDayCount` of 0. */
export function getReorderDate(runOut: RunOut | null, leadDayCount: number, today: LocalDate) {
  if (!runOut || leadDayCount === 0) return null;
  return addDays(runOut.projectedDepletionDate ?? today, -leadDayCount);
}

export function isReorderDue(runOut: RunOut | null, leadDayCount: number, today: LocalDate) {
  const reorderDate = getReorderDate(runOut, leadDayCount, today);
  return reorderDate !== null && reorderDate <= today;
}
