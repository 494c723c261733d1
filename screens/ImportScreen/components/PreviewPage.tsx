import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Banner } from '../../../components/feedback/Banner';
import { isUnreadable } from '../../../domain/import/importRow';
import { useFormatter } from '../../../hooks/useFormatter';
import type { PickedImport } from '../../../store/actions/importActions';
import { describeOmission, describeRecords, formatPosition } from '../importText';
import type { PageProps, ReviewPage } from '../useImportReview';
import { FileSummary } from './FileSummary';
import { FirstEntries } from './FirstEntries';
import { MatchRows } from './MatchRows';
import { MedicineSwitches } from './MedicineSwitches';
import { ReviewScreen } from './ReviewScreen';

type PreviewPageProps = PageProps & { picked: PickedImport; onOpenPage(page: ReviewPage): void };

export function PreviewPage({ picked, review, onBack, onOpenPage }: PreviewPageProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { plan } = review;
  const { records, omittedRows } = plan;
  const items = describeRecords(records, formatter);
  const firstOmittedRow = omittedRows.find(isUnreadable) ?? omittedRows[0];
  const importLabel =
    records.logs.length > 0
      ? t('import.preview.action', { count: records.logs.length })
      : t('import.preview.otherAction', { items });

  return (
    <ReviewScreen
      review={review}
      onBack={onBack}
      leadingButton="close"
      action={
        items
          ? { label: importLabel, onPress: review.importFile }
          : { label: t('import.preview.otherFile'), onPress: onBack }
      }
    >
      <FileSummary fileName={picked.fileName} plan={plan} />
      {!items && plan.presentCount > 0 && (
        <Banner
          tone="info"
          icon={CircleCheck}
          title={t('import.preview.nothingNewTitle')}
          text={t('import.preview.nothingNewText')}
        />
      )}
      {picked.file.format === 'medTimer' && <MedicineSwitches review={review} />}
      <MatchRows review={review} onOpenPage={onOpenPage} />
      <FirstEntries records={records} />
      {firstOmittedRow && (
        <Banner
          tone={isUnreadable(firstOmittedRow) ? 'warning' : 'info'}
          title={t('import.omitted.count', { count: omittedRows.length })}
          text={t('import.omitted.summary', {
            position: formatPosition(firstOmittedRow.position, formatter),
            reason: describeOmission(firstOmittedRow, formatter),
          })}
          onPress={() => onOpenPage({ type: 'omittedRows' })}
        />
      )}
    </ReviewScreen>
  );
}
