import { followsCompound, listUsableVials } from '../../domain/supplies/vials';
import { useAppStore } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../store/selectors';
import type { Compound, CompoundInput } from '../../types/compound';

/**
 * A changed concentration is either a correction or the strength of a new vial, and the wrong guess
 * would show a wrong volume. The returned function resolves to null when the user cancels.
 */
export function useVialConcentrationDialog() {
  const { t, formatConcentration } = useFormatter();
  const appStore = useAppStore();
  const showDialog = useDialog();

  return async function askAboutVials(compound: Compound, input: CompoundInput) {
    const state = appStore.state.getState();
    const previousValue = compound.concentrationMgPerMl;
    const nextValue = input.concentrationMgPerMl;
    const hasVialInUse = listUsableVials(state.vials, state.logIndex, selectToday(state)).some(
      ({ vial }) => followsCompound(vial, compound.id),
    );
    if (!previousValue || !nextValue || previousValue === nextValue || !hasVialInUse) return {};

    const values = {
      previous: formatConcentration(previousValue),
      next: formatConcentration(nextValue),
    };
    const choice = await showDialog({
      title: t('routines.compound.vialDialog.title'),
      message: t('routines.compound.vialDialog.message', values),
      confirmLabel: t('routines.compound.vialDialog.keep', values),
      alternativeLabel: t('routines.compound.vialDialog.apply', values),
    });
    return choice === 'cancel' ? null : { appliesToVials: choice === 'alternative' };
  };
}
