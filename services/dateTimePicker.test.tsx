import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DEFAULT_PROPS = {
  mode: 'date',
  value: '2027-01-04',
  accessibilityLabel: 'First date',
  languageTag: 'de',
  uses24HourClock: true,
  colorScheme: 'dark',
  accentColor: '#A5D977',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function renderPicker(props = {}, timeZone = 'Pacific/Kiritimati') {
  const { Picker } = createDeviceDateTimePicker({ getTimeZone: () => timeZone });
  const { rerender, unmount } = render(<Picker {...DEFAULT_PROPS} {...props} />);
  return { unmount, rerender: (next) => rerender(<Picker {...DEFAULT_PROPS} {...next} />) };
}

const getNativeProps = () =>
  Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }).mock.lastCall[0];

const selectInstant = (isoText) => getNativeProps().onValueChange({}, new Date(isoText));

beforeEach(() => jest.clearAllMocks());

test('is inline on iOS and a dialog on Android', () => {
  expect(createDeviceDateTimePicker({}).presentation).toBe(
    Platform.select({ ios: 'inline', android: 'dialog' }),
  );
});

test("passes a date as noon in the clock's zone", () => {
  renderPicker();
  expect(getNativeProps()).toMatchObject({
    mode: 'date',
    timeZoneName: 'Pacific/Kiritimati',
    value: new Date('2027-01-03T22:00Z'),
  });
});

test.each([
  ['Pacific/Kiritimati', '2027-01-05T22:00Z'],
  ['Pacific/Pago_Pago', '2027-01-07T10:00Z'],
])('reads the selected date in %s', (timeZone, instant) => {
  renderPicker({}, timeZone);
  selectInstant(instant);
  expect(DEFAULT_PROPS.onChange.mock.calls).toEqual([['2027-01-06']]);
});

test('passes bounds that include the whole first and last day', () => {
  renderPicker({ minimumDate: '2027-01-04', maximumDate: '2027-01-04' }, 'Europe/Berlin');
  expect(getNativeProps()).toMatchObject({
    minimumDate: new Date('2027-01-03T23:00Z'),
    maximumDate: new Date('2027-01-04T22:59Z'),
  });
});

test('passes a time in UTC, without date bounds', () => {
  renderPicker({ mode: 'time', value: '02:30', minimumDate: '2027-01-04' });
  expect(getNativeProps()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2001-01-01T02:30Z'),
    minimumDate: undefined,
  });
});

test('reads the selected time in UTC', () => {
  renderPicker({ mode: 'time', value: '08:00' });
  selectInstant('2001-01-01T20:05Z');
  expect(DEFAULT_PROPS.onChange.mock.calls).toEqual([['20:05']]);
});

test.each([
  [true, { ios: { locale: 'en-GB' }, android: { is24Hour: true } }],
  [false, { ios: { locale: 'en-US' }, android: { is24Hour: false } }],
])('applies uses24HourClock %s', (uses24HourClock, expectedPropsByPlatform) => {
  renderPicker({ mode: 'time', value: '08:00', uses24HourClock });
  expect(getNativeProps()).toMatchObject(expectedPropsByPlatform[Platform.OS]);
});

test('reports a change to the latest onChange', () => {
  const onChange = jest.fn();
  renderPicker().rerender({ onChange });
  selectInstant('2027-01-05T22:00Z');
  expect(onChange).toHaveBeenCalledWith('2027-01-06');
});

if (Platform.OS === 'ios') {
  test("shows a calendar in the app's language and theme", () => {
    renderPicker();
    expect(getNativeProps()).toMatchObject({
      display: 'inline',
      locale: 'de',
      themeVariant: 'dark',
      accentColor: '#A5D977',
      accessibilityLabel: 'First date',
    });
  });
}

if (Platform.OS === 'android') {
  test('does not reopen the dialog on a re-render', () => {
    renderPicker().rerender({ onChange: jest.fn(), onDismiss: jest.fn() });
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])("reports the dialog's %s as a dismissal", (callbackName) => {
    renderPicker();
    getNativeProps()[callbackName]();
    expect(DEFAULT_PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount', () => {
    renderPicker().unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
}
