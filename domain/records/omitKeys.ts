import pickBy from 'lodash/pickBy';

/** A shallow `omit`. Lodash's brings its deep clone into the bundle. */
export function omitKeys<Source extends object, Key extends string>(
  source: Source,
  keys: readonly Key[],
): Omit<Source, Key> {
  return pickBy(source, (_value, key) => !keys.includes(key as Key)) as Omit<Source, Key>;
}
