import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../tests/helpers/renderApp';

async function openCardMenu() {
  await renderApp({ scenario: 'hormone' });
  await userEvent.press(screen.getByRole('button', { name: /^More actions/ }));
}

test('an open sheet hides its screen from a screen reader', async () => {
  await openCardMenu();
  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();
});

test('a closed sheet returns its screen to a screen reader', async () => {
  await openCardMenu();
  await userEvent.press(screen.getByRole('button', { name: 'Skip this one' }));
  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
