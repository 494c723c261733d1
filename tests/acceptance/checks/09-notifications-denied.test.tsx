import { screen } from '@testing-library/react-native';

import { renderApp } from '../../helpers/renderApp';
import { saveAmount } from '../../helpers/userSteps/logForm';
import { pressLogNow } from '../../helpers/userSteps/today';

test('with notifications denied, Today shows the banner', async () => {
  await renderApp({ scenario: 'hormone,notificationsDenied' });
  expect(screen.getByRole('button', { name: /^Reminders are off/ })).toBeOnTheScreen();
});

test('with notifications denied, logging works', async () => {
  await renderApp({ scenario: 'hormone,notificationsDenied' });
  await pressLogNow('Testosterone cypionate');
  await saveAmount('100');
  expect(
    screen.getByRole('button', { name: /^Testosterone cypionate, Logged, 07:20, 100 mg/ }),
  ).toBeOnTheScreen();
});
