import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildHormone, buildLog, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { type SampleRecords, seedStorage } from '../../dev/sampleData/seedStorage';
import type { Site } from '../../types/site';
import { renderApp } from '../helpers/renderApp';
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
  enabled: true,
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
      screen.getByRole('button', { name: 'Left thigh, last used 6 days ago, next' }),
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

    expect(listRotation().sort()).toEqual(['1. Right thigh', '2. Left thigh']);
  });

  test('says so when every site is switched off', async () => {
    await renderSites();

    await toggleSite('Left thigh');
    await toggleSite('Right thigh');

    expect(screen.getByText('No sites in this rotation')).toBeOnTheScreen();
  });

  test('gains the site nearest to a tap on the diagram', async () => {
    await renderSites({ compounds: TWO_COMPOUNDS });

    act(() =>
      fireGestureHandler(getByGestureTestId('bodyDiagramTap'), [
        { state: State.ACTIVE, x: 50, y: 110 },
      ]),
    );
    await pressButton('Use for Testosterone cypionate');

    expect(listRotation()).toContain('3. Left shoulder');
  });
});

describe('choosing the sites of a routine', () => {
  test('replaces one site with another', async () => {
    await renderSites();

    await toggleRoutineSites('Right thigh', 'Left hip');

    expect(listRotation()).toEqual(['1. Left thigh', '2. Left hip']);
  });

  test('switches on a site that the routine had before', async () => {
    await renderSites();
    await toggleSite('Right thigh');

    await toggleRoutineSites('Right thigh');

    expect(listRotation()).toEqual(['1. Left thigh', '2. Right thigh']);
  });

  test('refuses an empty choice', async () => {
    await renderSites();

    await toggleRoutineSites('Left thigh', 'Right thigh');

    expect(screen.getByText(/^A routine needs at least one site/)).toBeOnTheScreen();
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
    ['left thigh', 'You already have a site with this name. Choose another.'],
  ])('is refused the name "%s"', async (name, expectedMessage) => {
    await renderSites();

    await addOwnSite(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('stays in the form after a failed write', async () => {
    const app = await renderSites();
    app.services.storage.failAllWrites();

    await addOwnSite('Calf');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Calf');
  });

  test('can be renamed', async () => {
    await renderSites({ sites: [CALF] });

    await pressButton(/^Calf, /);
    await pressButton('Rename');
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

      expect(screen.getByText('100 mg · Calf')).toBeOnTheScreen();
    });
  });
});
