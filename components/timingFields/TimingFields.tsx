import Bell from 'lucide-react-native/icons/bell';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { allowsSecondTime } from '../../domain/schedules/timingDraft';
import { useInvalidSubmitEffect } from '../../hooks/useInvalidSubmitEffect';
import { Banner } from '../feedback/Banner';
import { DateRow } from '../rows/DateRow';
import { RowGroup } from '../rows/RowGroup';
import { TimeRow } from '../rows/TimeRow';
import { CadenceFields } from './CadenceFields';
import { PatternField } from './PatternField';
import { TimingPreview } from './TimingPreview';
import type { TimingDraftState } from './useTimingDraft';

const DEFAULT_SECOND_TIME = '20:00';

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
  const { draft, getError, updateDraft } = state;
  const [isExpanded, setIsExpanded] = useState(false);
  const cadenceOffsetRef = useRef(0);
  const rowsOffsetRef = useRef(0);

  useInvalidSubmitEffect(state.invalidSubmitCount, () => {
    if (getError('weekdays')) onScrollRequest(cadenceOffsetRef.current);
    else if (getError('firstDate') ?? getError('secondTime') ?? getError('endDate'))
      onScrollRequest(rowsOffsetRef.current);
  });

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
              label={dateLabel}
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
            {allowsSecondTime(draft.pattern) &&
              (isExpanded || draft.secondReminderTime !== null) && (
                <TimeRow
                  label={t('routines.timing.secondReminder')}
                  icon={BellPlus}
                  value={draft.secondReminderTime}
                  defaultValue={DEFAULT_SECOND_TIME}
                  onChange={(secondReminderTime) => updateDraft({ secondReminderTime })}
                  onClear={() => updateDraft({ secondReminderTime: null })}
                  error={getError('secondTime')}
                />
              )}
            {(isExpanded || draft.endDate !== null) && (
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
