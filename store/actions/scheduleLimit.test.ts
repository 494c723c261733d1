import {
  buildHormone,
  buildPeptide,
  buildSchedule,
  buildTiming,
} from '../../dev/sampleData/recordBuilders';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const LIMIT_ERROR = { code: 'scheduleLimit' };
const CREATED_AT = '2027-01-01T12:00:00.000Z';
const PAUSED = { active: false };
const NEW_PEPTIDE = buildPeptide({ id: 'compound-3', name: 'TB-500' });

const buildSecondSchedule = (fields = {}) =>
  buildSchedule(
    {},
    { id: 'schedule-2', compoundId: 'compound-2', createdAt: CREATED_AT, ...fields },
  );

/** One active schedule, and a second compound that has `secondSchedules`. */
const startAtLimit = (secondSchedules = [], settings = {}, options = {}) =>
  startStoreWithRecords(
    {
      compounds: [buildHormone(), buildPeptide({ id: 'compound-2' })],
      schedules: [buildSchedule(), ...secondSchedules],
      settings,
    },
    options,
  );

describe('at the free limit', () => {
  test('a routine with a schedule is rejected whole', async () => {
    const { actions, getState } = await startAtLimit();

    await expect(actions.addRoutine(NEW_PEPTIDE, buildTiming())).rejects.toMatchObject(LIMIT_ERROR);

    expect(getState().compounds).toHaveLength(2);
  });

  test('an as-needed routine is added', async () => {
    const { actions, getState } = await startAtLimit();

    await actions.addRoutine(NEW_PEPTIDE, null);

    expect(getState().compounds).toHaveLength(3);
  });

  test('a second schedule is rejected', async () => {
    const { actions } = await startAtLimit();

    const adding = actions.addSchedule('compound-2', buildTiming());

    await expect(adding).rejects.toMatchObject(LIMIT_ERROR);
  });

  test('resuming a paused schedule is rejected', async () => {
    const { actions } = await startAtLimit([buildSecondSchedule(PAUSED)]);

    const resuming = actions.resumeSchedule('schedule-2', buildTiming());

    await expect(resuming).rejects.toMatchObject(LIMIT_ERROR);
  });

  test('removing the end date of an ended schedule is rejected', async () => {
    const { actions } = await startAtLimit([buildSecondSchedule({ endDate: '2027-01-10' })]);

    const editing = actions.updateSchedule('schedule-2', buildTiming());

    await expect(editing).rejects.toMatchObject(LIMIT_ERROR);
  });

  test('a paused schedule can be edited', async () => {
    const { actions, getState } = await startAtLimit([buildSecondSchedule(PAUSED)]);

    await actions.updateSchedule('schedule-2', buildTiming({ reminderTime: '20:00' }));

    expect(getState().schedules[1].reminderTime).toBe('20:00');
  });
});

test('of two schedules that are added at once on the free plan, one is stored', async () => {
  const { actions, getState } = await startStoreWithRecords({ schedules: [] });

  await Promise.allSettled([
    actions.addSchedule('compound-1', buildTiming()),
    actions.addRoutine(NEW_PEPTIDE, buildTiming()),
  ]);

  expect(getState().schedules).toHaveLength(1);
});

test('Pro allows a second schedule', async () => {
  const { actions, getState } = await startAtLimit([], {}, { scenario: 'pro' });

  await actions.addSchedule('compound-2', buildTiming());

  expect(getState().schedules).toHaveLength(2);
});

describe('over the free limit', () => {
  test('an active schedule can be edited', async () => {
    const { actions, getState } = await startAtLimit([buildSecondSchedule()]);

    await actions.updateSchedule('schedule-2', buildTiming({ reminderTime: '20:00' }));

    expect(getState().schedules[1].reminderTime).toBe('20:00');
  });

  test('a pause can be undone', async () => {
    const { actions, getState } = await startAtLimit([buildSecondSchedule()]);
    const schedule = getState().schedules[1];
    await actions.pauseSchedule('schedule-2');

    await actions.restoreSchedule(schedule);

    expect(getState().schedules[1].active).toBe(true);
  });

  test('a schedule that existed when Pro ended can be resumed', async () => {
    const settings = { proEndedAt: '2027-01-10T12:00:00.000Z' };
    const { actions, getState } = await startAtLimit([buildSecondSchedule(PAUSED)], settings);

    await actions.resumeSchedule('schedule-2', buildTiming());

    expect(getState().schedules[1].active).toBe(true);
  });
});
