/** Rounds half up in decimal terms: 12 significant digits drop the binary representation error. */
export const toHundredths = (value: number): number =>
  Math.round(Number((value * 100).toPrecision(12)));

/** The volume that the user's own amount and concentration imply, rounded to 0.01 ml. */
export const calculateVolumeMl = (amountMg: number, concentrationMgPerMl: number): number =>
  toHundredths(amountMg / concentrationMgPerMl) / 100;
