import { MissingRecord } from '../../components/feedback/MissingRecord';
import { CorrectionForm } from '../../components/vial/CorrectionForm';
import { VialCard } from '../../components/vial/VialCard';
import { parseRemainingAmount } from '../../domain/supplies/vialDraft';
import { correctVial, getVialStatus } from '../../domain/supplies/vials';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useVialFormatter } from '../../hooks/useVialFormatter';
import { useVialLimit } from '../../hooks/useVialLimit';
import { useVialStatus } from '../../hooks/useVialStatus';
import type { RootScreenProps } from '../../navigation/routes';
import { selectStockContext } from '../../store/stockSelectors';

export function VialCorrectionScreen({ route }: RootScreenProps<'VialCorrection'>) {
  const actions = useActions();
  const runWithinLimit = useVialLimit();
  const context = useAppState(selectStockContext);
  const status = useVialStatus(route.params.vialId);
  const { t } = useVialFormatter(status?.vial.compoundId);

  if (!status) {
    return (
      <MissingRecord
        screenTitle={t('vials.actions.correct')}
        title={t('vials.missingVial.title')}
        message={t('vials.missingVial.message')}
      />
    );
  }
  const { vial, unit, remainingAmount } = status;
  return (
    <CorrectionForm
      compoundId={vial.compoundId}
      remainingAmount={remainingAmount}
      isMl={unit === 'ml'}
      texts={{
        label: t(
          unit === 'ml' ? 'vials.correction.remainingMl' : 'vials.correction.remainingDoses',
        ),
        hint: t('vials.correction.hint'),
        saved: t('vials.correction.saved'),
      }}
      parseAmount={(text, separator) => parseRemainingAmount(text, status, separator)}
      renderPreview={(amount) => (
        <VialCard status={getVialStatus(correctVial(vial, amount, context), context)} />
      )}
      saveAmount={(amount) => runWithinLimit(() => actions.correctVial(vial.id, amount))}
    />
  );
}
