import * as v from 'valibot';

/** Trimmed text, which is empty where the field is null or missing. */
export const TextSchema = v.pipe(v.nullish(v.string(), ''), v.trim());
