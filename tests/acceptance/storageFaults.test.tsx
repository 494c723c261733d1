import { screen, userEvent } from '@testing-library/react-native';

import { createAppStore } from '../../store/createAppStore';
import {
  mutateValue,
  seedEveryKey,
  STORAGE_KEYS,
  VALUE_MUTATIONS,
  WRITING_ACTIONS,
} from '../helpers/faultCases';
import { renderApp } from '../helpers/renderApp';
import { listEntryNames, openHistory } from '../helpers/userSteps/history';

const TAB_NAMES = ['History', 'Sites', 'Routines', 'Vials', 'Today'];
/** The other actions make a single write, which cannot be interrupted. */
const MULTI_KEY_ACTIONS = WRITING_ACTIONS.filter(([name]) =>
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

const renderWithFault = (key, faultName) =>
  renderApp({
    async seed(services) {
      await seedEveryKey(services);
      FAULTS[faultName](services, key);
    },
  });

/** Returns the heading that each tab shows. */
async function visitTabs(): Promise<string[]> {
  const headings = [];
  for (const name of TAB_NAMES) {
    await userEvent.press(screen.getByRole('tab', { name }));
    headings.push(screen.getAllByRole('heading')[0].props.children);
  }
  return headings;
}

describe.each(STORAGE_KEYS)('the key %s', (key) => {
  test.each(Object.keys(FAULTS))('with %s is reported on Today', async (faultName) => {
    await renderWithFault(key, faultName);

    expect(
      screen.getByRole('button', { name: /^Some records couldn’t be read/ }),
    ).toBeOnTheScreen();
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

test.each(MULTI_KEY_ACTIONS)('no half-written %s breaks a tab', async (_name, runAction) => {
  let isInterrupted = true;
  for (let writeCount = 1; isInterrupted; writeCount++) {
    await renderApp({
      async seed(services) {
        await seedEveryKey(services);
        const { actions } = createAppStore(services);
        await actions.reloadRecords();
        services.storage.killAfterWrites(writeCount);
        isInterrupted = await runAction(actions).then(
          () => false,
          () => true,
        );
        services.storage.clearFailures();
      },
    });

    expect(await visitTabs()).toEqual(TAB_NAMES);
    screen.unmount();
  }
});
