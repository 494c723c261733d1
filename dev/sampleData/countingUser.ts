import sortBy from 'lodash/sortBy';

import type { Clock } from '../../services/clock';
import { generateRecords, type SampleRoutine } from './generateRecords';
import { buildHormone, buildPlannedAmount } from './recordBuilders';
import { createWeights } from './sampleMeasurements';
import { TOGETHER_ROUTINES } from './sampleUsers';

const ESTRADIOL_INTERVAL_DAY_COUNT = 5;
/** More slots than logs are generated, because some are missed or skipped. */
const SLOTS_PER_LOG = 1.25;

const ESTRADIOL: SampleRoutine = {
  compound: buildHormone({
    id: 'estradiol',
    presetKey: 'ev',
    plannedAmounts: [buildPlannedAmount('1970-01-01', '4', { isInitial: true })],
    color: 'pink',
  }),
  timing: {
    frequency: 'custom',
    intervalHours: ESTRADIOL_INTERVAL_DAY_COUNT * 24,
    countsFromLastLog: true,
    reminderTime: '09:00',
    startedDaysAgo: 0,
  },
  dosesPerVial: 30,
};

/** With 27 doses, each vial in use has as many left at 200, 2,000 and 20,000 logs. */
const PEPTIDES = TOGETHER_ROUTINES.map((routine) => ({ ...routine, dosesPerVial: 27 }));

/** The last `logCount` logs of `routine`, whose next slot is today. */
function generateRoutine(routine: SampleRoutine, clock: Clock, logCount: number, seed: number) {
  const intervalDayCount = (routine.timing?.intervalHours ?? 24) / 24;
  const startedDaysAgo = Math.ceil(logCount * SLOTS_PER_LOG) * intervalDayCount;
  const timing = { ...routine.timing, startedDaysAgo };
  return generateRecords([{ ...routine, timing }], clock, { seed, maxLogCount: logCount });
}

/**
 * A tenth of the `logCount` logs are estradiol, counted from the last injection, and the others two
 * peptides that are taken together. There is one weight for each estradiol log.
 */
export function createLargeCountingUser(clock: Clock, logCount: number, seed: number) {
  const estradiolLogCount = Math.round(logCount / 10);
  const peptideLogCount = Math.round((logCount - estradiolLogCount) / 2);
  const histories = [...PEPTIDES, ESTRADIOL].map((routine, index, { length }) => {
    const routineLogCount = routine === ESTRADIOL ? estradiolLogCount : peptideLogCount;
    return generateRoutine(routine, clock, routineLogCount, seed * length + index);
  });
  return {
    compounds: histories.flatMap(({ compounds }) => compounds),
    schedules: histories.flatMap(({ schedules }) => schedules),
    skippedSlots: histories.flatMap(({ skippedSlots }) => skippedSlots),
    vials: histories.flatMap(({ vials }) => vials),
    logs: sortBy(
      histories.flatMap(({ logs }) => logs),
      'takenAt',
    ),
    measurements: createWeights(clock, estradiolLogCount, ESTRADIOL_INTERVAL_DAY_COUNT * 24),
  };
}
