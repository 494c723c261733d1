import { MINUTE_MS } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Settings } from '../../types/settings';
import type { Supply } from '../../types/supply';
import type { Vial } from '../../types/vial';
import { isAheadOfClock } from '../schedules/recentLog';
import type { SlotContext } from '../schedules/slotStatus';
import { resolveLocalTime, toTimestamp } from '../time/localTime';
import { listSupplyUsages, projectSupplyRunOut } from './countedSupplies';
import { getReorderDate, projectVialRunOut, type RunOut } from './runOut';
import { listSealedVials } from './sealedVials';
import { getStockContext, redateStockReading, type StockContext } from './stock';
import { getExpiryWarningDate, listUsableVials, listVialUsages, type VialStatus } from './vials';

const WARNING_TIME = '09:00';
const LOW_WARNING_DELAY_MS = MINUTE_MS;

export type StockNotification = { id: string; fireAtMs: number } & (
  | { kind: 'vialLow' | 'vialExpiry'; vialStatus: VialStatus; sealedCount: number }
  /** `compoundId` is null for a counted supply. */
  | { kind: 'reorder'; compoundId: string | null }
);

export type StockRecords = {
  schedules: Schedule[];
  vials: Vial[];
  supplies: Supply[];
  settings: Pick<Settings, 'reorderLeadDayCount'>;
};

/** The low, expiry and reorder warnings, including those whose time has passed. */
export function planStockNotifications(
  records: StockRecords,
  context: SlotContext,
): StockNotification[] {
  const { vials, supplies, schedules, settings } = records;
  const stockContext = getStockContext(context);
  const { today } = stockContext;
  const getFireTimeMs = (date: LocalDate) =>
    resolveLocalTime(date, WARNING_TIME, context.displayTimeZone);

  function planVial(vialStatus: VialStatus): StockNotification[] {
    const { vial, state } = vialStatus;
    const fields = {
      vialStatus,
      sealedCount: listSealedVials(vials, vial.compoundId, today).length,
    };
    const warnings: StockNotification[] = [];
    if (state === 'low' && vial.lowWarningAt) {
      const fireAtMs = Date.parse(vial.lowWarningAt);
      warnings.push({ id: `vialLow/${vial.id}`, fireAtMs, kind: 'vialLow', ...fields });
    }
    const warningDate = getExpiryWarningDate(vialStatus);
    if (warningDate) {
      const fireAtMs = getFireTimeMs(warningDate);
      warnings.push({ id: `vialExpiry/${vial.id}`, fireAtMs, kind: 'vialExpiry', ...fields });
    }
    return warnings;
  }

  function planReorder(id: string, compoundId: string | null, runOut: RunOut | null) {
    const date = getReorderDate(runOut, settings.reorderLeadDayCount, today);
    const kind = 'reorder' as const;
    return date ? [{ id: `reorder/${id}`, fireAtMs: getFireTimeMs(date), kind, compoundId }] : [];
  }

  const compoundIds = [...new Set(schedules.map(({ compoundId }) => compoundId))];
  return [
    ...listUsableVials(vials, stockContext).flatMap(planVial),
    ...compoundIds.flatMap((id) => planReorder(id, id, projectVialRunOut(id, records, context))),
    ...supplies.flatMap((supply) =>
      planReorder(supply.id, null, projectSupplyRunOut(supply, schedules, context)),
    ),
  ];
}

/** Set when the vial turns low and cleared above the threshold. A wrong clock's time is set anew. */
function getLowWarningAt({ vial, state }: VialStatus, nowMs: number): string | null {
  if (state !== 'low') return null;
  return vial.lowWarningAt && !isAheadOfClock(vial.lowWarningAt, nowMs)
    ? vial.lowWarningAt
    : toTimestamp(nowMs + LOW_WARNING_DELAY_MS);
}

/** The usable vials whose `lowWarningAt` changes, or whose reading is dated ahead of now. */
export function listVialUpdates(vials: Vial[], context: StockContext): Vial[] {
  const { logIndex, nowMs } = context;
  return listUsableVials(vials, context).flatMap((status) => {
    const { vial } = status;
    const lowWarningAt = getLowWarningAt(status, nowMs);
    const stockReading =
      vial.stockReading &&
      redateStockReading(vial.stockReading, listVialUsages(vial, logIndex), nowMs);
    const isUnchanged = lowWarningAt === vial.lowWarningAt && stockReading === vial.stockReading;
    return isUnchanged ? [] : { ...vial, lowWarningAt, stockReading };
  });
}

/** The supplies whose reading is dated ahead of now. */
export const listSupplyUpdates = (supplies: Supply[], { logIndex, nowMs }: StockContext) =>
  supplies.flatMap((supply): Supply | [] => {
    const usages = listSupplyUsages(supply, logIndex);
    const stockReading = redateStockReading(supply.stockReading, usages, nowMs);
    return stockReading === supply.stockReading ? [] : { ...supply, stockReading };
  });
