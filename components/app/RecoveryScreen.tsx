import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeleteAllData } from '../../hooks/useDeleteAllData';
import { useMakeBackup } from '../../hooks/useMakeBackup';
import { SPACING } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { FieldError } from '../fields/FieldError';
import { FullScreenMessage } from '../layout/FullScreenMessage';

/** A record that crashes every screen must not trap the user, so this works without the navigator. */
export function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  const backup = useMakeBackup();
  const [deletionError, setDeletionError] = useState<string | null>(null);
  const { confirmDeletion, isDeleting } = useDeleteAllData({
    onBackUp: () => void backup.makeBackup(),
    onDeleted: onRetry,
    onFailure: setDeletionError,
  });
  useAnnouncement(t('settings.crash.title'));

  return (
    <FullScreenMessage
      icon={LifeBuoy}
      tone="warning"
      title={t('settings.crash.title')}
      message={t('settings.crash.message')}
      action={{ label: t('ui.tryAgain'), onPress: onRetry }}
    >
      <View style={styles.actions}>
        <Button
          label={t('backup.create.action')}
          icon={Share}
          variant="tinted"
          isBusy={backup.isBusy}
          onPress={() => backup.makeBackup()}
        />
        <Button
          label={t('settings.deleteAll.label')}
          variant="dangerText"
          isBusy={isDeleting}
          onPress={confirmDeletion}
        />
        <FieldError message={backup.errorMessage ?? deletionError} />
      </View>
    </FullScreenMessage>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.xs, gap: SPACING.xs } });
