/** Keeps each number on one line with its unit, a day with its month and a time with its "AM". */
export const bindUnits = (text: string): string => text.replace(/(\d\.?) (?!·)/g, '$1\u00a0');
