import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { RoutineFilter } from '../../../components/routine/RoutineFilter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import type { LocalDate } from '../../../types/fields';

type HistoryFiltersProps = {
  compounds: Compound[];
  compoundId: string | null;
  selectedDate: LocalDate | null;
  onSelectCompound(compoundId: string | null): void;
  onShowNewer(): void;
  onShowLatest(): void;
};

export function HistoryFilters({
  compounds,
  compoundId,
  selectedDate,
  onSelectCompound,
  onShowNewer,
  onShowLatest,
}: HistoryFiltersProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <>
      {compounds.length > 1 && (
        <View style={styles.section}>
          <RoutineFilter
            accessibilityLabel={t('history.filter.label')}
            allLabel={t('history.filter.all')}
            compounds={compounds}
            compoundId={compoundId}
            onChange={onSelectCompound}
          />
        </View>
      )}
      {selectedDate && selectedDate !== today && (
        <View style={[styles.section, styles.buttons]}>
          {selectedDate < today && (
            <Button
              label={t('history.showNewer')}
              icon={ArrowUp}
              variant="tinted"
              isCompact
              onPress={onShowNewer}
              style={styles.button}
            />
          )}
          <Button
            label={t('history.showLatest')}
            icon={ArrowUpToLine}
            variant="tinted"
            isCompact
            onPress={onShowLatest}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
