import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createFakeServices } from '../../dev/fakeServices';
import { AppStoreContext } from '../../hooks/useAppStore';
import { createAppStore } from '../../store/createAppStore';
import { TextInputPicker } from '../../tests/helpers/TextInputPicker';
import { SelectField } from './SelectField';
import { SheetProvider } from '../app/SheetProvider';
import { TextField } from './TextField';
import { TimeRow } from '../rows/TimeRow';

function renderField(field, presentation = 'inline') {
  const appStore = createAppStore({
    ...createFakeServices(),
    dateTimePicker: { presentation, Picker: TextInputPicker },
  });
  const Providers = ({ children }) => (
    <AppStoreContext value={appStore}>
      <I18nextProvider i18n={appStore.i18n}>
        <SheetProvider>{children}</SheetProvider>
      </I18nextProvider>
    </AppStoreContext>
  );
  render(field, { wrapper: Providers });
}

describe('TextField', () => {
  it('hides the counter far below characterLimit', () => {
    renderField(<TextField label="Name" value="abc" characterLimit={10} />);
    expect(screen.queryByText('3 of 10')).toBeNull();
  });

  it('counts an emoji as one character', () => {
    renderField(<TextField label="Name" value="abcdefg💉" characterLimit={10} />);
    expect(screen.getByText('8 of 10')).toBeOnTheScreen();
  });

  it('shows error as an alert', () => {
    renderField(<TextField label="Name" value="" error="Enter a name." />);
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });
});

describe('SelectField', () => {
  const options = [
    { value: 0.5, label: '0.5 ml' },
    { value: 1, label: '1 ml' },
  ];

  it('reports a chosen value with its original type', () => {
    const onChange = jest.fn();
    renderField(<SelectField label="Syringe" options={options} value={1} onChange={onChange} />);
    fireEvent(screen.getByLabelText('Syringe'), 'valueChange', '0.5', 0);
    expect(onChange.mock.calls).toEqual([[0.5]]);
  });

  it('does not report a change of the value prop', () => {
    const onChange = jest.fn();
    renderField(<SelectField label="Syringe" options={options} value={1} onChange={onChange} />);
    screen.rerender(
      <SelectField label="Syringe" options={options} value={0.5} onChange={onChange} />,
    );
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('TimeRow', () => {
  function changePickerTime(presentation) {
    const onChange = jest.fn();
    renderField(<TimeRow label="Reminder" value="08:00" onChange={onChange} />, presentation);
    fireEvent.press(screen.getByRole('button', { name: 'Reminder, 08:00' }));
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '09:30');
    return onChange;
  }

  it('reports nothing from an inline picker before Done', () => {
    expect(changePickerTime('inline')).not.toHaveBeenCalled();
  });

  it('reports the value of an inline picker on Done', () => {
    const onChange = changePickerTime('inline');
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([['09:30']]);
  });

  it('reports the value of a dialog picker at once', () => {
    expect(changePickerTime('dialog').mock.calls).toEqual([['09:30']]);
  });
});
