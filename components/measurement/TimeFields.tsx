import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Syringe from 'lucide-react-native/icons/syringe';

import { type TimeDraft, toTime } from '../../domain/measurements/timeDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { useTimingLines } from '../../hooks/useTimingLines';
import { Row } from '../rows/Row';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';
import { WhenRow } from '../rows/WhenRow';

type TimeFieldsProps = {
  time: TimeDraft;
  error: string | undefined;
  onChange(time: TimeDraft): void;
};

/** The time of a measurement or a note, and how long after the last injections that is. */
export function TimeFields({ time, error, onChange }: TimeFieldsProps) {
  const { t, timeZone } = useFormatter();
  const timingLines = useTimingLines({ ...toTime(time, timeZone), timeZone });
  const changeTime = (takenAtMs: number, isTimeKnown: boolean) =>
    onChange({ takenAtMs, isTimeKnown, isTimeEdited: true });

  return (
    <RowGroup>
      <WhenRow
        takenAtMs={time.takenAtMs}
        isTimeKnown={time.isTimeKnown}
        error={error}
        onChange={changeTime}
      />
      <SwitchRow
        icon={CalendarCheck}
        label={t('measurements.form.dateOnly')}
        isOn={!time.isTimeKnown}
        onChange={(isOn) => changeTime(time.takenAtMs, !isOn)}
      />
      {timingLines.length > 0 && (
        <Row
          icon={Syringe}
          label={t('measurements.timing.label')}
          caption={timingLines.join('\n')}
        />
      )}
    </RowGroup>
  );
}
