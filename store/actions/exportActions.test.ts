import { parse } from 'papaparse';

import { buildLog, buildPeptide, buildPeptideLog } from '../../dev/sampleData/recordBuilders';
import { type SampleRecords, seedStorage } from '../../dev/sampleData/seedStorage';
import type { ExportFilter, ExportFormat } from '../../domain/export/logExport';
import { STORED_VALUES } from '../../tests/helpers/backupFixture';
import type { PrepareOptions } from '../../tests/helpers/prepareServices';
import { listReportRows } from '../../tests/helpers/reportRows';
import { startStore } from '../../tests/helpers/startStore';

const FILTER = { firstDate: '2027-01-01', lastDate: '2027-01-14', compoundId: null };
const FIXTURE: PrepareOptions = { storedValues: STORED_VALUES };

const seedRecords = (records: SampleRecords): PrepareOptions => ({
  seed: ({ storage }) => seedStorage(storage, records),
});

async function exportText(
  format: ExportFormat,
  options: PrepareOptions,
  filter: Partial<ExportFilter> = {},
) {
  const { actions, services } = await startStore(options);
  await actions.exportLogs(format, { ...FILTER, ...filter });
  return services.files.sharedFiles[0]!.text;
}

async function exportCsvRows(options: PrepareOptions, filter?: Partial<ExportFilter>) {
  const text = await exportText('csv', options, filter);
  return parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

const exportReportRows = async (options: PrepareOptions, filter?: Partial<ExportFilter>) =>
  listReportRows(await exportText('pdf', options, filter));

describe('CSV', () => {
  test('holds every field of a hormone log, with names in place of ids', async () => {
    expect((await exportCsvRows(FIXTURE))[0]).toEqual({
      'Date and time': '2027-01-04T08:05:00+01:00',
      Compound: 'Testosterone cypionate',
      Amount: '100',
      Unit: 'mg',
      'Amount (mg)': '100',
      'Concentration (mg/ml)': '200',
      'Volume (ml)': '0.5',
      Route: 'Intramuscular',
      'Syringe (ml)': '1',
      Site: 'Left thigh',
      Vial: '10 ml, opened 2027-01-01',
      Schedule: 'Weekly',
      'Counts for': '2027-01-04',
      Note: '',
      'Time zone': '',
      'Syringe scale': '',
      Entered: '2027-01-04T08:05:00+01:00',
      'Last edited': '2027-01-04T08:05:00+01:00',
      'Lost in syringe (ml)': '',
    });
  });

  test('keeps the names of a deleted compound and a deleted site', async () => {
    expect((await exportCsvRows(FIXTURE)).slice(1, 3)).toMatchObject([
      { Compound: 'Estradiol valerate' },
      { Site: 'Hüfte außen' },
    ]);
  });

  test('holds only the logs of the chosen compound', async () => {
    expect(await exportCsvRows(FIXTURE, { compoundId: 'bpc' })).toMatchObject([
      { Amount: '250 µg', Unit: '', 'Counts for': '2027-01-04 (2)' },
      { Amount: '2x125', Unit: '', 'Counts for': '2027-01-05 (2)' },
    ]);
  });

  test('numbers the fourth slot of a day', async () => {
    const logs = [buildLog({ scheduleId: 'schedule-1', slotKey: '2027-01-04#3' })];
    expect(await exportCsvRows(seedRecords({ logs }))).toMatchObject([
      { 'Counts for': '2027-01-04 (4)' },
    ]);
  });

  test('holds a log whose compound, site, vial and schedule are missing', async () => {
    const references = { siteId: 'a', vialId: 'b', scheduleId: 'c', slotKey: '2027-01-04#0' };
    expect(await exportCsvRows(seedRecords({ logs: [buildLog(references)] }))).toMatchObject([
      { Compound: 'Unknown compound', Site: 'Unknown site', Vial: 'Unknown', Schedule: 'Unknown' },
    ]);
  });
});

describe('PDF report', () => {
  test('lists the routine, the site and the entry of a period with one entry', async () => {
    const filter = { firstDate: '2027-01-11', compoundId: 'testosterone' };
    expect(await exportReportRows(FIXTURE, filter)).toEqual([
      'Testosterone cypionate | 1 entry · 200 mg/ml · Intramuscular | 2027-01-11 | Weekly | – | 1 of 1',
      'Right thigh | 2027-01-11 | 1',
      '2027-01-11 | Mon 08:20 | Testosterone cypionate | 100 mg | 0.50 ml · 200 mg/ml | Right thigh | Intramuscular',
    ]);
  });

  test('gives both times of a routine with two injections a day', async () => {
    expect(await exportReportRows(FIXTURE)).toContain(
      'BPC-157 | 2 entries | 2027-01-04 –\n2027-01-13 | 5 days on, 2 off | 08:00 and 21:00 | – | 2 of 16',
    );
  });

  test('lists a routine that was planned and never logged', async () => {
    expect(await exportReportRows(FIXTURE)).toContain(
      'TB-500 | 0 entries | 2027-01-04 –\n2027-01-09 | Every 5 days | Then paused | – | 0 of 2',
    );
  });

  test("escapes the user's text wherever it appears", async () => {
    const markup = '<img src=x>';
    const site = { side: null, enabled: true, order: 0, locationKey: null, archivedAt: null };
    const options = seedRecords({
      compounds: [buildPeptide({ name: markup, defaultAmount: markup })],
      sites: [{ ...site, id: 'own', name: markup }],
      logs: [buildPeptideLog({ amountText: markup, unit: markup, note: markup, siteId: 'own' })],
    });
    const html = await exportText('pdf', options, { compoundId: 'compound-1' });
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toContain('<img');
  });

  test('says that records are missing while a key is unreadable', async () => {
    expect(await exportText('pdf', { scenario: 'hormone,unreadableLogs' })).toContain(
      'Some records couldn’t be opened on the phone and are missing from this report.',
    );
  });
});

test('an export is tracked with its format only', async () => {
  const { actions, services } = await startStore({ scenario: 'hormone' });
  await actions.exportLogs('pdf', FILTER);
  expect(services.telemetry.events.at(-1)).toEqual({
    name: 'export_created',
    props: { format: 'pdf' },
  });
});
