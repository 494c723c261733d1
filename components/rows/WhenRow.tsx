import Clock from 'lucide-react-native/icons/clock';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimePickerPrompt } from '../fields/DateTimePickerPrompt';
import { FieldError } from '../fields/FieldError';
import { Row } from './Row';
import { getLocalDate, getLocalTime, resolveLocalTime } from '../../domain/time/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme/metrics';
import type { LocalDate, LocalTime } from '../../types/fields';

type PickerStep = { mode: 'date' } | { mode: 'time'; pickedDate: LocalDate };

type WhenRowProps = {
  takenAtMs: number;
  isTimeKnown: boolean;
  error: string | undefined;
  startsOpen?: boolean;
  onChange(takenAtMs: number, isTimeKnown: boolean): void;
};

/**
 * Asks for the date, then the time. Confirming both unchanged keeps the exact instant, and an
 * unknown time stays unknown until another is picked.
 */
export const WhenRow = memo(function WhenRow({
  takenAtMs,
  isTimeKnown,
  error,
  startsOpen,
  onChange,
}: WhenRowProps) {
  const { t, timeZone, formatRelativeDate, formatRelativeDateTime } = useFormatter();
  const today = useToday();
  const [step, setStep] = useState<PickerStep | null>(startsOpen ? { mode: 'date' } : null);
  const date = getLocalDate(takenAtMs, timeZone);
  const time = getLocalTime(takenAtMs, timeZone);

  function confirmTime(pickedDate: LocalDate, pickedTime: LocalTime) {
    setStep(null);
    if (pickedDate === date && pickedTime === time) return;
    onChange(
      resolveLocalTime(pickedDate, pickedTime, timeZone),
      isTimeKnown || pickedTime !== time,
    );
  }

  return (
    <View>
      <Row
        icon={Clock}
        label={t('logForm.when.label')}
        value={
          isTimeKnown
            ? formatRelativeDateTime(takenAtMs, today)
            : t('format.dateWithoutTime', { date: formatRelativeDate(date, today) })
        }
        onPress={() => setStep({ mode: 'date' })}
      />
      {error ? (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      ) : null}
      {step?.mode === 'date' && (
        <DateTimePickerPrompt
          mode="date"
          title={t('logForm.when.date')}
          initialValue={date > today ? today : date}
          maximumDate={today}
          onConfirm={(pickedDate) => setStep({ mode: 'time', pickedDate })}
          onCancel={() => setStep(null)}
        />
      )}
      {step?.mode === 'time' && (
        <DateTimePickerPrompt
          mode="time"
          title={t('logForm.when.time')}
          initialValue={time}
          onConfirm={(pickedTime) => confirmTime(step.pickedDate, pickedTime)}
          onCancel={() => setStep(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
