import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Note } from '../../components/content/Note';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { TaskProgress } from '../../components/feedback/TaskProgress';
import { FieldError } from '../../components/fields/FieldError';
import { StackScreen } from '../../components/layout/StackScreen';
import { RadioRowGroup } from '../../components/rows/RadioRowGroup';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useInvalidSubmitEffect } from '../../hooks/useInvalidSubmitEffect';
import type { RootScreenProps } from '../../navigation/routes';
import { KeyCard } from './components/KeyCard';
import { useEncryptionChoice } from './useEncryptionChoice';

const CHOICES = [
  { value: 'encrypted', icon: Lock },
  { value: 'plain', icon: LockOpen },
] as const;

export function BackupEncryptionScreen({ route }: RootScreenProps<'BackupEncryption'>) {
  const { t } = useTranslation();
  const makesBackup = route.params?.makesBackup ?? false;
  const form = useEncryptionChoice(makesBackup);
  const { isEncrypted, backupKey, backup } = form;
  const selectedChoice = isEncrypted ? 'encrypted' : 'plain';
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // On a small phone the warning and the switch are below the fold.
  useInvalidSubmitEffect(form.invalidSubmitCount, () => scrollRef.current?.scrollToEnd());

  const footer = (
    <>
      <FieldError message={form.errorMessage} />
      {backup.isBusy && (
        <TaskProgress label={t('backup.create.progress')} fraction={backup.fraction} />
      )}
      <Button
        label={t(makesBackup ? 'backup.create.action' : 'ui.done')}
        icon={makesBackup ? Share : undefined}
        isBusy={backup.isBusy}
        isDisabled={isEncrypted === null}
        onPress={form.confirmChoice}
      />
    </>
  );

  return (
    <StackScreen title={t('recoveryKey.title')} footer={footer} scrollRef={scrollRef}>
      <RadioRowGroup
        accessibilityLabel={t('recoveryKey.title')}
        options={CHOICES.map((choice) => ({
          ...choice,
          label: t(`recoveryKey.${choice.value}.label`),
          caption: t(`recoveryKey.${choice.value}.caption`),
        }))}
        value={isEncrypted === null ? null : selectedChoice}
        onChange={form.selectChoice}
      />
      {isEncrypted && backupKey && (
        <>
          <KeyCard backupKey={backupKey} />
          <Banner title={t('recoveryKey.loss.title')} text={t('recoveryKey.loss.text')} />
        </>
      )}
      {form.needsKeyConfirmation && (
        <RowGroup>
          <SwitchRow
            label={t('recoveryKey.isSaved')}
            isOn={form.isKeySaved}
            onChange={form.setIsKeySaved}
          />
        </RowGroup>
      )}
      {form.wasEncrypted === null && !isEncrypted && (
        <Note text={t('recoveryKey.firstChoiceNote')} />
      )}
      {form.wasEncrypted && !isEncrypted && <Note text={t('recoveryKey.earlierBackupsNote')} />}
    </StackScreen>
  );
}
