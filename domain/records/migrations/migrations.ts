import { addBackupSettings } from './format2/addBackupSettings';
import { addInjectionDevices } from './format2/addInjectionDevices';
import { addLogTimeZones } from './format2/addLogTimeZones';
import { addNotificationIds } from './format2/addNotificationIds';
import { addPlannedAmounts } from './format2/addPlannedAmounts';
import { addRestoreSettings } from './format2/addRestoreSettings';
import { addRotations } from './format2/addRotations';
import { addRoutineColors } from './format2/addRoutineColors';
import { addSameSitePairs } from './format2/addSameSitePairs';
import { addSupplyFields } from './format2/addSupplyFields';
import { addTimeKnownFlags } from './format2/addTimeKnownFlags';
import { measureVials } from './format2/measureVials';
import { addUpdateTimes } from './format2/addUpdateTimes';
import { convertSchedules } from './format2/convertSchedules';
import { limitEndDates } from './format2/limitEndDates';
import type { MigrationContext, MigrationStep, RawCollections } from './migrationStep';

export const FIRST_FORMAT_VERSION = 1;

/** The steps from each format to the next, in order. The first list turns format 1 into 2. */
const MIGRATIONS: MigrationStep[][] = [
  [
    // Format 2
    addNotificationIds,
    limitEndDates,
    addBackupSettings,
    addLogTimeZones,
    addTimeKnownFlags,
    addPlannedAmounts,
    addRotations,
    addRoutineColors,
    convertSchedules,
    measureVials,
    addSupplyFields,
    addInjectionDevices,
    addRestoreSettings,
    addSameSitePairs,
    // Last, so that it also dates the records that other steps create.
    addUpdateTimes,
  ],
];

/** The version that storage and backups are written in. */
export const FORMAT_VERSION = FIRST_FORMAT_VERSION + MIGRATIONS.length;

/** Brings `collections` from `version` to `FORMAT_VERSION`. The result is not yet validated. */
export const migrateCollections = (
  collections: RawCollections,
  version: number,
  context: MigrationContext,
): RawCollections =>
  MIGRATIONS.slice(version - FIRST_FORMAT_VERSION)
    .flat()
    .reduce((result, runStep) => ({ ...result, ...runStep(result, context) }), collections);
