import { useNavigation } from '@react-navigation/native';

import type { PlannedLogEntry } from '../../domain/history/timeline';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { findById } from '../../store/recordLists';
import { RoutineTile } from '../routine/RoutineTile';
import { EntryDetail, EntryRow } from './EntryRow';

/** A slot whose log is listed on another day. */
export function PlannedLogRow({ entry }: { entry: PlannedLogEntry }) {
  const { t, formatCompoundName, formatRecordTime } = useFormatter();
  const navigation = useNavigation();
  const compound = useAppState(({ compounds }) => findById(compounds, entry.compoundId));
  const when = formatRecordTime(entry.log, useToday(), { isInline: true });
  const text = t('history.entry.loggedOnOtherDay', { when });

  return (
    <EntryRow
      tile={<RoutineTile compound={compound} size="small" />}
      title={formatCompoundName(compound)}
      instantMs={entry.instantMs}
      spokenStatus={t('ui.dayStatus.logged')}
      spokenDetails={[text]}
      onPress={() => navigation.navigate('LogForm', { logId: entry.log.id })}
    >
      <EntryDetail text={text} />
    </EntryRow>
  );
}
