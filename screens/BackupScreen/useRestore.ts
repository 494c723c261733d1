import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { planRestore } from '../../domain/backup/backupMerge';
import { useAppStore } from '../../hooks/useAppStore';
import { useProgressSubmit } from '../../hooks/useProgressSubmit';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { RootScreenProps } from '../../navigation/routes';
import type { Backup } from '../../domain/backup/backupTypes';

export function useRestore(backup: Backup) {
  const { state, actions, i18n } = useAppStore();
  const navigation = useNavigation<RootScreenProps<'Backup'>['navigation']>();
  const showSnackbar = useSnackbar();
  const { submit, ...status } = useProgressSubmit();
  // Planned once, so that the preview does not change under the user while the records arrive.
  const [plan] = useState(() => planRestore(state.getState(), backup));

  const restoreBackup = () =>
    submit(async (onProgress) => {
      await actions.restoreBackup(backup, onProgress);
      // `i18n.t` follows a language that the backup has just set.
      showSnackbar({ message: i18n.t('backup.preview.restored') });
      if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Today' });
    });

  const hasChanges =
    plan.adoptsPreferences ||
    Object.values(plan.missingRecords).some((records) => records.length > 0);

  return { ...status, plan, hasChanges, restoreBackup };
}
