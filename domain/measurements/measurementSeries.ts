import groupBy from 'lodash/groupBy';

import type { Measurement, MeasurementName } from '../../types/measurement';
import type { ChartPoint } from '../charts/chartGeometry';
import { normalizeName } from '../input/fieldValidation';
import { sortByTime } from '../logs/logIndex';

/** The results of one name in one unit, oldest first. `latest` also gives the name and the unit. */
export type MeasurementSeries = { id: string; latest: Measurement; measurements: Measurement[] };

/** Ignores case and spacing, so that `ng/dL` and `ng/dl` are one unit. */
const getSeriesId = ({ presetKey, name, unit }: MeasurementName & { unit: string }) =>
  [presetKey, normalizeName(name), normalizeName(unit.normalize('NFKC'))].join('\n');

/** The series with the latest result comes first. */
export function listMeasurementSeries(measurements: readonly Measurement[]): MeasurementSeries[] {
  const groups = groupBy([...sortByTime(measurements)].reverse(), getSeriesId);
  return Object.entries(groups).map(([id, group]) => ({
    id,
    latest: group[0]!,
    measurements: group.reverse(),
  }));
}

export const toChartPoint = ({ takenAt, value, comparator }: Measurement): ChartPoint => ({
  timeMs: Date.parse(takenAt),
  value,
  comparator,
});
