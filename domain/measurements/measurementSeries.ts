import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import type { Measurement, MeasurementName } from '../../types/measurement';
import type { ChartPoint } from '../charts/chartGeometry';
import { normalizeName } from '../input/fieldValidation';
import { sortByTime } from '../logs/logIndex';

/** The results of one name in one unit, oldest first. `latest` also gives the name and the unit. */
export type MeasurementSeries = { id: string; latest: Measurement; measurements: Measurement[] };

/** Ignores case and spacing, so that `ng/dL` and `ng/dl` are one unit. */
const getSeriesId = ({ presetKey, name, unit }: MeasurementName & { unit: string }) =>
  [presetKey, normalizeName(name), normalizeName(unit.normalize('NFKC'))].join('\n');

/** The series with the latest result comes first, or the one entered first where two tie. */
export function listMeasurementSeries(measurements: readonly Measurement[]): MeasurementSeries[] {
  const series = Object.entries(groupBy(sortByTime(measurements), getSeriesId)).map(
    ([id, group]) => ({ id, latest: group.at(-1)!, measurements: group }),
  );
  return orderBy(series, ({ latest }) => latest.takenAt, 'desc');
}

export const toChartPoint = ({ takenAt, value, comparator }: Measurement): ChartPoint => ({
  timeMs: Date.parse(takenAt),
  value,
  comparator,
});
