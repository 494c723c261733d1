import xor from 'lodash/xor';
import { useMemo } from 'react';

import { HORMONE_UNIT } from '../../constants/presets';
import { listEarlierDates } from '../../domain/import/earlierInjections';
import { getAmountRules, parseAmount } from '../../domain/logs/logDraft';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useSlotContext } from '../../hooks/useSlotContext';
import { useUndoMerge } from '../../hooks/useUndoMerge';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';

type Draft = { firstDate: LocalDate | null; amountText: string; untickedKeys: string[] };

/** The amount starts empty, as in the log form. */
const EMPTY_DRAFT: Draft = { firstDate: null, amountText: '', untickedKeys: [] };

export function useEarlierInjections(compound: Compound) {
  const { t } = useFormatter();
  const actions = useActions();
  const slotContext = useSlotContext();
  const schedules = useAppState((state) => state.schedules);
  const { undoMerge } = useUndoMerge('import');
  const form = useDraftForm(
    () => EMPTY_DRAFT,
    ({ amountText }, separator) => {
      const amount = parseAmount(amountText, getAmountRules(compound, null, separator));
      return { fields: { amount }, input: amount.ok ? amount.value : null };
    },
  );
  const { firstDate, untickedKeys } = form.draft;
  const earlierDates = useMemo(() => {
    const ownSchedules = schedules.filter(({ compoundId }) => compoundId === compound.id);
    return firstDate ? listEarlierDates(ownSchedules, firstDate, slotContext) : [];
  }, [schedules, compound.id, firstDate, slotContext]);
  const dates = earlierDates
    .filter(({ key }) => !untickedKeys.includes(key))
    .map(({ date }) => date);
  const unit = compound.kind === 'oil' ? HORMONE_UNIT : compound.defaultUnit;

  const addInjections = () =>
    form.submitInput(async ({ amountText, amountMg }) => {
      await actions.addEarlierInjections({
        compoundId: compound.id,
        amountText,
        amountMg,
        unit,
        dates,
      });
      form.closeForm(t('import.earlier.done', { count: dates.length }), {
        label: t('ui.undo'),
        onPress: undoMerge,
      });
    });

  return {
    form,
    unit,
    earlierDates,
    tickedCount: dates.length,
    toggleDate: (key: string) => form.updateDraft({ untickedKeys: xor(untickedKeys, [key]) }),
    addInjections,
  };
}
