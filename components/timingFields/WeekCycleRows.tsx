import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { FieldPair, usePairedFieldStyle } from '../fields/FieldPair';
import { DateRow } from '../rows/DateRow';
import { SwitchRow } from '../rows/SwitchRow';
import { NumberField } from './NumberField';
import type { TimingDraftState } from './useTimingDraft';

/** "Weeks on and off", whose fields unfold under its switch. */
export function WeekCycleRows({ state }: { state: TimingDraftState }) {
  const { t } = useTranslation();
  const pairedStyle = usePairedFieldStyle();
  const { draft, updateDraft } = state;
  return (
    <>
      <SwitchRow
        label={t('routines.timing.weekCycle')}
        icon={Repeat}
        isOn={draft.hasWeekCycle}
        onChange={(hasWeekCycle) => updateDraft({ hasWeekCycle })}
      />
      {draft.hasWeekCycle && (
        <>
          <View style={styles.fields}>
            <FieldPair>
              <NumberField
                state={state}
                name="onWeeks"
                label={t('routines.timing.onWeeks')}
                style={pairedStyle}
              />
              <NumberField
                state={state}
                name="offWeeks"
                label={t('routines.timing.offWeeks')}
                style={pairedStyle}
              />
            </FieldPair>
          </View>
          <DateRow
            label={t('routines.timing.weekCycleStart')}
            icon={CalendarRange}
            value={state.weekCycleStartDate}
            onChange={(weekCycleStartDate) => updateDraft({ weekCycleStartDate })}
            error={state.getError('weekCycleStart')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
