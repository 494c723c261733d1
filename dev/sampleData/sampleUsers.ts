import { MINUTE_MS } from '../../constants/time';
import { addDays, getLocalDate, toTimestamp } from '../../domain/time/localTime';
import type { Clock } from '../../services/clock';
import type { Vial } from '../../types/vial';
import { generateRecords, type SampleRoutine } from './generateRecords';
import { buildHormone, buildPeptide, buildReading, buildSupply, buildVial } from './recordBuilders';
import type { SampleRecords } from './seedStorage';

const DAILY = { frequency: 'daily', intervalHours: 24 } as const;
const BELLY_SITE_IDS = ['lowerAbdomen-L', 'lowerAbdomen-R', 'upperAbdomen-L', 'upperAbdomen-R'];
/** A little below what `listPeptideRoutines` logs on an average day. */
const PEPTIDE_LOGS_PER_DAY = 2.6;

const TESTOSTERONE: SampleRoutine = {
  compound: buildHormone({
    id: 'testosterone',
    defaultAmount: '100',
    siteIds: ['thigh-L', 'thigh-R', 'hip-L', 'hip-R'],
  }),
  timing: { frequency: 'every3_5', intervalHours: 84, startedDaysAgo: 98 },
  dosesPerVial: 20,
  unloggedHourCount: 20,
};

const buildBellyPeptide = (id: string, name: string, defaultAmount: string, defaultUnit: string) =>
  buildPeptide({ id, name, defaultAmount, defaultUnit, siteIds: BELLY_SITE_IDS });

const EVENING_PEPTIDE: SampleRoutine = {
  compound: buildBellyPeptide('bpc', 'BPC-157', '250', 'mcg'),
  timing: { ...DAILY, reminderTime: '21:00', startedDaysAgo: 40 },
  dosesPerVial: 20,
};

const listPeptideRoutines = (startedDaysAgo: number): SampleRoutine[] => [
  {
    ...EVENING_PEPTIDE,
    timing: { ...DAILY, extraReminderTimes: ['21:00'], startedDaysAgo },
    dosesPerVial: 40,
  },
  {
    compound: { ...buildBellyPeptide('ipamorelin', 'Ipamorelin', '200', 'mcg'), color: 'teal' },
    timing: {
      ...DAILY,
      reminderTime: '22:00',
      cycle: { onDayCount: 5, offDayCount: 2 },
      startedDaysAgo,
    },
    dosesPerVial: 25,
  },
  {
    compound: { ...buildBellyPeptide('tb', 'TB-500', '2', 'mg'), color: 'pink' },
    timing: { reminderTime: '09:00', startedDaysAgo: startedDaysAgo - 2 },
    dosesPerVial: 10,
  },
  { compound: { ...buildBellyPeptide('pt', 'PT-141', '', 'mg'), color: 'blue' }, timing: null },
];

export const createHormoneUser = (clock: Clock) => generateRecords([TESTOSTERONE], clock);

export const createMixedUser = (clock: Clock) =>
  generateRecords([TESTOSTERONE, EVENING_PEPTIDE], clock);

export const createPeptideUser = (clock: Clock) => generateRecords(listPeptideRoutines(56), clock);

const MORNING_TIMING = { ...DAILY, startedDaysAgo: 16 };

export const TOGETHER_ROUTINES: SampleRoutine[] = [
  {
    compound: buildBellyPeptide('cjc', 'CJC-1295', '100', 'mcg'),
    timing: MORNING_TIMING,
    dosesPerVial: 30,
  },
  {
    compound: { ...buildBellyPeptide('ipamorelin', 'Ipamorelin', '200', 'mcg'), color: 'teal' },
    timing: MORNING_TIMING,
    dosesPerVial: 25,
  },
];

/** Two peptides are due daily at 08:00, and a third in the evening. */
export const createTogetherUser = (clock: Clock) =>
  generateRecords(
    [
      ...TOGETHER_ROUTINES,
      { ...EVENING_PEPTIDE, compound: { ...EVENING_PEPTIDE.compound, color: 'pink' } },
    ],
    clock,
  );

/** Testosterone and two peptides are due at 08:00. */
export const createMixedTogetherUser = (clock: Clock) =>
  generateRecords([TESTOSTERONE, ...TOGETHER_ROUTINES], clock);

/** Estradiol was due yesterday at 20:00. */
export function createOverdueUser(clock: Clock) {
  const estradiol: SampleRoutine = {
    compound: buildHormone({ id: 'estradiol', presetKey: 'ev', defaultAmount: '4' }),
    timing: { frequency: 'custom', intervalHours: 120, reminderTime: '20:00', startedDaysAgo: 41 },
    dosesPerVial: 50,
    unloggedHourCount: 48,
  };
  return generateRecords([estradiol, EVENING_PEPTIDE], clock);
}

/** No peptide has been logged for six days. */
export const createSeveralOverdueUser = (clock: Clock) =>
  generateRecords(
    listPeptideRoutines(56).map((routine) => ({ ...routine, unloggedHourCount: 144 })),
    clock,
  );

/** The only schedule ended a week ago. */
export function createEndedScheduleUser(clock: Clock) {
  const endDate = addDays(getLocalDate(clock.getNowMs(), clock.getTimeZone()), -7);
  const timing = { ...DAILY, startedDaysAgo: 20, endDate };
  return generateRecords([{ ...EVENING_PEPTIDE, timing }], clock);
}

export function createLongNameUser(clock: Clock) {
  const rename = (routine: SampleRoutine, name: string): SampleRoutine => ({
    ...routine,
    compound: { ...routine.compound, name, presetKey: null },
  });
  return generateRecords(
    [
      rename(
        TESTOSTERONE,
        'Testosteronundecanoat-Depotinjektionslösung aus der Krankenhausapotheke',
      ),
      rename(EVENING_PEPTIDE, 'CJC-1295 ohne DAC mit Ipamorelin, zweite Charge vom Dezember'),
    ],
    clock,
  );
}

export function createVialStateUser(clock: Clock): SampleRecords {
  const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
  const buildPeptideVial = (id: string, expiresInDayCount: number, fields: Partial<Vial> = {}) =>
    buildVial({
      id,
      compoundId: EVENING_PEPTIDE.compound.id,
      totalDoses: 20,
      concentrationMgPerMl: null,
      openedAt: addDays(today, -30),
      expiresAt: addDays(today, expiresInDayCount),
      ...fields,
    });
  const { vials, logs, ...records } = createMixedUser(clock);
  const isHormoneRecord = ({ compoundId }: { compoundId: string }) =>
    compoundId === TESTOSTERONE.compound.id;
  return {
    ...records,
    logs: logs.map((log) => (isHormoneRecord(log) ? log : { ...log, vialId: null })),
    vials: [
      ...vials.filter(isHormoneRecord),
      buildPeptideVial('low', 13, { stockReading: buildReading(2) }),
      buildPeptideVial('expiring', 2, { stockReading: buildReading(14) }),
      buildPeptideVial('expired', -4, { stockReading: buildReading(8) }),
      buildPeptideVial('empty', 20, { stockReading: buildReading(0) }),
      buildPeptideVial('archived', 20, { archivedAt: toTimestamp(clock.getNowMs()) }),
    ],
  };
}

/** Testosterone has two sealed vials of another strength. The peptide and the wipes are due for a reorder. */
export function createSupplyUser(clock: Clock): SampleRecords {
  const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
  const measuredAt = toTimestamp(clock.getNowMs() - MINUTE_MS);
  const records = createMixedUser(clock);
  const buildSealedVial = (id: string) =>
    buildVial({
      id,
      compoundId: TESTOSTERONE.compound.id,
      totalMl: 5,
      concentrationMgPerMl: 250,
      openedAt: null,
      expiresAt: addDays(today, 400),
    });
  const buildCountedSupply = (name: string, count: number, routines: SampleRoutine[]) =>
    buildSupply({
      id: name,
      name,
      stockReading: buildReading(count, measuredAt),
      uses: routines.map(({ compound }) => ({ compoundId: compound.id, countPerInjection: 1 })),
    });
  const lastPeptideVial = records.vials.at(-1);
  return {
    ...records,
    vials: [
      ...records.vials.map((vial) =>
        vial === lastPeptideVial
          ? { ...vial, useWithinDayCount: 28, stockReading: buildReading(5, measuredAt) }
          : vial,
      ),
      buildSealedVial('sealed-1'),
      buildSealedVial('sealed-2'),
    ],
    supplies: [
      buildCountedSupply('Syringes, 1 ml', 28, [TESTOSTERONE]),
      buildCountedSupply('Alcohol wipes', 12, [TESTOSTERONE, EVENING_PEPTIDE]),
    ],
  };
}

/** The four-peptide user with exactly `logCount` logs. Today's plan is the same at every size. */
export function createLargeHistory(clock: Clock, logCount: number, seed: number) {
  const weekCount = Math.ceil(logCount / PEPTIDE_LOGS_PER_DAY / 7) + 1;
  return generateRecords(listPeptideRoutines(weekCount * 7), clock, {
    seed,
    maxLogCount: logCount,
  });
}
