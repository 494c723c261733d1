const CHUNK_SIZE = 500;

/** Receives the completed fraction of a task, from 0 to 1. */
export type FractionListener = (fraction: number) => void;

/** A timer lets React render and handle touches, which a resolved promise does not. */
export const yieldToUi = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Like `items.map`, but yields to the UI after each `CHUNK_SIZE` items. */
export async function mapInChunks<Item, Output>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Output,
  onProgress?: FractionListener,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const item of items) {
    if (outputs.length > 0 && outputs.length % CHUNK_SIZE === 0) {
      onProgress?.(outputs.length / items.length);
      await yieldToUi();
    }
    outputs.push(mapItem(item, outputs.length));
  }
  onProgress?.(1);
  return outputs;
}
