import { sortByTime } from '../domain/logs/logIndex';
import { listMeasurementSeries } from '../domain/measurements/measurementSeries';
import type { Observation } from '../types/observation';
import { createSelector } from './selectors';

/** The series with the latest result comes first. */
export const selectMeasurementSeries = createSelector(
  ({ measurements }) => ({ measurements }),
  ({ measurements }) => listMeasurementSeries(measurements),
);

/** Bounds the work of Today, which draws only the last few results. */
const RECENT_MEASUREMENT_COUNT = 200;

/** The recent results of the name that was measured last. */
export const selectLatestSeries = createSelector(
  ({ measurements }) => ({ measurements }),
  ({ measurements }) =>
    listMeasurementSeries(sortByTime(measurements).slice(-RECENT_MEASUREMENT_COUNT))[0],
);

/** Measurements and notes together, oldest first. */
export const selectObservations = createSelector(
  ({ measurements, notes }) => ({ measurements, notes }),
  ({ measurements, notes }) => sortByTime<Observation>([...measurements, ...notes]),
);
