import { parse } from 'papaparse';

import { serializeCsv, toOffsetTimestamp } from './csv';

const serializeNotes = (notes: string[]) =>
  serializeCsv([{ header: 'Note', getCell: (note: string) => note }], notes, '.');

const readNoteBack = async (note: string) =>
  parse<string[]>(await serializeNotes([note]), { delimiter: ',', newline: '\r\n' }).data[1]?.[0];

test('starts with a byte order mark and ends each row with CRLF', async () => {
  expect(await serializeNotes(['a', 'b'])).toBe('\uFEFFNote\r\na\r\nb\r\n');
});

test('writes one row per item across chunks', async () => {
  expect(await serializeNotes(Array(1001).fill('a'))).toBe(`\uFEFFNote\r\n${'a\r\n'.repeat(1001)}`);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', '  =1', '\n=1', '=1\nsecond line', '＝1'])(
  'guards the formula %j with an apostrophe',
  async (note) => {
    expect(await readNoteBack(note)).toBe(`'${note}`);
  },
);

test.each(['1-2', 'a=b', ' padded ', '0,25', '"quoted"', 'first\r\nsecond', "'text"])(
  'keeps %j exactly',
  async (note) => {
    expect(await readNoteBack(note)).toBe(note);
  },
);

test.each(['a;=1', 'a\t=1'])('quotes %j, so that no spreadsheet splits it', async (note) => {
  expect(await serializeNotes([note])).toContain(`"${note}"`);
});

test.each([
  ['2027-10-31T00:30:00.000Z', 'Europe/Berlin', '2027-10-31T02:30:00+02:00'],
  ['2027-10-31T01:30:00.000Z', 'Europe/Berlin', '2027-10-31T02:30:00+01:00'],
  ['2027-01-04T01:00:00.000Z', 'America/St_Johns', '2027-01-03T21:30:00-03:30'],
  ['2027-01-04T01:00:00.000Z', 'UTC', '2027-01-04T01:00:00+00:00'],
])('writes %s in %s as %s', (timestamp, timeZone, expected) => {
  expect(toOffsetTimestamp(timestamp, timeZone)).toBe(expected);
});

test('with the decimal comma, cells are separated by semicolons', async () => {
  const columns = ['mg', 'ml'].map((header) => ({ header, getCell: (log) => log[header] }));

  expect(await serializeCsv(columns, [{ mg: 100, ml: 0.5 }], ',')).toBe(
    '\uFEFFmg;ml\r\n100;"0,5"\r\n',
  );
});
