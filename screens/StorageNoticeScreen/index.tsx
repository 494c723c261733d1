import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BellOff from 'lucide-react-native/icons/bell-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { StackScreen } from '../../components/layout/StackScreen';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import type { RootScreenProps } from '../../navigation/routes';
import { isBlocking, isReminderSyncBlocked } from '../../store/persistence/storageProblems';
import { ProblemCard } from './components/ProblemCard';
import { groupProblems } from './problemGroups';

export function StorageNoticeScreen({ navigation }: RootScreenProps<'StorageNotice'>) {
  const { t } = useTranslation();
  const actions = useActions();
  const problems = useAppState((state) => state.storageProblems);
  const { submit, isBusy } = useSubmitWithSnackbar();
  const isBlocked = problems.some(isBlocking);
  const hasSnapshot = useAppState((state) => state.snapshotOffer.status === 'available');

  const openBackup = () => navigation.navigate('Backup', undefined, { pop: true });

  const acknowledgeProblems = () =>
    submit(async () => {
      await actions.acknowledgeStorageProblems();
      navigation.goBack();
    });

  const restoreRow = (
    <RowGroup>
      <Row
        icon={ArchiveRestore}
        label={t('storage.restore')}
        caption={isBlocked ? t('storage.restoreBlockedCaption') : t('storage.restoreCaption')}
        onPress={openBackup}
      />
    </RowGroup>
  );

  if (problems.length === 0) {
    return (
      <StackScreen title={t('storage.title')}>
        <EmptyState
          icon={ShieldCheck}
          title={t('storage.resolved.title')}
          message={t('storage.resolved.message')}
          action={{ label: t('ui.done'), onPress: navigation.goBack }}
        />
        {restoreRow}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t('storage.title')}
      footer={
        <Button label={t('storage.continue')} isBusy={isBusy} onPress={acknowledgeProblems} />
      }
    >
      {hasSnapshot && (
        <Banner
          tone="info"
          icon={LifeBuoy}
          title={t('today.notice.safetyCopy.title')}
          text={t('today.notice.safetyCopy.text')}
          onPress={openBackup}
        />
      )}
      {groupProblems(problems).map((group) => (
        <ProblemCard key={group.id} group={group} />
      ))}
      {isReminderSyncBlocked(problems) && (
        <Banner
          icon={BellOff}
          title={t('storage.remindersTitle')}
          text={t('storage.remindersText')}
        />
      )}
      <Banner
        tone="info"
        icon={ShieldCheck}
        title={t('storage.safeTitle')}
        text={t('storage.safeText')}
      />
      {restoreRow}
    </StackScreen>
  );
}
