import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { TabScreen } from '../../components/layout/TabScreen';
import type { TabRouteProps } from '../../navigation/routes';
import type { LocalDate } from '../../types/fields';
import { HistoryEmptyState } from './components/HistoryEmptyState';
import { HistoryFilters } from './components/HistoryFilters';
import { HistoryList } from './components/HistoryList';
import { MonthCalendar } from './components/MonthCalendar';
import { useHistoryList } from './useHistoryList';

/** In a shorter window the open calendar leaves no room for the selected day's entries. */
const MIN_HEIGHT_FOR_CALENDAR_AND_LIST = 760;

export function HistoryScreen({ route, navigation }: TabRouteProps<'History'>) {
  const { t } = useTranslation();
  const isWindowShort = useWindowDimensions().height < MIN_HEIGHT_FOR_CALENDAR_AND_LIST;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { listRef, compound, selectedDate, selectDate, ...history } = useHistoryList(route.params);

  const handleSelectDate = useCallback(
    (date: LocalDate) => {
      selectDate(date);
      if (isWindowShort) setIsCalendarOpen(false);
    },
    [selectDate, isWindowShort],
  );

  return (
    <TabScreen
      title={t('ui.tabs.history')}
      isScrollable={false}
      headerButtons={
        <>
          <IconButton
            icon={ChartLine}
            accessibilityLabel={t('measurements.title')}
            onPress={() => navigation.navigate('Measurements')}
          />
          <IconButton
            icon={CalendarDays}
            accessibilityLabel={t('history.calendar.label')}
            isExpanded={isCalendarOpen}
            onPress={() => setIsCalendarOpen(!isCalendarOpen)}
          />
          <IconButton
            icon={Share}
            accessibilityLabel={t('history.export')}
            onPress={() => navigation.navigate('Export', { compoundId: compound?.id })}
          />
        </>
      }
      headerContent={
        isCalendarOpen && (
          <MonthCalendar
            compoundId={compound?.id}
            selectedDate={selectedDate}
            onSelectDate={handleSelectDate}
          />
        )
      }
    >
      <HistoryList
        listRef={listRef}
        items={history.items}
        onEndReached={history.showOlderEntries}
        header={
          <HistoryFilters
            compounds={history.compounds}
            compoundId={compound?.id ?? null}
            selectedDate={selectedDate}
            searchText={history.searchText}
            isSearchable={history.items.length > 0 || history.searchText !== null}
            onSearchTextChange={history.changeSearchText}
            onSelectCompound={history.selectCompound}
            onShowNewer={history.showNewerEntries}
            onShowLatest={() => selectDate(null)}
          />
        }
        emptyState={
          <HistoryEmptyState
            searchedText={history.searchedText}
            compound={compound}
            hasCompounds={history.compounds.some(({ archivedAt }) => !archivedAt)}
            onShowAll={() => history.selectCompound(null)}
          />
        }
      />
    </TabScreen>
  );
}
