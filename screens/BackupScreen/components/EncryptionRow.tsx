import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useAppState } from '../../../hooks/useAppStore';

/** Absent until the first backup has asked. */
export function EncryptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEncrypted = useAppState((state) => state.settings.isBackupEncrypted);
  if (isEncrypted === null) return null;

  return (
    <RowGroup>
      <Row
        icon={KeyRound}
        label={t('recoveryKey.row.label')}
        caption={t(isEncrypted ? 'recoveryKey.row.on' : 'recoveryKey.row.off')}
        onPress={() => navigation.navigate('BackupEncryption')}
      />
    </RowGroup>
  );
}
