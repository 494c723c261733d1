export const PRESET_KEYS = ['cyp', 'enan', 'ev'] as const;

/** `name` is the stored value; screens show the translation of the preset key. */
export const PRESETS = {
  cyp: { name: 'Testosterone cypionate', concentrationMgPerMl: 200 },
  enan: { name: 'Testosterone enanthate', concentrationMgPerMl: 250 },
  ev: { name: 'Estradiol valerate', concentrationMgPerMl: 40 },
} as const;

/** Names on offer for another hormone. They have no concentration, because it varies by maker. */
export const SUGGESTED_HORMONE_KEYS = [
  'estradiolEnanthate',
  'estradiolCypionate',
  'estradiolUndecylate',
  'testosteroneUndecanoate',
  'testosteronePropionate',
] as const;

export const HORMONE_UNIT = 'mg';
export const PEPTIDE_UNITS = ['mcg', 'mg', 'IU', 'units', 'ml'] as const;
