import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../services/dateTimePicker';

/** Type `2027-01-14` or `08:00` into it. Like a native picker, it clamps a date to its range. */
export function TextInputPicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, accessibilityLabel, onChange } = props;

  function clampValue(text: string): string {
    if (mode === 'date' && minimumDate && text < minimumDate) return minimumDate;
    if (mode === 'date' && maximumDate && text > maximumDate) return maximumDate;
    return text;
  }

  return (
    <TextInput
      testID="date-time-picker"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={(text) => onChange(clampValue(text))}
    />
  );
}
