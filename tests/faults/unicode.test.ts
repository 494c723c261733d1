import fc from 'fast-check';
import { parse } from 'papaparse';

import { buildPeptide, buildPeptideLog } from '../../dev/sampleData/recordBuilders';
import { getLastFileText, getRecords, runRoundTrip } from '../helpers/backupSteps';
import { startStore } from '../helpers/startStore';

const removeFormulaGuard = (cell: string) => cell.replace(/^'/, '');

const createText = (maxLength) =>
  fc.string({ unit: 'binary', minLength: 1, maxLength, size: 'max' });

/** Saves a name, an amount and a note, then restarts, backs up, deletes all data and restores. */
const assertAfterRoundTrip = (assertTexts) =>
  fc.assert(
    fc.asyncProperty(
      fc.tuple(createText(80), createText(60), createText(1000)),
      async ([name, amountText, note]) => {
        const firstStore = await startStore({ scenario: 'empty' });
        await firstStore.actions.addRoutine(buildPeptide({ name }), null);
        await firstStore.actions.saveLogs([{ input: buildPeptideLog({ amountText, note }) }]);
        const store = await runRoundTrip(await firstStore.restart());
        await assertTexts(store, { name, amountText, note });
        store.stop();
      },
    ),
    { seed: 1, numRuns: 15, examples: [[['=名前\u202e', '½ 💉\u0000', '"a",\r\n\ufeff\u2028']]] },
  );

test('arbitrary Unicode survives saving, a restart, a backup and a restore', async () => {
  await assertAfterRoundTrip((store, { name, amountText, note }) => {
    expect(getRecords(store)).toMatchObject({
      compounds: [{ name }],
      logs: [{ amountText, note }],
    });
  });
});

test('arbitrary Unicode reaches the CSV unchanged, apart from the formula guard', async () => {
  await assertAfterRoundTrip(async (store, { name, amountText, note }) => {
    const filter = { firstDate: '2027-01-01', lastDate: '2027-01-14', compoundId: null };
    await store.actions.exportLogs('csv', filter);

    const [row] = parse(getLastFileText(store), { header: true, delimiter: ',' }).data;
    expect([row.Compound, row.Amount, row.Note].map(removeFormulaGuard)).toEqual(
      [name, amountText, note].map(removeFormulaGuard),
    );
  });
});
