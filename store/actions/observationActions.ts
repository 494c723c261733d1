import type { RecordOf } from '../../domain/records/collections';
import { toTimestamp } from '../../domain/time/localTime';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Observation, ObservationCollectionName } from '../../types/observation';
import { findById, upsertById } from '../recordLists';
import type { StoreContext } from '../storeContext';

export type ObservationInput<Name extends ObservationCollectionName> = Omit<
  RecordOf<Name>,
  'timeZone' | 'createdAt' | 'updatedAt'
> & { id: string };

export const createObservationActions = ({ commit, services }: StoreContext) => ({
  /** Adds each input, or replaces the record with its id. A whole record is restored as it was. */
  saveObservations: <Name extends ObservationCollectionName>(
    collectionName: Name,
    inputs: ObservationInput<Name>[],
  ) =>
    commit((state) => {
      const records: { id: string }[] = state[collectionName];
      const newFields = {
        timeZone: services.clock.getTimeZone(),
        createdAt: toTimestamp(state.nowMs),
        updatedAt: ZERO_TIMESTAMP,
      };
      const nextRecords = inputs.map((input) => ({
        ...(findById(records, input.id) ?? newFields),
        ...input,
      }));
      return { [collectionName]: nextRecords.reduce(upsertById, records) };
    }),

  deleteObservations: (collectionName: ObservationCollectionName, ids: string[]) =>
    commit((state) => {
      const records: Observation[] = state[collectionName];
      return { [collectionName]: records.filter(({ id }) => !ids.includes(id)) };
    }),
});
