import { buildHormone } from '../../dev/sampleData/recordBuilders';
import { buildWorkbook, planFile } from '../../tests/helpers/importFixtures';

const planHormone = (content, options = {}) =>
  planFile(content, { compounds: [buildHormone()], ...options });
const listAmounts = ({ logs }) => logs.map(({ amountMg }) => amountMg);
const listDates = ({ logs }) => logs.map(({ takenAt }) => takenAt.slice(0, 10));

describe('the table', () => {
  test.each([
    ['title rows', ['My shots', '', 'Date;Dose (mg)', '2026-10-05;4,5']],
    ['tabs', ['Date\tDose mg', '2026-10-05\t4.5']],
    ['a byte order mark and CR line ends', ['\uFEFFDate,Dose (mg)\r2026-10-05,4.5\r']],
    ['a space before a quoted cell', ['Date, Dose (mg)', '2026-10-05, "4,5"']],
    ['a row of units', ['Date,Dose', ',mg', '2026-10-05,4.5']],
    [
      'a month heading and a repeated header',
      ['Date,mg', 'October 2026,', 'Date,mg', '2026-10-05,4.5'],
    ],
    ['weekdays beside the dates', ['Day,Date,Dose (mg)', 'Mon,2026-10-05,4.5']],
    ['a volume before the mg', ['Date,Dose (ml),Dose (mg)', '2026-10-05,0.1,4.5']],
    ['the scientific format', ['Date,Dose (mg)', '2026-10-05,4.5E+00']],
    ['a dated title', ['Exported,2026-11-01', 'Date,mg', '2026-10-05,4.5']],
    ['a column of unit names', ['Date,Dose,Units', '2026-10-05,4.5,mg']],
    ['a column of units drawn', ['Date,Dose (mg),Unit', '2026-10-05,4.5,11']],
    ['German headers', ['INJEKTIONSDATUM;Dosis in mg', '5. Okt. 2026;4,5']],
    ['Spanish headers', ['Fecha de inyeccion;Dosis (mg)', '2026-10-05;4,5']],
    ['French headers', ['Jour;Quantite (mg)', '2026-10-05;4,5']],
    ['Portuguese headers', ['Data da aplicação;Quantidade (mg)', '2026-10-05;4,5']],
  ])('is read with %s', async (_name, lines) => {
    const plan = await planHormone(lines);
    expect([listDates(plan), listAmounts(plan), plan.omissions]).toEqual([
      ['2026-10-05'],
      [4.5],
      [],
    ]);
  });

  test('without a header is read once the user matches the amount', async () => {
    const choices = { columnRoles: [['#1', 'amount']] };
    expect(
      listAmounts(await planHormone(['2026-10-05,4 mg', '2026-10-12,5 mg'], { choices })),
    ).toEqual([4, 5]);
  });

  test('with a column for each compound gives an entry for each cell', async () => {
    const { logs, compounds } = await planHormone([
      'Date,Test C (mg),hCG (IU)',
      '2026-10-05,50,250',
    ]);
    expect(logs).toMatchObject([
      { compoundId: 'compound-1', amountMg: 50 },
      { compoundId: compounds[0].id, amountText: '250', unit: 'IU' },
    ]);
  });

  test('below another one has its own columns', async () => {
    const plan = await planHormone([
      'Date,mg',
      '2026-10-05,50',
      '',
      'Date,Total T (ng/dl)',
      '2026-10-08,850',
    ]);
    expect(plan).toMatchObject({ logs: [{ amountMg: 50 }], measurements: [{ value: 850 }] });
  });

  test("beside another one does not get that one's dates", async () => {
    const plan = await planHormone(['Date,mg,,Date,Weight', '2026-10-05,50,,2026-03-01,80']);
    expect(plan).toMatchObject({ logs: [{ amountMg: 50 }], measurements: [] });
  });

  test('keeps the entries above a total that resembles a header', async () => {
    const lines = ['Tag X,Spalte Y', '2026-10-05,50 mg', 'Testosterone,mg'];
    expect(
      listAmounts(await planHormone(lines, { choices: { columnRoles: [['spaltey', 'amount']] } })),
    ).toEqual([50]);
  });

  test('gives a chosen role to one column only', async () => {
    const choices = { columnRoles: [['actualmg', 'amount']] };
    expect(
      listAmounts(
        await planHormone(['Date,Dose (mg),Actual (mg)', '2026-10-05,50,45'], { choices }),
      ),
    ).toEqual([45]);
  });
});

describe('dates', () => {
  const toLines = (...dates) => ['Date,mg', ...dates.map((date) => `${date},5`)];

  test('one date that fits a single order decides the whole column', async () => {
    expect(listDates(await planHormone(toLines('03/04/2026', '04/13/2026')))).toEqual([
      '2026-03-04',
      '2026-04-13',
    ]);
  });

  test('a column that fits both orders asks, with a date that differs between them', async () => {
    const plan = await planHormone(toLines('03/03/2026', '03/04/2026'));
    expect(plan.logs).toEqual([]);
    expect(plan.dateOrderQuestion).toEqual({
      text: '03/04/2026',
      answers: [
        { order: 'dayFirst', date: '2026-04-03' },
        { order: 'monthFirst', date: '2026-03-04' },
      ],
    });
  });

  test('a date that contradicts the chosen order is left out', async () => {
    const choices = { dateOrder: 'dayFirst' };
    const plan = await planHormone(toLines('03/04/2026', '13/04/2026', '04/20/2026'), { choices });
    expect([listDates(plan), plan.omissions]).toEqual([
      ['2026-04-03', '2026-04-13'],
      [[4, 'notADate']],
    ]);
  });

  test('a two-digit year between dashes may also come first', async () => {
    const { dateOrderQuestion } = await planHormone(toLines('26-01-15'));
    expect(dateOrderQuestion.answers.map(({ date }) => date)).toEqual(['2015-01-26', '2026-01-15']);
  });

  test.each([
    ['2027-01-13', '2027-01-13T11:00:00.000Z'],
    ['2027-01-14', '2027-01-14T06:20:00.000Z'],
  ])('%s without a time is stored at noon, or now if that is earlier', async (date, takenAt) => {
    const { logs } = await planHormone(toLines(date));
    expect(logs).toMatchObject([{ takenAt, isTimeKnown: false, timeZone: 'Europe/Berlin' }]);
  });
});

test.each(
  [
    [',5,,', 'noDate'],
    ['Total,5,,', 'notADate'],
    ['2027-01-15,5,,', 'futureDate'],
    ['2027-01-14 20:00,5,,', 'futureDate'],
    ['2026-10-05,,,', 'noAmount'],
    ['2026-10-05,skipped,,', 'notAnAmount'],
    ['2026-10-05,0.15 ml,,', 'noMg'],
    ['2026-10-05,5,no,', 'notTaken'],
    ['2026-10-05,4,5,yes,sore', 'extraCells'],
    [`2026-10-05,5,,${'x'.repeat(1001)}`, 'tooLong'],
  ].map((testCase) => testCase.reverse()),
)('a row is listed with its number and the reason %s', async (reason, line) => {
  const plan = await planHormone(['Date,mg,Taken,Note', '', line]);
  expect([plan.logs, plan.omissions]).toEqual([[], [[3, reason]]]);
});

describe('details', () => {
  test("the volume stays empty without a concentration in the file, whatever the routine's is", async () => {
    const { logs } = await planHormone([
      'Date,mg,Strength (mg/ml)',
      '2026-10-05,50,',
      '2026-10-12,50,250',
    ]);
    expect(logs.map(({ volumeMl }) => volumeMl)).toEqual([null, 0.2]);
  });

  test('a strength in another unit than mg/ml gives no volume', async () => {
    const { logs } = await planHormone(['Date,mg,Concentration (%)', '2026-10-05,50,20']);
    expect(logs).toMatchObject([{ concentrationMgPerMl: null, volumeMl: null }]);
  });

  test('a cell that its column cannot read goes into the note', async () => {
    const { logs } = await planHormone(['Date,Time,mg,Note', '2026-10-05,evening,5,=1+1']);
    expect(logs).toMatchObject([{ isTimeKnown: false, note: '=1+1\nTime: evening' }]);
  });

  test('an unmatched column goes into the note on request', async () => {
    const choices = { columnRoles: [['mood', 'labelledNote']] };
    const { logs } = await planHormone(['Date,mg,Mood', '2026-10-05,5,good'], { choices });
    expect(logs[0].note).toBe('Mood: good');
  });

  test('weights and lab results become measurements', async () => {
    const { measurements } = await planFile([
      'Date,Weight (lbs),E2,Ferritin (µg/l)',
      '2026-10-05,180.5,<5 pg/ml,80',
    ]);
    expect(measurements).toMatchObject([
      { presetKey: 'weight', value: 180.5, unit: 'lb' },
      { presetKey: 'estradiol', comparator: '<', value: 5, unit: 'pg/ml' },
      { presetKey: null, name: 'Ferritin', value: 80 },
    ]);
  });

  test('a list of results gives a measurement for each row', async () => {
    const { measurements } = await planFile([
      'Date,Test,Result,Unit',
      '2026-10-05,Hematocrit,47,%',
    ]);
    expect(measurements).toMatchObject([{ presetKey: 'hematocrit', value: 47, unit: '%' }]);
  });

  test('a weight in two numbers is left out', async () => {
    const plan = await planFile(['Date,Weight', '2026-10-05,12 st 4']);
    expect(plan.omissions).toEqual([[2, 'notANumber']]);
  });

  test('a note on a day without an injection stands alone', async () => {
    const { notes } = await planHormone(['Date,mg,Note', '2026-10-05,,Saw the doctor']);
    expect(notes).toMatchObject([{ kind: 'text', text: 'Saw the doctor' }]);
  });
});

describe('a workbook', () => {
  const HEADER = ['Date', 'Time', 'Compound', 'Dose (mg)'];

  test('gives dates, times and numbers as its cells show them', async () => {
    const rows = [
      HEADER,
      [{ serial: 46300 }, { serial: 0.35416666666666663 }, 'TB-500', 0.1 + 0.2],
    ];
    const { logs } = await planFile(buildWorkbook({ Log: rows }));
    expect(logs).toMatchObject([
      { takenAt: '2026-10-05T06:30:00.000Z', amountText: '0.3', unit: 'mg' },
    ]);
  });

  const toSheetRows = (date) => [HEADER, [date, '', 'Test C', 50]];

  test('is read across its sheets', async () => {
    const plan = await planFile(
      buildWorkbook({ A: toSheetRows('2025-10-05'), B: toSheetRows('2026-10-05') }),
    );
    expect(listDates(plan)).toEqual(['2025-10-05', '2026-10-05']);
  });

  test('lists a sheet without a table as left out', async () => {
    const plan = await planFile(
      buildWorkbook({ About: [['Hello']], A: toSheetRows('2025-10-05') }),
    );
    expect(plan.omittedRows).toMatchObject([
      { position: { sheetName: 'About' }, reason: 'noTable' },
    ]);
  });

  test('over 512 KB starts no worker, which Hermes lacks', async () => {
    const createWorker = jest.spyOn(require('node:worker_threads'), 'Worker');
    // Text that compresses well would be inflated without a worker anyway.
    const noise = require('node:crypto').randomBytes(600_000).toString('base64');
    const plan = await planFile(
      buildWorkbook({ Log: [[noise], HEADER, ['2026-10-05', '', 'Test C', 50]] }),
    );
    expect(listAmounts(plan)).toEqual([50]);
    expect(createWorker).not.toHaveBeenCalled();
  });
});
