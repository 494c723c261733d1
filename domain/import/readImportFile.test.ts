import { randomBytes } from 'node:crypto';

import { zipSync } from 'fflate';

import { buildWorkbook, planFile } from '../../tests/helpers/importFixtures';
import { buildMonaBackup } from '../../tests/helpers/importSamples';

const toBytes = (text, encoding) => Uint8Array.from(Buffer.from(text, encoding));

/** An archive whose directory declares `sizeBytes` for its only entry. */
function buildArchive(sizeBytes) {
  const bytes = zipSync({ 'a.xml': randomBytes(100_000) });
  const directoryOffset = Buffer.from(bytes).indexOf('PK\x01\x02');
  new DataView(bytes.buffer).setUint32(directoryOffset + 24, sizeBytes, true);
  return bytes;
}

function buildWorkbookWithRow(rowNumber) {
  const rows = [['Date', 'mg']];
  rows[rowNumber - 1] = ['2026-10-05', 5];
  return buildWorkbook({ Log: rows });
}

test.each([
  ['empty', ' \n'],
  ['notUtf8', toBytes('Datum;Notiz\n2026-10-05;Müde', 'latin1')],
  ['notUtf8', toBytes('\uFEFFDate\tmg', 'utf16le')],
  ['notXlsx', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
  ['notXlsx', buildArchive(100_000)],
  ['tooLargeUnpacked', buildArchive(100_000_001)],
  ['tooManyRows', `Date,mg\n${'2026-10-05,5\n'.repeat(100_001)}`],
  ['tooManyRows', buildWorkbookWithRow(200_000)],
  ['noTable', 'Milk,2\nEggs,6'],
  ['noRows', 'Date,mg'],
  ['invalidJson', '{"metadata":'],
  ['unknownJson', '{"a":1}'],
  ['unknownJson', '[{"date":"2026-10-05","mg":5}]'],
  ['unknownJson', '```json\n{"a":1}\n```'],
  ['isBackup', '{"format":"pinwheel-backup"}'],
  ['isBackup', '{"format":"pinwheel-encrypted-backup"}'],
])('a file is refused as %s', async (code, content) => {
  await expect(planFile(content)).rejects.toMatchObject({ code });
});

test('a stray quote is refused with its row, because it would hide the rows below', async () => {
  const lines = ['Date,mg,Note', '2026-10-05,5,"sore', '2026-10-12,5,'];
  await expect(planFile(lines)).rejects.toMatchObject({ code: 'unclosedQuote', number: 2 });
});

test.each([3, 28])('a Mona backup of version %d is refused with that version', async (number) => {
  await expect(planFile(buildMonaBackup({}, number))).rejects.toMatchObject({
    code: 'monaVersion',
    number,
  });
});

test('a file in a Markdown code block is read, with the row numbers of the file', async () => {
  const lines = [
    'Here it is:',
    '```csv',
    'Date,Compound,mg',
    '2026-10-05,B12,5',
    'soon,B12,5',
    '```',
  ];
  const { logs, omissions } = await planFile(lines);
  expect([logs.length, omissions]).toEqual([1, [[5, 'notADate']]]);
});
