import { useTranslation } from 'react-i18next';

import { hasWeekdays } from '../../domain/schedules/timingDraft';
import { INTERVAL_UNITS } from '../../types/schedule';
import { SegmentedControl } from '../controls/SegmentedControl';
import { FieldPair, usePairedFieldStyle } from '../fields/FieldPair';
import { SectionLabel } from '../layout/SectionLabel';
import { NumberField } from './NumberField';
import type { TimingDraftState } from './useTimingDraft';
import { WeekdaysField } from './WeekdaysField';

/** The fields that the selected pattern needs: its weekdays, interval or cycle. */
export function CadenceFields({ state }: { state: TimingDraftState }) {
  const { t } = useTranslation();
  const pairedStyle = usePairedFieldStyle();
  const { draft, getError, updateDraft } = state;

  return (
    <>
      {hasWeekdays(draft.pattern) && (
        <>
          <SectionLabel label={t('routines.timing.days')} />
          <WeekdaysField
            accessibilityLabel={t('routines.timing.days')}
            weekdays={state.weekdays}
            onChange={(weekdays) => updateDraft({ weekdays })}
            error={getError('weekdays')}
          />
        </>
      )}
      {draft.pattern === 'custom' && (
        <NumberField
          state={state}
          name="interval"
          label={t('routines.timing.interval')}
          hint={t('routines.timing.intervalHint')}
        />
      )}
      {draft.pattern === 'long' && (
        <>
          <SegmentedControl
            accessibilityLabel={t('routines.timing.unit.label')}
            options={INTERVAL_UNITS.map((value) => ({
              value,
              label: t(`routines.timing.unit.${value}`),
            }))}
            value={draft.longIntervalUnit}
            onChange={(longIntervalUnit) => updateDraft({ longIntervalUnit })}
          />
          <NumberField
            state={state}
            name="longInterval"
            label={t(`routines.timing.longInterval.${draft.longIntervalUnit}`)}
            hint={t('routines.timing.longIntervalHint')}
          />
        </>
      )}
      {draft.pattern === 'cycle' && (
        <FieldPair>
          <NumberField
            state={state}
            name="onDays"
            label={t('routines.timing.onDays')}
            style={pairedStyle}
          />
          <NumberField
            state={state}
            name="offDays"
            label={t('routines.timing.offDays')}
            style={pairedStyle}
          />
        </FieldPair>
      )}
    </>
  );
}
