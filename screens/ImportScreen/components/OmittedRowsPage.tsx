import { Note } from '../../../components/content/Note';
import { Row } from '../../../components/rows/Row';
import { RowList } from '../../../components/rows/RowList';
import { isUnreadable } from '../../../domain/import/importRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeOmission, formatPosition } from '../importText';
import type { PageProps } from '../useImportReview';
import { ReviewScreen } from './ReviewScreen';

export function OmittedRowsPage({ review, onBack }: PageProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { omittedRows } = review.plan;
  return (
    <ReviewScreen
      title={t('import.omitted.title')}
      review={review}
      onBack={onBack}
      isScrollable={false}
    >
      <RowList
        items={omittedRows}
        header={omittedRows.some(isUnreadable) && <Note text={t('import.omitted.note')} />}
        renderRow={(row) => (
          <Row
            label={formatPosition(row.position, formatter)}
            caption={describeOmission(row, formatter)}
          />
        )}
      />
    </ReviewScreen>
  );
}
