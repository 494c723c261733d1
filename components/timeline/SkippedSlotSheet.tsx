import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { SlotEntry } from '../../domain/history/timeline';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { findById } from '../../store/recordLists';
import { ActionSheet } from '../overlays/ActionSheet';

type SkippedSlotSheetProps = { entry: SlotEntry; onLog(): void; onClose(): void };

export function SkippedSlotSheet({ entry, onLog, onClose }: SkippedSlotSheetProps) {
  const { t, formatCompoundName, formatRelativeDateTime } = useFormatter();
  const actions = useActions();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();
  const compound = useAppState(({ compounds }) => findById(compounds, entry.compoundId));

  const undoSkip = () =>
    submit(async () => {
      await actions.undoSkip(entry.slot);
      showSnackbar({ message: t('history.skipped.undone') });
    });

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={formatCompoundName(compound)}
      subtitle={t('history.skipped.subtitle', {
        time: formatRelativeDateTime(entry.instantMs, today, { isInline: true }),
      })}
      actions={[
        { label: t('history.skipped.log'), icon: Plus, onPress: onLog },
        { label: t('history.skipped.undo'), icon: Undo2, onPress: undoSkip },
      ]}
    />
  );
}
