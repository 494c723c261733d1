import { U100_UNITS_PER_ML } from '../../constants/syringes';
import type { SyringeMl, SyringeScale } from '../../types/compound';
import type { InjectionLog } from '../../types/injectionLog';

/** Rounds half up in decimal terms: 12 significant digits drop the binary representation error. */
const roundHalfUp = (value: number): number => Math.round(Number(value.toPrecision(12)));

export const toHundredths = (value: number): number => roundHalfUp(value * 100);

/** The volume that the user's own amount and concentration imply, rounded to 0.01 ml. */
export const calculateVolumeMl = (amountMg: number, concentrationMgPerMl: number): number =>
  toHundredths(amountMg / concentrationMgPerMl) / 100;

/** The reading on a U-100 syringe: the unrounded volume, to the nearest half unit. Null for a peptide. */
export const calculateSyringeUnits = ({
  amountMg,
  concentrationMgPerMl,
}: Pick<InjectionLog, 'amountMg' | 'concentrationMgPerMl'>): number | null =>
  amountMg === null || concentrationMgPerMl === null
    ? null
    : roundHalfUp((amountMg / concentrationMgPerMl) * U100_UNITS_PER_ML * 2) / 2;

export type HormoneAmount = Pick<InjectionLog, 'amountMg' | 'concentrationMgPerMl' | 'volumeMl'>;

/** What `amount` reads on `scale`, in units or in ml. Zero where it has no volume. */
export const getSyringeReading = (amount: HormoneAmount, scale: SyringeScale): number =>
  (scale === 'u100' ? calculateSyringeUnits(amount) : amount.volumeMl) ?? 0;

/** The last mark of `scale`, in units or in ml. */
export const getSyringeCapacity = (syringeMl: SyringeMl, scale: SyringeScale): number =>
  scale === 'u100' ? syringeMl * U100_UNITS_PER_ML : syringeMl;
