/** Built-in sites in their default rotation order. A location key is also the site's id. */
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

export const DEFAULT_SITE_IDS = {
  oil: ['thigh-L', 'thigh-R'],
  peptide: ['lowerAbdomen-L', 'lowerAbdomen-R'],
} as const;

/** The sites that a routine's form shows without opening the body diagram. */
export const COMMON_SITE_IDS = {
  oil: [...DEFAULT_SITE_IDS.oil, 'hip-L', 'hip-R', 'shoulder-L', 'shoulder-R'],
  peptide: [...DEFAULT_SITE_IDS.peptide, 'upperAbdomen-L', 'upperAbdomen-R'],
} as const;
