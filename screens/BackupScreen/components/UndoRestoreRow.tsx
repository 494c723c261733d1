import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useAppState } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useUndoRestore } from '../useUndoRestore';

export function UndoRestoreRow() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const canUndo = useAppState((state) => state.lastMerge?.source === 'restore');
  const { undoRestore, isBusy } = useUndoRestore();
  if (!canUndo) return null;

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('restore.undo.title'),
      message: t('restore.undo.message'),
      confirmLabel: t('restore.undo.label'),
    });
    if (isConfirmed) await undoRestore();
  }

  return (
    <RowGroup>
      <Row
        icon={Undo2}
        label={t('restore.undo.label')}
        caption={t('restore.undo.caption')}
        isDisabled={isBusy}
        onPress={confirmUndo}
      />
    </RowGroup>
  );
}
