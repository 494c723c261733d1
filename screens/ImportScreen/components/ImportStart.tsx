import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Archive from 'lucide-react-native/icons/archive';
import FileDown from 'lucide-react-native/icons/file-down';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconHeading } from '../../../components/content/IconHeading';
import { NoteLine } from '../../../components/content/NoteLine';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { TaskProgress } from '../../../components/feedback/TaskProgress';
import { FieldError } from '../../../components/fields/FieldError';
import { Card } from '../../../components/layout/Card';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { UndoMergeRow } from '../../../components/rows/UndoMergeRow';
import { ImportError } from '../../../domain/import/importError';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useHandedOverFile } from '../../../hooks/useHandedOverFile';
import { useProgressSubmit } from '../../../hooks/useProgressSubmit';
import type { RootScreenProps } from '../../../navigation/routes';
import type { FileSource } from '../../../store/actions/filePicker';
import type { PickedImport } from '../../../store/actions/importActions';
import { isBlocking } from '../../../store/persistence/storageProblems';
import { SPACING } from '../../../theme/metrics';

const SOURCES = [
  { key: 'spreadsheet', icon: FileSpreadsheet },
  { key: 'csvApps', icon: FileDown },
  { key: 'jsonApps', icon: Archive },
] as const;

export function ImportStart({ onPick }: { onPick(picked: PickedImport): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'Import'>['navigation']>();
  const actions = useActions();
  const isBlocked = useAppState((state) => state.storageProblems.some(isBlocking));
  const { submit, isBusy, fraction, errorMessage } = useProgressSubmit();
  const [fileMessage, setFileMessage] = useState<string | null>(null);

  const pickFile = (source: FileSource) =>
    submit(async (onProgress) => {
      setFileMessage(null);
      const result = await actions.pickImportFile(source, onProgress);
      if (!(result instanceof ImportError)) return result && onPick(result);
      if (result.code === 'isBackup') return navigation.replace('Backup', { opensLastFile: true });
      setFileMessage(t(`import.error.${result.code}`, { number: result.number }));
    });

  useHandedOverFile(() => pickFile('lastFile'));

  return (
    <StackScreen title={t('import.title')} leadingButton="close">
      <Card isHero style={styles.card}>
        <IconHeading
          icon={FileInput}
          title={t('import.start.title')}
          caption={t('import.start.caption')}
        />
        {isBlocked ? (
          <Banner title={t('import.start.blockedTitle')} text={t('import.start.blockedText')} />
        ) : (
          <NoteLine icon={ShieldCheck} text={t('import.start.note')} />
        )}
        <FieldError message={fileMessage ?? errorMessage} />
        {isBusy && <TaskProgress label={t('import.start.reading')} fraction={fraction} />}
        <Button
          label={t('import.start.action')}
          icon={FolderOpen}
          isBusy={isBusy}
          isDisabled={isBlocked}
          onPress={() => pickFile('picker')}
        />
      </Card>
      <UndoMergeRow source="import" />
      <SectionLabel label={t('import.start.sources')} />
      <RowGroup>
        {SOURCES.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            label={t(`import.start.${key}`)}
            caption={t(`import.start.${key}Caption`)}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
