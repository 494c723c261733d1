import Clock from 'lucide-react-native/icons/clock';

import { useFormatter } from '../../hooks/useFormatter';
import type { LocalTime } from '../../types/fields';
import { type PickerFieldProps, PickerRow } from './PickerRow';

export function TimeRow({
  icon = Clock,
  defaultValue = '12:00',
  ...rowProps
}: PickerFieldProps<LocalTime>) {
  const { formatTime } = useFormatter();
  return (
    <PickerRow
      {...rowProps}
      mode="time"
      icon={icon}
      defaultValue={defaultValue}
      formatValue={formatTime}
    />
  );
}
