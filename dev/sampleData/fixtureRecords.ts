import type { Collections } from '../../domain/records/collections';
import {
  buildHormone,
  buildLog,
  buildMeasurement,
  buildNote,
  buildPeptide,
  buildPlannedAmount,
  buildReading,
  buildSchedule,
  buildSupply,
  buildVial,
} from './recordBuilders';

/** What the current format can hold and the previous one cannot. Replace these with each format. */
export const FIXTURE_RECORDS: Partial<Collections> = {
  compounds: [
    buildHormone({
      id: 'counted',
      defaultSyringeMl: 0.3,
      defaultSyringeScale: 'u100',
      deadSpaceMl: 0.02,
      restingSiteIds: ['thigh-R'],
    }),
    buildPeptide({
      id: 'pen',
      name: 'Semaglutide',
      isPen: true,
      plannedAmounts: [
        buildPlannedAmount('2027-01-04', '0.25', { isInitial: true }),
        buildPlannedAmount('2027-02-01', '0.5'),
      ],
    }),
  ],
  schedules: [
    buildSchedule({ countsFromLastLog: true }, { id: 'counted-schedule', compoundId: 'counted' }),
    buildSchedule(
      { weekCycle: { onWeekCount: 8, offWeekCount: 4, startDate: '2027-01-04' } },
      { id: 'cycle-schedule', compoundId: 'pen' },
    ),
  ],
  vials: [
    buildVial({
      id: 'corrected-vial',
      compoundId: 'counted',
      totalMl: 5,
      stockReading: buildReading(4.2),
      useWithinDayCount: 28,
    }),
    buildVial({ id: 'sealed-vial', compoundId: 'counted', totalMl: 5, openedAt: null }),
  ],
  logs: [
    buildLog({
      id: 'log-abroad',
      compoundId: 'counted',
      scheduleId: 'counted-schedule',
      slotKey: '2027-01-04#0',
      vialId: 'corrected-vial',
      isTimeKnown: false,
      timeZone: 'America/New_York',
      amountText: '25',
      amountMg: 25,
      volumeMl: 0.13,
      deadSpaceMl: 0.02,
      syringeMl: 0.3,
      syringeScale: 'u100',
    }),
  ],
  supplies: [buildSupply({ uses: [{ compoundId: 'testosterone', countPerInjection: 1 }] })],
  measurements: [
    buildMeasurement(),
    buildMeasurement({ id: 'measurement-2', name: 'Prolactin', comparator: '<', value: 5 }),
  ],
  notes: [buildNote(), buildNote({ id: 'note-2', text: 'Nausea', severity: 'mild' })],
  tombstones: [{ id: 'logs:deleted-log', updatedAt: '2027-01-12T07:00:00.000Z' }],
};
