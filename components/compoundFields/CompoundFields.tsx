import compact from 'lodash/compact';
import union from 'lodash/union';
import { useRef } from 'react';

import { MAX_AMOUNT_LENGTH, MAX_NAME_LENGTH } from '../../constants/limits';
import { HORMONE_UNIT, PEPTIDE_UNITS } from '../../constants/presets';
import { selectPreset } from '../../domain/compounds/compoundDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { useInvalidSubmitEffect } from '../../hooks/useInvalidSubmitEffect';
import { applyPenWording } from '../../utils/format/penWording';
import { SelectField } from '../fields/SelectField';
import { TextField, type TextFieldHandle } from '../fields/TextField';
import { HormoneDefaults } from './HormoneDefaults';
import { HormoneSuggestions } from './HormoneSuggestions';
import { PenField } from './PenField';
import { PresetField } from './PresetField';
import type { CompoundDraftState } from './useCompoundDraft';

type CompoundFieldsProps = {
  state: CompoundDraftState;
  isPresetFixed?: boolean;
  /** Leaves out the dead space and collapses the pen switch, so that Setup stays short. */
  isShort?: boolean;
  /** Replaces the hint of the planned amount. */
  amountHint?: string;
};

/** The name, concentration, planned amount and defaults of a compound. */
export function CompoundFields({ state, isPresetFixed, isShort, amountHint }: CompoundFieldsProps) {
  const { t, formatUnit } = applyPenWording(useFormatter(), state.draft);
  const { draft, errors, updateDraft } = state;
  const nameRef = useRef<TextFieldHandle>(null);
  const concentrationRef = useRef<TextFieldHandle>(null);
  const amountRef = useRef<TextFieldHandle>(null);
  const deadSpaceRef = useRef<TextFieldHandle>(null);
  const isOil = draft.kind === 'oil';
  const units = union(PEPTIDE_UNITS, compact([draft.peptideUnit]));

  useInvalidSubmitEffect(state.invalidSubmitCount, () => {
    if (errors.name) nameRef.current?.focus();
    else if (errors.concentration) concentrationRef.current?.focus();
    else if (errors.amount) amountRef.current?.focus();
    else deadSpaceRef.current?.focus();
  });

  return (
    <>
      {isOil && !isPresetFixed && (
        <PresetField
          presetKey={draft.presetKey}
          onChange={(presetKey) => updateDraft(selectPreset(draft, presetKey))}
        />
      )}
      {(!isOil || !draft.presetKey) && (
        <TextField
          ref={nameRef}
          label={t('routines.compound.name')}
          value={draft.name}
          onChangeText={(name) => updateDraft({ name })}
          error={errors.name}
          characterLimit={MAX_NAME_LENGTH}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => (isOil ? concentrationRef : amountRef).current?.focus()}
        />
      )}
      {isOil && !draft.presetKey && !isPresetFixed && (
        <HormoneSuggestions name={draft.name} onSelect={(name) => updateDraft({ name })} />
      )}
      {isOil && (
        <TextField
          ref={concentrationRef}
          label={t('routines.compound.concentration')}
          value={draft.concentrationText}
          onChangeText={(concentrationText) => updateDraft({ concentrationText })}
          error={errors.concentration}
          hint={t('routines.compound.concentrationHint')}
          suffix={`${HORMONE_UNIT}/ml`}
          inputMode="decimal"
        />
      )}
      <TextField
        ref={amountRef}
        label={t('routines.compound.plannedAmount')}
        value={draft.amountText}
        onChangeText={(amountText) => updateDraft({ amountText })}
        error={errors.amount}
        hint={amountHint ?? t('routines.compound.plannedAmountHint')}
        suffix={isOil ? HORMONE_UNIT : undefined}
        characterLimit={MAX_AMOUNT_LENGTH}
        inputMode={isOil ? 'decimal' : 'text'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {isOil && <HormoneDefaults state={state} />}
      {isOil && !isShort && !draft.isPen && (
        <TextField
          ref={deadSpaceRef}
          label={t('routines.compound.deadSpace')}
          value={draft.deadSpaceText}
          onChangeText={(deadSpaceText) => updateDraft({ deadSpaceText })}
          error={errors.deadSpace}
          hint={t('routines.compound.deadSpaceHint')}
          suffix="ml"
          inputMode="decimal"
        />
      )}
      {!isOil && (
        <SelectField
          label={t('routines.compound.unit')}
          options={[
            { value: null, label: t('routines.compound.noUnit') },
            ...units.map((unit) => ({ value: unit, label: formatUnit(unit) })),
          ]}
          value={draft.peptideUnit || null}
          onChange={(unit) => updateDraft({ peptideUnit: unit ?? '' })}
        />
      )}
      <PenField
        isPen={draft.isPen}
        startsCollapsed={isShort}
        onChange={(isPen) => updateDraft({ isPen })}
      />
    </>
  );
}
