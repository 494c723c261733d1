import FileDown from 'lucide-react-native/icons/file-down';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';

import { AppText } from '../../components/content/AppText';
import { Banner } from '../../components/feedback/Banner';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FieldError } from '../../components/fields/FieldError';
import { SelectField } from '../../components/fields/SelectField';
import { StackScreen } from '../../components/layout/StackScreen';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { TaskProgress } from '../../components/feedback/TaskProgress';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { isBlocking } from '../../store/persistence/storageProblems';
import { FormatField } from './components/FormatField';
import { PeriodFields } from './components/PeriodFields';
import { useExportForm } from './useExportForm';

export function ExportScreen({ route, navigation }: RootScreenProps<'Export'>) {
  const { t, formatCompoundName } = useFormatter();
  const form = useExportForm(route.params?.compoundId);
  const isIncomplete = useAppState((state) => state.storageProblems.some(isBlocking));
  const emptyReason = form.hasCompoundLogs ? t('export.emptyPeriod') : t('export.emptyCompound');
  const countText = form.logCount
    ? t('export.selectedCount', { count: form.logCount })
    : emptyReason;
  useChangeAnnouncement(countText);

  const incompleteBanner = isIncomplete && (
    <Banner
      title={t('export.incompleteTitle')}
      text={t('export.incompleteText')}
      onPress={() => navigation.navigate('StorageNotice')}
    />
  );

  if (!form.hasRecords) {
    return (
      <StackScreen title={t('export.title')}>
        {incompleteBanner}
        <EmptyState
          icon={FileDown}
          title={t('export.empty.title')}
          message={t('export.empty.message')}
          action={{
            label: t('export.empty.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
          }}
        />
      </StackScreen>
    );
  }

  const footer = (
    <>
      <FieldError message={form.errorMessage} />
      {form.isBusy ? (
        <TaskProgress label={t('export.progress')} fraction={form.fraction} />
      ) : (
        <AppText variant="label" color={form.logCount ? 'textSecondary' : 'warning'} align="center">
          {countText}
        </AppText>
      )}
      <Button
        label={t(`export.${form.format}.action`)}
        icon={Share}
        isBusy={form.isBusy}
        isDisabled={form.logCount === 0}
        onPress={form.exportLogs}
      />
    </>
  );

  return (
    <StackScreen title={t('export.title')} footer={footer}>
      {incompleteBanner}
      {form.format !== 'observationCsv' && (
        <SelectField
          label={t('export.compound')}
          options={[
            { value: null, label: t('export.allCompounds') },
            ...form.compounds.map((compound) => ({
              value: compound.id,
              label: formatCompoundName(compound),
            })),
          ]}
          value={form.compoundId}
          onChange={form.setCompoundId}
        />
      )}
      <PeriodFields period={form.period} preset={form.preset} onChange={form.setPeriodChoice} />
      <FormatField
        hasObservations={form.hasObservations}
        value={form.format}
        onChange={form.setFormat}
      />
      {form.format === 'pdf' && (
        <RowGroup>
          <SwitchRow
            icon={NotebookPen}
            label={t('export.notes.label')}
            caption={t('export.notes.caption')}
            isOn={form.includesNotes}
            onChange={form.setIncludesNotes}
          />
        </RowGroup>
      )}
    </StackScreen>
  );
}
