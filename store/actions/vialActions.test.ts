import { HOUR_MS } from '../../constants/time';
import {
  buildHormone,
  buildLog,
  buildReading,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { toTimestamp } from '../../domain/time/localTime';
import { buildVialLog } from '../../tests/helpers/buildVialStatus';
import { findFireTime, startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';
import { selectRoutineStocks, selectVialStatuses } from '../stockSelectors';

const ARCHIVED_AT = '2027-01-10T00:00:00.000Z';
const TEN_ML = buildVial({ totalMl: 10 });
const FIRST_LOG = buildVialLog('vial-1', '01-04 08:00');
const SECOND_LOG = buildVialLog('vial-1', '01-11 08:00');
const SEALED = buildVial({ id: 'sealed', openedAt: null });
const LABEL = {
  compoundId: 'compound-1',
  totalDoses: null,
  totalMl: 5,
  concentrationMgPerMl: 250,
  expiresAt: null,
};

const getStatus = ({ getState }) => selectVialStatuses(getState())[0];

async function logInAnHour(store) {
  await store.advanceTime(HOUR_MS);
  const takenAt = toTimestamp(store.services.clock.getNowMs());
  await store.actions.saveLogs([{ input: buildLog({ id: takenAt, vialId: 'vial-1', takenAt }) }]);
}

async function startWithCorrection(amount, logs = []) {
  const store = await startStoreWithRecords({ vials: [TEN_ML], logs });
  await store.actions.correctVial('vial-1', amount);
  return store;
}

describe('a correction', () => {
  test('stores the amount and its time', async () => {
    const store = await startWithCorrection(6.2, [FIRST_LOG]);

    expect(getStatus(store).vial.stockReading).toEqual(
      buildReading(6.2, '2027-01-14T06:20:00.000Z'),
    );
  });

  test('is counted down by a later log', async () => {
    const store = await startWithCorrection(6.2);

    await logInAnHour(store);

    expect(getStatus(store).remainingAmount).toBe(5.7);
  });

  test('to 9.5 stays after both earlier logs are deleted', async () => {
    const store = await startWithCorrection(9.5, [FIRST_LOG, SECOND_LOG]);

    await store.actions.deleteLog(FIRST_LOG.id);
    await store.actions.deleteLog(SECOND_LOG.id);

    expect(getStatus(store).remainingAmount).toBe(9.5);
  });

  test('to 0 stays empty after an earlier log is lowered', async () => {
    const store = await startWithCorrection(0, [FIRST_LOG]);

    await store.actions.saveLogs([{ input: { ...FIRST_LOG, amountMg: 50, volumeMl: 0.25 } }]);

    expect(getStatus(store).state).toBe('empty');
  });

  test('to 5.25 stays after two earlier logs are added', async () => {
    const store = await startWithCorrection(5.25);

    await store.actions.saveLogs([{ input: FIRST_LOG }]);
    await store.actions.saveLogs([{ input: SECOND_LOG }]);

    expect(getStatus(store).remainingAmount).toBe(5.25);
  });

  test('to 3 stays after the total changes to 5', async () => {
    const store = await startWithCorrection(3);

    await store.actions.saveVial(buildVial({ totalMl: 5 }));

    expect(getStatus(store).remainingAmount).toBe(3);
  });

  test('is discarded by a change of unit', async () => {
    const store = await startWithCorrection(3);

    await store.actions.saveVial(buildVial({ totalDoses: 12 }));

    expect(getStatus(store).remainingAmount).toBe(12);
  });
});

describe('after a clock that was a year ahead', () => {
  const YEAR_AHEAD = '2028-01-14T06:00:00.000Z';

  test('a log counts down a reading from that time, also once the year has passed', async () => {
    const vials = [{ ...TEN_ML, stockReading: buildReading(6, YEAR_AHEAD) }];
    const store = await startStoreWithRecords({ vials, logs: [FIRST_LOG] });

    await logInAnHour(store);
    await store.setTime('2028-02-01T08:00:00+01:00');

    expect(getStatus(store).remainingAmount).toBe(5.5);
  });

  test('a correction leaves the typed amount despite a log from that time', async () => {
    const store = await startWithCorrection(6, [
      buildLog({ vialId: 'vial-1', takenAt: YEAR_AHEAD }),
    ]);

    expect(getStatus(store).remainingAmount).toBe(6);
  });

  test('a low warning from that time fires in a minute', async () => {
    const vials = [buildVial({ totalDoses: 2, lowWarningAt: YEAR_AHEAD })];
    const store = await startStoreWithRecords({ vials });

    expect(findFireTime(store, 'vialLow/vial-1')).toBe('2027-01-14T06:21:00.000Z');
  });
});

test('a clock that was set to 2020 leaves a corrected remainder as it was', async () => {
  const store = await startWithCorrection(6, [FIRST_LOG, SECOND_LOG]);

  await store.setTime('2020-01-01T08:00:00+01:00');
  await store.moveToForeground();
  await store.setTime('2027-01-15T08:00:00+01:00');

  expect(getStatus(store).remainingAmount).toBe(6);
});

describe('a changed concentration', () => {
  const RECORDS = { vials: [TEN_ML, buildVial({ id: 'vial-2' })], logs: [FIRST_LOG] };
  const listConcentrations = ({ vials }) => vials.map((vial) => vial.concentrationMgPerMl);

  test('of a vial applies to that vial only', async () => {
    const { actions, getState } = await startStoreWithRecords(RECORDS);

    await actions.saveVial(buildVial({ id: 'vial-2', concentrationMgPerMl: 100 }));

    expect(listConcentrations(getState())).toEqual([200, 100]);
  });

  test('of the compound applies to no vial', async () => {
    const { actions, getState } = await startStoreWithRecords(RECORDS);

    await actions.updateCompound(buildHormone({ concentrationMgPerMl: 100 }));

    expect(listConcentrations(getState())).toEqual([200, 200]);
  });

  test.each([
    [true, { amountMg: 100, concentrationMgPerMl: 100, volumeMl: 1 }],
    [false, { amountMg: 100, concentrationMgPerMl: 200, volumeMl: 0.5 }],
  ])('with correctsLogs %s leaves the log as %j', async (correctsLogs, expected) => {
    const { actions, getState } = await startStoreWithRecords(RECORDS);

    await actions.saveVial({ ...TEN_ML, concentrationMgPerMl: 100 }, { correctsLogs });

    expect(getState().logs).toMatchObject([expected]);
  });
});

describe('a refill', () => {
  test('is one sealed vial for each of its count', async () => {
    const { actions, getState } = await startStoreWithRecords();

    await actions.saveRefill(LABEL, 3);

    expect(getState().vials).toMatchObject(Array(3).fill({ ...LABEL, openedAt: null }));
  });

  test('keeps its ids through an edit', async () => {
    const vials = [SEALED, { ...SEALED, id: 'second' }];
    const { actions, getState } = await startStoreWithRecords({ vials });

    await actions.saveRefill(LABEL, 1, ['sealed', 'second']);

    expect(getState().vials).toMatchObject([{ ...LABEL, id: 'sealed' }]);
  });

  test('has its next vial opened today, with the limits of the last one', async () => {
    const vials = [SEALED, buildVial({ useWithinDayCount: 28, lowThreshold: 4 })];
    const store = await startStoreWithRecords({ vials });

    await store.actions.openSealedVial('sealed');

    expect(getStatus(store).vial).toMatchObject({
      id: 'sealed',
      openedAt: '2027-01-14',
      useWithinDayCount: 28,
      lowThreshold: 4,
    });
  });

  test('gets back a vial that is sealed again', async () => {
    const { actions, getState } = await startStoreWithRecords({ vials: [SEALED] });
    await actions.openSealedVial('sealed');

    await actions.resealVial('sealed');

    expect(selectRoutineStocks(getState())[0].sealedVials).toHaveLength(1);
  });
});

test('a vial that has logs cannot be sealed again', async () => {
  const { actions, getState } = await startStoreWithRecords({ vials: [TEN_ML], logs: [FIRST_LOG] });

  await actions.resealVial('vial-1');

  expect(getState().vials).toMatchObject([{ openedAt: TEN_ML.openedAt }]);
});

describe('with two vials in use on the free plan', () => {
  const TWO_VIALS = [buildVial({ id: 'first' }), buildVial({ id: 'second' })];
  const startWithThirdVial = (fields, logs = []) =>
    startStoreWithRecords({ vials: [...TWO_VIALS, buildVial(fields)], logs });

  test.each([
    [
      'adding one',
      { archivedAt: ARCHIVED_AT },
      (actions) => actions.saveVial(buildVial({ id: 'new' })),
    ],
    [
      'unarchiving one',
      { archivedAt: ARCHIVED_AT },
      (actions) => actions.setVialArchived('vial-1', false),
    ],
    ['opening a sealed one', { openedAt: null }, (actions) => actions.openSealedVial('vial-1')],
    ['correcting an empty one', { totalDoses: 1 }, (actions) => actions.correctVial('vial-1', 1)],
    ["raising an empty one's total", { totalDoses: 1 }, (actions) => actions.saveVial(buildVial())],
    [
      'removing an expiry date',
      { expiresAt: '2027-01-13' },
      (actions) => actions.saveVial(buildVial()),
    ],
    [
      'removing the days after opening',
      { useWithinDayCount: 5 },
      (actions) => actions.saveVial(buildVial()),
    ],
  ])('%s is refused', async (_name, fields, runAction) => {
    const { actions } = await startWithThirdVial(fields, [FIRST_LOG]);

    await expect(runAction(actions)).rejects.toMatchObject({ code: 'vialLimit' });
  });

  test('a refill is accepted', async () => {
    const { actions, getState } = await startStoreWithRecords({ vials: TWO_VIALS });

    await actions.saveRefill(LABEL, 3);

    expect(getState().vials).toHaveLength(5);
  });

  test('a third that is left from Pro stays editable', async () => {
    const { actions, getState } = await startWithThirdVial({});

    await actions.correctVial('vial-1', 4);

    expect(getState().vials[2].stockReading.amount).toBe(4);
  });
});

test.each([
  ['without logs removes it', [], []],
  ['with logs archives it', [FIRST_LOG], [{ archivedAt: '2027-01-14T06:20:00.000Z' }]],
])('deleting a vial %s', async (_name, logs, expected) => {
  const { actions, getState } = await startStoreWithRecords({ vials: [buildVial()], logs });

  await actions.deleteVial('vial-1');

  expect(getState().vials).toMatchObject(expected);
});

test('an archived vial can be restored', async () => {
  const vials = [buildVial({ archivedAt: ARCHIVED_AT })];
  const { actions, getState } = await startStoreWithRecords({ vials });

  await actions.setVialArchived('vial-1', false);

  expect(getState().vials).toMatchObject([{ archivedAt: null }]);
});
