import Calendar from 'lucide-react-native/icons/calendar';

import { getLocalDate } from '../domain/localTime';
import { useAppState } from '../hooks/useAppStore';
import { useFormatter } from '../hooks/useFormatter';
import type { LocalDate } from '../types/fields';
import { type PickerFieldProps, PickerRow } from './PickerRow';

type DateRowProps = PickerFieldProps<LocalDate> & {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
};

export function DateRow({ icon = Calendar, defaultValue, ...rowProps }: DateRowProps) {
  const { formatRelativeDate } = useFormatter();
  const today = useAppState((state) => getLocalDate(state.nowMs, state.timeZone));
  const { minimumDate = today } = rowProps;
  return (
    <PickerRow
      {...rowProps}
      mode="date"
      icon={icon}
      defaultValue={defaultValue ?? (minimumDate > today ? minimumDate : today)}
      formatValue={(date) => formatRelativeDate(date, today)}
    />
  );
}
