import isPlainObject from 'lodash/isPlainObject';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { STORED_COLLECTIONS } from '../store/persistence/storedCollections';
import { BackupSettingsSchema } from '../types/settings';

/** The properties of a valibot schema that hold its parts. */
const PART_NAMES = ['wrapped', 'item', 'items', 'options', 'key', 'value', 'literal', 'default'];

type SchemaNode = { type: string; entries?: object; pipe?: unknown[]; requirement?: unknown };

const isSchemaNode = (value: unknown): value is SchemaNode =>
  isPlainObject(value) && Object.hasOwn(value as object, '~run');

/** A custom check shows only as `check`, because a function has no stable description. */
function describeNode(node: unknown): unknown {
  if (Array.isArray(node)) return node.map(describeNode);
  if (!isSchemaNode(node)) return node;
  if (node.pipe) return describeNode(node.pipe);
  if (node.entries) return mapValues(node.entries, describeNode);
  const { type, requirement } = node;
  if (requirement !== undefined && typeof requirement !== 'function') {
    return `${type} ${String(requirement)}`;
  }
  const parts = Object.values(pick(node, PART_NAMES)).filter((part) => part !== undefined);
  return parts.length > 0 ? { [type]: parts.flat().map(describeNode) } : type;
}

/** Every field, type and bound of the stored records and of a backup's settings, as JSON. */
export const describeSchemas = () => ({
  ...mapValues(STORED_COLLECTIONS, ({ schema }) => describeNode(schema)),
  preferences: describeNode(BackupSettingsSchema),
});
