const SPACE_AFTER_NUMBER = /(\d\.?) (?!·)/g;
const SPACE_BEFORE_YEAR = / (?=20\d\d\b)/g;

/** Keeps a number on one line with its unit, a time with its "AM", and a date together. */
export const bindUnits = (text: string): string =>
  text.replace(SPACE_AFTER_NUMBER, '$1\u00a0').replace(SPACE_BEFORE_YEAR, '\u00a0');
