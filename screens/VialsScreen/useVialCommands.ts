import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { canUnarchiveVial } from '../../domain/supplies/vialList';
import type { VialStatus } from '../../domain/supplies/vials';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import { selectToday } from '../../store/selectors';
import type { Vial } from '../../types/vial';

export function useVialCommands() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, actions } = useAppStore();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();

  const archiveVial = (vial: Vial) =>
    submit(async () => {
      await actions.setVialArchived(vial.id, true);
      const undoArchive = () => void submit(() => actions.setVialArchived(vial.id, false));
      showSnackbar({
        message: t('vials.actions.archived'),
        action: { label: t('ui.undo'), onPress: undoArchive },
      });
    });

  async function unarchiveVial(vial: Vial) {
    const records = state.getState();
    if (!canUnarchiveVial(vial, records, selectToday(records))) {
      navigation.navigate('Paywall', { trigger: 'vialLimit' });
      return;
    }
    await submit(async () => {
      await actions.setVialArchived(vial.id, false);
      showSnackbar({ message: t('vials.actions.unarchived') });
    });
  }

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

  return { archiveVial, unarchiveVial, deleteVial };
}
