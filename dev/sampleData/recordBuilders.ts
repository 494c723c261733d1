import { PRESETS } from '../../constants/presets';
import { resolveLocalTime } from '../../domain/time/localTime';
import { createSchedule } from '../../domain/schedules/scheduleRevision';
import type { Compound, PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { Measurement } from '../../types/measurement';
import type { Note } from '../../types/note';
import type { Schedule, Timing } from '../../types/schedule';
import type { StockReading } from '../../types/stockReading';
import type { Supply } from '../../types/supply';
import type { Vial } from '../../types/vial';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

export type TimingOptions = Partial<Timing> & { firstDate?: LocalDate };

export const buildPlannedAmount = (
  startDate: LocalDate,
  amountText: string,
  fields: Partial<PlannedAmount> = {},
): PlannedAmount => ({ startDate, amountText, unit: 'mg', isInitial: false, ...fields });

/** `defaultAmount` is an amount that has always been planned. */
type CompoundOptions = Partial<Compound> & { defaultAmount?: string };

export const buildHormone = ({ defaultAmount, ...fields }: CompoundOptions = {}): Compound => ({
  id: 'compound-1',
  kind: 'oil',
  presetKey: 'cyp',
  ...PRESETS[fields.presetKey ?? 'cyp'],
  defaultUnit: 'mg',
  plannedAmounts: defaultAmount
    ? [
        buildPlannedAmount('2000-01-01', defaultAmount, {
          unit: fields.defaultUnit ?? 'mg',
          isInitial: true,
        }),
      ]
    : [],
  defaultRoute: 'IM',
  defaultSyringeMl: 1,
  defaultSyringeScale: 'ml',
  isPen: false,
  deadSpaceMl: 0,
  siteIds: ['thigh-L', 'thigh-R'],
  restingSiteIds: [],
  color: 'green',
  createdAt: CREATED_AT,
  archivedAt: null,
  updatedAt: CREATED_AT,
  ...fields,
});

export const buildPeptide = (fields: CompoundOptions = {}): Compound =>
  buildHormone({
    kind: 'peptide',
    name: 'BPC-157',
    presetKey: null,
    concentrationMgPerMl: null,
    defaultUnit: 'mcg',
    defaultRoute: null,
    defaultSyringeMl: null,
    siteIds: ['lowerAbdomen-L', 'lowerAbdomen-R'],
    color: 'violet',
    ...fields,
  });

/** Weekly on Monday at 08:00 from 2027-01-04, unless `options` differ. */
export function buildTiming({ firstDate = '2027-01-04', ...fields }: TimingOptions = {}): Timing {
  return {
    frequency: 'weekly',
    intervalHours: 168,
    anchorDate: firstDate,
    reminderTime: '08:00',
    weekdays: null,
    extraReminderTimes: [],
    weekdayTimes: [],
    longInterval: null,
    countsFromLastLog: false,
    startLog: null,
    advanceReminderDayCount: null,
    cycle: null,
    weekCycle: null,
    endDate: null,
    ...fields,
  };
}

/** The schedule was created at the time of its first slot in Berlin. */
export function buildSchedule(
  options: TimingOptions = {},
  fields: Partial<Schedule> = {},
): Schedule {
  const timing = buildTiming(options);
  const ids = { id: 'schedule-1', compoundId: 'compound-1' };
  const createdAtMs = resolveLocalTime(timing.anchorDate, timing.reminderTime, 'Europe/Berlin');
  // A change dated after the clock would be taken for the work of a wrong clock.
  return { ...createSchedule(ids, timing, createdAtMs), changedAt: CREATED_AT, ...fields };
}

export function buildLog(fields: Partial<InjectionLog> = {}): InjectionLog {
  const { takenAt = '2027-01-04T07:00:00.000Z' } = fields;
  return {
    id: 'log-1',
    compoundId: 'compound-1',
    scheduleId: null,
    slotKey: null,
    vialId: null,
    takenAt,
    isTimeKnown: true,
    timeZone: null,
    amountText: '100',
    amountMg: 100,
    concentrationMgPerMl: 200,
    volumeMl: 0.5,
    deadSpaceMl: 0,
    unit: 'mg',
    route: 'IM',
    syringeMl: 1,
    syringeScale: 'ml',
    siteId: null,
    note: '',
    createdAt: takenAt,
    updatedAt: takenAt,
    ...fields,
  };
}

export const buildPeptideLog = (fields: Partial<InjectionLog> = {}): InjectionLog =>
  buildLog({
    amountText: '250',
    amountMg: null,
    concentrationMgPerMl: null,
    volumeMl: null,
    unit: 'mcg',
    route: null,
    syringeMl: null,
    ...fields,
  });

/** A 200 mg/ml vial of ten doses, or of `totalMl` where that is given. */
export const buildVial = (fields: Partial<Vial> = {}): Vial => ({
  id: 'vial-1',
  compoundId: 'compound-1',
  totalDoses: fields.totalMl ? null : 10,
  totalMl: null,
  concentrationMgPerMl: 200,
  stockReading: null,
  openedAt: '2027-01-01',
  unsealedAt: null,
  expiresAt: null,
  useWithinDayCount: null,
  lowThreshold: 2,
  lowWarningAt: null,
  createdAt: CREATED_AT,
  archivedAt: null,
  updatedAt: CREATED_AT,
  ...fields,
});

export const buildReading = (amount: number, measuredAt = CREATED_AT): StockReading => ({
  amount,
  measuredAt,
});

/** Thirty syringes, of which each injection of `compound-1` uses one. */
export const buildSupply = (fields: Partial<Supply> = {}): Supply => ({
  id: 'supply-1',
  name: 'Syringes',
  stockReading: buildReading(30),
  uses: [{ compoundId: 'compound-1', countPerInjection: 1 }],
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

const buildTimes = (takenAt = '2027-01-07T06:40:00.000Z') => ({
  takenAt,
  isTimeKnown: true,
  timeZone: null,
  createdAt: takenAt,
  updatedAt: takenAt,
});

export const buildMeasurement = (fields: Partial<Measurement> = {}): Measurement => ({
  id: 'measurement-1',
  presetKey: fields.name ? null : 'totalTestosterone',
  name: '',
  comparator: null,
  value: 712,
  unit: 'ng/dl',
  ...buildTimes(fields.takenAt),
  ...fields,
});

export const buildNote = (fields: Partial<Note> = {}): Note => ({
  id: 'note-1',
  kind: fields.severity ? 'sideEffect' : 'text',
  text: 'Slept well',
  severity: null,
  ...buildTimes(fields.takenAt),
  ...fields,
});
