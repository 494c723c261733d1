import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import type { PlanChangeEntry } from '../../domain/history/planChangeEntries';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../store/recordLists';
import { formatPlanChange } from '../../utils/format/planText';
import { IconTile } from '../content/IconTile';
import { EntryDetail, EntryRow } from './EntryRow';

export function PlanChangeRow({ entry: { compoundId, change } }: { entry: PlanChangeEntry }) {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const compound = useAppState((state) => findById(state.compounds, compoundId));
  const detail = formatter.t('plan.changed', { change: formatPlanChange(change, formatter) });
  return (
    <EntryRow
      tile={<IconTile icon={ClipboardList} tone={compound?.color} size="small" />}
      title={formatter.formatCompoundName(compound)}
      instantMs={null}
      spokenDetails={[detail]}
      onPress={() => navigation.navigate('Plan', { compoundId })}
    >
      <EntryDetail text={detail} />
    </EntryRow>
  );
}
