import type { VialStatus } from '../domain/supplies/vials';
import type { Vial } from '../types/vial';
import { useAppStore } from './useAppStore';
import { useConfirm } from './useConfirm';
import { type SnackbarOptions, useSnackbar } from './useSnackbar';
import { useSubmitWithSnackbar } from './useSubmit';
import { useVialFormatter } from './useVialFormatter';
import { useVialLimit } from './useVialLimit';

type VialAction = () => Promise<void>;

export function useVialCommands(compoundId: string) {
  const { t } = useVialFormatter(compoundId);
  const { state, actions } = useAppStore();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();
  const runWithinLimit = useVialLimit();

  const runCommand = (runAction: VialAction, onDone?: () => void) =>
    void submit(async () => {
      if (await runWithinLimit(runAction)) onDone?.();
    });

  const createUndoAction = (runAction: VialAction): SnackbarOptions['action'] => ({
    label: t('ui.undo'),
    onPress: () => runCommand(runAction),
  });

  /** `onOpened` replaces the snackbar, for a screen that shows the opened vial itself. */
  function openVial({ id }: Vial, onOpened?: () => void) {
    const action = createUndoAction(() => actions.resealVial(id));
    runCommand(
      () => actions.openSealedVial(id),
      onOpened ?? (() => showSnackbar({ message: t('vials.actions.opened'), action })),
    );
  }

  const resealVial = ({ id }: Vial) =>
    runCommand(
      () => actions.resealVial(id),
      () => showSnackbar({ message: t('vials.actions.resealed') }),
    );

  function archiveVial({ id }: Vial) {
    const action = createUndoAction(() => actions.setVialArchived(id, false));
    runCommand(
      () => actions.setVialArchived(id, true),
      () => showSnackbar({ message: t('vials.actions.archived'), action }),
    );
  }

  const unarchiveVial = ({ id }: Vial) =>
    runCommand(
      () => actions.setVialArchived(id, false),
      () => showSnackbar({ message: t('vials.actions.unarchived') }),
    );

  async function deleteVial({ vial, lastUsedAt }: VialStatus) {
    const isConfirmed = await confirm({
      title: t('vials.deleteDialog.title'),
      message: t(
        lastUsedAt ? 'vials.deleteDialog.messageWithEntries' : 'vials.deleteDialog.message',
      ),
      confirmLabel: t(lastUsedAt ? 'vials.actions.archive' : 'ui.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await submit(async () => {
      await actions.deleteVial(vial.id);
      const isArchived = state.getState().vials.some(({ id }) => id === vial.id);
      showSnackbar({ message: t(isArchived ? 'vials.actions.archived' : 'vials.actions.deleted') });
    });
  }

  return { openVial, resealVial, archiveVial, unarchiveVial, deleteVial };
}
