import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

const ZERO_TIMESTAMP = '1970-01-01T00:00:00.000Z';

const DEFAULT_PREFERENCES = {
  showNamesInNotifications: false,
  followUpMinutes: null,
  colorScheme: 'system',
  timeFormat: 'system',
  firstWeekday: 'system',
  language: 'system',
};

const RecordFieldsSchema = v.object({ name: v.optional(v.unknown()) });
const SettingsFieldsSchema = v.record(v.string(), v.unknown());

/**
 * Format 1 dates only the changes of logs. A record with an empty name is a built-in site or a
 * placeholder compound, which the app created, as it did a preference that has its default value.
 */
export const addUpdateTimes: MigrationStep = (collections, { timestamp }) => ({
  ...mapValues(omit(collections, 'logs', 'settings'), (records) =>
    updateRecords(records, RecordFieldsSchema, ({ name }) => ({
      updatedAt: name === '' ? ZERO_TIMESTAMP : timestamp,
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
