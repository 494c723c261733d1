import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { EXPIRY_WARNING_DAY_COUNT } from '../../constants/limits';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { Vial } from '../../types/vial';
import { addDays } from '../time/localTime';
import { type LogGroup } from '../logs/logGroup';
import { getLogGroup, type LogIndex } from '../logs/logIndex';
import { getSlotDate } from '../schedules/slots';
import { listPendingSlots, type SlotContext } from '../schedules/slotStatus';
import { toHundredths } from '../logs/volume';

const MAX_PROJECTED_DOSE_COUNT = 1000;

export type VialState = 'active' | 'low' | 'empty' | 'expired' | 'archived';

/** What follows from a vial and its logs. Amounts are in `unit`. */
export type VialStatus = {
  vial: Vial;
  state: VialState;
  unit: 'doses' | 'ml';
  totalAmount: number;
  /** Never below zero. */
  remainingAmount: number;
  /** For a ml vial this counts the volume last logged from it, and is null until there is one. */
  remainingDoseCount: number | null;
  /** Null until a log is linked. */
  lastUsedAt: string | null;
};

const getTotalAmount = (vial: Vial): number => vial.totalMl ?? vial.totalDoses ?? 0;

/** A log's `volumeMl` is already a whole number of hundredths. */
const getVolumeHundredths = (log?: InjectionLog): number => Math.round((log?.volumeMl ?? 0) * 100);

/** What remains without the user's corrections, in hundredths. It may be negative. */
function countUncorrectedHundredths(vial: Vial, logs: LogGroup): number {
  const usedHundredths =
    vial.totalMl === null ? logs.length * 100 : sumBy(logs, getVolumeHundredths);
  return toHundredths(getTotalAmount(vial)) - usedHundredths;
}

export function getVialStatus(vial: Vial, logIndex: LogIndex, today: LocalDate): VialStatus {
  const logs = getLogGroup(logIndex.byVialId, vial.id);
  const lastLog = logs.at(-1);
  const remainingHundredths = Math.max(
    0,
    countUncorrectedHundredths(vial, logs) + toHundredths(vial.correctionAmount),
  );
  const doseHundredths = vial.totalMl === null ? 100 : getVolumeHundredths(lastLog);

  const getState = (): VialState => {
    if (vial.archivedAt) return 'archived';
    if (remainingHundredths === 0) return 'empty';
    if (vial.expiresAt && vial.expiresAt < today) return 'expired';
    return remainingHundredths <= vial.lowThreshold * doseHundredths ? 'low' : 'active';
  };

  return {
    vial,
    state: getState(),
    unit: vial.totalMl === null ? 'doses' : 'ml',
    totalAmount: getTotalAmount(vial),
    remainingAmount: remainingHundredths / 100,
    remainingDoseCount: doseHundredths ? Math.floor(remainingHundredths / doseHundredths) : null,
    lastUsedAt: lastLog?.takenAt ?? null,
  };
}

export const isUsable = ({ state }: VialStatus): boolean => state === 'active' || state === 'low';

export const listVialStatuses = (vials: Vial[], logIndex: LogIndex, today: LocalDate) =>
  vials.map((vial) => getVialStatus(vial, logIndex, today));

/** The active and low vials. */
export function listUsableVials(vials: Vial[], logIndex: LogIndex, today: LocalDate): VialStatus[] {
  const candidates = vials.filter((vial) => !vial.archivedAt && (vial.expiresAt ?? today) >= today);
  return listVialStatuses(candidates, logIndex, today).filter(isUsable);
}

/** The usable vial that was last used, else the oldest usable one. */
export function findPreselectedVial(statuses: VialStatus[]): VialStatus | null {
  const usableVials = statuses.filter(isUsable);
  return (
    maxBy(usableVials, 'lastUsedAt') ?? minBy(usableVials, ({ vial }) => vial.openedAt) ?? null
  );
}

/** Sets the vial's correction so that exactly `remainingAmount` remains. */
export function correctVial(vial: Vial, remainingAmount: number, logIndex: LogIndex): Vial {
  const logs = getLogGroup(logIndex.byVialId, vial.id);
  const correctionHundredths =
    toHundredths(remainingAmount) - countUncorrectedHundredths(vial, logs);
  return { ...vial, correctionAmount: correctionHundredths / 100 };
}

export const followsCompound = (vial: Vial, compoundId: string): boolean =>
  vial.compoundId === compoundId && vial.concentrationMgPerMl === null;

/** Makes the compound's vials keep its present concentration through a change. */
export const keepVialConcentrations = (vials: Vial[], { id, concentrationMgPerMl }: Compound) =>
  vials.map((vial) => (followsCompound(vial, id) ? { ...vial, concentrationMgPerMl } : vial));

export const getExpiryWarningDate = (vial: Vial): LocalDate | null =>
  vial.expiresAt && addDays(vial.expiresAt, -EXPIRY_WARNING_DAY_COUNT);

/** The date of the last planned injection that the vial covers. */
export function projectDepletionDate(
  { remainingDoseCount }: VialStatus,
  schedule: Schedule,
  context: SlotContext,
): LocalDate | null {
  if (!remainingDoseCount || remainingDoseCount > MAX_PROJECTED_DOSE_COUNT) return null;
  const lastSlot = listPendingSlots(schedule, remainingDoseCount, context).at(-1);
  return lastSlot ? getSlotDate(lastSlot.key) : null;
}
