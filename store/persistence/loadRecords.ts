import { DEFAULT_SETTINGS, RECOVERY_SETTINGS } from '../../constants/defaultSettings';
import { indexLogPages } from '../../domain/logs/logIndex';
import { createLogPage, type LogPage } from '../../domain/logs/logPage';
import { addPlaceholderCompounds } from '../../domain/compounds/placeholderCompounds';
import { addMissingBuiltInSites } from '../../domain/sites/rotation';
import type { AppServices } from '../../services/appServices';
import type { CollectionName, StorageProblem } from '../../types/storageProblem';
import type { AppState, StoredRecords } from '../appState';
import { decodeIntactLogPage } from './logPageValue';
import {
  getCollectionKey,
  getLogPageKey,
  getRecoveryKey,
  isAppKey,
  listLogPageNumbers,
  parseRecoveryKey,
} from './storageKeys';
import { decodeValue, encodeValue, type RecordOf } from './storedValue';

type LoadedRecords = StoredRecords & Pick<AppState, 'logIndex' | 'storageProblems'>;
type FoundProblem = Omit<StorageProblem, 'isAcknowledged'>;

/** Reads keys one by one, because one bad key rejects a whole `multiGet`. */
function createKeyReader({ storage, generateId }: AppServices, knownKeys: string[]) {
  const problems = knownKeys.flatMap((storageKey): FoundProblem[] => {
    const parts = parseRecoveryKey(storageKey);
    return parts ? [{ ...parts, storageKey }] : [];
  });

  /** Keeps the original text under a recovery key, then leaves only the valid records in place. */
  async function repairKey(problem: FoundProblem, text: string, records: unknown[]) {
    const recoveryKey = getRecoveryKey(problem, generateId());
    try {
      await storage.writeValue(recoveryKey, text);
    } catch {
      problems.push({ ...problem, kind: 'unreadable' });
      return;
    }
    problems.push({ ...problem, storageKey: recoveryKey });
    // If this write fails, the next launch finds the same text and repairs it again.
    await storage.writeValue(problem.storageKey, encodeValue(records)).catch(() => undefined);
  }

  /** Null where the key is absent or cannot be read. */
  async function readText(collection: CollectionName, storageKey: string): Promise<string | null> {
    if (!knownKeys.includes(storageKey)) return null;
    // On iOS a key whose read has failed returns null afterwards, which does not mean empty.
    const text = await storage.readValue(storageKey).catch(() => null);
    if (text === null) problems.push({ kind: 'unreadable', collection, storageKey });
    return text;
  }

  async function parseRecords<Name extends CollectionName>(
    collection: Name,
    storageKey: string,
    text: string | null,
  ): Promise<RecordOf<Name>[]> {
    if (text === null) return [];
    const { records, problemKind: kind } = decodeValue(collection, text);
    if (kind === 'newerVersion') problems.push({ kind, collection, storageKey });
    else if (kind) await repairKey({ kind, collection, storageKey }, text, records);
    return records;
  }

  async function readKey<Name extends CollectionName>(collection: Name) {
    const storageKey = getCollectionKey(collection);
    return parseRecords(collection, storageKey, await readText(collection, storageKey));
  }

  async function readLogPage(pageNumber: number): Promise<[number, LogPage]> {
    const storageKey = getLogPageKey(pageNumber);
    const text = await readText('logs', storageKey);
    const intactPage = text === null ? null : await decodeIntactLogPage(storage, text);
    return [pageNumber, intactPage ?? createLogPage(await parseRecords('logs', storageKey, text))];
  }

  return { readKey, readLogPage, problems };
}

/**
 * Rejects only if the keys cannot be listed. `blockedKeys` failed in an earlier load, and stay
 * blocked until a read returns their value.
 */
export async function loadRecords(
  services: AppServices,
  blockedKeys: string[],
): Promise<LoadedRecords> {
  const storedKeys = (await services.storage.listKeys()).filter(isAppKey);
  const knownKeys = [...new Set([...storedKeys, ...blockedKeys])];
  const { readKey, readLogPage, problems } = createKeyReader(services, knownKeys);

  const [compounds, schedules, sites, vials, skippedSlots, snoozedSlots, [storedSettings], pages] =
    await Promise.all([
      readKey('compounds'),
      readKey('schedules'),
      readKey('sites'),
      readKey('vials'),
      readKey('skippedSlots'),
      readKey('snoozedSlots'),
      readKey('settings'),
      Promise.all(listLogPageNumbers(knownKeys).map(readLogPage)),
    ]);

  // Settings are the first key written and the last removed, so other keys imply that they existed.
  const settings = storedSettings ?? (knownKeys.length ? RECOVERY_SETTINGS : DEFAULT_SETTINGS);
  const logPages = new Map(pages);
  const logIndex = indexLogPages(logPages);
  const nowMs = services.clock.getNowMs();
  return {
    compounds: addPlaceholderCompounds({ compounds, schedules, vials, logIndex }, nowMs),
    schedules,
    sites: addMissingBuiltInSites(sites, compounds),
    vials,
    skippedSlots,
    snoozedSlots,
    settings,
    logPages,
    logIndex,
    storageProblems: problems.map((problem) => ({
      ...problem,
      isAcknowledged: settings.acknowledgedRecoveryKeys.includes(problem.storageKey),
    })),
  };
}
