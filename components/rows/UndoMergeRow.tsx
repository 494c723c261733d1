import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useAppState } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useUndoMerge } from '../../hooks/useUndoMerge';
import type { LastMerge } from '../../store/appState';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

type UndoMergeRowProps = { source: LastMerge['source']; onUndo?(): void };

/** Shows while the last restore or import is that of `source`. */
export function UndoMergeRow({ source, onUndo }: UndoMergeRowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const canUndo = useAppState((state) => state.lastMerge?.source === source);
  const { undoMerge, isBusy } = useUndoMerge(source);
  if (!canUndo) return null;

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${source}.undo.title`),
      message: t('restore.undo.message'),
      confirmLabel: t(`${source}.undo.label`),
    });
    if (isConfirmed && (await undoMerge())) onUndo?.();
  }

  return (
    <RowGroup>
      <Row
        icon={Undo2}
        label={t(`${source}.undo.label`)}
        caption={t(`${source}.undo.caption`)}
        isDisabled={isBusy}
        onPress={confirmUndo}
      />
    </RowGroup>
  );
}
