import union from 'lodash/union';

import { Note } from '../../../components/content/Note';
import { SelectField } from '../../../components/fields/SelectField';
import { COLUMN_ROLES } from '../../../domain/import/table/columnRoles';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/format/joinDetails';
import { formatColumnName, quoteText } from '../importText';
import type { PageProps } from '../useImportReview';
import { ReviewScreen } from './ReviewScreen';

export function ColumnsPage({ review, onBack }: PageProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  return (
    <ReviewScreen title={t('import.columns.title')} review={review} onBack={onBack}>
      <Note text={t('import.columns.note')} />
      {review.plan.columns.map((column) => (
        <SelectField
          key={column.id}
          label={joinDetails([
            formatColumnName(column, formatter),
            column.example && quoteText(column.example, formatter),
          ])}
          options={union(COLUMN_ROLES, [column.role]).map((role) => ({
            value: role,
            label: t(`import.columns.role.${role}`),
          }))}
          value={column.role}
          onChange={(role) => review.setColumnRole(column.id, role)}
        />
      ))}
    </ReviewScreen>
  );
}
