import maxBy from 'lodash/maxBy';

import type { Schedule } from '../../../types/schedule';
import { COLLECTIONS, type Collections, mapCollections } from '../../records/collections';
import { getTombstoneId, mapDeletionTimes } from '../../records/recordVersions';
import { stampRecords } from '../../records/stampChanges';
import { reviseSchedule } from '../../schedules/scheduleRevision';
import { findCurrentSchedule } from '../../schedules/timing';
import { createSlotContext, type MergeContext } from './derivedChanges';

type Archivable = { id: string; archivedAt: string | null };

/** Those of `records` that are archived, although `incomingRecords` has them in use. */
const listArchivedSince = <Item extends Archivable>(records: Item[], incomingRecords: Item[]) =>
  records.filter(
    ({ id, archivedAt }) =>
      archivedAt && incomingRecords.some((record) => record.id === id && !record.archivedAt),
  );

/** The records of `incoming` that only a tombstone of the user's keeps out of `merged`. */
function listRemovedRecords(merged: Collections, incoming: Collections): Collections {
  const deletionTimes = mapDeletionTimes(merged.tombstones);
  return mapCollections((name) => {
    // A snooze is removed once it is over.
    if (name === 'snoozedSlots' || deletionTimes.size === 0) return [];
    const { getId } = COLLECTIONS[name];
    const mergedIds = new Set(merged[name].map(getId));
    return incoming[name].filter(
      (record) =>
        !mergedIds.has(getId(record)) &&
        record.updatedAt < (deletionTimes.get(getTombstoneId(name, record)) ?? ''),
    );
  });
}

/** A skip that was removed before its schedule was undone, and would cancel a reminder again. */
function listSkipsOfRemovedSchedules({ tombstones }: Collections, removed: Collections) {
  const deletionTimes = mapDeletionTimes(tombstones);
  return removed.skippedSlots.filter((skip) => {
    const schedule = removed.schedules.find(({ id }) => id === skip.scheduleId);
    const skipRemovedAt = deletionTimes.get(getTombstoneId('skippedSlots', skip));
    return schedule && skipRemovedAt === deletionTimes.get(getTombstoneId('schedules', schedule));
  });
}

/**
 * What the file has in use and the phone has deleted. A compound, schedule or site that was deleted
 * by archiving is listed as the phone has it, with the changes made before that.
 */
export function listDeletedRecords(merged: Collections, incoming: Collections): Collections {
  const removed = listRemovedRecords(merged, incoming);
  const compounds = listArchivedSince(merged.compounds, incoming.compounds);
  const isArchivedWithCompound = (record: Archivable & { compoundId: string }) =>
    compounds.some(
      ({ id, archivedAt }) => id === record.compoundId && archivedAt === record.archivedAt,
    );

  const archivedSchedules = [
    ...listArchivedSince(merged.schedules, incoming.schedules),
    ...merged.schedules.filter(isArchivedWithCompound),
  ];
  const schedules = merged.compounds.flatMap(({ id }) => {
    if (findCurrentSchedule(merged.schedules, id)) return [];
    const candidates = archivedSchedules.filter(({ compoundId }) => compoundId === id);
    return maxBy(candidates, 'archivedAt') ?? [];
  });

  return {
    ...removed,
    compounds: [...removed.compounds, ...compounds],
    schedules: [...removed.schedules, ...schedules],
    skippedSlots: listSkipsOfRemovedSchedules(merged, removed),
    sites: [...removed.sites, ...listArchivedSince(merged.sites, incoming.sites)],
    vials: [...removed.vials, ...merged.vials.filter(isArchivedWithCompound)],
  };
}

/** Bringing `deleted` back is the user's change, made now. An archived schedule resumes. */
export function reviveRecords(
  { merged, incoming, deleted }: Record<'merged' | 'incoming' | 'deleted', Collections>,
  context: MergeContext,
): Collections {
  const revived = mapCollections((name) => {
    const storedRecords = new Set(merged[name]);
    const deletedRecords = new Set(deleted[name]);
    return merged[name]
      .map((record) => (deletedRecords.has(record) ? { ...record, archivedAt: null } : record))
      .concat(deleted[name].filter((record) => !storedRecords.has(record)));
  });

  const slotContext = createSlotContext(revived, context);
  function resumeIfRevived(schedule: Schedule): Schedule {
    const stored = merged.schedules.find(({ id }) => id === schedule.id);
    if (!stored?.archivedAt || schedule.archivedAt) return schedule;
    const active = incoming.schedules.find(({ id }) => id === schedule.id)?.active ?? true;
    return reviseSchedule(schedule, { timing: schedule, active }, slotContext);
  }

  const changes = { ...revived, schedules: revived.schedules.map(resumeIfRevived) };
  return { ...merged, ...stampRecords(merged, changes, context.nowMs) };
}
