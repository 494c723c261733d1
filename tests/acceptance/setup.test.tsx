import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderApp } from '../helpers/renderApp';
import {
  chooseOption,
  pressButton,
  setPickerRow,
  toggleSwitch,
} from '../helpers/userSteps/controls';
import { openRoutines, openTimingQuestion } from '../helpers/userSteps/routines';

describe('Welcome', () => {
  test('sends nothing when the user switches analytics off before accepting', async () => {
    const { services } = await renderApp();
    await toggleSwitch(/^Share anonymous/);
    await openTimingQuestion();
    await pressButton('Start my routine');
    expect(services.telemetry.events).toEqual([]);
  });

  test('stays open with a message when the acceptance cannot be saved', async () => {
    await renderApp({ scenario: 'writesFail' });
    await pressButton('I understand');
    expect(await screen.findByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('Setup', () => {
  test('Skip opens an empty Today', async () => {
    await renderApp();
    await pressButton('I understand');
    await pressButton('Skip');
    expect(screen.getByText('No routines yet')).toBeOnTheScreen();
  });

  test('a double tap on Continue answers one question', async () => {
    await renderApp();
    await pressButton('I understand');
    const tap = { timeStamp: Date.now(), nativeEvent: { pageX: 195, pageY: 790 } };
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }), tap);
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }), tap);
    expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
  });

  test('Back keeps the answers', async () => {
    await renderApp();
    await pressButton('I understand');
    await pressButton('Continue');
    fireEvent.changeText(screen.getByLabelText('Concentration'), '100');
    await pressButton('Continue');
    await pressButton('Back');
    expect(screen.getByLabelText('Concentration')).toHaveDisplayValue('100');
  });

  if (Platform.OS === 'android') {
    test('the hardware back button shows the previous question', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderApp();
      await openTimingQuestion();
      act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
      expect(screen.getByText('Question 2 of 3')).toBeOnTheScreen();
    });
  }

  test('a peptide without a name is refused under its field', async () => {
    await renderApp();
    await pressButton('I understand');
    await chooseOption('Peptide');
    await pressButton('Continue');
    await pressButton('Continue');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('the preview follows the frequency and the reminder time', async () => {
    await renderApp();
    await openTimingQuestion();
    await chooseOption('Every 3.5 days');
    await setPickerRow('Reminder', '20:00');
    expect(screen.getByLabelText('Next planned injections')).toHaveTextContent(
      ['Thu 14', '20:00', 'Mon 18', '08:00', 'Thu 21', '20:00', 'Mon 25', '08:00'].join(''),
    );
  });

  test('a custom interval outside the range is refused under its field', async () => {
    await renderApp();
    await openTimingQuestion();
    await chooseOption('Custom interval');
    fireEvent.changeText(screen.getByLabelText('Days between injections'), '31');
    await pressButton('Start my routine');
    expect(
      screen.getByText(
        /^Enter 1 to 30 days, in whole or half days. For more, choose “Longer interval”/,
      ),
    ).toBeOnTheScreen();
  });

  test('chosen weekdays with a second time become the routine', async () => {
    await renderApp();
    await openTimingQuestion();
    await pressButton('More options');
    await chooseOption('Chosen weekdays');
    await userEvent.press(screen.getByRole('checkbox', { name: 'Wednesday' }));
    await setPickerRow('Second time', '21:00');
    await pressButton('Start my routine');
    await openRoutines();
    expect(screen.getByText('Mon, Wed and Thu · 08:00 and 21:00')).toBeOnTheScreen();
  });

  test('finishing asks for permission and sets the next 30 reminders', async () => {
    const app = await renderApp();
    await openTimingQuestion();
    await pressButton('Start my routine');
    await app.runTimers();
    const reminders = app.services.notifications
      .getPendingRequests()
      .filter(({ id }) => id.startsWith('reminder/'));
    expect(reminders).toHaveLength(30);
  });

  test('an as-needed routine does not ask for permission', async () => {
    const { services } = await renderApp();
    await openTimingQuestion();
    await pressButton('More options');
    await chooseOption('As needed');
    await pressButton('Start my routine');
    expect(services.notifications.getCallCount('requestPermission')).toBe(0);
  });

  describe('with a first date three days ago', () => {
    async function finishSetup() {
      await renderApp();
      await openTimingQuestion();
      await setPickerRow('First injection', '2027-01-11');
      await pressButton('Start my routine');
    }

    test('"Yes" opens the form at the planned time', async () => {
      await finishSetup();
      await pressButton('Yes, log it');
      expect(screen.getByRole('button', { name: 'When, Mon 11 Jan, 08:00' })).toBeOnTheScreen();
    });

    test('"No" leaves that injection overdue', async () => {
      await finishSetup();
      await pressButton('No');
      expect(screen.getByText('2 days overdue')).toBeOnTheScreen();
    });
  });

  test('a retry after a failed write stores one routine', async () => {
    const { services } = await renderApp();
    await openTimingQuestion();
    services.storage.failNextWrite();
    await pressButton('Start my routine');
    await pressButton('Start my routine');
    await openRoutines();
    expect(screen.getAllByText('Weekly · Thu 08:00')).toHaveLength(1);
  });
});
