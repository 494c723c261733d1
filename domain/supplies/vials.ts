import { EXPIRY_WARNING_DAY_COUNT } from '../../constants/limits';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { OpenedVial, Vial, VialLabel, VialUnit } from '../../types/vial';
import { findNthLog, type LogGroup } from '../logs/logGroup';
import { getLogGroup, type LogIndex } from '../logs/logIndex';
import { calculateVolumeMl, toHundredths } from '../logs/volume';
import { isAheadOfClock } from '../schedules/recentLog';
import { addDays } from '../time/localTime';
import {
  countRemainingHundredths,
  createStockReading,
  type StockContext,
  type StockUsage,
} from './stock';

export type VialState = 'active' | 'low' | 'empty' | 'expired' | 'archived';

/** What follows from an opened vial and its logs. Amounts are in `unit`. */
export type VialStatus = {
  vial: OpenedVial;
  state: VialState;
  unit: VialUnit;
  totalAmount: number;
  /** From zero to `totalAmount`. */
  remainingAmount: number;
  /** Null for a ml vial until its compound has a log. */
  remainingDoseCount: number | null;
  /** The last day on which the vial is usable. */
  useByDate: LocalDate | null;
  /** Null until a log is linked. */
  lastUsedAt: string | null;
};

export const isOpened = (vial: Vial): vial is OpenedVial => vial.openedAt !== null;

export const getVialUnit = (vial: VialLabel): VialUnit => (vial.totalMl === null ? 'doses' : 'ml');

export const getTotalAmount = (vial: VialLabel): number => vial.totalMl ?? vial.totalDoses ?? 0;

// These run for every vial of the history, where Lodash's `min` and `max` would slow the log form.
const getEarlier = (first: string | null, second: string | null): string | null =>
  first === null || (second !== null && second < first) ? second : first;

const getLater = (first: string | null, second: string | null): string | null =>
  first === null || (second !== null && second > first) ? second : first;

/** The earlier of the printed date and the user's limit after opening. */
export function getUseByDate(
  vial: Pick<OpenedVial, 'openedAt' | 'expiresAt' | 'useWithinDayCount'>,
): LocalDate | null {
  const { openedAt, expiresAt, useWithinDayCount } = vial;
  const userDate = useWithinDayCount === null ? null : addDays(openedAt, useWithinDayCount);
  return getEarlier(expiresAt, userDate);
}

/** Both volumes are stored in whole hundredths, so plain rounding is exact. */
const getDrawnHundredths = ({
  volumeMl,
  deadSpaceMl,
}: Pick<InjectionLog, 'volumeMl' | 'deadSpaceMl'>): number =>
  Math.round(((volumeMl ?? 0) + deadSpaceMl) * 100);

export const listVialUsages = (vial: Vial, logIndex: LogIndex): StockUsage[] => [
  {
    logs: getLogGroup(logIndex.byVialId, vial.id),
    getUsedHundredths: vial.totalMl === null ? () => 100 : getDrawnHundredths,
  },
];

/** The latest log. One that is dated ahead of `nowMs` counts only where there is no other. */
export const findLastLog = (logs: LogGroup, nowMs: number): InjectionLog | null =>
  logs.findLast(({ takenAt }) => !isAheadOfClock(takenAt, nowMs)) ?? logs.at(-1) ?? null;

/** What the compound's last log would draw from `vial`. Zero where that is unknown. */
export function getDoseHundredths(vial: VialLabel, { logIndex, nowMs }: StockContext): number {
  if (vial.totalMl === null) return 100;
  const log = findLastLog(getLogGroup(logIndex.byCompoundId, vial.compoundId), nowMs);
  if (!log) return 0;
  const volumeMl =
    log.amountMg && vial.concentrationMgPerMl
      ? calculateVolumeMl(log.amountMg, vial.concentrationMgPerMl)
      : log.volumeMl;
  return getDrawnHundredths({ volumeMl, deadSpaceMl: log.deadSpaceMl });
}

/** Without it, every minute tick would sum the logs of every vial again. */
const remainderCache = new WeakMap<Vial, { logs: LogGroup; hundredths: number }>();

function getRemainingHundredths(vial: Vial, logIndex: LogIndex): number {
  const logs = getLogGroup(logIndex.byVialId, vial.id);
  const cached = remainderCache.get(vial);
  if (cached?.logs === logs) return cached.hundredths;
  const totalAmount = getTotalAmount(vial);
  const hundredths = Math.min(
    toHundredths(totalAmount),
    countRemainingHundredths(
      vial.stockReading ?? { amount: totalAmount, measuredAt: null },
      listVialUsages(vial, logIndex),
    ),
  );
  remainderCache.set(vial, { logs, hundredths });
  return hundredths;
}

/** Less is left than `lastLog` drew, and the compound's next log came from another vial. */
function isResidue(vial: Vial, lastLog: InjectionLog | null, logIndex: LogIndex): boolean {
  if (!lastLog || vial.totalMl === null) return false;
  if (getRemainingHundredths(vial, logIndex) >= getDrawnHundredths(lastLog)) return false;
  const compoundLogs = getLogGroup(logIndex.byCompoundId, vial.compoundId);
  const nextLog = findNthLog(compoundLogs, 1, 'from', Date.parse(lastLog.takenAt) + 1);
  return Boolean(nextLog?.vialId) && nextLog?.vialId !== vial.id;
}

export function getVialStatus(vial: OpenedVial, context: StockContext): VialStatus {
  const { logIndex, nowMs, today } = context;
  const remainingHundredths = getRemainingHundredths(vial, logIndex);
  const doseHundredths = getDoseHundredths(vial, context);
  const useByDate = getUseByDate(vial);
  const lastLog = findLastLog(getLogGroup(logIndex.byVialId, vial.id), nowMs);

  const getState = (): VialState => {
    if (vial.archivedAt) return 'archived';
    if (remainingHundredths === 0 || isResidue(vial, lastLog, logIndex)) return 'empty';
    if (useByDate && useByDate < today) return 'expired';
    return remainingHundredths <= vial.lowThreshold * doseHundredths ? 'low' : 'active';
  };

  return {
    vial,
    state: getState(),
    unit: getVialUnit(vial),
    totalAmount: getTotalAmount(vial),
    remainingAmount: remainingHundredths / 100,
    remainingDoseCount: doseHundredths ? Math.floor(remainingHundredths / doseHundredths) : null,
    useByDate,
    lastUsedAt: lastLog?.takenAt ?? null,
  };
}

export const isUsable = ({ state }: VialStatus): boolean => state === 'active' || state === 'low';

/** The vial counts as empty, although something is left in it. */
export const hasResidue = ({ state, remainingAmount }: VialStatus): boolean =>
  state === 'empty' && remainingAmount > 0;

export const listCompoundVials = (vials: Vial[], compoundId: string): Vial[] =>
  vials.filter((vial) => vial.compoundId === compoundId);

/** Leaves out the sealed vials. */
export const listVialStatuses = (vials: Vial[], context: StockContext): VialStatus[] =>
  vials.filter(isOpened).map((vial) => getVialStatus(vial, context));

/** The active and low vials. */
export function listUsableVials(vials: Vial[], context: StockContext): VialStatus[] {
  const { today } = context;
  const candidates = vials.filter((vial) => !vial.archivedAt && (vial.expiresAt ?? today) >= today);
  return listVialStatuses(candidates, context).filter(isUsable);
}

/** When the vial was archived or ran empty. Null while it is neither. */
export function getFinishedAt({
  vial,
  state,
  remainingAmount,
  lastUsedAt,
}: VialStatus): string | null {
  const isEmpty = remainingAmount === 0 || state === 'empty';
  const emptiedAt = getLater(lastUsedAt, vial.stockReading?.measuredAt ?? null);
  return getEarlier(vial.archivedAt, isEmpty ? emptiedAt : null);
}

/** Gives the vial a reading that leaves exactly `remainingAmount`. */
export const correctVial = <Item extends Vial>(
  vial: Item,
  remainingAmount: number,
  { logIndex, nowMs }: Pick<StockContext, 'logIndex' | 'nowMs'>,
): Item => ({
  ...vial,
  stockReading: createStockReading(remainingAmount, listVialUsages(vial, logIndex), nowMs),
});

/** The vial's hormone logs that have another concentration, as they are with `concentrationMgPerMl`. */
export const listCorrectedLogs = (
  { id, concentrationMgPerMl }: Pick<Vial, 'id' | 'concentrationMgPerMl'>,
  logIndex: LogIndex,
): InjectionLog[] =>
  getLogGroup(logIndex.byVialId, id).flatMap((log) =>
    log.amountMg && concentrationMgPerMl && log.concentrationMgPerMl !== concentrationMgPerMl
      ? {
          ...log,
          concentrationMgPerMl,
          volumeMl: calculateVolumeMl(log.amountMg, concentrationMgPerMl),
        }
      : [],
  );

export const getExpiryWarningDate = ({ useByDate }: VialStatus): LocalDate | null =>
  useByDate && addDays(useByDate, -EXPIRY_WARNING_DAY_COUNT);

export function isExpiringSoon(status: VialStatus, today: LocalDate): boolean {
  const warningDate = getExpiryWarningDate(status);
  return isUsable(status) && warningDate !== null && warningDate <= today;
}
