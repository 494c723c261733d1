import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { findPlannedAmount } from '../../domain/compounds/plannedAmounts';
import { addDays, getLocalDate, toTimestamp } from '../../domain/time/localTime';
import { toSlotReference } from '../../domain/schedules/slots';
import { createLogIndex } from '../../domain/logs/logIndex';
import { calculateVolumeMl } from '../../domain/logs/volume';
import type { Clock } from '../../services/clock';
import type { Compound } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import type { SkippedSlot } from '../../types/skippedSlot';
import type { Vial } from '../../types/vial';
import { listSlots } from './listSlots';
import { createRandom, type Random } from './random';
import {
  buildLog,
  buildPeptideLog,
  buildSchedule,
  buildVial,
  type TimingOptions,
} from './recordBuilders';

const NOTES = ['A little sore afterwards', 'New needle size, much easier', 'Travelling this week'];
const VIAL_SHELF_LIFE_DAY_COUNT = 180;

export type SampleRoutine = {
  compound: Compound;
  /** Null is "as needed". */
  timing: (TimingOptions & { startedDaysAgo: number }) | null;
  dosesPerVial?: number;
  /** The slots of this many hours before now stay unlogged. */
  unloggedHourCount?: number;
};

function buildRoutineLog(
  compound: Compound,
  fields: Partial<InjectionLog> & { takenAt: string },
): InjectionLog {
  const { id: compoundId, defaultUnit: unit, concentrationMgPerMl } = compound;
  const amountText = findPlannedAmount(compound, fields.takenAt.slice(0, 10))?.amountText ?? '';
  if (!concentrationMgPerMl) return buildPeptideLog({ compoundId, amountText, unit, ...fields });
  const amountMg = Number(amountText);
  const volumeMl = calculateVolumeMl(amountMg, concentrationMgPerMl);
  return buildLog({ compoundId, amountText, amountMg, concentrationMgPerMl, volumeMl, ...fields });
}

/** Logs most slots. About one in twenty of the older ones is missed or skipped. */
function generateHistory(routine: SampleRoutine, schedule: Schedule, clock: Clock, random: Random) {
  const { compound, unloggedHourCount = 0 } = routine;
  const range = { fromMs: 0, toMs: clock.getNowMs() - unloggedHourCount * HOUR_MS };
  const slots = listSlots(schedule, range, {
    nowMs: clock.getNowMs(),
    scheduleTimeZone: clock.getTimeZone(),
    logIndex: createLogIndex([]),
    skippedSlotIds: new Set(),
  });
  const logs: InjectionLog[] = [];
  const skippedSlots: SkippedSlot[] = [];

  slots.forEach((slot, index) => {
    const outcome = index < slots.length - 3 ? random.nextInteger(40) : null;
    const takenAt = toTimestamp(
      Math.min(slot.dueAtMs + random.nextInteger(15) * MINUTE_MS, range.toMs),
    );
    if (outcome === 0)
      skippedSlots.push({ ...toSlotReference(slot), createdAt: takenAt, updatedAt: takenAt });
    if (outcome === 0 || outcome === 1) return;
    logs.push(
      buildRoutineLog(compound, {
        id: random.nextUuid(),
        ...toSlotReference(slot),
        takenAt,
        siteId: compound.siteIds[logs.length % compound.siteIds.length] ?? null,
        note: NOTES[random.nextInteger(20)] ?? '',
      }),
    );
  });
  return { logs, skippedSlots };
}

/** Draws the logs from consecutive vials, and links each log to its vial. */
function generateVials(
  logs: InjectionLog[],
  dosesPerVial: number,
  clock: Clock,
  random: Random,
): Vial[] {
  return chunk(logs, dosesPerVial).map((vialLogs) => {
    const { compoundId, takenAt, volumeMl, concentrationMgPerMl } = vialLogs[0] ?? buildLog();
    const openedAt = getLocalDate(Date.parse(takenAt), clock.getTimeZone());
    const vial = buildVial({
      id: random.nextUuid(),
      compoundId,
      concentrationMgPerMl,
      ...(volumeMl
        ? { totalMl: Math.round(volumeMl * dosesPerVial) }
        : { totalDoses: dosesPerVial }),
      openedAt,
      expiresAt: addDays(openedAt, VIAL_SHELF_LIFE_DAY_COUNT),
      createdAt: takenAt,
    });
    vialLogs.forEach((log) => Object.assign(log, { vialId: vial.id }));
    return vial;
  });
}

/** The records of a user who has followed `routines` until now. `maxLogCount` keeps the latest. */
export function generateRecords(
  routines: SampleRoutine[],
  clock: Clock,
  { seed = 1, maxLogCount = Infinity } = {},
) {
  const random = createRandom(seed);
  const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
  const histories = routines.flatMap((routine) => {
    if (!routine.timing) return [];
    const { startedDaysAgo, ...timing } = routine.timing;
    const schedule = buildSchedule(
      { ...timing, firstDate: addDays(today, -startedDaysAgo) },
      { id: `${routine.compound.id}-schedule`, compoundId: routine.compound.id },
    );
    return { schedule, ...generateHistory(routine, schedule, clock, random) };
  });
  const logs = sortBy(
    histories.flatMap((history) => history.logs),
    'takenAt',
  ).slice(-maxLogCount);

  return {
    compounds: routines.map(({ compound }) => compound),
    schedules: histories.map(({ schedule }) => schedule),
    skippedSlots: histories.flatMap(({ skippedSlots }) => skippedSlots),
    vials: routines.flatMap(({ compound, dosesPerVial }) => {
      const compoundLogs = logs.filter(({ compoundId }) => compoundId === compound.id);
      return dosesPerVial ? generateVials(compoundLogs, dosesPerVial, clock, random) : [];
    }),
    logs,
  };
}
