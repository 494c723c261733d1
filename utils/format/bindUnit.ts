/** Keeps the unit that ends `text` on the line of its number. */
export const bindUnit = (text: string): string => text.replace(/ (?=\S+$)/, '\u00a0');
