import { fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildPeptide, buildPeptideLog, buildVial } from '../../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../../helpers/renderAppWithRecords';
import { pressButton } from '../../helpers/userSteps/controls';
import {
  deleteOpenEntry,
  openLatestEntry,
  openLogForm,
  pressSave,
  saveAmount,
} from '../../helpers/userSteps/logForm';
import { openVials } from '../../helpers/userSteps/vials';

test('eight doses from a vial of ten make it low and schedule a warning', async () => {
  const app = await renderAppWithRecords({ compounds: [buildPeptide()] });
  openVials();
  await pressButton('Add vial');
  fireEvent.changeText(screen.getByLabelText('Total doses'), '10');
  await pressSave();
  for (let logCount = 0; logCount < 8; logCount++) {
    openLogForm();
    await saveAmount('250');
  }
  openVials();

  expect(screen.getByRole('button', { name: /^BPC-157, Low, 2 doses left/ })).toBeOnTheScreen();
  expect(app.services.notifications.getPendingRequests()).toMatchObject([
    { target: { type: 'vial' } },
  ]);
});

test('deleting one of eight logs leaves three doses and an active vial', async () => {
  const logs = range(8).map((index) => buildPeptideLog({ id: `log-${index}`, vialId: 'vial-1' }));
  await renderAppWithRecords({ compounds: [buildPeptide()], vials: [buildVial()], logs });
  openLatestEntry();
  await deleteOpenEntry();
  openVials();

  expect(screen.getByRole('button', { name: /^BPC-157, 3 doses left/ })).toBeOnTheScreen();
});
