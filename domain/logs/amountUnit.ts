/** Text that contains a letter names its own unit, so it gets no other. */
export const hasOwnUnit = (amountText: string): boolean => /\p{L}/u.test(amountText);

type WrittenAmount = { amountText: string; unit: string };

const toComparableText = ({ amountText, unit }: WrittenAmount): string =>
  (hasOwnUnit(amountText) ? amountText : amountText + unit).replace(/\s/g, '');

/** Compares text, never numbers. "0.5 mg" equals "0.5" in the unit mg, as both read the same. */
export const isSameAmountText = (first: WrittenAmount, second: WrittenAmount): boolean =>
  (first.amountText === second.amountText && first.unit === second.unit) ||
  toComparableText(first) === toComparableText(second);
