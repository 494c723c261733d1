import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../helpers/renderApp';
import { chooseOption, pressButton } from '../helpers/userSteps/controls';
import { openHistory } from '../helpers/userSteps/history';
import { openSettingsRow } from '../helpers/userSteps/settings';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

test('the screen reader speaks the volume of a typed amount', async () => {
  const app = await renderApp({ scenario: 'hormone' });
  await pressButton(/^Log now/);
  fireEvent.changeText(screen.getByLabelText('Amount'), '100');
  await app.runTimers(1000);
  expect(announce).toHaveBeenLastCalledWith('0.50 ml');
});

test("the screen reader speaks the calendar's new month", async () => {
  const app = await renderApp({ scenario: 'hormone' });
  await openHistory();
  await pressButton('Calendar');
  await pressButton('Previous month');
  await app.runTimers(1000);
  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^December 2026/));
});

test('the screen reader speaks the number of entries to export', async () => {
  const app = await renderApp({ scenario: 'hormone' });
  await openSettingsRow('Export log');
  await chooseOption('30 days');
  await app.runTimers(1000);
  expect(announce).toHaveBeenLastCalledWith(expect.stringMatching(/^\d+ entries/));
});
