import { screen } from '@testing-library/react-native';

import { buildHormone, buildSchedule } from '../../../dev/sampleData/recordBuilders';
import { seedStorage } from '../../../dev/sampleData/seedStorage';
import { renderApp } from '../../helpers/renderApp';
import { pressButton } from '../../helpers/userSteps/controls';
import { saveAmount } from '../../helpers/userSteps/logForm';
import { openSites, toggleSite } from '../../helpers/userSteps/sites';

async function logAtFirstOfThreeSites() {
  const compounds = [buildHormone({ siteIds: ['thigh-L', 'thigh-R', 'hip-L'] })];
  await renderApp({
    seed: ({ storage }) => seedStorage(storage, { compounds, schedules: [buildSchedule()] }),
  });
  await pressButton(/^Log now/);
  await saveAmount('100');
  await openSites();
}

test('after a log at the first site, the second is next', async () => {
  await logAtFirstOfThreeSites();

  expect(screen.getByRole('button', { name: /, next$/ })).toHaveAccessibleName(/^Right thigh/);
});

test('with the second site switched off, the third is next', async () => {
  await logAtFirstOfThreeSites();

  await toggleSite('Right thigh');

  expect(screen.getByRole('button', { name: /, next$/ })).toHaveAccessibleName(/^Left hip/);
});
