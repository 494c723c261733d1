import type { ComponentType } from 'react';

import type { LocalDate, LocalTime } from '../types/fields';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: LocalDate | LocalTime;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  accessibilityLabel: string;
  languageTag: string;
  uses24HourClock: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** An inline picker reports every change; a dialog reports the confirmed value. */
  onChange(value: LocalDate | LocalTime): void;
  /** Called when a dialog closes without a value. */
  onDismiss(): void;
};

export interface DateTimePickerService {
  /** An `inline` picker needs a sheet around it; a `dialog` opens by itself when it mounts. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
}
