import { useState } from 'react';

import type { ImportPlan } from '../../../domain/import/planImport';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { PickedImport } from '../../../store/actions/importActions';
import { type ReviewPage, useImportReview } from '../useImportReview';
import { ColumnsPage } from './ColumnsPage';
import { CompoundPage } from './CompoundPage';
import { DateOrderPage } from './DateOrderPage';
import { OmittedRowsPage } from './OmittedRowsPage';
import { PreviewPage } from './PreviewPage';
import { SitesPage } from './SitesPage';

type ImportReviewProps = {
  picked: PickedImport;
  onCancel(): void;
  onImport(plan: ImportPlan): void;
};

/** Asks what the file leaves open, then shows the preview and the pages that change it. */
export function ImportReview({ picked, onCancel, onImport }: ImportReviewProps) {
  const review = useImportReview(picked, onImport);
  const { plan, choices } = review;
  const [page, setPage] = useState<ReviewPage | null>(null);
  const closePage = () => setPage(null);
  useDiscardGuard(choices !== picked.preview.choices);

  if (page?.type === 'columns') return <ColumnsPage review={review} onBack={closePage} />;
  if (page?.type === 'sites') return <SitesPage review={review} onBack={closePage} />;
  if (page?.type === 'omittedRows') return <OmittedRowsPage review={review} onBack={closePage} />;

  const questionProps = { review, onAnswer: closePage, onBack: page ? closePage : onCancel };
  if (plan.dateOrderQuestion && (page?.type === 'dateOrder' || !choices.dateOrder)) {
    return <DateOrderPage question={plan.dateOrderQuestion} {...questionProps} />;
  }
  const match = plan.compoundMatches.find(({ key, target }) =>
    page?.type === 'compound' ? key === page.key : target === null,
  );
  if (match) return <CompoundPage key={match.key} match={match} {...questionProps} />;
  return <PreviewPage picked={picked} review={review} onBack={onCancel} onOpenPage={setPage} />;
}
