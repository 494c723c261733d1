import { MissingRecord } from '../../components/feedback/MissingRecord';
import { StackScreen } from '../../components/layout/StackScreen';
import { NoCompoundsState } from '../../components/vial/NoCompoundsState';
import { useAppState } from '../../hooks/useAppStore';
import { useVialFormatter } from '../../hooks/useVialFormatter';
import { useVialStatus } from '../../hooks/useVialStatus';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import { selectRoutineStocks } from '../../store/stockSelectors';
import { VialForm } from './components/VialForm';

export function VialFormScreen({ route }: RootScreenProps<'VialForm'>) {
  const { vialId, compoundId, returnsToLogForm = false } = route.params ?? {};
  const { t } = useVialFormatter();
  const editedVial = useVialStatus(vialId);
  const stocks = useAppState(selectRoutineStocks);
  const defaultStock = stocks.find(({ usableVials }) => usableVials.length === 0) ?? stocks[0];
  const initialCompound =
    useAppState(({ compounds }) =>
      findById(compounds, editedVial?.vial.compoundId ?? compoundId),
    ) ?? defaultStock?.compound;

  if (vialId && !editedVial) {
    return (
      <MissingRecord
        screenTitle={t('vials.actions.edit')}
        title={t('vials.missingVial.title')}
        message={t('vials.missingVial.message')}
      />
    );
  }
  if (!initialCompound) {
    return (
      <StackScreen title={t('vials.add')} leadingButton="close">
        <NoCompoundsState />
      </StackScreen>
    );
  }
  return (
    <VialForm
      editedVial={editedVial}
      initialCompound={initialCompound}
      returnsToLogForm={returnsToLogForm}
    />
  );
}
