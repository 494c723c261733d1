import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasWeekdays } from '../../domain/schedules/timingDraft';
import { useInvalidSubmitEffect } from '../../hooks/useInvalidSubmitEffect';
import { SPACING } from '../../theme/metrics';
import { TextField, type TextFieldHandle } from '../fields/TextField';
import type { TimingDraftState } from './useTimingDraft';
import { WeekdaysField } from './WeekdaysField';

/** The fields that the selected pattern needs: its weekdays, interval or cycle. */
export function CadenceFields({ state }: { state: TimingDraftState }) {
  const { t } = useTranslation();
  const { draft, getError, updateDraft } = state;
  const intervalRef = useRef<TextFieldHandle>(null);
  const onDaysRef = useRef<TextFieldHandle>(null);
  const offDaysRef = useRef<TextFieldHandle>(null);

  useInvalidSubmitEffect(state.invalidSubmitCount, () => {
    if (getError('interval')) intervalRef.current?.focus();
    else if (getError('onDays')) onDaysRef.current?.focus();
    else if (getError('offDays')) offDaysRef.current?.focus();
  });

  return (
    <>
      {hasWeekdays(draft.pattern) && (
        <WeekdaysField
          weekdays={state.weekdays}
          onChange={(weekdays) => updateDraft({ weekdays })}
          error={getError('weekdays')}
        />
      )}
      {draft.pattern === 'custom' && (
        <TextField
          ref={intervalRef}
          label={t('routines.timing.interval')}
          value={draft.intervalDaysText}
          onChangeText={(intervalDaysText) => updateDraft({ intervalDaysText })}
          error={getError('interval')}
          hint={t('routines.timing.intervalHint')}
          inputMode="decimal"
        />
      )}
      {draft.pattern === 'cycle' && (
        <View style={styles.columns}>
          <TextField
            ref={onDaysRef}
            label={t('routines.timing.onDays')}
            value={draft.onDaysText}
            onChangeText={(onDaysText) => updateDraft({ onDaysText })}
            error={getError('onDays')}
            inputMode="numeric"
            style={styles.column}
          />
          <TextField
            ref={offDaysRef}
            label={t('routines.timing.offDays')}
            value={draft.offDaysText}
            onChangeText={(offDaysText) => updateDraft({ offDaysText })}
            error={getError('offDays')}
            inputMode="numeric"
            style={styles.column}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
