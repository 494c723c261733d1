import { fireEvent, screen } from '@testing-library/react-native';

import { buildHormone, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { pressButton } from '../helpers/userSteps/controls';

const PEN = buildPeptide({ isPen: true });
const HORMONE = buildHormone({ id: 'compound-2' });

test('the tab and its empty state say "pen" where every routine is one', async () => {
  const deletedRoutine = { ...HORMONE, archivedAt: '2027-01-05T07:00:00.000Z' };
  await renderAppWithRecords({ compounds: [PEN, deletedRoutine] });

  fireEvent.press(screen.getByRole('tab', { name: 'Pens' }));

  expect(screen.getByText('No pens yet')).toBeOnTheScreen();
});

test('the free plan counts pens where every routine is one', async () => {
  await renderAppWithRecords({ compounds: [PEN] });

  await pressButton('Settings');

  expect(screen.getByText(/0 of 2 pens/)).toBeOnTheScreen();
});

test('the tab says "Vials" where one routine is no pen', async () => {
  await renderAppWithRecords({ compounds: [PEN, HORMONE] });

  expect(screen.getByRole('tab', { name: 'Vials' })).toBeOnTheScreen();
});
