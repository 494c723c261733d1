import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MAX_DATE, MIN_DATE } from '../constants/limits';
import type { LocalDate, LocalTime } from '../types/fields';
import type { Clock } from './clock';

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

type ZonedPickerProps = DateTimePickerProps & { timeZone: string };

const TIME_REFERENCE_DATE: LocalDate = '2001-01-01';

/**
 * The native pickers work on instants. Both directions are converted in the zone that the picker
 * is told to use, never with `Date`'s local getters, whose zone can be stale on Hermes.
 */
function createNativeProps(props: ZonedPickerProps) {
  const { mode, value, minimumDate = MIN_DATE, maximumDate = MAX_DATE, timeZone, onChange } = props;
  const parseInZone = (isoText: string) => DateTime.fromISO(isoText, { zone: timeZone });
  const isoValue = mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`;
  const hasBounds = mode === 'date';
  return {
    mode,
    timeZoneName: timeZone,
    value: parseInZone(isoValue).toJSDate(),
    minimumDate: hasBounds ? parseInZone(minimumDate).toJSDate() : undefined,
    maximumDate: hasBounds ? parseInZone(`${maximumDate}T23:59`).toJSDate() : undefined,
    onValueChange(_event: unknown, date: Date) {
      // An explicit locale and calendar keep the digits and the year in ISO form.
      const options = { zone: timeZone, locale: 'en-US', outputCalendar: 'gregory' };
      const format = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
      onChange(DateTime.fromJSDate(date, options).toFormat(format));
    },
  };
}

function InlinePicker(props: ZonedPickerProps) {
  const isDateMode = props.mode === 'date';
  // iOS has no 24-hour option; its time wheels follow the picker's locale.
  const timeLocale = props.uses24HourClock ? 'en-GB' : 'en-US';
  return (
    <DateTimePicker
      {...createNativeProps(props)}
      display={isDateMode ? 'inline' : 'spinner'}
      locale={isDateMode ? props.languageTag : timeLocale}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      accessibilityLabel={props.accessibilityLabel}
      style={styles.inlinePicker}
    />
  );
}

/** Opens once per mount. The library's own component resets the dialog on every re-render. */
function DialogPicker(props: ZonedPickerProps) {
  const { mode } = props;
  const reportChange = useEffectEvent((value: string) => props.onChange(value));
  const reportDismissal = useEffectEvent(() => props.onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createNativeProps({ ...props, onChange: (value) => reportChange(value) }),
      is24Hour: props.uses24HourClock,
      onDismiss: () => reportDismissal(),
      onError: () => reportDismissal(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function createDeviceDateTimePicker(clock: Clock): DateTimePickerService {
  const presentation = Platform.OS === 'ios' ? 'inline' : 'dialog';
  const PlatformPicker = presentation === 'inline' ? InlinePicker : DialogPicker;

  function Picker(props: DateTimePickerProps) {
    // A calendar marks today and applies its bounds in the phone's zone. A time uses UTC, where no
    // clock change skips or repeats one.
    const timeZone = props.mode === 'date' ? clock.getTimeZone() : 'UTC';
    return <PlatformPicker {...props} timeZone={timeZone} />;
  }

  return { presentation, Picker };
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
