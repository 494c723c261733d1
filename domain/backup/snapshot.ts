import attempt from 'lodash/attempt';
import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import { RECORDS_PER_PAGE } from '../../constants/limits';
import type { Schedule } from '../../types/schedule';
import { PREFERENCE_NAMES, type Settings, SettingsSchema } from '../../types/settings';
import type { SlotReference } from '../../types/slot';
import { isPlaceholderCompound } from '../compounds/placeholderCompounds';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type StoredRecords,
} from '../records/collections';
import { omitKeys } from '../records/omitKeys';
import { getTombstoneId } from '../records/recordVersions';
import { getLogSlot, getSlotId, isSameSlot, toSlotReference } from '../schedules/slots';
import { listFirstPendingSlots, type SlotContext } from '../schedules/slotStatus';
import { createBackup, parseBackup, serializeBackup } from './backup';
import type { Backup } from './backupTypes';

/** About 250 logs, which take less than a frame to serialize and write. */
const MIN_PART_LENGTH = 100_000;

/** The settings that a restore from a backup file does not set. */
const DeviceSettingsSchema = v.pick(SettingsSchema, [
  'analyticsEnabled',
  'appLockEnabled',
  'backupKey',
  'isBackupEncrypted',
  'lastBackupAt',
]);

export type Snapshot = {
  deviceSettings: v.InferOutput<typeof DeviceSettingsSchema>;
  backup: Backup;
};

export const getDeviceSettings = (settings: Settings) => v.parse(DeviceSettingsSchema, settings);

/** Counts tombstones and no placeholders, so that a loss lowers the result and a deletion does not. */
export const countRecords = (collections: Collections): number =>
  sumBy(COLLECTION_NAMES, (name) => collections[name].length) -
  collections.compounds.filter(isPlaceholderCompound).length;

/** Every phone has sites, and tombstones alone restore nothing. */
export const needsSnapshot = (collections: Collections): boolean =>
  COLLECTION_NAMES.some(
    (name) => name !== 'sites' && name !== 'tombstones' && collections[name].length > 0,
  );

export const hasSlotLog = ({ logs }: Backup, slot: SlotReference): boolean =>
  logs.some((log) => isSameSlot(getLogSlot(log), slot));

/** The ids of the current slots that the phone has pending and `backup` has logged. */
export const listLostSlotIds = (schedules: Schedule[], backup: Backup, context: SlotContext) =>
  listFirstPendingSlots(schedules, context)
    .map(toSlotReference)
    .filter((slot) => hasSlotLog(backup, slot))
    .map(getSlotId);

/** Yields the file in parts: a line of device settings, then the text of a plain backup. */
export function* serializeSnapshot(records: StoredRecords, nowMs: number): Generator<string> {
  const backup = createBackup(records, nowMs);
  const settingsLine = JSON.stringify(getDeviceSettings(records.settings));
  const unclosedBackupText = serializeBackup(omitKeys(backup, COLLECTION_NAMES)).slice(0, -1);
  let part = `${settingsLine}\n${unclosedBackupText}`;
  for (const name of COLLECTION_NAMES) {
    part += `,"${name}":[`;
    for (const [index, page] of chunk<object>(backup[name], RECORDS_PER_PAGE).entries()) {
      if (part.length >= MIN_PART_LENGTH) {
        yield part;
        part = '';
      }
      part += (index === 0 ? '' : ',') + JSON.stringify(page).slice(1, -1);
    }
    part += ']';
  }
  yield `${part}}`;
}

/** Null where the text is damaged or in a newer format. */
export async function parseSnapshot(text: string, timeZone: string): Promise<Snapshot | null> {
  const lineEndIndex = text.indexOf('\n');
  const settings = v.safeParse(
    DeviceSettingsSchema,
    attempt(JSON.parse, text.slice(0, lineEndIndex)),
  );
  if (!settings.success) return null;
  const result = await parseBackup(text.slice(lineEndIndex + 1), { timeZone });
  return result.ok ? { deviceSettings: settings.output, backup: result.backup } : null;
}

/** Whether `backup` holds a change that the phone lacks, and has not replaced or deleted since. */
export function hasLostChanges(phone: StoredRecords, backup: Backup): boolean {
  const deletions = phone.tombstones.map(({ id, updatedAt }) => [id, updatedAt] as const);

  function hasLostRecord<Name extends CollectionName>(name: Name): boolean {
    const [phoneRecords, backupRecords]: [Collections, Collections] = [phone, backup];
    const updatedAtById = new Map(deletions);
    for (const record of phoneRecords[name]) {
      updatedAtById.set(getTombstoneId(name, record), record.updatedAt);
    }
    return backupRecords[name].some(
      (record) => record.updatedAt > (updatedAtById.get(getTombstoneId(name, record)) ?? ''),
    );
  }

  return (
    COLLECTION_NAMES.some((name) => name !== 'tombstones' && hasLostRecord(name)) ||
    PREFERENCE_NAMES.some(
      (name) =>
        (backup.preferences.preferencesUpdatedAt[name] ?? '') >
        (phone.settings.preferencesUpdatedAt[name] ?? ''),
    )
  );
}
