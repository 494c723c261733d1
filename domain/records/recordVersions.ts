import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import { ZERO_TIMESTAMP } from '../../types/fields';
import { toTimestamp } from '../time/localTime';
import { type CollectionName, COLLECTIONS, type RecordOf } from './collections';

/** `nowMs`, or 1 ms after `previous` if that is later, so that a wrong clock cannot reorder changes. */
export const getNextUpdatedAt = (previous: string | undefined, nowMs: number): string =>
  toTimestamp(Math.max(nowMs, Date.parse(previous ?? ZERO_TIMESTAMP) + 1));

export const getTombstoneId = <Name extends CollectionName>(name: Name, record: RecordOf<Name>) =>
  `${name}:${COLLECTIONS[name].getId(record)}`;

/** The fields that only the user changes. */
function getUserFields<Name extends CollectionName>(name: Name, record: RecordOf<Name>): object {
  const { localFields = {}, bookkeepingFields = [] } = COLLECTIONS[name];
  return omit(record, ['updatedAt', ...Object.keys(localFields), ...bookkeepingFields]);
}

export const hasSameUserFields = <Name extends CollectionName>(
  name: Name,
  first: RecordOf<Name>,
  second: RecordOf<Name>,
): boolean => isEqual(getUserFields(name, first), getUserFields(name, second));
