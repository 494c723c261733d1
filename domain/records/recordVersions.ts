import isEqual from 'lodash/isEqual';

import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Tombstone } from '../../types/tombstone';
import { toTimestamp } from '../time/localTime';
import { type CollectionName, COLLECTIONS, type RecordOf } from './collections';
import { omitKeys } from './omitKeys';

/** `nowMs`, or 1 ms after `previous` if that is later, so that a wrong clock cannot reorder changes. */
export const getNextUpdatedAt = (previous: string | undefined, nowMs: number): string =>
  toTimestamp(Math.max(nowMs, Date.parse(previous ?? ZERO_TIMESTAMP) + 1));

export const getTombstoneId = <Name extends CollectionName>(name: Name, record: RecordOf<Name>) =>
  `${name}:${COLLECTIONS[name].getId(record)}`;

export const mapDeletionTimes = (tombstones: Tombstone[]): Map<string, string> =>
  new Map(tombstones.map(({ id, updatedAt }) => [id, updatedAt]));

function listAppFields(name: CollectionName): string[] {
  const { localFields = {}, bookkeepingFields = [] } = COLLECTIONS[name];
  return ['updatedAt', ...Object.keys(localFields), ...bookkeepingFields];
}

/** The fields that only the user changes. */
export const omitAppFields = (name: CollectionName, record: object): object =>
  omitKeys(record, listAppFields(name));

/** Copies no record, because a restore compares every log. */
export function hasSameUserFields<Name extends CollectionName>(
  name: Name,
  first: RecordOf<Name>,
  second: RecordOf<Name>,
): boolean {
  if (first === second) return true;
  const appFields = listAppFields(name);
  const fields = Object.keys(first) as (keyof RecordOf<Name> & string)[];
  return fields.every((field) => isEqual(first[field], second[field]) || appFields.includes(field));
}
