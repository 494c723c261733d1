import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildSchedule,
} from '../../dev/sampleData/recordBuilders';
import { type SampleRecords, seedStorage } from '../../dev/sampleData/seedStorage';
import type { Site } from '../../types/site';
import { renderApp } from '../helpers/renderApp';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { toBerlinTimestamp } from '../helpers/slotFixtures';
import { chooseOption, pressButton } from '../helpers/userSteps/controls';
import { openHistory } from '../helpers/userSteps/history';
import {
  addOwnSite,
  listRotation,
  openSites,
  saveSiteName,
  toggleSite,
} from '../helpers/userSteps/sites';

const CALF: Site = {
  id: 'calf',
  name: 'Calf',
  side: null,
  order: 0,
  locationKey: null,
  archivedAt: null,
};
const TWO_COMPOUNDS = [buildHormone(), buildPeptide({ id: 'peptide' })];

/** A hormone that rotates through both thighs, unless `records` differ. */
async function renderSites(records: SampleRecords = {}) {
  const app = await renderApp({
    seed: ({ storage }) => seedStorage(storage, { compounds: [buildHormone()], ...records }),
  });
  await openSites();
  return app;
}

async function toggleRoutineSites(...names: string[]) {
  await pressButton(/^Choose sites/);
  for (const name of names) await userEvent.press(screen.getByRole('checkbox', { name }));
  await pressButton('Done');
}

describe('the rotation', () => {
  test('reads a site with its last use and whether it is next', async () => {
    await renderSites({
      logs: [
        buildLog({ id: 'first', siteId: 'thigh-L', takenAt: toBerlinTimestamp('01-08 08:00') }),
        buildLog({ id: 'second', siteId: 'thigh-R', takenAt: toBerlinTimestamp('01-11 08:00') }),
      ],
    });

    expect(
      screen.getByRole('button', {
        name: 'Left thigh, number 1, last used 6 days ago, 1 use in 12 weeks, next',
      }),
    ).toBeOnTheScreen();
  });

  test('is that of the chosen compound', async () => {
    await renderSites({ compounds: TWO_COMPOUNDS });

    await chooseOption('BPC-157');

    expect(listRotation()).toEqual(['1. Lower left belly', '2. Lower right belly']);
  });

  test('is reordered by an accessibility action', async () => {
    const app = await renderSites();

    fireEvent(screen.getByRole('button', { name: /^Left thigh, / }), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await app.runTimers();

    expect(listRotation()).toEqual(['1. Right thigh', '2. Left thigh']);
  });

  test('keeps a resting site in its position', async () => {
    await renderSites();

    await toggleSite('Left thigh');

    expect(
      screen.getByRole('button', { name: /^Left thigh, number 1, .*resting$/ }),
    ).toBeOnTheScreen();
  });

  test('alone gains a site that is switched on under it', async () => {
    await renderSites({ compounds: TWO_COMPOUNDS });
    await chooseOption('BPC-157');

    await toggleSite('Left hip');

    await chooseOption('All routines');
    expect(
      screen.getByRole('button', { name: 'Left hip, not used yet, BPC-157' }),
    ).toBeOnTheScreen();
  });

  test('loses a site again on Undo', async () => {
    await renderSites();
    await toggleSite('Left hip');

    await pressButton('Undo');

    expect(listRotation()).toEqual(['1. Left thigh', '2. Right thigh']);
  });

  test('gains the site nearest to a tap on the diagram', async () => {
    await renderSites({ compounds: TWO_COMPOUNDS });

    act(() =>
      fireGestureHandler(getByGestureTestId('bodyDiagramTap'), [
        { state: State.ACTIVE, x: 50, y: 110 },
      ]),
    );
    await pressButton('Use for Testosterone cypionate');

    await chooseOption('Testosterone cypionate');
    expect(listRotation()).toContain('3. Left shoulder');
  });
});

test('under All routines, a switch rests a site in every routine that has it', async () => {
  await renderSites({
    compounds: [buildHormone(), buildPeptide({ id: 'peptide', siteIds: ['thigh-L'] })],
  });

  await toggleSite('Left thigh');

  expect(
    screen.getByText('Left thigh is resting for Testosterone cypionate and BPC-157'),
  ).toBeOnTheScreen();
});

test('the picker of the log form gives the days since a site was used', async () => {
  await renderAppWithRecords({
    schedules: [buildSchedule()],
    logs: [buildLog({ siteId: 'thigh-L', takenAt: toBerlinTimestamp('01-11 08:00') })],
  });
  await pressButton(/^Log now/);

  await pressButton(/^Site, /);

  expect(screen.getByText('Left thigh · 3 d')).toBeOnTheScreen();
});

describe('choosing the sites of a routine', () => {
  test('replaces one site with another', async () => {
    await renderSites();

    await toggleRoutineSites('Right thigh', 'Left hip');

    expect(listRotation()).toEqual(['1. Left thigh', '2. Left hip']);
  });

  test('marks a site that another routine rests', async () => {
    await renderSites({
      compounds: [buildHormone({ restingSiteIds: ['thigh-L'] }), buildPeptide({ id: 'peptide' })],
    });
    await chooseOption('BPC-157');

    await pressButton(/^Choose sites/);

    expect(screen.getByRole('checkbox', { name: 'Left thigh · resting' })).toBeOnTheScreen();
  });

  test('accepts an empty choice', async () => {
    await renderSites();

    await toggleRoutineSites('Left thigh', 'Right thigh');

    expect(screen.getByText('No sites chosen')).toBeOnTheScreen();
  });
});

describe('a site of the user’s own', () => {
  test('joins the end of the rotation', async () => {
    await renderSites();

    await addOwnSite(' Calf ');

    expect(listRotation()).toContain('3. Calf');
  });

  test.each([
    ['  ', 'Enter a name.'],
    ['left thigh', 'You already have this site. Choose another name or side.'],
  ])('is refused the name "%s"', async (name, expectedMessage) => {
    await renderSites();

    await addOwnSite(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can have the same name on the left and on the right', async () => {
    await renderSites();

    await addOwnSite('Outer quad', 'Left');
    await addOwnSite('Outer quad', 'Right');

    expect(listRotation().slice(2)).toEqual(['3. Outer quad (left)', '4. Outer quad (right)']);
  });

  test('starts with the selected routine alone in its form', async () => {
    await renderSites({ compounds: TWO_COMPOUNDS });
    await chooseOption('BPC-157');

    await pressButton('Add your own site');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('BPC-157');
  });

  test('stays in the form after a failed write', async () => {
    const app = await renderSites();
    app.services.storage.failAllWrites();

    await addOwnSite('Calf');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Calf');
  });

  test('can be renamed', async () => {
    await renderSites({ sites: [CALF], compounds: [buildHormone({ siteIds: ['calf'] })] });

    await pressButton(/^Calf, /);
    await pressButton('Edit site');
    await saveSiteName('Outer calf');

    expect(listRotation()).toContain('1. Outer calf');
  });

  describe('once deleted', () => {
    beforeEach(async () => {
      await renderSites({ sites: [CALF], logs: [buildLog({ siteId: 'calf' })] });
      await pressButton(/^Calf, /);
      await pressButton('Delete site');
      await pressButton('Delete');
    });

    test('leaves the list', () => {
      expect(screen.queryByRole('switch', { name: 'Calf' })).not.toBeOnTheScreen();
    });

    test('keeps its name in History', async () => {
      await openHistory();

      expect(screen.getByText('100 mg · 0.50 ml · Calf')).toBeOnTheScreen();
    });
  });
});
