import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Snapshot } from '../../domain/backup/snapshot';
import { useActions } from '../../hooks/useAppStore';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSnapshotText } from '../../hooks/useSnapshotText';
import { useSubmit } from '../../hooks/useSubmit';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../content/AppText';
import { Button } from '../controls/Button';
import { FieldError } from '../fields/FieldError';
import { FullScreenMessage } from '../layout/FullScreenMessage';

/** `snapshot` is null where its file could not be read. */
export function SnapshotRecovery({ snapshot }: { snapshot: Snapshot | null }) {
  const { t, i18n } = useTranslation();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const { describeSnapshot, confirmDiscard } = useSnapshotText();
  const { submit, isBusy, errorMessage } = useSubmit();
  const textKey = snapshot ? 'found' : 'unreadable';

  async function recoverRecords(): Promise<void> {
    if (!snapshot) return actions.checkSnapshots();
    await actions.restoreSnapshot(snapshot);
    // `i18n.t` follows a language that the snapshot has just set.
    showSnackbar({ message: i18n.t('safetyCopy.restored') });
  }

  async function startFresh(): Promise<void> {
    if (await confirmDiscard()) await submit(actions.deleteAllData);
  }

  return (
    <FullScreenMessage
      icon={LifeBuoy}
      tone={snapshot ? 'primary' : 'danger'}
      title={t(`safetyCopy.${textKey}.title`)}
      message={t(`safetyCopy.${textKey}.message`)}
    >
      <View style={styles.actions}>
        {snapshot && (
          <AppText variant="label" align="center">
            {describeSnapshot(snapshot)}
          </AppText>
        )}
        <FieldError message={errorMessage} />
        <Button
          label={t(snapshot ? 'safetyCopy.found.action' : 'ui.tryAgain')}
          isBusy={isBusy}
          onPress={() => submit(recoverRecords)}
        />
      </View>
      <Button
        label={t('safetyCopy.startFresh')}
        variant="secondaryText"
        isDisabled={isBusy}
        onPress={startFresh}
      />
    </FullScreenMessage>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.lg } });
