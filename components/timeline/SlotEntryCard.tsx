import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotEntry } from '../../domain/history/timeline';
import { useServices } from '../../hooks/useAppStore';
import { AppText } from '../content/AppText';
import { EntryCard } from './EntryCard';
import { SkippedSlotSheet } from './SkippedSlotSheet';

export function SlotEntryCard({ entry }: { entry: SlotEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { status, slot, instantMs } = entry;
  const isLate = status === 'missed' || status === 'overdue';

  // A slot can be skipped before it is due.
  const openLogForm = () =>
    navigation.navigate('LogForm', { slot, takenAtMs: Math.min(instantMs, clock.getNowMs()) });

  const pressHandlers = {
    missed: openLogForm,
    due: openLogForm,
    overdue: openLogForm,
    moved: undefined,
    skipped: () => setIsSheetOpen(true),
    upcoming: undefined,
  };

  return (
    <>
      <EntryCard entry={entry} onPress={pressHandlers[status]}>
        <AppText variant="caption" weight="medium" color={isLate ? 'danger' : 'textSecondary'}>
          {t(`history.entry.${status}`)}
        </AppText>
      </EntryCard>
      {isSheetOpen && (
        <SkippedSlotSheet entry={entry} onLog={openLogForm} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
