import { useNavigation } from '@react-navigation/native';

import type { PlannedLogEntry } from '../../domain/history/timeline';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../content/AppText';
import { EntryCard } from './EntryCard';

/** A slot whose log is listed on another day. */
export function PlannedLogCard({ entry }: { entry: PlannedLogEntry }) {
  const { t, formatRecordTime } = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const logId = entry.log.id;
  const when = formatRecordTime(entry.log, today, { isInline: true });
  const text = t('history.entry.loggedOnOtherDay', { when });

  return (
    <EntryCard
      entry={{ ...entry, status: 'logged' }}
      spokenDetails={[text]}
      onPress={() => navigation.navigate('LogForm', { logId })}
    >
      <AppText variant="caption" weight="medium" color="textSecondary">
        {text}
      </AppText>
    </EntryCard>
  );
}
