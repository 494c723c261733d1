import Syringe from 'lucide-react-native/icons/syringe';
import { useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { FieldError } from '../../../components/fields/FieldError';
import { IconHeading } from '../../../components/content/IconHeading';
import { Note } from '../../../components/content/Note';
import { StackScreen } from '../../../components/layout/StackScreen';
import { TimingFields } from '../../../components/timingFields/TimingFields';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatSchedule } from '../../../utils/format/scheduleText';
import { type ScheduleFormProps, useScheduleForm } from '../useScheduleForm';

export function ScheduleForm(props: ScheduleFormProps) {
  const { mode, compound, schedule } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { state, isBusy, errorMessage, saveSchedule } = useScheduleForm(props);

  return (
    <StackScreen
      title={t(`routines.schedule.${mode}.title`)}
      leadingButton="close"
      scrollRef={scrollRef}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={t(`routines.schedule.${mode}.submit`)}
            isBusy={isBusy}
            onPress={saveSchedule}
          />
        </>
      }
    >
      <Card>
        <IconHeading
          icon={Syringe}
          tone={compound.color}
          title={formatter.formatCompoundName(compound)}
          caption={t('routines.schedule.current', {
            schedule: formatSchedule(schedule, formatter),
          })}
        />
      </Card>
      <TimingFields
        state={state}
        dateLabel={t(`routines.schedule.${mode}.date`)}
        isPaused={schedule?.active === false && mode !== 'resume'}
        onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
      />
      {schedule && <Note text={t('routines.schedule.forwardOnly')} />}
    </StackScreen>
  );
}
