import times from 'lodash/times';

import { buildLog } from '../../dev/sampleData/recordBuilders';
import { BACKUP, restoreBackup } from '../helpers/backupSteps';
import { startStore } from '../helpers/startStore';

const LONG_BACKUP = {
  ...BACKUP,
  logs: [
    ...BACKUP.logs,
    ...times(600, (index) => buildLog({ id: `extra-${index}`, compoundId: 'testosterone' })),
  ],
};

describe.each(['empty', 'hormone'])('a restore on the %s phone', (scenario) => {
  const startPhone = () => startStore({ scenario, permission: 'granted' });

  test('ends the same when it is killed at any write and then repeated', async () => {
    const uninterruptedStore = await startPhone();
    let totalWriteCount = 0;
    await uninterruptedStore.actions.restoreBackup(LONG_BACKUP, () => totalWriteCount++);
    await uninterruptedStore.waitUntilIdle();
    expect(totalWriteCount).toBeGreaterThanOrEqual(9);

    for (let writeCount = 0; writeCount < totalWriteCount; writeCount++) {
      const killedStore = await startPhone();
      const { storage } = killedStore.services;
      storage.killAfterWrites(writeCount);
      await killedStore.actions.restoreBackup(LONG_BACKUP).catch(() => {});
      killedStore.stop();
      storage.clearFailures();
      await restoreBackup(await killedStore.restart(), LONG_BACKUP);
      expect(storage.values).toEqual(uninterruptedStore.services.storage.values);
    }
  });
});
