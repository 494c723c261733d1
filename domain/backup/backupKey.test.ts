import { listKeyGroups, parseBackupKey } from './backupKey';

const KEY = '00112233445566778899aabbccddeeff';

test('a key is shown in eight groups of capitals', () => {
  expect(listKeyGroups(KEY).join(' ')).toBe('0011 2233 4455 6677 8899 AABB CCDD EEFF');
});

test.each([
  '0011 2233 4455 6677 8899 AABB CCDD EEFF',
  ' 0011-2233–4455\n6677\t88 99aAbB\u00a0ccddEEff ',
  'OoIl 2233 4455 6677 8899 AABB CCDD EEFF',
])('%j is the key', (text) => {
  expect(parseBackupKey(text)).toBe(KEY);
});

test.each(['', KEY.slice(1), `${KEY}0`, KEY.replace('a', 'g')])('%j is no key', (text) => {
  expect(parseBackupKey(text)).toBeNull();
});
