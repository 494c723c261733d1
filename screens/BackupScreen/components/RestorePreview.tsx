import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';

import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { FieldError } from '../../../components/fields/FieldError';
import { IconHeading } from '../../../components/content/IconHeading';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { StackScreen } from '../../../components/layout/StackScreen';
import { TaskProgress } from '../../../components/feedback/TaskProgress';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import type { Backup } from '../../../domain/backup/backupTypes';
import { useRestore } from '../useRestore';
import { BackupContents } from './BackupContents';

type RestorePreviewProps = { backup: Backup; onCancel(): void };

export function RestorePreview({ backup, onCancel }: RestorePreviewProps) {
  const { t, formatCompoundName, formatRelativeDateTime } = useFormatter();
  const today = useToday();
  const { plan, hasChanges, restoreBackup, isBusy, fraction, errorMessage } = useRestore(backup);
  const dateTime = formatRelativeDateTime(Date.parse(backup.createdAt), today, { isInline: true });
  const addsActiveSchedules = plan.missingRecords.schedules.some(({ active }) => active);

  useAndroidBack(() => {
    if (!isBusy) onCancel();
  });

  const footer = (
    <>
      <FieldError message={errorMessage} />
      {isBusy && <TaskProgress label={t('backup.preview.progress')} fraction={fraction} />}
      <Button
        label={hasChanges ? t('backup.preview.action') : t('ui.done')}
        isBusy={isBusy}
        onPress={hasChanges ? restoreBackup : onCancel}
      />
    </>
  );

  return (
    <StackScreen
      title={t('backup.preview.title')}
      leadingButton={isBusy ? 'none' : 'close'}
      onLeadingPress={onCancel}
      footer={footer}
    >
      <Card>
        <IconHeading
          icon={ArchiveRestore}
          title={t('backup.preview.createdAt', { dateTime })}
          caption={
            plan.adoptsPreferences
              ? t('backup.preview.adoptsPreferences')
              : t('backup.preview.keepsPreferences')
          }
        />
      </Card>
      {!hasChanges && (
        <Banner
          tone="info"
          icon={CircleCheck}
          title={t('backup.preview.nothingNewTitle')}
          text={t('backup.preview.nothingNewText')}
        />
      )}
      {addsActiveSchedules && plan.pausesSchedules && (
        <Banner
          icon={Pause}
          title={t('backup.preview.pausedTitle')}
          text={t('backup.preview.pausedText')}
        />
      )}
      {plan.duplicateNameCompounds.map((compound) => (
        <Banner
          key={compound.id}
          title={t('backup.preview.duplicateNameTitle', { name: formatCompoundName(compound) })}
          text={t('backup.preview.duplicateNameText')}
        />
      ))}
      <SectionLabel label={t('backup.preview.contents')} />
      <BackupContents records={backup} missingRecords={plan.missingRecords} />
      {addsActiveSchedules && !plan.pausesSchedules && (
        <Banner
          tone="info"
          title={t('backup.preview.laterEntriesTitle')}
          text={t('backup.preview.laterEntriesText')}
        />
      )}
    </StackScreen>
  );
}
