/** In lower case and without accents. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('ß', 'ss');

/** Removes the differences that a search ignores: case, accents and the decimal separator. */
export const toSearchText = (text: string): string =>
  foldText(text)
    .replaceAll('’', "'")
    .replace(/(\d),(?=\d)/g, '$1.');

/** Returns whether a result of `toSearchText` contains every word of `query`. */
export function createTextMatcher(query: string): (searchText: string) => boolean {
  const words = toSearchText(query).split(/\s+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}
