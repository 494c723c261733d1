import Calendar from 'lucide-react-native/icons/calendar';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Syringe from 'lucide-react-native/icons/syringe';
import Table2 from 'lucide-react-native/icons/table-2';

import { SectionLabel } from '../../../components/layout/SectionLabel';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeSiteMatches, describeTarget, formatColumnName, quoteText } from '../importText';
import type { ImportReviewState, ReviewPage } from '../useImportReview';

type MatchRowsProps = { review: ImportReviewState; onOpenPage(page: ReviewPage): void };

export function MatchRows({ review, onOpenPage }: MatchRowsProps) {
  const formatter = useFormatter();
  const { t } = formatter;
  const compounds = useAppState((state) => state.compounds);
  const { columns, compoundMatches, siteMatches, dateOrderQuestion } = review.plan;
  const { dateOrder } = review.choices;
  if (columns.length + compoundMatches.length === 0) return null;

  const filledColumns = columns.filter(({ example }) => example);
  const unusedColumns = filledColumns.filter(({ role }) => role === 'ignored');
  const names = unusedColumns.map((column) => formatColumnName(column, formatter)).join(', ');

  return (
    <>
      <SectionLabel label={t('import.preview.matches')} />
      <RowGroup>
        {columns.length > 0 && (
          <Row
            icon={Table2}
            label={t('import.columns.title')}
            value={t('import.columns.summary', {
              matchedCount: filledColumns.length - unusedColumns.length,
              total: filledColumns.length,
            })}
            caption={names && t('import.columns.unused', { names })}
            onPress={() => onOpenPage({ type: 'columns' })}
          />
        )}
        {dateOrderQuestion && dateOrder && (
          <Row
            icon={Calendar}
            label={t('import.dateOrder.label')}
            value={t(`import.dateOrder.${dateOrder}`)}
            onPress={() => onOpenPage({ type: 'dateOrder' })}
          />
        )}
        {compoundMatches.map((match) => (
          <Row
            key={match.key}
            icon={Syringe}
            label={
              match.name
                ? quoteText(match.name, formatter)
                : (match.sheetName ?? t('import.compound.unnamed'))
            }
            value={describeTarget(match, compounds, formatter)}
            onPress={() => onOpenPage({ type: 'compound', key: match.key })}
          />
        ))}
        {siteMatches.length > 0 && (
          <Row
            icon={PersonStanding}
            label={t('storage.collection.sites')}
            value={describeSiteMatches(siteMatches, formatter)}
            onPress={() => onOpenPage({ type: 'sites' })}
          />
        )}
      </RowGroup>
    </>
  );
}
