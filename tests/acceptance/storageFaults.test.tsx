import { screen, userEvent } from '@testing-library/react-native';

import { selectNotices } from '../../screens/TodayScreen/selectNotices';
import { createAppStore } from '../../store/createAppStore';
import {
  mutateValue,
  seedEveryKey,
  STORAGE_KEYS,
  VALUE_MUTATIONS,
  WRITING_ACTIONS,
} from '../helpers/faultCases';
import { renderApp } from '../helpers/renderApp';
import { startStore } from '../helpers/startStore';
import { listEntryNames, openHistory } from '../helpers/userSteps/history';

const TAB_NAMES = ['History', 'Sites', 'Routines', 'Vials', 'Today'];
const ROUTINE_ACTIONS = WRITING_ACTIONS.filter(([name]) =>
  /Routine|Compound|(update|pause|delete)Schedule/.test(name),
);

const FAULTS = {
  ...Object.fromEntries(
    Object.keys(VALUE_MUTATIONS).map((name) => [
      name,
      (services, key) => mutateValue(services, key, name),
    ]),
  ),
  'a read that throws': (services, key) => services.storage.failReads(key),
};

// The store logs each simulated failure.
jest.spyOn(console, 'warn').mockImplementation(() => {});

const createFaultySeed = (key, faultName) => async (services) => {
  await seedEveryKey(services);
  FAULTS[faultName](services, key);
};

const renderWithFault = (key, faultName) => renderApp({ seed: createFaultySeed(key, faultName) });

/** Returns the heading that each tab shows. */
async function visitTabs(): Promise<string[]> {
  const headings = [];
  for (const name of TAB_NAMES) {
    await userEvent.press(screen.getByRole('tab', { name }));
    headings.push(screen.getAllByRole('heading')[0].props.children);
  }
  return headings;
}

test.each(Object.keys(FAULTS))('a key with %s is reported on Today', async (faultName) => {
  await renderWithFault('pinwheel:schedules', faultName);

  expect(screen.getByRole('button', { name: /^Some records couldn’t be read/ })).toBeOnTheScreen();
});

describe.each(STORAGE_KEYS)('the key %s', (key) => {
  test.each(Object.keys(FAULTS))('with %s is the first notice of Today', async (faultName) => {
    const store = await startStore({ seed: createFaultySeed(key, faultName) });

    expect(selectNotices(store.getState())[0]).toBe('storageProblem');
  });

  test.each(['truncated JSON', 'a read that throws'])(
    'with %s leaves every tab usable',
    async (faultName) => {
      await renderWithFault(key, faultName);

      expect(await visitTabs()).toEqual(TAB_NAMES);
    },
  );
});

test.each([
  ['compound', 'pinwheel:compounds', /Unknown compound.*100 mg/],
  ['site', 'pinwheel:sites', /Testosterone cypionate.*100 mg.*Unknown site/],
  ['vial', 'pinwheel:vials', /Testosterone cypionate.*100 mg/],
])('a log whose %s is missing still shows', async (_record, key, expectedName) => {
  await renderWithFault(key, 'null');

  await openHistory();

  expect(listEntryNames()).toContainEqual(expect.stringMatching(expectedName));
});

// An interrupted action leaves the records from before or after it: see interruptedWrites.test.ts.
test.each(ROUTINE_ACTIONS)(
  'a launch after %s leaves every tab usable',
  async (_name, runAction) => {
    await renderApp({
      async seed(services) {
        await seedEveryKey(services);
        const { actions } = createAppStore(services);
        await actions.reloadRecords();
        await runAction(actions);
      },
    });

    expect(await visitTabs()).toEqual(TAB_NAMES);
  },
);
