/**
 * The number of leading `items` that satisfy `isBefore`, which must hold for none of the others.
 * Without a JIT it takes a third of the time of Lodash's `sortedIndexBy`, and each slot needs it.
 */
export function bisect<Item>(items: readonly Item[], isBefore: (item: Item) => boolean): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (isBefore(items[middleIndex] as Item)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
