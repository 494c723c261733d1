import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import FileInput from 'lucide-react-native/icons/file-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ActivityIndicator } from 'react-native';

import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { getLocalDate } from '../../../domain/time/localTime';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { useTheme } from '../../../theme/themeContext';
import { useDeleteAllData } from '../../../hooks/useDeleteAllData';
import { useSnackbar } from '../../../hooks/useSnackbar';

export function DataRows() {
  const { t, timeZone, formatRelativeDate } = useFormatter();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const showSnackbar = useSnackbar();
  const { confirmDeletion, isDeleting } = useDeleteAllData({
    onBackUp: () => navigation.navigate('Backup'),
    onFailure: (message) => showSnackbar({ message }),
  });
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  const lastBackupDate = lastBackupAt && getLocalDate(Date.parse(lastBackupAt), timeZone);

  return (
    <RowGroup>
      <Row
        icon={FileDown}
        label={t('settings.export.label')}
        value={t('settings.export.formats')}
        onPress={() => navigation.navigate('Export')}
      />
      <Row
        icon={FileInput}
        label={t('import.title')}
        caption={t('import.settingsCaption')}
        onPress={() => navigation.navigate('Import')}
      />
      <Row
        icon={Archive}
        label={t('settings.backup.label')}
        value={
          lastBackupDate
            ? formatRelativeDate(lastBackupDate, today, { style: 'dayMonth' })
            : t('settings.backup.never')
        }
        onPress={() => navigation.navigate('Backup')}
      />
      <Row
        icon={Trash2}
        label={t('settings.deleteAll.label')}
        isDanger
        isDisabled={isDeleting}
        trailing={isDeleting && <ActivityIndicator aria-hidden color={colors.danger} />}
        onPress={confirmDeletion}
      />
    </RowGroup>
  );
}
