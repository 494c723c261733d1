import mapValues from 'lodash/mapValues';
import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';
import { omitKeys } from '../../omitKeys';

const ZERO_TIMESTAMP = '1970-01-01T00:00:00.000Z';

/** Format 2's defaults. A value that differs is dated, so that it outlasts a move to a new phone. */
const DEFAULT_PREFERENCES = {
  showNamesInNotifications: false,
  followUpMinutes: 120,
  colorScheme: 'system',
  timeFormat: 'system',
  firstWeekday: 'system',
  language: 'system',
};

const BUILT_IN_SITE_IDS = [
  'thigh',
  'hip',
  'shoulder',
  'glute',
  'lowerAbdomen',
  'upperAbdomen',
  'flank',
  'upperArm',
].flatMap((region) => [`${region}-L`, `${region}-R`]);

const RecordFieldsSchema = v.object({
  id: v.optional(v.string()),
  name: v.optional(v.string()),
  order: v.optional(v.number()),
});
const SettingsFieldsSchema = v.record(v.string(), v.unknown());

/** A placeholder compound, or a built-in site at its default position. */
const isUntouchedDefault = ({ id, name, order }: v.InferInput<typeof RecordFieldsSchema>) =>
  name === '' && (order === undefined || BUILT_IN_SITE_IDS[order] === id);

/** Format 1 dates only the changes of logs. */
export const addUpdateTimes: MigrationStep = (collections, { timestamp }) => ({
  ...mapValues(omitKeys(collections, ['logs', 'settings']), (records) =>
    updateRecords(records, RecordFieldsSchema, (record) => ({
      updatedAt: isUntouchedDefault(record) ? ZERO_TIMESTAMP : timestamp,
    })),
  ),
  settings: updateRecords(collections.settings, SettingsFieldsSchema, (settings) => ({
    preferencesUpdatedAt: Object.fromEntries(
      Object.entries(DEFAULT_PREFERENCES)
        .filter(([name, value]) => settings[name] !== value)
        .map(([name]) => [name, timestamp]),
    ),
  })),
});
