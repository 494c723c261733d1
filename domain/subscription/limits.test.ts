import { buildSchedule, buildReading, buildVial } from '../../dev/sampleData/recordBuilders';
import { buildStockContext } from '../../tests/helpers/buildVialStatus';
import { canAddSchedule, canAddVial, canResumeSchedule } from './limits';

const TODAY = '2027-01-14';
const TIMESTAMP = '2027-01-10T00:00:00.000Z';

const buildRecords = ({ schedules = [], vials = [], isPro = false, proEndedAt = null }) => ({
  schedules,
  vials,
  settings: { isPro, proEndedAt },
});

test.each([
  ['an active', {}, false],
  ['a paused', { active: false }, true],
  ['an ended', { endDate: '2027-01-13' }, true],
  ['a deleted', { archivedAt: TIMESTAMP }, true],
])('whether a free user with %s schedule can add one', (_state, fields, expected) => {
  const records = buildRecords({ schedules: [buildSchedule({}, fields)] });

  expect(canAddSchedule(records, TODAY)).toBe(expected);
});

test.each([
  ['an active', {}, false],
  ['a low', { totalDoses: 1 }, false],
  ['an empty', { stockReading: buildReading(0) }, true],
  ['an expired', { expiresAt: '2027-01-13' }, true],
  ['an archived', { archivedAt: TIMESTAMP }, true],
])('whether a free user with an active and %s vial can add one', (_state, fields, expected) => {
  const records = buildRecords({ vials: [buildVial(), buildVial({ id: 'vial-2', ...fields })] });

  expect(canAddVial(records, buildStockContext())).toBe(expected);
});

test('Pro has no schedule limit', () => {
  const records = buildRecords({ schedules: [buildSchedule()], isPro: true });

  expect(canAddSchedule(records, TODAY)).toBe(true);
});

test('Pro has no vial limit', () => {
  const records = buildRecords({ vials: [buildVial(), buildVial({ id: 'vial-2' })], isPro: true });

  expect(canAddVial(records, buildStockContext())).toBe(true);
});

describe('resuming', () => {
  const paused = buildSchedule({}, { id: 'paused', active: false, createdAt: TIMESTAMP });

  test('is allowed under the limit', () => {
    expect(canResumeSchedule(paused, buildRecords({ schedules: [paused] }), TODAY)).toBe(true);
  });

  test.each([
    ['is refused for a user who never had Pro', null, false],
    ['is allowed for a schedule that existed when Pro ended', '2027-01-11T00:00:00.000Z', true],
    ['is refused for a schedule added after Pro ended', '2027-01-09T00:00:00.000Z', false],
  ])('over the limit %s', (_name, proEndedAt, expected) => {
    const records = buildRecords({ schedules: [buildSchedule(), paused], proEndedAt });

    expect(canResumeSchedule(paused, records, TODAY)).toBe(expected);
  });
});
