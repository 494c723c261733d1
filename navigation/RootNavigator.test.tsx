import { screen } from '@testing-library/react-native';

import { renderApp } from '../tests/helpers/renderApp';

describe('RootNavigator', () => {
  it('has no tabs before the disclaimer is accepted', async () => {
    await renderApp();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toHaveLength(0);
  });

  it('opens on the Today tab once the disclaimer is accepted', async () => {
    await renderApp({ scenario: 'hormone' });
    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });
});
