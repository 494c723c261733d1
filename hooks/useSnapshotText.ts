import type { Snapshot } from '../domain/backup/snapshot';
import { joinDetails } from '../utils/format/joinDetails';
import { useConfirm } from './useConfirm';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

/** The text that both offers of a safety copy show. */
export function useSnapshotText() {
  const { t, formatRelativeDateTime } = useFormatter();
  const today = useToday();
  const confirm = useConfirm();

  /** "Today, 07:20 · 12 entries" */
  const describeSnapshot = ({ backup }: Snapshot) =>
    joinDetails([
      formatRelativeDateTime(Date.parse(backup.createdAt), today),
      t('export.logCount', { count: backup.logs.length }),
    ]);

  const confirmDiscard = () =>
    confirm({
      title: t('safetyCopy.discard.title'),
      message: t('safetyCopy.discard.message'),
      confirmLabel: t('ui.delete'),
      isDestructive: true,
    });

  return { describeSnapshot, confirmDiscard };
}
