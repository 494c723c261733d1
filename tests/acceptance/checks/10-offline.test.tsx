import { screen, userEvent } from '@testing-library/react-native';

import { installDeviceTelemetry } from '../../helpers/installDeviceTelemetry';
import { renderApp } from '../../helpers/renderApp';
import { SCREEN_PATHS } from '../../helpers/screenPaths';
import { saveAmount } from '../../helpers/userSteps/logForm';

function launchOffline(scenario: string) {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  return renderApp({ scenario: `${scenario},billingUnavailable`, seed: installDeviceTelemetry });
}

describe('check 10: a cold start in airplane mode', () => {
  test.each(SCREEN_PATHS)('opens $screenName', async ({ scenario, controls, expectedText }) => {
    await launchOffline(scenario);
    for (const { role, name } of controls) await userEvent.press(screen.getByRole(role, { name }));
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });

  test('saves a log', async () => {
    const app = await launchOffline('hormone');
    await userEvent.press(screen.getByRole('button', { name: /^Log now/ }));
    await saveAmount('80');
    await app.relaunch();
    await userEvent.press(screen.getByRole('tab', { name: 'History' }));
    expect(screen.getByText(/^80 mg/)).toBeOnTheScreen();
  });

  test('keeps a subscriber on Pro', async () => {
    const app = await renderApp({ scenario: 'hormone,pro' });
    await app.relaunch(({ billing }) => billing.setFailure('unavailable'));
    await userEvent.press(screen.getByRole('button', { name: 'Settings' }));
    expect(screen.getByText('Pinwheel Pro')).toBeOnTheScreen();
  });
});
