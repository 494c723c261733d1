import type { KeyValueStorage } from '../services/storage';
import { exceedsByteCount } from '../store/persistence/pageSize';

/** Android writes a larger value and then cannot read it back. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

type StorageWrite = { operation: 'write' | 'remove'; key: string };

export interface FakeStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** Every applied write, oldest first. `removeKeys` counts as one write for each key. */
  readonly writeLog: StorageWrite[];
  failReads(key: string): void;
  failNextWrite(): void;
  /** Fails one write. A `writeNumber` of 1 is the next write. */
  failNthWrite(writeNumber: number): void;
  /** Applies `writeCount` more writes and rejects all later ones, like a killed process. */
  killAfterWrites(writeCount: number): void;
  failAllWrites(): void;
  clearFailures(): void;
}

export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const values = new Map(Object.entries(initialValues));
  const writeLog: StorageWrite[] = [];
  const unreadableKeys = new Set<string>();
  const failingAttemptNumbers = new Set<number>();
  let lastAllowedAttemptNumber = Infinity;
  let attemptCount = 0;

  function attemptWrite(write: StorageWrite): void {
    attemptCount += 1;
    if (failingAttemptNumbers.has(attemptCount) || attemptCount > lastAllowedAttemptNumber) {
      throw new Error(`Simulated failure to ${write.operation} key "${write.key}"`);
    }
    writeLog.push(write);
  }

  function failNthWrite(writeNumber: number): void {
    failingAttemptNumbers.add(attemptCount + writeNumber);
  }

  function killAfterWrites(writeCount: number): void {
    lastAllowedAttemptNumber = attemptCount + writeCount;
  }

  return {
    listKeys: async () => [...values.keys()],
    async readValue(key) {
      if (unreadableKeys.has(key)) throw new Error(`Simulated failure to read key "${key}"`);
      const value = values.get(key) ?? null;
      if (value !== null && exceedsByteCount(value, MAX_READABLE_BYTE_COUNT)) {
        throw new Error(`The value of key "${key}" exceeds ${MAX_READABLE_BYTE_COUNT} bytes`);
      }
      return value;
    },
    async writeValue(key, value) {
      attemptWrite({ operation: 'write', key });
      values.set(key, value);
    },
    async removeKeys(keys) {
      for (const key of keys) {
        attemptWrite({ operation: 'remove', key });
        values.delete(key);
      }
    },

    values,
    writeLog,
    failReads(key) {
      unreadableKeys.add(key);
    },
    failNextWrite: () => failNthWrite(1),
    failNthWrite,
    killAfterWrites,
    failAllWrites: () => killAfterWrites(0),
    clearFailures() {
      unreadableKeys.clear();
      failingAttemptNumbers.clear();
      lastAllowedAttemptNumber = Infinity;
    },
  };
}
