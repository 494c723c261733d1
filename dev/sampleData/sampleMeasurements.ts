import compact from 'lodash/compact';

import { HOUR_MS } from '../../constants/time';
import { addDays, getLocalDate, resolveLocalTime, toTimestamp } from '../../domain/time/localTime';
import type { Clock } from '../../services/clock';
import type { LocalTime } from '../../types/fields';
import type { Measurement } from '../../types/measurement';
import { generateRecords, type SampleRoutine } from './generateRecords';
import { buildHormone, buildMeasurement, buildNote, buildPeptide } from './recordBuilders';
import { createLargeHistory } from './sampleUsers';
import type { SampleRecords } from './seedStorage';

const WEIGHT = { presetKey: 'weight', unit: 'kg' } as const;
const LARGE_RECORD_COUNT = 20_000;

/** Eight months of testosterone in three amounts, a recent peptide, blood draws and notes. */
export function createMeasuringUser(clock: Clock, { hasPeptide = true } = {}): SampleRecords {
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(clock.getNowMs(), timeZone);
  const getTimestamp = (daysAgo: number, time: LocalTime) =>
    toTimestamp(resolveLocalTime(addDays(today, -daysAgo), time, timeZone));

  const records = generateRecords(
    compact<SampleRoutine>([
      {
        compound: buildHormone({ id: 'testosterone', defaultAmount: '70' }),
        timing: { frequency: 'every3_5', intervalHours: 84, startedDaysAgo: 252 },
        dosesPerVial: 20,
      },
      hasPeptide && {
        compound: buildPeptide({ id: 'hcg', name: 'hCG', defaultAmount: '250', defaultUnit: 'IU' }),
        timing: { startedDaysAgo: 58 },
        dosesPerVial: 20,
      },
    ]),
    clock,
  );
  const logs = records.logs.map((log) => {
    if (log.amountMg === null || log.takenAt >= getTimestamp(98, '00:00')) return log;
    const amountMg = log.takenAt >= getTimestamp(180, '00:00') ? 60 : 50;
    return { ...log, amountMg, amountText: String(amountMg), volumeMl: amountMg / 200 };
  });

  const buildSeries = (fields: Partial<Measurement>, valuesByDaysAgo: Record<number, number>) =>
    Object.entries(valuesByDaysAgo).map(([daysAgo, value]) =>
      buildMeasurement({
        id: `${fields.presetKey ?? fields.name}-${daysAgo}`,
        takenAt: getTimestamp(Number(daysAgo), '07:40'),
        value,
        ...fields,
      }),
    );

  return {
    ...records,
    logs,
    // The smaller amounts would leave a remainder in each earlier vial.
    vials: records.vials.map((vial) =>
      vial.openedAt && vial.openedAt < addDays(today, -98)
        ? { ...vial, archivedAt: getTimestamp(30, '12:00') }
        : vial,
    ),
    measurements: [
      ...buildSeries(
        { presetKey: 'totalTestosterone' },
        { 245: 322, 189: 478, 126: 624, 63: 580, 7: 712 },
      ),
      ...buildSeries({ presetKey: 'hematocrit', unit: '%' }, { 189: 46, 63: 46, 7: 46 }),
      ...buildSeries({ presetKey: 'psa', unit: 'ng/ml', comparator: '<' }, { 126: 0.1, 63: 0.1 }),
      ...buildSeries({ name: 'Ferritin', unit: 'µg/l', isTimeKnown: false }, { 63: 96 }),
      ...buildSeries({ presetKey: 'waist', unit: 'cm' }, { 200: 94, 150: 93, 120: 930, 100: 91 }),
      ...buildSeries(WEIGHT, { 43: 84.6, 36: 84.1, 29: 84.3, 22: 83.4, 15: 83, 8: 83.1, 1: 82.4 }),
    ],
    notes: [
      buildNote({ text: 'Headache', severity: 'mild', takenAt: getTimestamp(2, '14:10') }),
      buildNote({
        id: 'note-2',
        text: 'Sleeping through the night again. Ask about the next blood draw in March.',
        takenAt: getTimestamp(5, '21:30'),
      }),
    ],
  };
}

/** One weight every `intervalHours`, until that long before now. */
export const createWeights = (clock: Clock, count: number, intervalHours: number): Measurement[] =>
  Array.from({ length: count }, (_, index) =>
    buildMeasurement({
      ...WEIGHT,
      id: `weight-${index}`,
      takenAt: toTimestamp(clock.getNowMs() - (count - index) * intervalHours * HOUR_MS),
      value: Math.round(820 + 40 * Math.sin(index / 900) + 6 * Math.sin(index)) / 10,
    }),
  );

/** 20,000 logs, and as many weights over about the same time. */
export const createLargeMeasurements = (clock: Clock): SampleRecords => ({
  ...createLargeHistory(clock, LARGE_RECORD_COUNT, 1),
  measurements: createWeights(clock, LARGE_RECORD_COUNT, 9),
});
