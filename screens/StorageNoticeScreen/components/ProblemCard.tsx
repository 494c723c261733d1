import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { IconHeading } from '../../../components/content/IconHeading';
import { isBlocking } from '../../../store/persistence/storageProblems';
import { SPACING } from '../../../theme/metrics';
import type { ProblemGroup } from '../problemGroups';
import { RecoveryActions } from './RecoveryActions';
import { UnreadableActions } from './UnreadableActions';

const ICONS = {
  corrupt: FileWarning,
  invalidRecords: FileWarning,
  unreadable: FileLock,
  newerVersion: CircleArrowUp,
};

export function ProblemCard({ group }: { group: ProblemGroup }) {
  const { t } = useTranslation();
  const { kind, collection, problems } = group;
  return (
    <Card style={styles.card}>
      <IconHeading
        icon={ICONS[kind]}
        tone="warning"
        title={t(`storage.collection.${collection}`)}
        caption={t(`storage.${kind}.status`)}
      />
      <AppText>{t(`storage.${kind}.message`)}</AppText>
      <AppText color="textSecondary">{t(`storage.effect.${collection}`)}</AppText>
      {kind === 'unreadable' && <UnreadableActions group={group} />}
      {!problems.some(isBlocking) && <RecoveryActions group={group} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
