import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';
import { pressButton, setPickerRow } from '../helpers/userSteps/controls';
import { pressSave, saveAmount } from '../helpers/userSteps/logForm';
import { chooseRoutineAction, openRoutines } from '../helpers/userSteps/routines';
import { openSettingsRow } from '../helpers/userSteps/settings';

/** The user has three active schedules and three vials in use. */
const renderProUser = () => renderApp({ scenario: 'peptides,pro', permission: 'granted' });

async function renderLapsedUser() {
  const app = await renderProUser();
  await app.relaunch(({ billing }) => billing.lapseSubscription());
  return app;
}

describe('after a subscription lapses', () => {
  test('every reminder stays pending', async () => {
    const app = await renderProUser();
    const pendingRequests = app.services.notifications.getPendingRequests();
    await app.relaunch(({ billing }) => billing.lapseSubscription());
    expect(app.services.notifications.getPendingRequests()).toEqual(pendingRequests);
  });

  test('a routine beyond the limit can be logged', async () => {
    await renderLapsedUser();
    await chooseRoutineAction('BPC-157', 'Log an injection');
    await saveAmount('2');
    expect(screen.getByText('Injection logged')).toBeOnTheScreen();
  });

  test('a schedule beyond the limit can be edited', async () => {
    await renderLapsedUser();
    await chooseRoutineAction('TB-500', 'Edit schedule');
    await setPickerRow('Reminder', '10:00');
    await pressSave();
    expect(screen.getByText('Schedule saved')).toBeOnTheScreen();
  });

  test('a schedule beyond the limit can be paused and resumed', async () => {
    await renderLapsedUser();
    await chooseRoutineAction('TB-500', 'Pause routine');
    await chooseRoutineAction('TB-500', 'Resume routine');
    await pressButton('Resume');
    expect(await screen.findByText('Routine resumed')).toBeOnTheScreen();
  });

  test('a vial beyond the limit can be edited', async () => {
    await renderLapsedUser();
    fireEvent.press(screen.getByRole('tab', { name: 'Vials' }));
    await pressButton(/^TB-500/);
    await pressButton('Edit vial');
    fireEvent.changeText(screen.getByLabelText('Total doses'), '30');
    await pressSave();
    expect(screen.getByText('Vial updated')).toBeOnTheScreen();
  });

  test('the log can be exported', async () => {
    const app = await renderLapsedUser();
    await openSettingsRow('Export log');
    await pressButton('Export CSV');
    await app.runTimers(1000);
    expect(app.services.files.sharedFiles).toHaveLength(1);
  });

  test('adding a further schedule opens the Paywall', async () => {
    await renderLapsedUser();
    await openRoutines();
    await pressButton('Add routine');
    expect(screen.getByRole('heading', { name: 'Pinwheel Pro' })).toBeOnTheScreen();
  });
});
