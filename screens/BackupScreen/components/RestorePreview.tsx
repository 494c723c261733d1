import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { IconHeading } from '../../../components/content/IconHeading';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { TaskProgress } from '../../../components/feedback/TaskProgress';
import { FieldError } from '../../../components/fields/FieldError';
import { Card } from '../../../components/layout/Card';
import { StackScreen } from '../../../components/layout/StackScreen';
import type { Backup } from '../../../domain/backup/backupTypes';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { useRestore } from '../useRestore';
import { DeletedRecordsSwitch } from './DeletedRecordsSwitch';
import { RestoreChanges } from './RestoreChanges';
import { RoutinePairChoice } from './RoutinePairChoice';

type RestorePreviewProps = { backup: Backup; onCancel(): void };

export function RestorePreview({ backup, onCancel }: RestorePreviewProps) {
  const { t, formatCompoundName, formatRelativeDateTime } = useFormatter();
  const today = useToday();
  const restore = useRestore(backup);
  const { plan, choices, hasChanges, unansweredPair, isBusy } = restore;
  const dateTime = formatRelativeDateTime(Date.parse(backup.createdAt), today, { isInline: true });
  const errorMessage = unansweredPair
    ? t('restore.sameName.unanswered', { name: formatCompoundName(unansweredPair.local.compound) })
    : restore.errorMessage;

  useAndroidBack(() => {
    if (!isBusy) onCancel();
  });

  const footer = (
    <>
      <FieldError message={errorMessage} />
      {isBusy && <TaskProgress label={t('restore.progress')} fraction={restore.fraction} />}
      <Button
        label={hasChanges ? t('restore.action') : t('ui.done')}
        isBusy={isBusy}
        onPress={restore.restoreBackup}
      />
    </>
  );

  return (
    <StackScreen
      title={t('restore.title')}
      leadingButton={isBusy ? 'none' : 'close'}
      onLeadingPress={onCancel}
      footer={footer}
    >
      <Card>
        <IconHeading
          icon={ArchiveRestore}
          title={t('restore.createdAt', { dateTime })}
          caption={t('restore.rule')}
        />
      </Card>
      <DeletedRecordsSwitch
        deleted={plan.deleted}
        isOn={choices.revivesDeleted}
        onChange={restore.setRevivesDeleted}
      />
      {plan.routinePairs.map((pair) => (
        <RoutinePairChoice
          key={pair.id}
          pair={pair}
          choice={choices.routines[pair.id]}
          onChange={(choice) => restore.chooseRoutine(pair.id, choice)}
        />
      ))}
      {!hasChanges && (
        <Banner
          tone="info"
          icon={CircleCheck}
          title={t('restore.nothingNew.title')}
          text={t('restore.nothingNew.text')}
        />
      )}
      <RestoreChanges plan={plan} />
      {plan.counts.schedules.added > 0 && (
        <Banner
          tone="info"
          title={t('restore.laterEntries.title')}
          text={t('restore.laterEntries.text')}
        />
      )}
    </StackScreen>
  );
}
