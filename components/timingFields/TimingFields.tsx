import Bell from 'lucide-react-native/icons/bell';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import History from 'lucide-react-native/icons/history';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useInvalidSubmitEffect } from '../../hooks/useInvalidSubmitEffect';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../feedback/Banner';
import { DateRow } from '../rows/DateRow';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';
import { TimeRow } from '../rows/TimeRow';
import { CadenceFields } from './CadenceFields';
import { EXTRA_TIMES, ExtraTimeRow } from './ExtraTimeRow';
import { NumberField } from './NumberField';
import { PatternField } from './PatternField';
import { TimingPreview } from './TimingPreview';
import type { TimingDraftState } from './useTimingDraft';
import { WeekCycleRows } from './WeekCycleRows';
import { WeekdayTimeRows } from './WeekdayTimeRows';

const CADENCE_FIELDS = ['weekdays', 'interval', 'longInterval', 'onDays', 'offDays'] as const;

type TimingFieldsProps = {
  state: TimingDraftState;
  dateLabel: string;
  allowsAsNeeded?: boolean;
  isPaused?: boolean;
  /** Asks the screen to scroll to a refused field, `offset` points from the top of the panel. */
  onScrollRequest(offset: number): void;
};

export function TimingFields({
  state,
  dateLabel,
  allowsAsNeeded = false,
  isPaused = false,
  onScrollRequest,
}: TimingFieldsProps) {
  const { t } = useTranslation();
  const { draft, allowedOptions, getError, updateDraft } = state;
  const [isExpanded, setIsExpanded] = useState(false);
  const cadenceOffsetRef = useRef(0);
  const rowsOffsetRef = useRef(0);

  useInvalidSubmitEffect(state.invalidSubmitCount, () => {
    const isCadenceRefused = CADENCE_FIELDS.some(getError);
    onScrollRequest(isCadenceRefused ? cadenceOffsetRef.current : rowsOffsetRef.current);
  });

  /** An option that is in use stays visible while the further options are collapsed. */
  const isShown = (option: keyof typeof allowedOptions, isInUse: boolean) =>
    allowedOptions[option] && (isExpanded || isInUse);
  const extraTimeRowCount = allowedOptions.extraTimes
    ? draft.extraReminderTimes.length + Number(isExpanded)
    : 0;

  return (
    <>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          (cadenceOffsetRef.current = layout.y + layout.height)
        }
      >
        <PatternField
          pattern={draft.pattern}
          onChange={(pattern) => updateDraft({ pattern })}
          allowsAsNeeded={allowsAsNeeded}
          isExpanded={isExpanded}
          onToggleExpanded={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <CadenceFields state={state} />
      {draft.pattern === 'asNeeded' ? (
        <Banner
          tone="info"
          title={t('routines.timing.asNeededTitle')}
          text={t('routines.timing.asNeededText')}
        />
      ) : (
        <View onLayout={({ nativeEvent }) => (rowsOffsetRef.current = nativeEvent.layout.y)}>
          <RowGroup>
            <DateRow
              label={draft.pattern === 'once' ? t('routines.timing.onceDate') : dateLabel}
              value={state.displayedDate}
              onChange={state.selectDate}
              error={getError('firstDate')}
            />
            <TimeRow
              label={t('routines.timing.reminder')}
              icon={Bell}
              value={draft.reminderTime}
              onChange={(reminderTime) => updateDraft({ reminderTime })}
            />
            {allowedOptions.advanceReminder && (
              <NumberField
                state={state}
                name="advanceDays"
                label={t('routines.timing.advanceDays')}
                hint={t('routines.timing.advanceDaysHint')}
                style={styles.field}
              />
            )}
            {EXTRA_TIMES.slice(0, extraTimeRowCount).map((extraTime, index) => (
              <ExtraTimeRow key={index} state={state} index={index} {...extraTime} />
            ))}
            {isShown('weekdayTimes', draft.weekdayTimes.length > 0) && (
              <WeekdayTimeRows state={state} />
            )}
            {isShown('countsFromLastLog', draft.countsFromLastLog) && (
              <SwitchRow
                label={t('routines.timing.countsFromLastLog')}
                caption={t('routines.timing.countsFromLastLogCaption')}
                icon={History}
                isOn={draft.countsFromLastLog}
                onChange={state.setCountsFromLastLog}
              />
            )}
            {isShown('weekCycle', draft.hasWeekCycle) && <WeekCycleRows state={state} />}
            {isShown('endDate', draft.endDate !== null) && (
              <DateRow
                label={t('routines.timing.endDate')}
                icon={CalendarOff}
                value={draft.endDate}
                defaultValue={state.displayedDate}
                onChange={(endDate) => updateDraft({ endDate })}
                onClear={() => updateDraft({ endDate: null })}
                error={getError('endDate')}
              />
            )}
            <TimingPreview preview={state.preview} isPaused={isPaused} />
          </RowGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
