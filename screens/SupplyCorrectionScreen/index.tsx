import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../../components/feedback/MissingRecord';
import { RowGroup } from '../../components/rows/RowGroup';
import { CorrectionForm } from '../../components/vial/CorrectionForm';
import { SupplyRow } from '../../components/vial/SupplyRow';
import { countRemainingPieces } from '../../domain/supplies/countedSupplies';
import { parsePieceCount } from '../../domain/supplies/supplyDraft';
import { useActions, useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';

export function SupplyCorrectionScreen({ route }: RootScreenProps<'SupplyCorrection'>) {
  const { t } = useTranslation();
  const actions = useActions();
  const logIndex = useAppState((state) => state.logIndex);
  const supply = useAppState((state) => findById(state.supplies, route.params.supplyId));

  if (!supply) {
    return (
      <MissingRecord
        screenTitle={t('vials.actions.correct')}
        title={t('supplies.missing.title')}
        message={t('supplies.missing.message')}
      />
    );
  }
  return (
    <CorrectionForm
      remainingAmount={countRemainingPieces(supply, logIndex)}
      texts={{
        label: t('supplies.form.count'),
        hint: t('supplies.correction.hint'),
        saved: t('supplies.correction.saved'),
      }}
      parseAmount={parsePieceCount}
      renderPreview={(remainingCount) => (
        <RowGroup>
          <SupplyRow status={{ supply, remainingCount, runOut: null, isReorderDue: false }} />
        </RowGroup>
      )}
      saveAmount={(count) => actions.correctSupply(supply.id, count).then(() => true)}
    />
  );
}
