import isEqual from 'lodash/isEqual';

import { PREFERENCE_NAMES } from '../../types/settings';
import type { TrackedSlot } from '../../types/slot';
import type { Collections, StoredRecords } from '../records/collections';
import { findLogSince } from '../schedules/recentLog';
import { getLogSlot, getSlotId, toSlotReference } from '../schedules/slots';
import {
  findTrackedSlot,
  isOpen,
  listFirstPendingSlots,
  type SlotContext,
} from '../schedules/slotStatus';
import type { Backup } from './backupTypes';
import { countChanges } from './merge/changeCounts';
import { createSlotContext, type MergeContext } from './merge/derivedChanges';
import { type MergeChoices, mergeRecords } from './merge/mergeRecords';
import { mergeSettings } from './merge/mergeSettings';

/** Whether a log near `slot` counts for a slot that only the other phone's timing had. */
function hasLogOfReplacedSlot(slot: TrackedSlot, merged: Collections, context: SlotContext) {
  const log = findLogSince(slot.compoundId, slot.dueAtMs - slot.gapMs / 2, context);
  const logSlot = log && getLogSlot(log);
  return logSlot !== null && findTrackedSlot(merged.schedules, logSlot, context) === null;
}

/** The open slots that the old phone may have logged: after the backup, or under another timing. */
function listUnconfirmedSlotIds(
  local: StoredRecords,
  merged: Collections,
  backup: Backup,
  context: MergeContext,
): string[] {
  const slotContext = createSlotContext(merged, context);
  return listFirstPendingSlots(merged.schedules, slotContext)
    .filter(isOpen)
    .flatMap((slot) => {
      const slotId = getSlotId(toSlotReference(slot));
      const isAfterBackup =
        slot.dueAtMs > Date.parse(backup.createdAt) &&
        backup.compounds.some(({ id }) => id === slot.compoundId);
      const isUnconfirmed =
        isAfterBackup ||
        local.settings.unconfirmedSlotIds.includes(slotId) ||
        hasLogOfReplacedSlot(slot, merged, slotContext);
      return isUnconfirmed ? slotId : [];
    });
}

/** The records after restoring `backup`, and what the preview says about them. */
export function planRestore(
  local: StoredRecords,
  backup: Backup,
  context: SlotContext,
  choices?: MergeChoices,
) {
  const { records: merged, deleted, routinePairs } = mergeRecords(local, backup, context, choices);
  const counts = countChanges({ local, incoming: backup, merged });
  const changesRecords = Object.values(counts).some(
    ({ added, changed, removed }) => added + changed + removed > 0,
  );

  const settings = mergeSettings(local.settings, backup.preferences);
  const changesPreferences = [...PREFERENCE_NAMES, 'analyticsEnabled' as const].some(
    (name) => !isEqual(settings[name], local.settings[name]),
  );
  const records: StoredRecords = {
    ...merged,
    settings:
      changesRecords || context.hasLostLogs
        ? {
            ...settings,
            unconfirmedSlotIds: listUnconfirmedSlotIds(local, merged, backup, context),
          }
        : settings,
  };
  return { records, counts, deleted, routinePairs, changesRecords, changesPreferences };
}

export type RestorePlan = ReturnType<typeof planRestore>;
