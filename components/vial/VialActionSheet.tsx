import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Droplet from 'lucide-react-native/icons/droplet';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import compact from 'lodash/compact';

import { useVialFormatter } from '../../hooks/useVialFormatter';
import { ActionSheet, type SheetAction } from '../overlays/ActionSheet';
import { isUsable, type VialStatus } from '../../domain/supplies/vials';
import { useAppState } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { findById } from '../../store/recordLists';
import { joinDetails } from '../../utils/format/joinDetails';
import { formatVialConcentration, formatVialDates } from '../../utils/format/vialText';
import { useVialCommands } from '../../hooks/useVialCommands';
import { getVialIcon } from '../routine/routineIcons';

type VialActionSheetProps = { status: VialStatus; onClose(): void };

export function VialActionSheet({ status, onClose }: VialActionSheetProps) {
  const { vial, lastUsedAt } = status;
  const formatter = useVialFormatter(vial.compoundId);
  const { t, formatCompoundName, formatVialRemainder } = formatter;
  const today = useToday();
  const navigation = useNavigation();
  const compound = useAppState((state) => findById(state.compounds, vial.compoundId));
  const { resealVial, archiveVial, unarchiveVial, deleteVial } = useVialCommands(vial.compoundId);
  const isArchived = vial.archivedAt !== null;

  const actions = compact<SheetAction>([
    {
      label: t('vials.actions.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('VialForm', { vialId: vial.id }),
    },
    {
      label: t('vials.actions.correct'),
      icon: Droplet,
      onPress: () => navigation.navigate('VialCorrection', { vialId: vial.id }),
    },
    isUsable(status) &&
      !lastUsedAt &&
      !vial.stockReading && {
        label: t('vials.actions.reseal'),
        icon: Package,
        onPress: () => resealVial(vial),
      },
    !isArchived && {
      label: t('vials.actions.archive'),
      icon: Archive,
      tone: 'warning',
      onPress: () => archiveVial(vial),
    },
    isArchived &&
      !compound?.archivedAt && {
        label: t('vials.actions.unarchive'),
        icon: ArchiveRestore,
        onPress: () => unarchiveVial(vial),
      },
    // Deleting a vial that has logs only archives it.
    !(isArchived && lastUsedAt) && {
      label: t('vials.actions.delete'),
      icon: Trash2,
      tone: 'danger',
      onPress: () => void deleteVial(status),
    },
  ]);

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      icon={getVialIcon(compound)}
      iconTone={compound?.color}
      title={formatCompoundName(compound)}
      subtitle={joinDetails([
        formatVialRemainder(status),
        formatVialConcentration(vial, formatter),
        formatVialDates(status, today, formatter).opened,
      ])}
      actions={actions}
    />
  );
}
