import type { Compound } from '../../types/compound';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Vial } from '../../types/vial';
import { toTimestamp } from '../time/localTime';
import { findLatestLog, type LogIndex } from '../logs/logIndex';
import { findCurrentSchedule } from '../schedules/timing';

type ReferencingRecords = {
  compounds: Compound[];
  schedules: Schedule[];
  vials: Vial[];
  logIndex: LogIndex;
};

export const isPlaceholderCompound = (compound: Compound): boolean => compound.name === '';

function createPlaceholder(id: string, records: ReferencingRecords, nowMs: number): Compound {
  const lastLog = findLatestLog(records.logIndex.byCompoundId, id);
  const vials = records.vials.filter((vial) => vial.compoundId === id);
  const isOil = Boolean(lastLog?.amountMg) || vials.some((vial) => vial.totalMl !== null);
  const isInUse =
    findCurrentSchedule(records.schedules, id) !== null || vials.some((vial) => !vial.archivedAt);
  return {
    id,
    kind: isOil ? 'oil' : 'peptide',
    name: '',
    presetKey: null,
    concentrationMgPerMl: null,
    plannedAmounts: [],
    defaultUnit: '',
    defaultRoute: null,
    defaultSyringeMl: null,
    defaultSyringeScale: 'ml',
    isPen: false,
    deadSpaceMl: 0,
    siteIds: [],
    restingSiteIds: [],
    color: 'slate',
    createdAt: toTimestamp(nowMs),
    archivedAt: isInUse ? null : toTimestamp(nowMs),
    updatedAt: ZERO_TIMESTAMP,
  };
}

/**
 * Adds a nameless compound for each id that other records refer to and `compounds` lacks, so that
 * those records stay visible and editable. A placeholder has no concentration: none is guessed.
 */
export function addPlaceholderCompounds(records: ReferencingRecords, nowMs: number): Compound[] {
  const missingIds = new Set([
    ...records.logIndex.byCompoundId.keys(),
    ...[...records.schedules, ...records.vials].map((record) => record.compoundId),
  ]);
  records.compounds.forEach(({ id }) => missingIds.delete(id));
  return [
    ...records.compounds,
    ...[...missingIds].map((id) => createPlaceholder(id, records, nowMs)),
  ];
}
