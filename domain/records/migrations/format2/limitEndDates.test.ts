import get from 'lodash/get';

import { parseWithValue } from '../../../../tests/helpers/backupFixture';

test.each(['vials.0.expiresAt', 'schedules.0.endDate', 'schedules.0.revisions.0.endDate'])(
  'a format 1 backup with %s in 2127 opens with the last date of 2099',
  async (path) => {
    const { backup } = await parseWithValue(path, '2127-06-01');

    expect(get(backup, path)).toBe('2099-12-31');
  },
);
