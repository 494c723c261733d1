import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SlotEntry } from '../../domain/history/timeline';
import { useAppState, useServices } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import type { ColorToken } from '../../theme/colors';
import { RADIUS, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { DayStatusMark } from '../calendar/DayStatusMark';
import { EntryDetail, EntryRow } from './EntryRow';
import { SkippedSlotSheet } from './SkippedSlotSheet';

const TILE_FILLS: Record<SlotEntry['status'], ColorToken> = {
  due: 'primaryTint',
  upcoming: 'panel',
  overdue: 'dangerTint',
  missed: 'dangerTint',
  moved: 'panel',
  skipped: 'panel',
};

export function SlotEntryRow({ entry }: { entry: SlotEntry }) {
  const { t, formatCompoundName } = useFormatter();
  const { colors } = useTheme();
  const compound = useAppState(({ compounds }) => findById(compounds, entry.compoundId));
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
      <EntryRow
        tile={
          <View style={[styles.tile, { backgroundColor: colors[TILE_FILLS[status]] }]}>
            <DayStatusMark status={status} size={SIZES.icon} />
          </View>
        }
        title={formatCompoundName(compound)}
        instantMs={instantMs}
        spokenStatus={t(`ui.dayStatus.${status}`)}
        onPress={pressHandlers[status]}
      >
        <EntryDetail text={t(`history.entry.${status}`)} color={isLate ? 'danger' : undefined} />
      </EntryRow>
      {isSheetOpen && (
        <SkippedSlotSheet entry={entry} onLog={openLogForm} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.smallIconTile,
    height: SIZES.smallIconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
