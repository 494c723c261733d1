import type { TFunction } from 'i18next';

import type { Compound } from '../../types/compound';

/** For a pen, `t` prefers the text that `pens.json` has under the same key. */
export function applyPenWording<Translator extends { t: TFunction }>(
  formatter: Translator,
  compound: Pick<Compound, 'isPen'> | null | undefined,
): Translator {
  if (!compound?.isPen) return formatter;
  // i18next takes the first key that exists. Its types accept no computed key.
  const translateFirst = formatter.t as (keys: string[], options?: object) => string;
  const t = (key: string, options?: object) => translateFirst([`pens.${key}`, key], options);
  return { ...formatter, t: t as TFunction };
}
