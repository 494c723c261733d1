/** Text that contains a letter names its own unit, so it gets no other. */
export const hasOwnUnit = (amountText: string): boolean => /\p{L}/u.test(amountText);
