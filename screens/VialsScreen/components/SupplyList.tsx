import { useNavigation } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../../components/layout/SectionLabel';
import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { getSupplyIcon } from '../../../components/vial/supplyIcon';
import { SupplyRow } from '../../../components/vial/SupplyRow';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useDeleteRecord } from '../../../hooks/useDeleteRecord';
import { selectSupplyStatuses } from '../../../store/stockSelectors';

export function SupplyList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const deleteRecord = useDeleteRecord();
  const statuses = useAppState(selectSupplyStatuses);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedStatus = statuses.find(({ supply }) => supply.id === selectedId);

  const deleteSupply = (supplyId: string) =>
    deleteRecord({
      title: t('supplies.deleteDialog.title'),
      message: t('supplies.deleteDialog.message'),
      doneMessage: t('supplies.deleted'),
      onDelete: () => actions.deleteSupply(supplyId),
    });

  const listActions = (supplyId: string): SheetAction[] => [
    {
      label: t('vials.actions.correct'),
      icon: Hash,
      onPress: () => navigation.navigate('SupplyCorrection', { supplyId }),
    },
    {
      label: t('supplies.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('SupplyForm', { supplyId }),
    },
    {
      label: t('supplies.delete'),
      icon: Trash2,
      tone: 'danger',
      onPress: () => void deleteSupply(supplyId),
    },
  ];

  return (
    <>
      <SectionLabel label={t('supplies.title')} />
      <RowGroup>
        {statuses.map((status) => (
          <SupplyRow
            key={status.supply.id}
            status={status}
            onPress={() => setSelectedId(status.supply.id)}
          />
        ))}
        <Row
          icon={Plus}
          label={t('supplies.add')}
          caption={statuses.length === 0 ? t('supplies.examples') : undefined}
          onPress={() => navigation.navigate('SupplyForm')}
        />
      </RowGroup>
      {selectedStatus && (
        <ActionSheet
          isOpen
          onClose={() => setSelectedId(null)}
          icon={getSupplyIcon(selectedStatus.supply.name)}
          iconTone="slate"
          title={selectedStatus.supply.name}
          subtitle={t('supplies.countLeft', { count: selectedStatus.remainingCount })}
          actions={listActions(selectedStatus.supply.id)}
        />
      )}
    </>
  );
}
