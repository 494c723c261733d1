import { createFixedClock } from '../../dev/fakeClock';
import { buildLog, buildNote, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { createLargeHistory } from '../../dev/sampleData/sampleUsers';
import { BERLIN, buildContext, DAILY, toBerlinTimestamp } from '../../tests/helpers/slotFixtures';
import { findNewerDate, type HistoryDay, listHistoryDays } from './historyPages';
import { listTimelineEntries } from './timeline';

const NOW = '01-14 07:20';
const FIRST_PAGE = { selectedDate: null, entryCount: 30 };

const listDates = ({ days }: { days: HistoryDay[] }) => days.map(({ date }) => date);
const listEntries = ({ days }: { days: HistoryDay[] }) => days.flatMap(({ entries }) => entries);
const buildLogOn = (date: string) => buildLog({ id: date, takenAt: `${date}T07:00:00.000Z` });

function createLargeUser(logCount: number) {
  const { schedules, logs } = createLargeHistory(
    createFixedClock(toBerlinTimestamp(NOW), BERLIN),
    logCount,
    1,
  );
  return { schedules, context: buildContext(NOW, { logs }) };
}

describe('listHistoryDays', () => {
  const observations = ['01-11', '01-12', '01-13'].map((date) =>
    buildNote({ id: date, takenAt: toBerlinTimestamp(`${date} 09:00`) }),
  );

  test('notes alone fill a page', () => {
    const query = { selectedDate: null, entryCount: 2, observations };

    expect(listHistoryDays([], query, buildContext(NOW))).toMatchObject({
      days: [{ date: '2027-01-13' }, { date: '2027-01-12' }],
      hasOlderEntries: true,
    });
  });

  test('the routine filter leaves out notes', () => {
    const query = { ...FIRST_PAGE, compoundId: 'compound-1', observations };

    expect(listHistoryDays([], query, buildContext(NOW)).days).toEqual([]);
  });

  test('groups entries by local day, newest first', () => {
    const logs = ['01-12 23:30', '01-13 00:30', '01-13 09:00'].map((dateTime) =>
      buildLog({ id: dateTime, takenAt: toBerlinTimestamp(dateTime) }),
    );

    expect(listHistoryDays([], FIRST_PAGE, buildContext(NOW, { logs })).days).toMatchObject([
      { date: '2027-01-13', entries: [{ id: '01-13 09:00' }, { id: '01-13 00:30' }] },
      { date: '2027-01-12', entries: [{ id: '01-12 23:30' }] },
    ]);
  });

  test('lists a skipped slot that is still to come', () => {
    const context = buildContext(NOW, { skippedKeys: ['2027-01-18#0'] });

    const [entry] = listEntries(listHistoryDays([buildSchedule()], FIRST_PAGE, context));

    expect(entry).toMatchObject({ status: 'skipped', slot: { slotKey: '2027-01-18#0' } });
  });

  test.each([200, 20_000])('builds one page of entries from %i logs', (logCount) => {
    const { schedules, context } = createLargeUser(logCount);

    const entries = listEntries(listHistoryDays(schedules, FIRST_PAGE, context));

    expect(entries.length).toBeGreaterThanOrEqual(30);
    expect(entries.length).toBeLessThan(40);
  });

  test('builds one page of entries from a day ten years ago', () => {
    const { schedules, context } = createLargeUser(20_000);

    const page = listHistoryDays(schedules, { ...FIRST_PAGE, selectedDate: '2017-01-14' }, context);

    expect(listEntries(page).length).toBeLessThan(45);
  });

  test('reaches every entry once the pages run out', () => {
    const { schedules, context } = createLargeUser(200);
    const query = { ...FIRST_PAGE };
    while (listHistoryDays(schedules, query, context).hasOlderEntries) query.entryCount += 30;

    expect(listEntries(listHistoryDays(schedules, query, context)).reverse()).toEqual(
      listTimelineEntries(schedules, { fromMs: 0, toMs: context.nowMs }, context),
    );
  });

  test('crosses a gap of years within one page', () => {
    const context = buildContext(NOW, { logs: ['2017-03-01', '2027-01-10'].map(buildLogOn) });

    expect(listDates(listHistoryDays([], FIRST_PAGE, context))).toEqual([
      '2027-01-10',
      '2017-03-01',
    ]);
  });

  test('reaches the logs behind a schedule that was created long after its first date', () => {
    const createdAt = toBerlinTimestamp(NOW);
    const schedule = buildSchedule({ ...DAILY, firstDate: '2026-01-01' }, { createdAt });
    const context = buildContext(NOW, { logs: [buildLogOn('2025-06-01')] });

    expect(listDates(listHistoryDays([schedule], FIRST_PAGE, context))).toEqual([
      '2027-01-13',
      '2025-06-01',
    ]);
  });

  test('pages through missed slots where there is no log', () => {
    const query = { ...FIRST_PAGE, entryCount: 3 };

    expect(
      listHistoryDays([buildSchedule(DAILY)], query, buildContext('01-14 09:00')),
    ).toMatchObject({
      days: [{ date: '2027-01-14' }, { date: '2027-01-13' }, { date: '2027-01-12' }],
      hasOlderEntries: true,
    });
  });

  test('keeps a log that is dated after today', () => {
    const context = buildContext(NOW, { logs: [buildLogOn('2027-01-15')] });

    expect(listDates(listHistoryDays([], FIRST_PAGE, context))).toEqual(['2027-01-15']);
  });

  test('leads with a selected day that is empty', () => {
    const context = buildContext(NOW, { logs: ['2027-01-02', '2027-01-10'].map(buildLogOn) });

    const page = listHistoryDays([], { ...FIRST_PAGE, selectedDate: '2027-01-05' }, context);

    expect(listDates(page)).toEqual(['2027-01-05', '2027-01-02']);
  });

  test('lists upcoming slots for the selected day only', () => {
    const query = { ...FIRST_PAGE, selectedDate: '2027-01-25' };

    const page = listHistoryDays([buildSchedule()], query, buildContext(NOW));

    expect(listDates(page)).toEqual(['2027-01-25', '2027-01-11', '2027-01-04']);
  });
});

describe('findNewerDate', () => {
  const logs = ['2017-03-01', '2020-05-01', '2020-05-08', '2027-01-10'].map(buildLogOn);
  const findAfter = (selectedDate: string) =>
    findNewerDate([], { selectedDate, entryCount: 2 }, buildContext(NOW, { logs }));

  test('moves on by a number of entries across a gap', () => {
    expect(findAfter('2017-03-01')).toBe('2020-05-08');
  });

  test('is null where fewer entries are left', () => {
    expect(findAfter('2020-05-08')).toBeNull();
  });

  test('counts missed slots as entries', () => {
    const query = { selectedDate: '2027-01-05', entryCount: 2 };

    expect(findNewerDate([buildSchedule(DAILY)], query, buildContext(NOW))).toBe('2027-01-07');
  });
});
