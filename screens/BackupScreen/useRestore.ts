import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { planRestore } from '../../domain/backup/backupMerge';
import type { Backup } from '../../domain/backup/backupTypes';
import { DEFAULT_MERGE_CHOICES } from '../../domain/backup/merge/mergeRecords';
import type { RoutineChoice } from '../../domain/backup/merge/sameNameRoutines';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useProgressSubmit } from '../../hooks/useProgressSubmit';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useUndoMerge } from '../../hooks/useUndoMerge';
import type { RootScreenProps } from '../../navigation/routes';
import { selectSlotContext } from '../../store/selectors';

/** Texts come from `i18n.t`, which follows a language that the backup has just set. */
export function useRestore(backup: Backup) {
  const { state, actions, i18n } = useAppStore();
  const navigation = useNavigation<RootScreenProps<'Backup'>['navigation']>();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { undoMerge } = useUndoMerge('restore');
  const { submit, ...status } = useProgressSubmit();
  const [choices, setChoices] = useState(DEFAULT_MERGE_CHOICES);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  // Read once, so that the preview does not change under the user while the records arrive.
  const [local] = useState(state.getState);
  const plan = useMemo(
    () => planRestore(local, backup, selectSlotContext(local), choices),
    [local, backup, choices],
  );

  const lacksAppLock = backup.preferences.appLockEnabled && !local.settings.appLockEnabled;
  const hasChanges =
    plan.changesRecords ||
    plan.changesPreferences ||
    local.storageProblems.some(({ isAcknowledged }) => !isAcknowledged);
  const unansweredPairs = plan.routinePairs.filter(
    ({ id, isConflicting }) => isConflicting && !choices.routines[id],
  );

  /** Resolves to the message for a lock that the user accepted and the phone refused. */
  async function offerAppLock(): Promise<string | null> {
    const isAccepted = await confirm({
      title: i18n.t('restore.appLock.title'),
      message: i18n.t('restore.appLock.message'),
      confirmLabel: i18n.t('restore.appLock.confirm'),
      cancelLabel: i18n.t('restore.appLock.cancel'),
    });
    if (!isAccepted) return null;
    const result = await actions.setAppLockEnabled(true, i18n.t('settings.appLock.enablePrompt'));
    return result === 'success' ? null : i18n.t(`settings.appLock.${result}`);
  }

  /** Also runs where nothing visible changes, since the file may hold deletions to remember. */
  function restoreBackup(): void {
    setHasSubmitted(true);
    if (unansweredPairs.length > 0) return;
    void submit(async (onProgress) => {
      await actions.restoreBackup(backup, onProgress, choices);
      const lockMessage = lacksAppLock ? await offerAppLock() : null;
      const action = { label: i18n.t('ui.undo'), onPress: undoMerge };
      if (lockMessage) showSnackbar({ message: lockMessage });
      else if (hasChanges) showSnackbar({ message: i18n.t('restore.restored'), action });
      if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Today' });
    });
  }

  return {
    ...status,
    plan,
    hasChanges,
    choices,
    /** The first routine that still needs an answer, once the user has tried to restore. */
    unansweredPair: hasSubmitted ? unansweredPairs[0] : undefined,
    setRevivesDeleted: (revivesDeleted: boolean) => setChoices({ ...choices, revivesDeleted }),
    chooseRoutine: (pairId: string, choice: RoutineChoice | undefined) =>
      setChoices({ ...choices, routines: { ...choices.routines, [pairId]: choice } }),
    restoreBackup,
  };
}
