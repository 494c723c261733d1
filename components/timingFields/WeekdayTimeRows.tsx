import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasWeekdays } from '../../domain/schedules/timingDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import type { LocalTime } from '../../types/fields';
import type { Weekday } from '../../types/schedule';
import { SwitchRow } from '../rows/SwitchRow';
import { TimeRow } from '../rows/TimeRow';
import type { TimingDraftState } from './useTimingDraft';
import { WeekdaysField } from './WeekdaysField';

/** "Different time on some days": under its switch, the days, and a time for each chosen one. */
export function WeekdayTimeRows({ state }: { state: TimingDraftState }) {
  const { t, formatTime, formatWeekday } = useFormatter();
  const { draft, weekdayTimes, updateDraft } = state;
  const [isOn, setIsOn] = useState(weekdayTimes.length > 0);

  function toggle(nextIsOn: boolean) {
    setIsOn(nextIsOn);
    if (!nextIsOn) updateDraft({ weekdayTimes: [] });
  }

  /** A further day starts with the time of another chosen one, as a weekend usually shares one. */
  function selectWeekdays(weekdays: Weekday[]) {
    const defaultTime = weekdayTimes.at(-1)?.time ?? draft.reminderTime;
    const getEntry = (weekday: Weekday) =>
      weekdayTimes.find((entry) => entry.weekday === weekday) ?? { weekday, time: defaultTime };
    updateDraft({ weekdayTimes: weekdays.map(getEntry) });
  }

  const setTime = (weekday: Weekday, time: LocalTime) =>
    updateDraft({
      weekdayTimes: weekdayTimes.map((entry) =>
        entry.weekday === weekday ? { weekday, time } : entry,
      ),
    });

  return (
    <>
      <SwitchRow
        label={t('routines.timing.weekdayTimes')}
        caption={
          isOn
            ? t('routines.timing.weekdayTimesCaption', { time: formatTime(draft.reminderTime) })
            : undefined
        }
        icon={CalendarClock}
        isOn={isOn}
        onChange={toggle}
      />
      {isOn && (
        <View style={styles.days}>
          <WeekdaysField
            accessibilityLabel={t('routines.timing.weekdayTimesDays')}
            offeredWeekdays={hasWeekdays(draft.pattern) ? state.weekdays : undefined}
            weekdays={weekdayTimes.map(({ weekday }) => weekday)}
            onChange={selectWeekdays}
            error={state.getError('weekdayTimes')}
            insetWidth={2 * SPACING.lg}
          />
        </View>
      )}
      {weekdayTimes.map(({ weekday, time }) => (
        <TimeRow
          key={weekday}
          label={formatWeekday(weekday, 'long')}
          value={time}
          onChange={(nextTime) => setTime(weekday, nextTime)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  days: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
