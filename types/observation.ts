import type { Measurement } from './measurement';
import type { Note } from './note';

/** A record of how the user is doing, as opposed to an injection. */
export type Observation = Measurement | Note;
export type ObservationCollectionName = 'measurements' | 'notes';

export const isMeasurement = (observation: Observation): observation is Measurement =>
  'value' in observation;
