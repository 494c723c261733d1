type Identified = { id: string };

export const findById = <Item extends Identified>(
  items: readonly Item[],
  id: string | null | undefined,
) => items.find((item) => item.id === id);

export const updateById = <Item extends Identified>(
  items: Item[],
  id: string,
  update: (item: Item) => Item,
): Item[] => items.map((item) => (item.id === id ? update(item) : item));

export const upsertById = <Item extends Identified>(items: Item[], item: Item): Item[] =>
  findById(items, item.id) ? updateById(items, item.id, () => item) : [...items, item];

export const removeById = <Item extends Identified>(items: Item[], id: string): Item[] =>
  items.filter((item) => item.id !== id);
