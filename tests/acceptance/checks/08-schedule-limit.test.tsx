import { screen } from '@testing-library/react-native';

import { renderApp } from '../../helpers/renderApp';
import { chooseOption, pressButton } from '../../helpers/userSteps/controls';
import { chooseRoutineAction, openRoutines } from '../../helpers/userSteps/routines';

test('a free user with one schedule who taps Add routine sees the Paywall', async () => {
  await renderApp({ scenario: 'hormone' });
  await openRoutines();
  await pressButton('Add routine');
  expect(await screen.findByRole('heading', { name: 'Pinwheel Pro' })).toBeOnTheScreen();
});

test('a free user with one schedule can add a compound, but its schedule opens the Paywall', async () => {
  await renderApp({ scenario: 'hormone' });
  await openRoutines();
  await pressButton('Add compound');
  await chooseOption('Estradiol valerate');
  await pressButton('Save');
  await chooseRoutineAction('Estradiol valerate', 'Add schedule');
  expect(await screen.findByRole('heading', { name: 'Pinwheel Pro' })).toBeOnTheScreen();
});
