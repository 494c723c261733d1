import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { FieldError } from '../../../components/fields/FieldError';
import { FieldPair, usePairedFieldStyle } from '../../../components/fields/FieldPair';
import { TextField, type TextFieldHandle } from '../../../components/fields/TextField';
import { RoutineTile } from '../../../components/routine/RoutineTile';
import { getPlanDate } from '../../../domain/compounds/planChanges';
import { findPlannedAmount } from '../../../domain/compounds/plannedAmounts';
import { hasOwnUnit } from '../../../domain/logs/amountUnit';
import { findUsualAmountMg } from '../../../domain/logs/amountWarnings';
import { getLogGroup, type LogIndex } from '../../../domain/logs/logIndex';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/fields';
import { AlreadyLoggedBanner } from '../components/AlreadyLoggedBanner';
import { AmountWarnings } from '../components/AmountWarnings';
import { VERBATIM_INPUT_PROPS } from '../components/PeptideFields';
import { VialBanners } from '../components/VialBanners';
import { VialChangeBanner } from '../components/VialChangeBanner';
import { VolumeTile } from '../components/VolumeTile';
import type { GroupFormRow } from './useGroupLogForm';

type AmountRowProps = {
  row: GroupFormRow;
  logDate: LocalDate;
  otherLogs: LogIndex;
  autoFocus: boolean;
  amountRef: Ref<TextFieldHandle>;
  /** Moves to the next row's amount. Undefined in the last row. */
  onNext: (() => void) | undefined;
};

/** One routine's amount, with its own volume and warnings. */
export function AmountRow({
  row,
  logDate,
  otherLogs,
  autoFocus,
  amountRef,
  onNext,
}: AmountRowProps) {
  const { compound, draft, amount, error, slotSelection, vialSelection } = row;
  const { isHormone, concentrationMgPerMl, deadSpaceMl } = row.amountRules;
  const { t, formatCompoundName, formatPlannedAmount, formatUnit } = useFormatter();
  const fieldStyle = usePairedFieldStyle();
  const name = formatCompoundName(compound);
  const planDate = getPlanDate(logDate, slotSelection.selectedSlot?.slotKey);
  const plan = formatPlannedAmount(findPlannedAmount(compound, planDate));
  const volumeMl = amount?.volumeMl ?? null;
  const compoundLogs = getLogGroup(otherLogs.byCompoundId, compound.id);
  const hasVolume = isHormone && concentrationMgPerMl !== null;
  const hasUnit = isHormone || !hasOwnUnit(draft.amountText);

  return (
    <View style={styles.row}>
      <FieldPair>
        <View style={[styles.header, hasVolume && styles.fullHeader]}>
          <RoutineTile compound={compound} size="small" />
          <View accessible style={styles.texts}>
            <AppText variant="cardTitle">{name}</AppText>
            {plan ? (
              <AppText variant="caption" color="textSecondary">
                {t('logForm.compound.planAlone', { amount: plan })}
              </AppText>
            ) : null}
          </View>
        </View>
        <TextField
          ref={amountRef}
          label={t('logForm.amount')}
          aria-label={t('logGroup.amountFor', { name })}
          value={draft.amountText}
          onChangeText={row.changeAmount}
          // An empty suffix would remount the input, and so close the keyboard.
          suffix={hasUnit && draft.unit ? formatUnit(draft.unit) : ' '}
          {...(isHormone ? { inputMode: 'decimal' } : VERBATIM_INPUT_PROPS)}
          autoFocus={autoFocus}
          enterKeyHint={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
          error={error}
          isLarge={hasVolume}
          isSuffixTrailing={!hasVolume}
          isErrorTextHidden
          style={fieldStyle}
        />
        {hasVolume && (
          <VolumeTile
            amount={amount}
            concentrationMgPerMl={concentrationMgPerMl}
            syringeMl={draft.syringeMl}
            syringeScale={draft.syringeScale}
          />
        )}
      </FieldPair>
      <FieldError message={error} />
      {isHormone && (
        <AmountWarnings
          amount={amount}
          syringe={draft}
          usualAmountMg={findUsualAmountMg(compoundLogs, draft.takenAtMs)}
        />
      )}
      <AlreadyLoggedBanner selection={slotSelection} />
      <VialChangeBanner
        compoundId={compound.id}
        selection={vialSelection}
        concentrationMgPerMl={concentrationMgPerMl}
      />
      <VialBanners
        compoundId={compound.id}
        selection={vialSelection}
        logDate={logDate}
        drawnMl={volumeMl === null ? null : volumeMl + deadSpaceMl}
        onChange={row.updateDraft}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // It takes the spare width, so that the fields align. After a long name the field wraps below.
  header: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  fullHeader: { flexBasis: '100%' },
  texts: { flexShrink: 1 },
});
