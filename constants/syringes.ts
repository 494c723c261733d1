/** The syringes on offer, in order. `u100` is the scale of an insulin syringe. */
export const SYRINGES = [
  { syringeMl: 1, syringeScale: 'ml' },
  { syringeMl: 3, syringeScale: 'ml' },
  { syringeMl: 5, syringeScale: 'ml' },
  { syringeMl: 0.3, syringeScale: 'u100' },
  { syringeMl: 0.5, syringeScale: 'u100' },
  { syringeMl: 1, syringeScale: 'u100' },
] as const;

export const U100_UNITS_PER_ML = 100;
/** As printed on the syringe, in every language. */
export const U100_SCALE_NAME = 'U-100';
