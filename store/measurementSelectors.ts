import { sortByTime } from '../domain/logs/logIndex';
import { listMeasurementSeries } from '../domain/measurements/measurementSeries';
import type { Observation } from '../types/observation';
import { createSelector } from './selectors';

/** The series with the latest result comes first. */
export const selectMeasurementSeries = createSelector(
  ({ measurements }) => ({ measurements }),
  ({ measurements }) => listMeasurementSeries(measurements),
);

/** Measurements and notes together, oldest first. */
export const selectObservations = createSelector(
  ({ measurements, notes }) => ({ measurements, notes }),
  ({ measurements, notes }) => sortByTime<Observation>([...measurements, ...notes]),
);
