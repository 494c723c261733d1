/** Built-in sites in their list order. A location key is also the site's id. */
export const SITE_LOCATION_KEYS = [
  'thigh-L',
  'thigh-R',
  'hip-L',
  'hip-R',
  'shoulder-L',
  'shoulder-R',
  'glute-L',
  'glute-R',
  'lowerAbdomen-L',
  'lowerAbdomen-R',
  'upperAbdomen-L',
  'upperAbdomen-R',
  'flank-L',
  'flank-R',
  'upperArm-L',
  'upperArm-R',
] as const;

/** A new routine's sites, by its route. */
export const DEFAULT_SITE_IDS = {
  IM: ['thigh-L', 'thigh-R'],
  SC: ['lowerAbdomen-L', 'lowerAbdomen-R'],
} as const;

/** The sites that a routine's form shows without opening the body diagram. */
export const COMMON_SITE_IDS = {
  IM: [...DEFAULT_SITE_IDS.IM, 'hip-L', 'hip-R', 'shoulder-L', 'shoulder-R'],
  SC: [...DEFAULT_SITE_IDS.SC, 'upperAbdomen-L', 'upperAbdomen-R', 'thigh-L', 'thigh-R'],
} as const;
