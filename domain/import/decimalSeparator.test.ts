import { buildHormone } from '../../dev/sampleData/recordBuilders';
import { buildWorkbook, planFile } from '../../tests/helpers/importFixtures';

async function listAmounts(content) {
  const { logs } = await planFile(content, { compounds: [buildHormone()] });
  return logs.map(({ amountMg }) => amountMg);
}

test.each([
  ['commas', ['Date,mg', '2026-10-05,1.125']],
  ['semicolons', ['Date;mg', '2026-10-05;1,125']],
])('three decimals are read in a file with %s', async (_name, lines) => {
  expect(await listAmounts(lines)).toEqual([1.125]);
});

test.each([
  ['commas', ['Date,mg', '2026-10-05,1.000']],
  ['semicolons', ['Date;mg', '2026-10-05;1,000']],
])('a grouped thousand is not read as 1 in a file with %s', async (_name, lines) => {
  expect(await listAmounts(lines)).toEqual([]);
});

test.each([
  ['commas', ['Date,mg', '2026-10-05,"4,5"', '2026-10-12,1.125']],
  ['semicolons', ['Date;mg', '2026-10-05;4.5', '2026-10-12;1,125']],
])('three decimals are omitted where another cell contradicts the %s', async (_name, lines) => {
  expect(await listAmounts(lines)).toEqual([4.5]);
});

test("a workbook's number is read beside a text cell with a decimal comma", async () => {
  const rows = [
    ['Date', 'mg'],
    ['2026-10-05', '4,5'],
    ['2026-10-12', 1.125],
  ];
  expect(await listAmounts(buildWorkbook({ Shots: rows }))).toEqual([4.5, 1.125]);
});

test("the app's own export is read whichever separator an amount was typed with", async () => {
  const lines = [
    'Date and time,Amount,Unit,Amount (mg),Entered,Last edited',
    '2026-10-05,"4,5",mg,4.5,,',
    '2026-10-12,1.125,mg,1.125,,',
  ];
  expect(await listAmounts(lines)).toEqual([4.5, 1.125]);
});
