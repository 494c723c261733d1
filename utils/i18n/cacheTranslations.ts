import type { TFunction } from 'i18next';

/** Countdowns add a text every minute, so the cache is emptied at this size. */
const MAX_TEXT_COUNT = 2000;

/** A lookup in i18next costs more than rendering its text, and most are repeated. */
export function cacheTranslations(translate: TFunction): TFunction {
  const texts = new Map<string, unknown>();
  return ((...parameters: Parameters<TFunction>) => {
    const cacheKey = JSON.stringify(parameters);
    if (texts.size >= MAX_TEXT_COUNT) texts.clear();
    if (!texts.has(cacheKey)) texts.set(cacheKey, translate(...parameters));
    return texts.get(cacheKey);
  }) as TFunction;
}
