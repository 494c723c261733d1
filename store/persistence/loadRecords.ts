import { DEFAULT_SETTINGS, RECOVERY_SETTINGS } from '../../constants/defaultSettings';
import { addPlaceholderCompounds } from '../../domain/compounds/placeholderCompounds';
import { createLogIndex } from '../../domain/logs/logIndex';
import { mapCollections, type RecordOf } from '../../domain/records/collections';
import { FORMAT_VERSION } from '../../domain/records/migrations/migrations';
import { addMissingBuiltInSites } from '../../domain/sites/siteCatalog';
import { toTimestamp } from '../../domain/time/localTime';
import type { AppServices } from '../../services/appServices';
import type { Settings } from '../../types/settings';
import type { LoadedRecords } from '../appState';
import type { AtomicStorage } from './atomicStorage';
import { migratePages } from './migratePages';
import { getKeyOfPage, listPageRecords, type Page } from './pages';
import { type FoundProblem, type RawPage, readPages } from './readPages';
import { getRecoveryKey, isAppKey, parseRecoveryKey } from './storageKeys';
import { encodeValue } from './storedValue';
import { validatePages } from './validatePages';

type LoadSource = { storage: AtomicStorage; services: AppServices };

type LoadOptions = {
  /** Keys that failed in an earlier load. They stay blocked until a read returns their value. */
  blockedKeys: string[];
  defersOldPages: boolean;
};

const listRecoveryCopies = (keys: string[]): FoundProblem[] =>
  keys.flatMap((storageKey) => {
    const parts = parseRecoveryKey(storageKey);
    return parts ? { ...parts, storageKey } : [];
  });

/** Keeps the page's text under a recovery key. If that fails, the page's own key is blocked. */
async function saveRecoveryCopy(source: LoadSource, page: RawPage): Promise<FoundProblem> {
  const { collection, text, isCorrupt } = page;
  const kind = isCorrupt ? 'corrupt' : 'invalidRecords';
  const storageKey = getRecoveryKey({ kind, collection }, source.services.generateId());
  try {
    await source.storage.writeValue(storageKey, text);
    return { kind, collection, storageKey };
  } catch {
    return { kind: 'unreadable', collection, storageKey: getKeyOfPage(page) };
  }
}

/** Leaves only the valid records under the key. After a failed write, the next launch repeats it. */
async function repairPage({ storage }: LoadSource, storageKey: string, pages: Page[]) {
  const records = pages.find((page) => getKeyOfPage(page) === storageKey)?.records ?? [];
  await storage.writeValue(storageKey, encodeValue(records)).catch(() => undefined);
}

function createRecords(pages: Page[], hasStoredKeys: boolean, nowMs: number) {
  const collections = mapCollections(
    (name) => listPageRecords(pages, name) as RecordOf<typeof name>[],
  );
  const [storedSettings] = listPageRecords(pages, 'settings') as Settings[];
  const logIndex = createLogIndex(collections.logs);
  return {
    ...collections,
    compounds: addPlaceholderCompounds({ ...collections, logIndex }, nowMs),
    sites: addMissingBuiltInSites(collections.sites),
    // Settings are the first key written and the last removed, so other keys imply that they existed.
    settings: storedSettings ?? (hasStoredKeys ? RECOVERY_SETTINGS : DEFAULT_SETTINGS),
    logIndex,
  };
}

/** Rejects only if the keys cannot be listed. An older format is migrated in memory only. */
export async function loadRecords(
  source: LoadSource,
  { blockedKeys, defersOldPages }: LoadOptions,
): Promise<{ records: LoadedRecords; unvalidatedPages: Page[] }> {
  const { storage, services } = source;
  const keys = [...new Set([...(await storage.listKeys()).filter(isAppKey), ...blockedKeys])];
  const { rawPages, blockingProblems } = await readPages(storage, keys);

  const nowMs = services.clock.getNowMs();
  const context = { timestamp: toTimestamp(nowMs), timeZone: services.clock.getTimeZone() };
  const isMigrationPending = rawPages.some(({ version }) => version < FORMAT_VERSION);
  const { pages, damagedPages, unvalidatedPages } = isMigrationPending
    ? migratePages(rawPages, context)
    : validatePages(rawPages, defersOldPages);

  const problems = [...listRecoveryCopies(keys), ...blockingProblems];
  for (const damagedPage of damagedPages) {
    const problem = await saveRecoveryCopy(source, damagedPage);
    problems.push(problem);
    if (problem.kind !== 'unreadable' && !isMigrationPending) {
      await repairPage(source, getKeyOfPage(damagedPage), pages);
    }
  }

  const records = createRecords(pages, keys.length > 0, nowMs);
  const storageProblems = problems.map((problem) => ({
    ...problem,
    isAcknowledged: records.settings.acknowledgedRecoveryKeys.includes(problem.storageKey),
  }));
  return {
    records: { ...records, pages, isMigrationPending, storageProblems, lastMerge: null },
    unvalidatedPages,
  };
}
