import intersection from 'lodash/intersection';
import partition from 'lodash/partition';

import type { KeyValueStorage } from '../../services/storage';

const STAGED_PREFIX = 'pinwheel:staged:';
/** While this key exists, every staged value replaces the value of its key. */
const COMMIT_KEY = 'pinwheel:committed';

/** The next write waits for the returned promise, so that the listener can let the screen draw. */
export type WriteProgressListener = (fraction: number) => Promise<void>;

/** The text is computed when its turn comes, so that a large write holds one value at a time. */
type ValueWrite = { key: string; getText(): string };

const isStagedKey = (key: string): boolean => key.startsWith(STAGED_PREFIX);
const toStagedKey = (key: string): string => STAGED_PREFIX + key;
const toTargetKey = (stagedKey: string): string => stagedKey.slice(STAGED_PREFIX.length);

/**
 * Makes a write of several keys all or nothing, which AsyncStorage's `multiSet` is not on iOS. The
 * values are staged under other keys, committed by the write of `COMMIT_KEY`, and only then copied
 * over the old ones. Calls must not overlap with a write.
 */
export function createAtomicStorage(storage: KeyValueStorage) {
  /** Keys whose committed value is still under its staged key. */
  let uncopiedKeys: string[] = [];
  /** Staged keys and `COMMIT_KEY` may exist. `listKeys` finds those of an earlier launch. */
  let hasTransactionKeys = true;

  async function listKeys(): Promise<string[]> {
    const allKeys = await storage.listKeys();
    const [stagedKeys, otherKeys] = partition(allKeys, isStagedKey);
    const isCommitted = allKeys.includes(COMMIT_KEY);
    uncopiedKeys = isCommitted ? stagedKeys.map(toTargetKey) : [];
    hasTransactionKeys = isCommitted || stagedKeys.length > 0;
    return [...new Set([...otherKeys.filter((key) => key !== COMMIT_KEY), ...uncopiedKeys])];
  }

  const readValue = (key: string) =>
    storage.readValue(uncopiedKeys.includes(key) ? toStagedKey(key) : key);

  /** Copies the values of a committed transaction, and discards those of an uncommitted one. */
  async function finishTransaction(onProgress?: WriteProgressListener): Promise<void> {
    if (!hasTransactionKeys) return;
    await listKeys();
    for (const [index, key] of uncopiedKeys.entries()) {
      const text = await readValue(key);
      if (text === null) throw new Error(`The staged value of key "${key}" is missing`);
      await storage.writeValue(key, text);
      await onProgress?.((index + 1) / uncopiedKeys.length);
    }
    const allKeys = await storage.listKeys();
    if (allKeys.includes(COMMIT_KEY)) await storage.removeKeys([COMMIT_KEY]);
    uncopiedKeys = [];
    const stagedKeys = allKeys.filter(isStagedKey);
    if (stagedKeys.length > 0) await storage.removeKeys(stagedKeys);
    hasTransactionKeys = false;
  }

  async function writeValue(key: string, text: string): Promise<void> {
    await finishTransaction();
    await storage.writeValue(key, text);
  }

  /** Rejects only if no value has changed. */
  async function writeValues(writes: ValueWrite[], onProgress?: WriteProgressListener) {
    const [firstWrite] = writes;
    if (!firstWrite) return;
    if (writes.length === 1) return writeValue(firstWrite.key, firstWrite.getText());

    await finishTransaction();
    hasTransactionKeys = true;
    try {
      for (const [index, { key, getText }] of writes.entries()) {
        await storage.writeValue(toStagedKey(key), getText());
        await onProgress?.((index + 1) / writes.length / 2);
      }
      await storage.writeValue(COMMIT_KEY, 'true');
      uncopiedKeys = writes.map(({ key }) => key);
    } finally {
      // If this fails, the next write or launch finishes the transaction.
      await finishTransaction(onProgress && ((fraction) => onProgress((1 + fraction) / 2))).catch(
        () => undefined,
      );
    }
  }

  /** Needs no write, so that it also works on a full disk. */
  async function removeKeys(keys: string[]): Promise<void> {
    const storedKeys = await storage.listKeys();
    // A committed value is removed after the older one, which would otherwise be current again.
    for (const batch of [keys, keys.map(toStagedKey)]) {
      const removedKeys = intersection(batch, storedKeys);
      if (removedKeys.length > 0) await storage.removeKeys(removedKeys);
    }
    await listKeys();
    await finishTransaction().catch(() => undefined);
  }

  return { listKeys, readValue, writeValue, writeValues, removeKeys, finishTransaction };
}

export type AtomicStorage = ReturnType<typeof createAtomicStorage>;
