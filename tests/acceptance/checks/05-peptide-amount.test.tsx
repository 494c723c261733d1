import { screen, userEvent } from '@testing-library/react-native';

import { buildPeptide } from '../../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../../helpers/renderAppWithRecords';
import { openLogForm, saveAmount } from '../../helpers/userSteps/logForm';

test('a peptide logged as "250 mcg " shows in History as "250 mcg"', async () => {
  await renderAppWithRecords({ compounds: [buildPeptide()] });
  openLogForm();
  await saveAmount('250 mcg ');
  await userEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(screen.getByText('250 mcg', { normalizer: (text) => text })).toBeOnTheScreen();
});
