import { addPlaceholderCompounds } from '../../compounds/placeholderCompounds';
import { createLogIndex } from '../../logs/logIndex';
import type { Collections } from '../../records/collections';
import { listDeletedRecords, reviveRecords } from './deletedRecords';
import type { MergeContext } from './derivedChanges';
import { mergeVersions } from './mergeVersions';
import { resolveConflicts } from './resolveConflicts';
import { joinRoutines, listRoutinePairs, type RoutineChoice } from './sameNameRoutines';

export type MergeChoices = {
  /** Brings back what the file has and the phone has deleted since. */
  revivesDeleted: boolean;
  /** By the id of a `RoutinePair`. */
  routines: Partial<Record<string, RoutineChoice>>;
};

export const DEFAULT_MERGE_CHOICES: MergeChoices = { revivesDeleted: false, routines: {} };

/** Merges the records of a file into the phone's. Also returns what `choices` can decide on. */
export function mergeRecords(
  local: Collections,
  incoming: Collections,
  context: MergeContext,
  choices = DEFAULT_MERGE_CHOICES,
) {
  const latest = mergeVersions(local, incoming);
  const deleted = listDeletedRecords(latest, incoming);
  const merged = choices.revivesDeleted
    ? reviveRecords({ merged: latest, incoming, deleted }, context)
    : latest;

  const routinePairs = listRoutinePairs({ local, incoming, merged }, context);
  const joined = routinePairs.reduce(
    (records, pair) => joinRoutines(records, pair, choices.routines[pair.id], context),
    merged,
  );
  const resolved = resolveConflicts(joined, context);
  const logIndex = createLogIndex(resolved.logs);
  const compounds = addPlaceholderCompounds({ ...resolved, logIndex }, context.nowMs);
  return { records: { ...resolved, compounds }, deleted, routinePairs };
}
