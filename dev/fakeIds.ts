/** Returns consecutive UUIDs. `seed` is a 32-bit number that separates generators. */
export function createIdGenerator(seed = 0): () => string {
  const prefix = seed.toString(16).padStart(8, '0');
  let idCount = 0;

  return () => {
    idCount += 1;
    return `${prefix}-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
  };
}
