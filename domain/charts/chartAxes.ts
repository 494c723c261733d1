import { nice, ticks as listTicks } from 'd3-array';
import { utcTicks } from 'd3-time';
import max from 'lodash/max';
import min from 'lodash/min';

import { DAY_MS } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { TimeRange } from '../../types/slot';
import { getUtcOffsetMs } from '../time/localTime';

const VALUE_TICK_COUNT = 3;
const DATE_TICK_COUNT = 7;
/** The part of a constant value that the axis shows above and below it. */
const CONSTANT_VALUE_MARGIN = 0.1;
/** Values that differ by less than this fraction are equal but for floating-point error. */
const RELATIVE_TOLERANCE = 1e-9;
/** In a longer range a month can appear twice, so January is labelled with its year. */
const MAX_YEARLESS_DURATION_MS = 367 * DAY_MS;

export type DateTickUnit = 'day' | 'month' | 'year';
type DateTick = { timeMs: number; date: LocalDate; unit: DateTickUnit };

/** Round values that enclose `values`, lowest first. Empty without values. */
export function listValueTicks(values: number[], startsAtZero: boolean): number[] {
  const lowest = min(values);
  const highest = max(values);
  if (lowest === undefined || highest === undefined) return [];
  const isConstant = highest - lowest <= Math.abs(highest) * RELATIVE_TOLERANCE;
  const margin = isConstant ? Math.abs(highest) * CONSTANT_VALUE_MARGIN || 1 : 0;
  const bottom = startsAtZero || lowest === 0 ? 0 : lowest - margin;
  return listTicks(...nice(bottom, highest + margin, VALUE_TICK_COUNT), VALUE_TICK_COUNT);
}

/** At most `maxCount` evenly spaced starts of local days, months or years. */
export function listDateTicks(range: TimeRange, timeZone: string, maxCount: number): DateTick[] {
  const offsetMs = getUtcOffsetMs(range.toMs, timeZone);
  const ticks = utcTicks(
    new Date(range.fromMs + offsetMs),
    new Date(range.toMs + offsetMs - 1),
    DATE_TICK_COUNT,
  ).map((tick) => ({ timeMs: tick.getTime() - offsetMs, date: tick.toISOString().slice(0, 10) }));

  const hasOnlyMonths = ticks.every(({ date }) => date.endsWith('-01'));
  const showsYears = range.toMs - range.fromMs > MAX_YEARLESS_DURATION_MS;
  const isYear = ({ date }: { date: LocalDate }) => showsYears && date.endsWith('-01-01');
  // A power of two thins quarters to half years and years, so that each January stays.
  const step = 2 ** Math.max(0, Math.ceil(Math.log2(ticks.length / maxCount)));
  const anchorIndex = showsYears ? ticks.findLastIndex(isYear) : ticks.length - 1;
  return ticks
    .filter((_tick, index) => (anchorIndex - index) % step === 0)
    .map((tick) => {
      if (isYear(tick)) return { ...tick, unit: 'year' };
      return { ...tick, unit: hasOnlyMonths ? 'month' : 'day' };
    });
}
