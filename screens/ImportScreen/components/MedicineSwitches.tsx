import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../../components/layout/SectionLabel';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import type { ImportReviewState } from '../useImportReview';

/** For a file that does not say which of its medicines are injected. */
export function MedicineSwitches({ review }: { review: ImportReviewState }) {
  const { t } = useTranslation();
  const { compoundMatches } = review.plan;
  if (compoundMatches.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('import.preview.medicines')} />
      <RowGroup>
        {compoundMatches.map(({ key, name, rowCount, target }) => (
          <SwitchRow
            key={key}
            label={name || t('format.unknownCompound')}
            caption={t('export.logCount', { count: rowCount })}
            isOn={target?.type !== 'excluded'}
            onChange={(isOn) => review.setCompoundTarget(key, isOn ? null : { type: 'excluded' })}
          />
        ))}
      </RowGroup>
    </>
  );
}
