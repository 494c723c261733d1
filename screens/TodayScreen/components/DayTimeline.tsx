import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { TimelineRow } from '../../../components/timeline/TimelineRow';
import { addObservationEntries } from '../../../domain/history/timeline';
import { getDateRange } from '../../../domain/time/localTime';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { selectObservations } from '../../../store/measurementSelectors';
import type { LocalDate } from '../../../types/fields';
import { useDayEntries } from '../useDayEntries';

export function DayTimeline({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const observations = useAppState(selectObservations);
  const timeZone = useAppState((state) => state.displayTimeZone);
  const range = getDateRange(date, date, timeZone);
  const entries = addObservationEntries(useDayEntries(date), observations, range);
  if (entries.length > 0) {
    return (
      <View>
        {entries.map((entry, index) => (
          <TimelineRow
            key={entry.id}
            entry={entry}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    );
  }

  const tense = date < today ? 'past' : 'future';
  return (
    <EmptyState
      icon={CalendarDays}
      tone="neutral"
      title={t(`today.day.${tense}Title`)}
      message={t(`today.day.${tense}Message`)}
    />
  );
}
