import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { IconHeading } from '../../../components/content/IconHeading';
import { Button } from '../../../components/controls/Button';
import { FieldError } from '../../../components/fields/FieldError';
import { Card } from '../../../components/layout/Card';
import type { Backup } from '../../../domain/backup/backupTypes';
import type { Snapshot } from '../../../domain/backup/snapshot';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useSnapshotText } from '../../../hooks/useSnapshotText';
import { useSubmit } from '../../../hooks/useSubmit';
import { isBlocking } from '../../../store/persistence/storageProblems';
import { SPACING } from '../../../theme/metrics';

type SnapshotCardProps = { snapshot: Snapshot; onPick(backup: Backup): void };

export function SnapshotCard({ snapshot, onPick }: SnapshotCardProps) {
  const { t } = useTranslation();
  const actions = useActions();
  const { describeSnapshot, confirmDiscard } = useSnapshotText();
  const isBlocked = useAppState((state) => state.storageProblems.some(isBlocking));
  const { submit, errorMessage } = useSubmit();

  async function discardSnapshot(): Promise<void> {
    if (await confirmDiscard()) await submit(actions.discardOfferedSnapshot);
  }

  return (
    <Card isHero style={styles.card}>
      <IconHeading
        icon={LifeBuoy}
        title={t('safetyCopy.title')}
        caption={describeSnapshot(snapshot)}
      />
      <AppText>{t(isBlocked ? 'backup.restore.blockedText' : 'safetyCopy.note')}</AppText>
      <FieldError message={errorMessage} />
      <View style={styles.actions}>
        <Button
          label={t('safetyCopy.review')}
          isDisabled={isBlocked}
          onPress={() => onPick(snapshot.backup)}
        />
        <Button
          label={t('safetyCopy.discard.action')}
          variant="dangerText"
          isCompact
          onPress={discardSnapshot}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg }, actions: { gap: SPACING.xs } });
