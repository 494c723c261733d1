import { countRecords, serializeSnapshot } from '../../domain/backup/snapshot';
import { getSnapshotFileName } from '../../domain/backup/snapshotFile';
import { createAtomicStorage } from '../../store/persistence/atomicStorage';
import { loadRecords } from '../../store/persistence/loadRecords';
import type { FakeServices } from '../fakeServices';

/** Writes the snapshot that an earlier launch would have left of the stored records. */
export async function seedSnapshot(services: FakeServices): Promise<void> {
  const { records } = await loadRecords(
    { storage: createAtomicStorage(services.storage), services },
    { blockedKeys: [], defersOldPages: false },
  );
  const createdAtMs = services.clock.getNowMs();
  const name = getSnapshotFileName({
    sequenceNumber: 1,
    createdAtMs,
    recordCount: countRecords(records),
    status: 'latest',
  });
  const text = [...serializeSnapshot(records, createdAtMs)].join('');
  services.snapshotFiles.textsByName.set(name, text);
}
