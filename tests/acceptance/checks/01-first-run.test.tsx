import { screen } from '@testing-library/react-native';

import { renderApp } from '../../helpers/renderApp';
import { chooseOption, pressButton } from '../../helpers/userSteps/controls';

test('after Setup on a fresh install, Today shows the next due time and the first site', async () => {
  await renderApp();
  await pressButton('I understand');
  await chooseOption('Hormone');
  await pressButton('Continue');
  await chooseOption('Testosterone cypionate');
  await pressButton('Continue');
  await chooseOption('Every 3.5 days');
  await pressButton('Start my routine');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  expect(screen.getByText('Today, 08:00')).toBeOnTheScreen();
  expect(screen.getByText('Left thigh')).toBeOnTheScreen();
});
