import Calendar from 'lucide-react-native/icons/calendar';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { LocalDate } from '../../types/fields';
import { type PickerFieldProps, PickerRow } from './PickerRow';

type DateRowProps = PickerFieldProps<LocalDate> & {
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
};

export function DateRow({ icon = Calendar, defaultValue, ...rowProps }: DateRowProps) {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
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
