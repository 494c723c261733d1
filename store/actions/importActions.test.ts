import omit from 'lodash/omit';

import {
  buildHormone,
  buildLog,
  buildMeasurement,
  buildNote,
  buildPeptide,
  buildPeptideLog,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { getLastFileText, getRecords } from '../../tests/helpers/backupSteps';
import { SPREADSHEET_TEXT } from '../../tests/helpers/importSamples';
import { startStore } from '../../tests/helpers/startStore';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';
import { LANGUAGES } from '../../types/settings';

function pickFile({ actions, services }, text, sizeBytes) {
  services.files.setNextPickedFile({ name: 'shots.csv', text, sizeBytes });
  return actions.pickImportFile('picker');
}

async function importText(store, text = SPREADSHEET_TEXT) {
  const { file, preview } = await pickFile(store, text);
  await store.actions.importFile(file, preview);
}

test('a file over 20 MB is refused', async () => {
  const store = await startStore({ scenario: 'empty' });
  expect(await pickFile(store, SPREADSHEET_TEXT, 20_000_001)).toMatchObject({ code: 'tooLarge' });
});

test('an import is stored', async () => {
  const store = await startStore({ scenario: 'empty' });
  await importText(store);
  const { logs } = (await store.restart()).getState();
  expect(logs.map(({ amountMg }) => amountMg)).toEqual([50, 50, 55]);
});

test('an import starts no schedule', async () => {
  const store = await startStore({ scenario: 'empty' });
  await importText(store);
  expect(store.getState().schedules).toEqual([]);
});

test('importing a file twice adds nothing', async () => {
  const store = await startStore({ scenario: 'empty' });
  const text =
    'Date,Compound,Amount,Site,Weight,Side effects\n2026-10-05,hCG,250 IU,Calf,80,Nausea';
  await importText(store, text);
  const records = getRecords(store);
  await importText(store, text);
  expect(getRecords(store)).toEqual(records);
});

test('an imported entry uses up neither the open vial nor dead space', async () => {
  const store = await startStoreWithRecords({
    compounds: [buildHormone({ deadSpaceMl: 0.05 })],
    vials: [buildVial()],
  });
  await importText(store, 'Date,mg\n2027-01-12,50');
  expect(store.getState().logs).toMatchObject([{ vialId: null, deadSpaceMl: 0 }]);
});

test('an entry that is logged between the preview and the import is not doubled', async () => {
  const store = await startStoreWithRecords();
  const { file, preview } = await pickFile(store, 'Date,mg\n2027-01-04,100');
  await store.actions.saveLogs([{ input: buildLog() }]);
  await store.actions.importFile(file, preview);
  expect(store.getState().logs).toHaveLength(1);
});

test('a failed write stores nothing', async () => {
  const store = await startStore({ scenario: 'empty' });
  const records = getRecords(store);
  store.services.storage.failAllWrites();
  await expect(importText(store)).rejects.toMatchObject({ code: 'writeFailed' });
  expect(getRecords(store)).toEqual(records);
});

test('undo removes the entries with their routine and sites', async () => {
  const store = await startStore({ scenario: 'empty' });
  const records = getRecords(store);
  await importText(store);
  await store.actions.undoLastMerge();
  expect(getRecords(store)).toEqual(records);
});

test('an import is refused where its backup could not be restored', async () => {
  const store = await startStoreWithRecords();
  // JSON writes this character in six bytes.
  const row = `2026-10-05,5,${'\u0001'.repeat(1000)}\n`;
  await expect(importText(store, `Date,mg,Note\n${row.repeat(5000)}`)).rejects.toMatchObject({
    code: 'backupLimit',
  });
});

test.each(LANGUAGES)(
  "the app's own CSV in %s gives the same entries on a fresh install",
  async (language) => {
    const timeZone = 'Europe/Berlin';
    const source = await startStoreWithRecords({
      settings: { language },
      compounds: [
        buildHormone(),
        buildPeptide({ id: 'peptide' }),
        buildHormone({ id: 'own', presetKey: null, name: '=Mix' }),
      ],
      logs: [
        buildLog({
          amountText: '1.125',
          amountMg: 1.125,
          volumeMl: 0.01,
          siteId: 'flank-L',
          note: '-sore; "a, b"\nc',
          timeZone,
        }),
        buildLog({
          id: '2',
          compoundId: 'own',
          takenAt: '2027-01-05T17:00:00.000Z',
          isTimeKnown: false,
          timeZone: 'America/Toronto',
        }),
        buildLog({
          id: '3',
          takenAt: '2027-01-06T07:00:00.000Z',
          route: 'SC',
          syringeScale: 'u100',
          timeZone,
        }),
        buildPeptideLog({
          id: '4',
          compoundId: 'peptide',
          takenAt: '2027-01-07T07:00:00.000Z',
          unit: 'IU',
          timeZone,
        }),
        buildPeptideLog({
          id: '5',
          compoundId: 'peptide',
          takenAt: '2027-01-08T07:00:00.000Z',
          amountText: 'two clicks',
          unit: '',
          timeZone,
        }),
      ],
    });
    await source.actions.exportLogs('csv', {
      compoundId: null,
      firstDate: '2027-01-01',
      lastDate: '2027-01-14',
    });
    const target = await startStore({ scenario: 'empty' });
    await importText(target, getLastFileText(source));

    const listEntries = ({ logs, compounds }) =>
      logs.map((log) => {
        const { name, kind } = compounds.find(({ id }) => id === log.compoundId);
        return { name, kind, ...omit(log, 'id', 'compoundId', 'createdAt', 'updatedAt') };
      });
    expect(listEntries(target.getState())).toEqual(listEntries(source.getState()));
  },
);

test('earlier injections have the typed amount, an unknown time and no volume', async () => {
  const { actions, getState } = await startStoreWithRecords();
  const amount = { amountText: '80', amountMg: 80, unit: 'mg' };
  await actions.addEarlierInjections({
    compoundId: 'compound-1',
    ...amount,
    dates: ['2026-12-28'],
  });
  expect(getState().logs).toMatchObject([
    {
      ...amount,
      takenAt: '2026-12-28T11:00:00.000Z',
      isTimeKnown: false,
      volumeMl: null,
      slotKey: null,
    },
  ]);
});

test.each(LANGUAGES)(
  "the app's own CSV of measurements and notes in %s gives the same records",
  async (language) => {
    const timeZone = 'America/Toronto';
    const source = await startStoreWithRecords({
      settings: { language },
      measurements: [
        buildMeasurement({ comparator: '<', timeZone }),
        buildMeasurement({
          id: '2',
          presetKey: null,
          name: 'T-score (hip)',
          value: -1.125,
          unit: '',
          timeZone,
        }),
      ],
      notes: [
        buildNote({ kind: 'sideEffect', severity: 'severe', timeZone }),
        buildNote({ id: '2', kind: 'text', text: '=x', severity: null, timeZone }),
      ],
    });
    await source.actions.exportLogs('observationCsv', {
      compoundId: null,
      firstDate: '2026-01-01',
      lastDate: '2027-01-14',
    });
    const target = await startStore({ scenario: 'empty' });
    await importText(target, getLastFileText(source));

    const listRecords = ({ measurements, notes }) =>
      [...measurements, ...notes].map((record) => omit(record, 'id', 'createdAt', 'updatedAt'));
    expect(listRecords(target.getState())).toEqual(listRecords(source.getState()));
  },
);
