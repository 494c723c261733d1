import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import * as v from 'valibot';

import type { Backup, BackupRecords, BackupResult } from '../../types/backup';
import { TimestampSchema } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import { PreferencesSchema, type Settings } from '../../types/settings';
import { InvalidRecordError, isCalendarDate, parseRecords } from './backupRecords';
import { toTimestamp } from '../time/localTime';
import { listLogs } from '../logs/logGroup';
import type { LogIndex } from '../logs/logIndex';
import { mapChunks, runToCompletion, type SteppedTask } from '../records/steppedTask';

export const MAX_BACKUP_SIZE_BYTES = 100_000_000;

const BACKUP_FORMAT = 'pinwheel-backup';
const BACKUP_VERSION = 1;
const FILE_SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;

const FormatSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT) });
const NewerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });
const RecordListSchema = v.custom<unknown[]>(Array.isArray);
const SectionsSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: v.pipe(TimestampSchema, v.check(isCalendarDate)),
  preferences: PreferencesSchema,
  compounds: RecordListSchema,
  schedules: RecordListSchema,
  sites: RecordListSchema,
  vials: RecordListSchema,
  skippedSlots: RecordListSchema,
  snoozedSlots: RecordListSchema,
  logs: RecordListSchema,
});

/** What the phone holds. */
export type LocalRecords = Omit<BackupRecords, 'schedules' | 'logs'> & {
  schedules: Schedule[];
  logIndex: LogIndex;
  settings: Settings;
};

export const createBackup = (records: LocalRecords, nowMs: number): Backup => ({
  createdAt: toTimestamp(nowMs),
  // Parsing drops every setting that is not a preference.
  preferences: v.parse(PreferencesSchema, records.settings),
  compounds: records.compounds,
  schedules: records.schedules.map(({ notificationIds, ...schedule }) => schedule),
  sites: records.sites,
  vials: records.vials,
  skippedSlots: records.skippedSlots,
  snoozedSlots: records.snoozedSlots,
  logs: listLogs(records.logIndex.all),
});

/** The logs, which are the only long section, come last and are serialized in chunks. */
export function* serializeBackup({ logs, ...sections }: Backup): SteppedTask<string> {
  const head = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...sections });
  const logChunks = yield* mapChunks(logs, (chunk) => JSON.stringify(chunk).slice(1, -1));
  return `${head.slice(0, -1)},"logs":[${logChunks.join(',')}]}\n`;
}

/** Tells a cut-off or damaged backup from another file that is not JSON. */
function isBackupFragment(text: string): boolean {
  const start = text.slice(0, 200).replace(/\s/g, '');
  return FILE_SIGNATURE.startsWith(start) || text.includes(`"${BACKUP_FORMAT}"`);
}

function* parseSections(sections: v.InferOutput<typeof SectionsSchema>): SteppedTask<Backup> {
  return {
    createdAt: sections.createdAt,
    preferences: sections.preferences,
    compounds: runToCompletion(parseRecords('compounds', sections.compounds)),
    schedules: runToCompletion(parseRecords('schedules', sections.schedules)),
    sites: runToCompletion(parseRecords('sites', sections.sites)),
    vials: runToCompletion(parseRecords('vials', sections.vials)),
    skippedSlots: runToCompletion(parseRecords('skippedSlots', sections.skippedSlots)),
    snoozedSlots: runToCompletion(parseRecords('snoozedSlots', sections.snoozedSlots)),
    logs: yield* parseRecords('logs', sections.logs),
  };
}

/** Validates the whole file. The result names the first fault; no text makes it throw. */
export function* parseBackupInSteps(text: string): SteppedTask<BackupResult> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return { ok: false, errorCode: 'empty' };

  const value: unknown = attempt(JSON.parse, json);
  if (isError(value)) {
    return { ok: false, errorCode: isBackupFragment(json) ? 'truncated' : 'foreign' };
  }
  if (!v.is(FormatSchema, value)) return { ok: false, errorCode: 'foreign' };
  if (v.is(NewerVersionSchema, value)) return { ok: false, errorCode: 'newerVersion' };

  const sections = v.safeParse(SectionsSchema, value);
  if (!sections.success) {
    const fieldPath = v.getDotPath(sections.issues[0]) ?? '';
    return { ok: false, errorCode: 'invalidSection', fieldPath };
  }
  try {
    return { ok: true, backup: yield* parseSections(sections.output) };
  } catch (error) {
    if (error instanceof InvalidRecordError) return { ok: false, ...error.details };
    throw error;
  }
}

export const parseBackup = (text: string): BackupResult =>
  runToCompletion(parseBackupInSteps(text));
