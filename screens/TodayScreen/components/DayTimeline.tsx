import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { useToday } from '../../../hooks/useToday';
import type { LocalDate } from '../../../types/fields';
import { useDayEntries } from '../useDayEntries';
import { EntryGroup } from './EntryGroup';

export function DayTimeline({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useDayEntries(date);
  if (entries.length > 0) return <EntryGroup entries={entries} />;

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
