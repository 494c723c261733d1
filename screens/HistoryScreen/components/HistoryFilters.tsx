import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { RoutineFilter } from '../../../components/routine/RoutineFilter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import type { Compound } from '../../../types/compound';
import type { LocalDate } from '../../../types/fields';
import { HistorySearchField } from './HistorySearchField';

type HistoryFiltersProps = {
  compounds: Compound[];
  compoundId: string | null;
  selectedDate: LocalDate | null;
  /** Null while the user is not searching. */
  searchText: string | null;
  isSearchable: boolean;
  onSearchTextChange(text: string | null): void;
  onSelectCompound(compoundId: string | null): void;
  onShowNewer(): void;
  onShowLatest(): void;
};

export function HistoryFilters({
  compounds,
  compoundId,
  selectedDate,
  searchText,
  isSearchable,
  onSearchTextChange,
  onSelectCompound,
  onShowNewer,
  onShowLatest,
}: HistoryFiltersProps) {
  const { t } = useTranslation();
  const today = useToday();
  const hasFilter = compounds.length > 1;
  // Beside the filter's chips, the field waits behind a button.
  const hasSearchButton = hasFilter && searchText === null;
  return (
    <>
      {isSearchable && !hasSearchButton && (
        <View style={styles.section}>
          <HistorySearchField text={searchText} onChange={onSearchTextChange} />
        </View>
      )}
      {hasFilter && (
        <View style={styles.section}>
          <RoutineFilter
            accessibilityLabel={t('history.filter.label')}
            allLabel={t('history.filter.all')}
            compounds={compounds}
            compoundId={compoundId}
            onChange={onSelectCompound}
          >
            {hasSearchButton && (
              <IconButton
                icon={Search}
                accessibilityLabel={t('history.search.label')}
                onPress={() => onSearchTextChange('')}
              />
            )}
          </RoutineFilter>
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
