import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';

test('a fresh install asks the user to accept the disclaimer', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('a relaunch after accepting the disclaimer opens Today', async () => {
  const app = await renderApp();
  await userEvent.press(screen.getByRole('button', { name: 'I understand' }));
  await app.relaunch();
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
