import { screen } from '@testing-library/react-native';

import { buildVial } from '../../dev/sampleData/recordBuilders';
import { DAY_MS } from '../../constants/time';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { listEntryNames, openHistory } from '../helpers/userSteps/history';
import { openLogForm, saveAmount } from '../helpers/userSteps/logForm';
import { openVials } from '../helpers/userSteps/vials';

test('History shows a log that was saved while it was hidden', async () => {
  await renderAppWithRecords();
  await openHistory();
  openLogForm();
  await saveAmount('100');

  await openHistory();

  expect(listEntryNames()).toEqual([expect.stringMatching(/, Logged, 07:20, 100 mg, /)]);
});

test('Vials shows an expiry that passed while it was hidden', async () => {
  const app = await renderAppWithRecords({ vials: [buildVial({ expiresAt: '2027-01-14' })] });
  openVials();
  await openHistory();
  await app.advanceTime(DAY_MS);

  openVials();

  expect(screen.getByText('Your vial has expired')).toBeOnTheScreen();
});
