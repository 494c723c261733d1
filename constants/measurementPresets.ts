export const MEASUREMENT_PRESET_KEYS = [
  'weight',
  'totalTestosterone',
  'estradiol',
  'hematocrit',
  'psa',
  'freeTestosterone',
  'shbg',
  'hemoglobin',
  'prolactin',
  'hba1c',
  'igf1',
  'waist',
] as const;

/** The units that the form suggests for each name. None is ever converted into another. */
export const MEASUREMENT_UNITS: Record<(typeof MEASUREMENT_PRESET_KEYS)[number], string[]> = {
  weight: ['kg', 'lb'],
  totalTestosterone: ['ng/dl', 'nmol/l', 'ng/ml'],
  estradiol: ['pg/ml', 'pmol/l'],
  hematocrit: ['%', 'l/l'],
  psa: ['ng/ml', 'µg/l'],
  freeTestosterone: ['pg/ml', 'ng/dl', 'pmol/l'],
  shbg: ['nmol/l'],
  hemoglobin: ['g/dl', 'g/l', 'mmol/l'],
  prolactin: ['ng/ml', 'mIU/l'],
  hba1c: ['%', 'mmol/mol'],
  igf1: ['ng/ml', 'nmol/l'],
  waist: ['cm', 'in'],
};

/** The colour of every measurement's tile and line. */
export const MEASUREMENT_COLOR = 'blue';

/** These can be recorded daily, so History leaves their timing to their own page. */
export const BODY_PRESET_KEYS: readonly (string | null)[] = ['weight', 'waist'];
