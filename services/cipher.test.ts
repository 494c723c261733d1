import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { createDeviceCipher } from './cipher';

jest.mock('expo-crypto', () => ({
  AESKeySize: { AES128: 128 },
  AESEncryptionKey: { generate: jest.fn(), import: async (key, encoding) => `${encoding}:${key}` },
  AESSealedData: { fromParts: jest.fn(() => ({ combinedSize: 30, ivSize: 12, tagSize: 16 })) },
  aesEncryptAsync: jest.fn(async () => ({ combined: async (encoding) => `combined:${encoding}` })),
  aesDecryptAsync: jest.fn(async () => Uint8Array.of(0xc3, 0xa4, 0, 0)),
}));

test('generates 128 bits in hexadecimal', async () => {
  AESEncryptionKey.generate.mockImplementation(async (size) => ({
    encoded: async (encoding) => `${size}:${encoding}`,
  }));
  expect(await createDeviceCipher().generateKey()).toBe('128:hex');
});

test('encrypts the UTF-8 bytes of the text with the hexadecimal key', async () => {
  await createDeviceCipher().encryptText('ä', 'ab');
  const [bytes, key] = aesEncryptAsync.mock.lastCall;
  expect([[...bytes], key]).toEqual([[0xc3, 0xa4], 'hex:ab']);
});

test('returns nonce, ciphertext and tag in base64', async () => {
  expect(await createDeviceCipher().encryptText('ä', 'ab')).toBe('combined:base64');
});

test('splits the first 12 bytes off as the nonce', async () => {
  await createDeviceCipher().decryptText('0123456789ABCDEFrest', 'ab');
  expect(AESSealedData.fromParts).toHaveBeenCalledWith('0123456789ABCDEF', 'rest', 16);
  expect(aesDecryptAsync).toHaveBeenCalledWith(expect.anything(), 'hex:ab');
});

test('ignores bytes past the length of the ciphertext', async () => {
  expect(await createDeviceCipher().decryptText('0123456789ABCDEFrest', 'ab')).toBe('ä');
});
