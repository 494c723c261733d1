import { createBackupActions } from './actions/backupActions';
import { createBillingActions } from './actions/billingActions';
import { createCompoundActions } from './actions/compoundActions';
import { createDeleteAllData } from './actions/deleteAllData';
import { createExportActions } from './actions/exportActions';
import { createFilePicker } from './actions/filePicker';
import { createImportActions } from './actions/importActions';
import { createLockActions } from './actions/lockActions';
import { createLogActions } from './actions/logActions';
import { createPlanActions } from './actions/planActions';
import { createObservationActions } from './actions/observationActions';
import { createRestoreActions } from './actions/restoreActions';
import { createScheduleActions } from './actions/scheduleActions';
import { createSettingsActions } from './actions/settingsActions';
import { createSiteActions } from './actions/siteActions';
import { createSlotActions } from './actions/slotActions';
import { createStorageActions } from './actions/storageActions';
import { createSupplyActions } from './actions/supplyActions';
import { createVialActions } from './actions/vialActions';
import { createReminderActions } from './reminders/reminderActions';
import { createSnapshotActions } from './snapshots/snapshotActions';
import type { StoreContext } from './storeContext';

export function createAppActions(context: StoreContext) {
  const lockActions = createLockActions(context);
  const pickFile = createFilePicker(context.services.files, lockActions);
  const billingActions = createBillingActions(context, lockActions);
  const { deleteStoredRecords, ...storageActions } = createStorageActions(context);
  const { deleteSnapshotsThen, ...snapshotActions } = createSnapshotActions(
    context,
    storageActions.waitForValidation,
  );
  const { removeAllNotifications, ...reminderActions } = createReminderActions(
    context,
    lockActions,
  );

  const deleteAllData = createDeleteAllData(context, {
    deleteStoredRecords: () => deleteSnapshotsThen(deleteStoredRecords),
    cleanupSteps: [removeAllNotifications, () => context.services.files.deleteExportedFiles()],
    refreshBillingStatus: billingActions.refreshBillingStatus,
  });

  return {
    ...createCompoundActions(context),
    ...createPlanActions(context),
    ...createScheduleActions(context),
    ...createSlotActions(context),
    ...createLogActions(context),
    ...createObservationActions(context),
    ...createSiteActions(context),
    ...createVialActions(context),
    ...createSupplyActions(context),
    ...createSettingsActions(context),
    ...createBackupActions(context, lockActions),
    ...createRestoreActions(
      context,
      pickFile,
      reminderActions.requestNotificationPermission,
      snapshotActions.saveSnapshot,
    ),
    ...createImportActions(context, pickFile, snapshotActions.saveSnapshot),
    ...createExportActions(context, lockActions),
    ...lockActions,
    ...billingActions,
    ...storageActions,
    ...snapshotActions,
    ...reminderActions,
    deleteAllData,
  };
}

export type AppActions = ReturnType<typeof createAppActions>;
