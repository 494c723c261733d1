const CHUNK_SIZE = 500;

/** Long work that yields its completed fraction, from 0 to 1, wherever the caller may pause it. */
export type SteppedTask<Result> = Generator<number, Result>;

/** Maps `items` one chunk at a time and yields between two chunks. Returns one output per chunk. */
export function* mapChunks<Item, Output>(
  items: readonly Item[],
  mapChunk: (chunk: Item[]) => Output,
): SteppedTask<Output[]> {
  const outputs: Output[] = [];
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) yield startIndex / items.length;
    outputs.push(mapChunk(items.slice(startIndex, startIndex + CHUNK_SIZE)));
  }
  return outputs;
}

export function runToCompletion<Result>(task: SteppedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
