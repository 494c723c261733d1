import upperFirst from 'lodash/upperFirst';
import { useEffect } from 'react';

import { TabScreen } from '../../components/layout/TabScreen';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { TabRouteProps } from '../../navigation/routes';
import { DayTimeline } from './components/DayTimeline';
import { HeaderButtons } from './components/HeaderButtons';
import { TodayOverview } from './components/TodayOverview';
import { WeekNavigation } from './components/WeekNavigation';
import { WeekStrip } from './components/WeekStrip';
import { useSelectedDate } from './useSelectedDate';

export function TodayScreen({ navigation }: TabRouteProps<'Today'>) {
  const { t, formatDate } = useFormatter();
  const today = useToday();
  const { selectedDate, selectDate } = useSelectedDate(today);
  const isToday = selectedDate === today;

  useEffect(
    () => navigation.addListener('tabPress', () => selectDate(today)),
    [navigation, selectDate, today],
  );

  return (
    <TabScreen
      title={isToday ? t('ui.tabs.today') : upperFirst(formatDate(selectedDate, 'longWeekday'))}
      eyebrow={upperFirst(formatDate(selectedDate, isToday ? 'long' : 'dayMonthYear'))}
      headerButtons={<HeaderButtons selectedDate={selectedDate} />}
      headerContent={<WeekStrip selectedDate={selectedDate} onSelectDate={selectDate} />}
    >
      {isToday ? (
        <TodayOverview />
      ) : (
        <>
          <WeekNavigation selectedDate={selectedDate} onSelectDate={selectDate} />
          <DayTimeline date={selectedDate} />
        </>
      )}
    </TabScreen>
  );
}
