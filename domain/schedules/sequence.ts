/** Reads `sequence`, which may be endless, only as far as its first match. */
export function findFirst<Item>(
  sequence: Iterable<Item>,
  isMatch: (item: Item) => boolean,
): Item | null {
  for (const item of sequence) {
    if (isMatch(item)) return item;
  }
  return null;
}

export function takeWhile<Item>(
  sequence: Iterable<Item>,
  isIncluded: (item: Item, index: number) => boolean,
): Item[] {
  const items: Item[] = [];
  for (const item of sequence) {
    if (!isIncluded(item, items.length)) break;
    items.push(item);
  }
  return items;
}
