import Undo2 from 'lucide-react-native/icons/undo-2';

import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { VISIBLE_COLLECTION_NAMES } from '../../../domain/backup/merge/changeCounts';
import type { Collections } from '../../../domain/records/collections';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/format/joinDetails';

type DeletedRecordsSwitchProps = {
  deleted: Collections;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function DeletedRecordsSwitch({ deleted, isOn, onChange }: DeletedRecordsSwitchProps) {
  const { t, formatCompoundName } = useFormatter();
  const caption = joinDetails([
    ...deleted.compounds.map(formatCompoundName),
    ...VISIBLE_COLLECTION_NAMES.filter(
      (name) => name !== 'compounds' && deleted[name].length > 0,
    ).map((name) =>
      t('restore.deleted.count', {
        collection: t(`storage.collection.${name}`),
        number: deleted[name].length,
      }),
    ),
  ]);
  if (!caption) return null;

  return (
    <RowGroup>
      <SwitchRow
        icon={Undo2}
        label={t('restore.deleted.label')}
        caption={caption}
        isOn={isOn}
        onChange={onChange}
      />
    </RowGroup>
  );
}
