import { screen } from '@testing-library/react-native';

import { renderApp } from '../../helpers/renderApp';

const RED = '#B3261E';

test('an injection that was due yesterday and is not logged shows as overdue in red', async () => {
  await renderApp({ scenario: 'overdue' });
  expect(screen.getByText('Due yesterday, 20:00')).toHaveStyle({ color: RED });
  expect(screen.getByText('11 h overdue')).toHaveStyle({ color: RED });
});

test('an overdue injection is red on a compact card too', async () => {
  await renderApp({ scenario: 'severalOverdue' });
  expect(screen.getByText(/^10 h overdue · /)).toHaveStyle({ color: RED });
});
