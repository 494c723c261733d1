import { listMeasurementSeries } from '../domain/measurements/measurementSeries';
import { createSelector } from './selectors';

/** The series with the latest result comes first. */
export const selectMeasurementSeries = createSelector(
  ({ measurements }) => ({ measurements }),
  ({ measurements }) => listMeasurementSeries(measurements),
);
